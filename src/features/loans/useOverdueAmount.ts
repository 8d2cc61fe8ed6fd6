import {buildLoanSchedule, calculateArrears, sumBy} from '@dinavaravu/domain';
import type {Schemas} from '../../api/types';
import {useAppSelector} from '../../store/hooks';
import {selectBusiness} from '../records/cacheSelectors';
import {selectBusinessDate} from '../sync/selectors';

/** Builds each loan's schedule, so call it for a visible row, never for a whole list. */
export const useOverdueAmount = (
  loans: readonly Schemas['LoanAccount'][],
): number => {
  const today = useAppSelector(selectBusinessDate);
  const holidayDates = useAppSelector(
    state => selectBusiness(state).holidayDates,
  );
  return sumBy(
    loans.filter(loan => loan.status === 'active'),
    loan =>
      calculateArrears(
        buildLoanSchedule(loan, holidayDates),
        loan.paidAmount,
        today,
      ).overdueAmount,
  );
};
