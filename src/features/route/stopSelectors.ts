import {excludeVoided, groupBy, parseDaySessionId} from '@dinavaravu/domain';
import {createSelector} from '@reduxjs/toolkit';
import type {Schemas} from '../../api/types';
import type {RootState} from '../../store/createStore';
import {selectBusiness} from '../records/cacheSelectors';
import {selectCustomersById} from '../records/customerSelectors';
import {
  selectEditedLoansById,
  selectLoanAccountGetter,
} from '../records/loanSelectors';
import {
  type Entry,
  listSessionRecords,
  selectEntries,
} from '../records/moneyRecordSelectors';
import {buildRouteLoan, buildRouteStop, type RouteStop} from './routeStop';

const getSessionIdArgument = (_state: RootState, id: string): string => id;

/** Oldest first, voided ones included. */
export const selectSessionEntries = createSelector(
  [selectEntries, getSessionIdArgument],
  listSessionRecords<Entry>,
);

const selectEditedLoansByCustomerId = createSelector(
  [selectEditedLoansById],
  loansById => groupBy(loansById.values(), loan => loan.customerId),
);

/** Selects a function, so that a screen that needs one customer does not build the whole route. */
export const selectStopGetter = createSelector(
  [
    selectEditedLoansByCustomerId,
    selectLoanAccountGetter,
    selectSessionEntries,
    (state: RootState) => selectBusiness(state).holidayDates,
    getSessionIdArgument,
  ],
  (loansByCustomerId, getLoan, entries, holidayDates, daySessionId) => {
    const {date} = parseDaySessionId(daySessionId);
    const entriesByLoanId = groupBy(
      excludeVoided(entries),
      entry => entry.loanAccountId,
    );
    return (customer: Schemas['Customer']): RouteStop | null => {
      const loans = (loansByCustomerId.get(customer.id) ?? []).flatMap(loan => {
        const loanEntries = entriesByLoanId.get(loan.id) ?? [];
        return (
          buildRouteLoan(
            holidayDates,
            date,
            getLoan(loan.id) ?? loan,
            ...loanEntries,
          ) ?? []
        );
      });
      return buildRouteStop(customer, ...loans);
    };
  },
);

export function selectRouteStop(
  state: RootState,
  daySessionId: string,
  customerId: string,
): RouteStop | null {
  const customer = selectCustomersById(state).get(customerId);
  return customer ? selectStopGetter(state, daySessionId)(customer) : null;
}
