import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {selectDifferingLoanCount} from '../../../features/business/calendar';
import {useAppSelector} from '../../../store/hooks';
import {ListCard, SwitchRow, useFormField, WeekdayPicker} from '../../ui';

/** The Formik fields `closedWeekdays` and `isAppliedToRunningLoans`. */
export const ClosedWeekdayFields: FC = () => {
  const {t} = useTranslation();
  const weekdays = useFormField<number[]>('closedWeekdays');
  const isApplied = useFormField<boolean>('isAppliedToRunningLoans');
  const loanCount = useAppSelector(state =>
    selectDifferingLoanCount(state, weekdays.value),
  );
  return (
    <>
      <WeekdayPicker
        label={t('holidays.closedWeekdays')}
        hint={t('holidays.closedWeekdaysHint')}
        value={weekdays.value}
        error={weekdays.error}
        onChange={weekdays.setValue}
      />
      {loanCount > 0 && (
        <ListCard>
          <SwitchRow
            label={t('holidays.applyToRunning', {count: loanCount})}
            description={t(
              isApplied.value ? 'holidays.applied' : 'holidays.notApplied',
            )}
            isOn={isApplied.value}
            onChange={isApplied.setValue}
          />
        </ListCard>
      )}
    </>
  );
};
