import {
  calculateLoanStanding,
  isLoanOnRoute,
  ROLES,
  sumAmounts,
  sumBy,
} from '@dinavaravu/domain';
import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import type {Schemas} from '../../api/types';
import type {RootState} from '../../store/createStore';
import {
  selectBusiness,
  selectStaff,
  selectStaffById,
} from '../records/cacheSelectors';
import {selectCustomersByLineId} from '../records/customerSelectors';
import {selectAssignmentsById, selectLines} from '../records/lineSelectors';
import {selectLoanAccountsByCustomerId} from '../records/loanSelectors';
import {selectBusinessDate} from '../sync/selectors';
import type {PlanSources} from './plan';

type LoanAccount = Schemas['LoanAccount'];

export type Workload = {
  customerCount: number;
  dueAmount: number;
  /** Customers with an entry for each of their loans, as on the Dashboard. */
  visitedCount: number;
  hasStarted: boolean;
};

export const selectPlanSources = createSelector(
  [
    selectLines,
    selectStaffById,
    selectAssignmentsById,
    selectBusiness,
    selectBusinessDate,
  ],
  (lines, staffById, assignmentsById, calendar, today): PlanSources => ({
    lines,
    staffById,
    assignmentsById,
    calendar,
    today,
  }),
);

/** Agents first, then heads and owners, each by name. */
export const selectStaffByRole = createSelector([selectStaff], staff =>
  [...ROLES]
    .reverse()
    .flatMap(role => staff.filter(member => member.role === role)),
);

function listDateEntries(
  loan: LoanAccount,
  date: string,
): LoanAccount['recentEntries'] {
  return loan.recentEntries.filter(
    entry => entry.date === date && !entry.isVoided,
  );
}

// Memoized, so that a pull rebuilds the schedules of the changed loans only.
const calculateLoanTarget = weakMapMemoize(
  (loan: LoanAccount, holidayDates: string[], date: string) =>
    calculateLoanStanding(loan, {
      date,
      holidayDates,
      paidOnDate: sumAmounts(listDateEntries(loan, date)),
    }).targetAmount,
);

/** What each line has to collect on `date`, and its progress. */
export const selectWorkloadsByLineId = createSelector(
  [
    selectCustomersByLineId,
    selectLoanAccountsByCustomerId,
    (state: RootState) => selectBusiness(state).holidayDates,
    (_state: RootState, date: string) => date,
  ],
  (customersByLineId, loansByCustomerId, holidayDates, date) => {
    const isVisited = (loan: LoanAccount): boolean =>
      listDateEntries(loan, date).length > 0;
    const workloads = new Map<string, Workload>();
    for (const [lineId, customers] of customersByLineId) {
      const customerLoans = customers
        .map(({id}) =>
          (loansByCustomerId.get(id) ?? []).filter(loan =>
            isLoanOnRoute(loan, listDateEntries(loan, date)),
          ),
        )
        .filter(loans => loans.length > 0);
      workloads.set(lineId, {
        customerCount: customerLoans.length,
        dueAmount: sumBy(customerLoans.flat(), loan =>
          calculateLoanTarget(loan, holidayDates, date),
        ),
        visitedCount: customerLoans.filter(loans => loans.every(isVisited))
          .length,
        hasStarted: customerLoans.flat().some(isVisited),
      });
    }
    return workloads;
  },
);
