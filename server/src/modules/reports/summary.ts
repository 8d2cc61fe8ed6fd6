import {
  getOverdueAge,
  groupBy,
  listDates,
  OVERDUE_AGES,
  sumBy,
} from '@dinavaravu/domain';
import type {StaffContext} from '../../context';
import {lineRepository, staffRepository} from '../../db/repositories';
import {iterateLoanPositions} from './loanPositions';
import type {
  BalanceFigures,
  CollectionFigures,
  OverdueAccount,
  ReportFilter,
  ReportSummary,
} from './schemas';
import {calculateSessionFigures, type FigureChanges} from './sessionFigures';
import {listSessions} from './sessionQueries';
import {iterateInTimeSlices} from './timeSlicing';

const ZERO_FIGURES: CollectionFigures = {
  targetAmount: 0,
  collectedAmount: 0,
  cashCollected: 0,
  upiCollected: 0,
  expenseTotal: 0,
  cashIn: 0,
  cashOut: 0,
  shortAmount: 0,
  excessAmount: 0,
  visitedCount: 0,
  skippedCount: 0,
};
const FIGURE_NAMES = Object.keys(ZERO_FIGURES) as (keyof CollectionFigures)[];

type FigureTable = Map<string | null, CollectionFigures>;

type Aggregates = {
  byDate: FigureTable;
  byLineId: FigureTable;
  byAgentId: FigureTable;
  dayCountsByAgentId: Map<string, number>;
  accounts: OverdueAccount[];
};

/** Returns the figures of `key`, and adds them to `table` on first use. */
function getFigures(table: FigureTable, key: string | null): CollectionFigures {
  const figures = table.get(key) ?? {...ZERO_FIGURES};
  table.set(key, figures);
  return figures;
}

function addFigures(
  figures: CollectionFigures,
  changes: FigureChanges,
): CollectionFigures {
  for (const name of FIGURE_NAMES) {
    figures[name] += changes[name] ?? 0;
  }
  return figures;
}

function sumBalances(accounts: OverdueAccount[] = []): BalanceFigures {
  return {
    outstanding: sumBy(accounts, account => account.outstanding),
    overdueAmount: sumBy(accounts, account => account.overdueAmount),
    overdueCount: accounts.filter(account => account.overdueAmount > 0).length,
  };
}

async function aggregateSessions(
  context: StaffContext,
  filter: ReportFilter,
  aggregates: Aggregates,
): Promise<void> {
  const {byDate, byLineId, byAgentId, dayCountsByAgentId} = aggregates;
  for await (const session of iterateInTimeSlices(
    listSessions(context, filter),
  )) {
    const {date, agentId} = session;
    const figures = calculateSessionFigures(context, session);
    const changes = filter.lineId
      ? figures.byLineId.get(filter.lineId)
      : figures.total;
    if (!changes) {
      continue;
    }
    addFigures(getFigures(byDate, date), changes);
    addFigures(getFigures(byAgentId, agentId), changes);
    dayCountsByAgentId.set(agentId, (dayCountsByAgentId.get(agentId) ?? 0) + 1);
    for (const [lineId, lineChanges] of figures.byLineId) {
      if (!filter.lineId || lineId === filter.lineId) {
        addFigures(getFigures(byLineId, lineId), lineChanges);
      }
    }
  }
}

async function aggregateLoans(
  context: StaffContext,
  filter: ReportFilter,
  aggregates: Aggregates,
): Promise<void> {
  const {byDate, byLineId, byAgentId, accounts} = aggregates;
  for await (const {lineId, targets, account} of iterateLoanPositions(
    context,
    filter,
  )) {
    for (const {date, agentId, amount} of targets) {
      getFigures(byDate, date).targetAmount += amount;
      getFigures(byLineId, lineId).targetAmount += amount;
      getFigures(byAgentId, agentId).targetAmount += amount;
    }
    if (account && account.outstanding > 0) {
      accounts.push(account);
    }
  }
}

function listLineReports(
  context: StaffContext,
  {byLineId, accounts}: Aggregates,
): ReportSummary['lines'] {
  const accountsByLineId = groupBy(
    accounts,
    (account): string | null => account.lineId,
  );
  const lines = lineRepository
    .listRows(context)
    .sort(
      (first, second) =>
        first.sortOrder - second.sortOrder ||
        first.name.localeCompare(second.name),
    );
  return [...lines, {id: null, name: null}]
    .filter(({id}) => byLineId.has(id) || accountsByLineId.has(id))
    .map(({id, name}) => ({
      lineId: id,
      name,
      ...getFigures(byLineId, id),
      ...sumBalances(accountsByLineId.get(id)),
    }));
}

function listAgentReports(
  context: StaffContext,
  {byAgentId, dayCountsByAgentId}: Aggregates,
): ReportSummary['agents'] {
  return staffRepository
    .listRows(context)
    .filter(({id}) => byAgentId.has(id))
    .map(({id, name}) => ({
      agentId: id,
      name,
      dayCount: dayCountsByAgentId.get(id) ?? 0,
      ...getFigures(byAgentId, id),
    }))
    .sort((first, second) => second.collectedAmount - first.collectedAmount);
}

/** Totals the range by date, line and agent. A line without an agent still has its dues. */
export async function readReportSummary(
  context: StaffContext,
  filter: ReportFilter,
): Promise<ReportSummary> {
  const aggregates: Aggregates = {
    byDate: new Map(),
    byLineId: new Map(),
    byAgentId: new Map(),
    dayCountsByAgentId: new Map(),
    accounts: [],
  };
  await aggregateSessions(context, filter, aggregates);
  await aggregateLoans(context, filter, aggregates);

  const days = listDates(filter.from, filter.to).map(date => ({
    date,
    ...getFigures(aggregates.byDate, date),
  }));
  const accountsByAge = groupBy(
    aggregates.accounts.filter(account => account.overdueAmount > 0),
    account => getOverdueAge(account.daysPastDue),
  );
  return {
    totals: {
      ...days.reduce(addFigures, {...ZERO_FIGURES}),
      ...sumBalances(aggregates.accounts),
    },
    days,
    lines: listLineReports(context, aggregates),
    agents: listAgentReports(context, aggregates),
    overdueAges: OVERDUE_AGES.map(age => ({
      age,
      ...sumBalances(accountsByAge.get(age)),
    })),
  };
}
