import {getDateStartMs, parseDaySessionId} from '@dinavaravu/domain';
import {type Column, gt, gte, or, type SQL} from 'drizzle-orm';
import type {StaffContext} from '../../context';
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
import {matchAny} from '../../db/statements';
import {describeDaySession, loadDayClose} from '../daySessions/dayClose';
import {describeLoanAccount, isRunningLoan} from '../loanAccounts/queries';
import type {Collections} from './schemas';
import {listRouteDates, type Scope} from './scope';

type ScopeConditions = Record<
  'staff' | 'lines' | 'assignments' | 'customers' | 'loanAccounts',
  (SQL | undefined)[]
>;

function buildScopeConditions(
  context: StaffContext,
  scope: Scope,
): ScopeConditions {
  if (scope.isWholeBusiness) {
    return {
      staff: [],
      lines: [],
      assignments: [gte(assignments.date, context.today)],
      customers: [],
      loanAccounts: [],
    };
  }
  // An agent needs a closed or deleted loan only if it changed during a session that they hold.
  const firstDate = [...scope.daySessionIds]
    .map(id => parseDaySessionId(id).date)
    .reduce(
      (earliest, date) => (date < earliest ? date : earliest),
      context.today,
    );
  const isRecentlyChanged = gte(
    loanAccounts.updatedAt,
    new Date(getDateStartMs(firstDate)).toISOString(),
  );
  return {
    staff: [matchAny(staff.id, scope.staffIds)],
    lines: [matchAny(lines.id, scope.lineIds)],
    assignments: [
      matchAny(assignments.date, listRouteDates(context)),
      matchAny(assignments.lineId, scope.lineIds),
    ],
    customers: [matchAny(customers.id, scope.customerIds)],
    loanAccounts: [
      matchAny(loanAccounts.customerId, scope.customerIds),
      or(isRunningLoan, isRecentlyChanged),
    ],
  };
}

/** Reads the records in `scope` that were stamped after `sinceSequence`, or all when it is null. */
export function readCollections(
  context: StaffContext,
  scope: Scope,
  sinceSequence: number | null,
): Collections {
  const {daySessionIds} = scope;
  const conditions = buildScopeConditions(context, scope);
  const matchChanged = (table: {changeSequence: Column}): SQL | undefined =>
    sinceSequence === null
      ? undefined
      : gt(table.changeSequence, sinceSequence);

  return {
    staff: staffRepository.listRows(
      context,
      matchChanged(staff),
      ...conditions.staff,
    ),
    lines: lineRepository.listRows(
      context,
      matchChanged(lines),
      ...conditions.lines,
    ),
    assignments: assignmentRepository.listRows(
      context,
      matchChanged(assignments),
      ...conditions.assignments,
    ),
    customers: customerRepository.listRows(
      context,
      matchChanged(customers),
      ...conditions.customers,
    ),
    loanAccounts: loanAccountRepository
      .listRows(context, matchChanged(loanAccounts), ...conditions.loanAccounts)
      .map(loan => describeLoanAccount(context, loan, daySessionIds)),
    daySessions: daySessionRepository
      .listRows(
        context,
        matchChanged(daySessions),
        matchAny(daySessions.id, daySessionIds),
      )
      .map(session => describeDaySession(loadDayClose(context, session))),
    entries: entryRepository.listRows(
      context,
      matchChanged(entries),
      matchAny(entries.daySessionId, daySessionIds),
    ),
    expenses: expenseRepository.listRows(
      context,
      matchChanged(expenses),
      matchAny(expenses.daySessionId, daySessionIds),
    ),
    cashMovements: cashMovementRepository.listRows(
      context,
      matchChanged(cashMovements),
      matchAny(cashMovements.daySessionId, daySessionIds),
    ),
  };
}
