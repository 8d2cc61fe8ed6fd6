import {addDays, parseDaySessionId} from '@dinavaravu/domain';
import {and, type Column, gt, gte, type SQL, sql} from 'drizzle-orm';
import type {StaffContext} from '../../context';
import type {Repository} from '../../db/createRepository';
import {
  assignmentRepository,
  cashMovementRepository,
  customerRepository,
  daySessionRepository,
  entryRepository,
  expenseRepository,
  lineRepository,
  loanAccountRepository,
  staffRepository,
} from '../../db/repositories';
import {
  assignments,
  cashMovements,
  customers,
  daySessions,
  entries,
  expenses,
  lines,
  loanAccounts,
  staff,
} from '../../db/schema';
import {
  encodeList,
  excludeFromIndexes,
  matchAny,
  type PlaceholderValues,
} from '../../db/statements';
import {describeDaySession, loadDayClose} from '../daySessions/dayClose';
import {
  describeLoanAccount,
  getActiveSince,
  isRecentlyActiveLoan,
} from '../loanAccounts/queries';
import type {Collections} from './schemas';
import {listRouteDates, type Scope} from './scope';

/** A manager's phone holds a closed loan this long after its last change, and then reads it online. */
const CLOSED_LOAN_RETENTION_DAYS = 30;

type PullQuery = {
  isWholeBusiness: boolean;
  sinceSequence: number | null;
} & PlaceholderValues;

/** Prepares the full and the incremental query of a table, for a manager and for an agent. */
function prepareCollection<Row>(
  repository: Repository<Row>,
  table: {changeSequence: Column},
  conditions: {manager?: SQL; agent?: SQL},
  {hasChangeIndex = false} = {},
): (context: StaffContext, query: PullQuery) => Row[] {
  const prepareQueries = (isInScope?: SQL) => ({
    listAll: repository.prepareFilter(isInScope),
    listChanged: repository.prepareFilter(
      gt(table.changeSequence, sql.placeholder('sinceSequence')),
      // Fewer rows change between two polls than a route has.
      hasChangeIndex ? excludeFromIndexes(isInScope) : isInScope,
    ),
  });
  const managerQueries = prepareQueries(conditions.manager);
  const agentQueries = prepareQueries(conditions.agent);
  return (context, query) => {
    const {listAll, listChanged} = query.isWholeBusiness
      ? managerQueries
      : agentQueries;
    return (query.sinceSequence === null ? listAll : listChanged)(
      context,
      query,
    );
  };
}

function matchList(column: Column, placeholderName: string): SQL {
  return matchAny(column, sql.placeholder(placeholderName));
}

function matchOwnSessions(column: Column): {manager: SQL; agent: SQL} {
  const condition = matchList(column, 'daySessionIds');
  return {manager: condition, agent: condition};
}

const listStaff = prepareCollection(staffRepository, staff, {
  agent: matchList(staff.id, 'staffIds'),
});
const listLines = prepareCollection(lineRepository, lines, {
  agent: matchList(lines.id, 'lineIds'),
});
const listAssignments = prepareCollection(assignmentRepository, assignments, {
  manager: gte(assignments.date, sql.placeholder('today')),
  agent: and(
    matchList(assignments.date, 'routeDates'),
    matchList(assignments.lineId, 'lineIds'),
  ),
});
const listCustomers = prepareCollection(
  customerRepository,
  customers,
  {agent: matchList(customers.id, 'customerIds')},
  {hasChangeIndex: true},
);
const listLoanAccounts = prepareCollection(
  loanAccountRepository,
  loanAccounts,
  {
    manager: isRecentlyActiveLoan,
    agent: and(
      matchList(loanAccounts.customerId, 'customerIds'),
      isRecentlyActiveLoan,
    ),
  },
  {hasChangeIndex: true},
);
const listDaySessions = prepareCollection(
  daySessionRepository,
  daySessions,
  matchOwnSessions(daySessions.id),
);
const listEntries = prepareCollection(
  entryRepository,
  entries,
  matchOwnSessions(entries.daySessionId),
);
const listExpenses = prepareCollection(
  expenseRepository,
  expenses,
  matchOwnSessions(expenses.daySessionId),
);
const listCashMovements = prepareCollection(
  cashMovementRepository,
  cashMovements,
  matchOwnSessions(cashMovements.daySessionId),
);

function buildPullQuery(
  context: StaffContext,
  scope: Scope,
  sinceSequence: number | null,
): PullQuery {
  // A phone also needs a closed or deleted loan that changed during a session that it holds.
  const retentionDays = scope.isWholeBusiness ? CLOSED_LOAN_RETENTION_DAYS : 0;
  const firstDate = [...scope.daySessionIds]
    .map(id => parseDaySessionId(id).date)
    .reduce(
      (earliest, date) => (date < earliest ? date : earliest),
      addDays(context.today, -retentionDays),
    );
  const query = {
    isWholeBusiness: scope.isWholeBusiness,
    sinceSequence,
    today: context.today,
    daySessionIds: encodeList(scope.daySessionIds),
    activeSince: getActiveSince(firstDate),
  };
  if (scope.isWholeBusiness) {
    return query;
  }
  return {
    ...query,
    staffIds: encodeList(scope.staffIds),
    lineIds: encodeList(scope.lineIds),
    customerIds: encodeList(scope.customerIds),
    routeDates: encodeList(listRouteDates(context)),
  };
}

/** Reads the records in `scope` that were stamped after `sinceSequence`, or all when it is null. */
export function readCollections(
  context: StaffContext,
  scope: Scope,
  sinceSequence: number | null,
): Collections {
  const query = buildPullQuery(context, scope, sinceSequence);
  return {
    staff: listStaff(context, query),
    lines: listLines(context, query),
    assignments: listAssignments(context, query),
    customers: listCustomers(context, query),
    loanAccounts: listLoanAccounts(context, query).map(loan =>
      describeLoanAccount(context, loan, scope.daySessionIds),
    ),
    daySessions: listDaySessions(context, query).map(session =>
      describeDaySession(loadDayClose(context, session)),
    ),
    entries: listEntries(context, query),
    expenses: listExpenses(context, query),
    cashMovements: listCashMovements(context, query),
  };
}
