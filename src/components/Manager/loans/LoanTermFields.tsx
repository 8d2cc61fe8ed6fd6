import {type Due, formatPaise, SCHEDULE_TYPES} from '@dinavaravu/domain';
import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {LoanValues} from '../../../features/loans/loanForm';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {
  FormAmountField,
  FormDateField,
  FormOptionGroup,
  FormTextField,
} from '../../ui';

/** `schedule` holds the dues that the typed terms define. */
export const LoanTermFields: FC<{schedule: Due[]}> = ({schedule}) => {
  const {t} = useTranslation();
  const {formatDay} = useDateFormat();
  const {values} = useFormikContext<LoanValues>();
  const firstDue = schedule[0];
  const remainderDue = schedule.find(due => due.amount !== firstDue?.amount);
  return (
    <>
      <FormAmountField name="principal" label={t('loans.principal')} />
      <FormAmountField name="totalPayable" label={t('loans.totalPayable')} />
      <FormAmountField
        name="instalmentAmount"
        label={t('domain.instalment')}
        hint={
          remainderDue &&
          t('loans.form.lastInstalmentHint', {
            amount: formatPaise(remainderDue.amount),
          })
        }
      />
      <FormOptionGroup
        name="schedule"
        direction="row"
        label={t('loans.form.schedule')}
        options={[
          ...SCHEDULE_TYPES.map(value => ({
            value,
            label: t(`domain.scheduleType.${value}`),
          })),
          {value: 'interval', label: t('loans.form.interval')},
        ]}
      />
      {values.schedule === 'interval' && (
        <FormTextField
          name="intervalDays"
          label={t('loans.form.intervalDays')}
          inputMode="numeric"
          returnKeyType="done"
        />
      )}
      <FormDateField
        name="startDate"
        label={t('loans.startDate')}
        hint={
          firstDue &&
          t('loans.form.firstDueHint', {date: formatDay(firstDue.dueDate)})
        }
      />
    </>
  );
};
