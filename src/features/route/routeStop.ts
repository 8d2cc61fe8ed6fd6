import {
  calculateLoanStanding,
  type EntryKind,
  getCustomerVisitStatus,
  getLoanVisitStatus,
  isLoanOnRoute,
  type LoanStanding,
  type PaymentMethod,
  type SkipReason,
  sumAmounts,
  sumBy,
  type VisitStatus,
} from '@dinavaravu/domain';
import {weakMapMemoize} from '@reduxjs/toolkit';
import type {Schemas} from '../../api/types';
import {buildSearchText} from '../../utils/search';

type DayEntry = {
  kind: EntryKind;
  amount: number;
  method?: PaymentMethod | null;
  skipReason?: SkipReason | null;
};

/** A loan as it stands on one date. */
export type RouteLoan = LoanStanding & {
  account: Schemas['LoanAccount'];
  /** That date's entries by any agent, without the voided ones. */
  entries: DayEntry[];
  collectedAmount: number;
  status: VisitStatus;
};

/** A customer with the loans that are on the route, and their totals. */
export type RouteStop = {
  customer: Schemas['Customer'];
  loans: RouteLoan[];
  /** The loan that a visit starts with. */
  defaultLoan: RouteLoan;
  status: VisitStatus;
  /** The full payments of the loans that have had no payment that day. */
  dueAmount: number;
  targetAmount: number;
  overdueAmount: number;
  collectedAmount: number;
  outstanding: number;
  searchText: string;
};

/** A pending loan with nothing due is collectable, but the route does not lead to it. */
export const isVisitNeeded = (loan: RouteLoan): boolean =>
  loan.status === 'pending' && loan.targetAmount + loan.overdueAmount > 0;

// Both builders are memoized on each argument, so a save rebuilds one loan and one stop.
// Shared arguments come first, because the memo allocates a map for each distinct prefix.

export const buildRouteLoan = weakMapMemoize(
  (
    holidayDates: string[],
    date: string,
    account: Schemas['LoanAccount'],
    ...ownEntries: DayEntry[]
  ): RouteLoan | null => {
    // Only the caller's own recent entries have an id.
    const otherAgentEntries = account.recentEntries.filter(
      entry => entry.date === date && !entry.id && !entry.isVoided,
    );
    const entries = [...otherAgentEntries, ...ownEntries];
    if (!isLoanOnRoute(account, entries)) {
      return null;
    }
    const paidOnDate = sumAmounts(entries);
    return {
      ...calculateLoanStanding(account, {date, holidayDates, paidOnDate}),
      account,
      entries,
      collectedAmount: paidOnDate,
      status: getLoanVisitStatus(entries),
    };
  },
);

export const buildRouteStop = weakMapMemoize(
  (customer: Schemas['Customer'], ...loans: RouteLoan[]): RouteStop | null => {
    loans.sort((first, second) =>
      first.account.startDate.localeCompare(second.account.startDate),
    );
    const defaultLoan =
      loans.find(isVisitNeeded) ??
      loans.find(loan => loan.status === 'pending') ??
      loans.find(loan => loan.account.status === 'active') ??
      loans[0];
    if (!defaultLoan) {
      return null;
    }
    return {
      customer,
      loans,
      defaultLoan,
      status: getCustomerVisitStatus(loans.map(loan => loan.status)),
      dueAmount: sumBy(loans, loan =>
        loan.status === 'collected' ? 0 : loan.dueAmount,
      ),
      targetAmount: sumBy(loans, loan => loan.targetAmount),
      overdueAmount: sumBy(loans, loan => loan.overdueAmount),
      collectedAmount: sumBy(loans, loan => loan.collectedAmount),
      outstanding: sumBy(loans, loan => loan.account.outstanding),
      searchText: buildSearchText([
        customer.name,
        customer.phone,
        ...loans.map(loan => loan.account.accountNumber),
      ]),
    };
  },
);
