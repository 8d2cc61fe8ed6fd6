import {buildSchedule, type Due} from '@dinavaravu/domain';
import type {Schemas} from '../../api/types';
import {useAppSelector} from '../../store/hooks';
import {selectBusiness} from '../records/cacheSelectors';
import {findScheduleTerms, type LoanValues} from './loanForm';

/** Returns the dues that the loan form's values define, or none while they are incomplete. */
export const useTypedSchedule = (
  values: LoanValues,
  loan: Schemas['LoanAccount'] | undefined,
): Due[] => {
  const {closedWeekdays, holidayDates} = useAppSelector(selectBusiness);
  const terms = findScheduleTerms(values);
  return terms
    ? buildSchedule(terms, {
        closedWeekdays: loan?.closedWeekdays ?? closedWeekdays,
        holidayDates,
      })
    : [];
};
