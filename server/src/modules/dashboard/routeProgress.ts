import {
  calculateLoanBalance,
  calculateLoanStanding,
  getCustomerVisitStatus,
  getLoanVisitStatus,
  groupBy,
  isLoanOnRoute,
  sumAmounts,
  sumBy,
  type VisitStatus,
} from '@dinavaravu/domain';
import type {StaffContext} from '../../context';
import {listLineCustomerIds} from '../sync/scopeQueries';
import {
  type DateEntry,
  listDateEntries,
  listRouteLoans,
  type RouteLoan,
  type SessionVisit,
} from './routeQueries';
import type {Progress} from './schemas';

export type LineProgress = Progress & {lineId: string};

type LoanVisit = {
  lineId: string;
  customerId: string;
  status: VisitStatus;
  targetAmount: number;
};

/** Returns null for a loan that is not on the route of `date`. */
function findLoanVisit(
  context: StaffContext,
  loan: RouteLoan,
  dateEntries: DateEntry[],
  date: string,
): LoanVisit | null {
  const {status} = calculateLoanBalance(loan);
  if (!isLoanOnRoute({status, deletedAt: loan.deletedAt}, dateEntries)) {
    return null;
  }
  return {
    lineId: loan.lineId,
    customerId: loan.customerId,
    status: getLoanVisitStatus(dateEntries),
    targetAmount: calculateLoanStanding(loan, {
      date,
      holidayDates: context.business.holidayDates,
      paidOnDate: sumAmounts(dateEntries),
    }).targetAmount,
  };
}

function summarizeVisits(visits: LoanVisit[]): Progress {
  const statuses = [...groupBy(visits, visit => visit.customerId).values()].map(
    customerVisits =>
      getCustomerVisitStatus(customerVisits.map(({status}) => status)),
  );
  return {
    targetAmount: sumBy(visits, visit => visit.targetAmount),
    customerCount: statuses.length,
    visitedCount: statuses.filter(status => status !== 'pending').length,
    skippedCount: statuses.filter(status => status === 'skipped').length,
  };
}

/** Summarizes a route by line. It has the customers of `lineIds` and those that its agent visited. */
export function calculateLineProgress(
  context: StaffContext,
  route: {date: string; lineIds: string[]; sessionEntries: SessionVisit[]},
): LineProgress[] {
  const {date, lineIds, sessionEntries} = route;
  const customerIds = new Set([
    ...lineIds.flatMap(lineId => listLineCustomerIds(context, lineId)),
    // As in the sync scope, a voided entry keeps its customer and one on another line adds none.
    ...sessionEntries
      .filter(({flags}) => !flags.includes('not_assigned'))
      .map(({customerId}) => customerId),
  ]);
  const loans = listRouteLoans(context, customerIds, date);
  const entriesByLoanId = groupBy(
    listDateEntries(context, loans, date),
    entry => entry.loanAccountId,
  );
  const visitsByLineId = groupBy(
    loans.flatMap(
      loan =>
        findLoanVisit(
          context,
          loan,
          entriesByLoanId.get(loan.id) ?? [],
          date,
        ) ?? [],
    ),
    visit => visit.lineId,
  );
  return [...new Set([...lineIds, ...visitsByLineId.keys()])].map(lineId => ({
    lineId,
    ...summarizeVisits(visitsByLineId.get(lineId) ?? []),
  }));
}

export function sumProgress(parts: Progress[]): Progress {
  return {
    targetAmount: sumBy(parts, part => part.targetAmount),
    customerCount: sumBy(parts, part => part.customerCount),
    visitedCount: sumBy(parts, part => part.visitedCount),
    skippedCount: sumBy(parts, part => part.skippedCount),
  };
}
