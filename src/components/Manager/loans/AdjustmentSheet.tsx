import {
  ADJUSTMENT_KINDS,
  type AdjustmentKind,
  formatPaise,
  toAmountInput,
} from '@dinavaravu/domain';
import {FormikProvider, useFormik} from 'formik';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {
  noteSchema,
  positiveAmountSchema,
  readAmount,
} from '../../../features/forms/fieldSchemas';
import type {Adjustment} from '../../../features/loans/useAdjustment';
import {selectIsOffline} from '../../../features/sync/selectors';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {useAppSelector} from '../../../store/hooks';
import {FormSheet} from '../../common/FormSheet';
import {
  Banner,
  FormAmountField,
  FormTextField,
  SegmentedControl,
  showToast,
} from '../../ui';
import {SaveButton} from '../../common/SaveButton';

type Props = {
  outstanding: number;
  onSave: (adjustment: Adjustment) => Promise<void>;
  onClose: () => void;
};

type Values = {kind: AdjustmentKind; amount: string; reason: string};

export const AdjustmentSheet: FC<Props> = ({outstanding, onSave, onClose}) => {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useAppSelector(selectIsOffline);

  const form = useFormik<Values>({
    initialValues: {kind: 'discount', amount: '', reason: ''},
    validationSchema: object({
      amount: positiveAmountSchema.test(
        'balance',
        'validation.amount_above_outstanding',
        text => readAmount(text) <= outstanding,
      ),
      reason: noteSchema.required('validation.note_required'),
    }),
    async onSubmit(values) {
      try {
        await onSave({
          kind: values.kind,
          amount: readAmount(values.amount),
          reason: values.reason.trim(),
        });
        showToast(t('loans.adjustment.saved'));
        onClose();
      } catch (error) {
        showToast(getErrorMessage(error), 'danger');
      }
    },
  });
  const {kind} = form.values;
  const amount = readAmount(form.values.amount);

  const changeKind = (nextKind: AdjustmentKind): void => {
    const suggestedAmount =
      nextKind === 'write_off' ? toAmountInput(outstanding) : '';
    const isAmountTyped = amount > 0 && amount !== outstanding;
    form.setValues({
      ...form.values,
      kind: nextKind,
      amount: isAmountTyped ? form.values.amount : suggestedAmount,
    });
  };

  return (
    <FormikProvider value={form}>
      <FormSheet
        title={t('loans.adjustment.title')}
        subtitle={t('loans.adjustment.subtitle')}
        footer={
          <SaveButton
            label={
              amount > 0
                ? t(`loans.adjustment.save.${kind}`, {
                    amount: formatPaise(amount),
                  })
                : t('common.save')
            }
          />
        }
        onClose={onClose}>
        {isOffline && (
          <Banner tone="warning" message={t('loans.adjustment.offline')} />
        )}
        <SegmentedControl
          label={t('loans.adjustment.title')}
          options={ADJUSTMENT_KINDS.map(value => ({
            value,
            label: t(`domain.adjustmentKind.${value}`),
          }))}
          value={kind}
          onChange={changeKind}
        />
        <FormAmountField
          name="amount"
          label={t('loans.adjustment.amount')}
          hint={t('loans.form.remainingHint', {
            amount: formatPaise(Math.max(outstanding - amount, 0)),
          })}
        />
        <FormTextField name="reason" label={t('common.reason')} />
      </FormSheet>
    </FormikProvider>
  );
};
