import {calculateLoanStanding, sumBy} from '@dinavaravu/domain';
import type {Schemas} from '../../api/types';
import {useAppSelector} from '../../store/hooks';
import {selectBusiness} from '../records/cacheSelectors';
import {selectBusinessDate} from '../sync/selectors';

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
      calculateLoanStanding(loan, {date: today, holidayDates, paidOnDate: 0})
        .overdueAmount,
  );
};
