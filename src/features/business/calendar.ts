import {WEEKDAYS} from '@dinavaravu/domain';
import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from '../../store/createStore';
import {selectCache} from '../records/cacheSelectors';

/** Lists upcoming dates, soonest first, and then past dates, latest first. */
export function orderHolidays(
  holidayDates: readonly string[],
  businessDate: string,
): string[] {
  const sortedDates = [...holidayDates].sort();
  return [
    ...sortedDates.filter(date => date >= businessDate),
    ...sortedDates.filter(date => date < businessDate).reverse(),
  ];
}

/** Counts the running loans whose own closed weekdays differ from `closedWeekdays`. */
export const selectDifferingLoanCount = createSelector(
  [
    (state: RootState) => selectCache(state).loanAccounts,
    (_state: RootState, closedWeekdays: number[]) => closedWeekdays,
  ],
  (loans, closedWeekdays) =>
    loans.filter(
      loan =>
        loan.status === 'active' &&
        !loan.deletedAt &&
        WEEKDAYS.some(
          weekday =>
            loan.closedWeekdays.includes(weekday) !==
            closedWeekdays.includes(weekday),
        ),
    ).length,
);
