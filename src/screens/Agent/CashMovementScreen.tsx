import {CASH_MOVEMENT_REASONS_BY_KIND, formatPaise} from '@dinavaravu/domain';
import {FormikProvider, useFormik} from 'formik';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CASH_MOVEMENT_REASON_ICONS} from '../../components/Agent/day/dayRecords';
import {RecordFormLayout} from '../../components/Agent/day/RecordFormLayout';
import {CASH_MOVEMENT_STYLES} from '../../components/common/recordStyles';
import {
  Banner,
  DiscardDialog,
  FormAmountField,
  FormOptionGroup,
  FormTextField,
  showToast,
} from '../../components/ui';
import {
  type CashMovementFormValues,
  cashMovementSchema,
  DEFAULT_REASONS,
} from '../../features/day/cashMovementForm';
import {recordCashMovement} from '../../features/daySessions/thunks';
import {readAmount} from '../../features/forms/fieldSchemas';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import type {AppScreenProps} from '../../navigation/types';
import {useAppDispatch} from '../../store/hooks';
import {createId} from '../../utils/createId';

export const CashMovementScreen: FC<AppScreenProps<'CashMovement'>> = ({
  navigation,
  route,
}) => {
  const {daySessionId, kind} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const [id] = useState(createId);

  const form = useFormik<CashMovementFormValues>({
    initialValues: {kind, reason: DEFAULT_REASONS[kind], amount: '', note: ''},
    validationSchema: cashMovementSchema,
    onSubmit(values, {setSubmitting}) {
      const movement = {
        ...values,
        daySessionId,
        amount: readAmount(values.amount),
        note: values.note.trim() || null,
      };
      try {
        dispatch(recordCashMovement(id, movement));
        showToast(
          t(`day.movementSaved.${kind}`, {
            amount: formatPaise(movement.amount),
          }),
        );
        allowLeaving();
        navigation.goBack();
      } catch (error) {
        showToast(getErrorMessage(error), 'danger');
        setSubmitting(false);
      }
    },
  });
  const {dialogProps, allowLeaving} = useDiscardGuard(form.dirty);

  return (
    <FormikProvider value={form}>
      <RecordFormLayout
        title={t(`domain.cashMovementKind.${kind}`)}
        daySessionId={daySessionId}>
        <Banner
          icon={CASH_MOVEMENT_STYLES[kind].icon}
          message={t(`day.movementHint.${kind}`)}
        />
        <FormAmountField name="amount" label={t('day.amount')} />
        <FormOptionGroup
          name="reason"
          label={t('common.reason')}
          options={CASH_MOVEMENT_REASONS_BY_KIND[kind].map(value => ({
            value,
            label: t(`domain.cashMovementReason.${value}`),
            icon: CASH_MOVEMENT_REASON_ICONS[value],
          }))}
        />
        <FormTextField
          name="note"
          label={t('common.note')}
          isOptional={form.values.reason !== 'other'}
        />
      </RecordFormLayout>
      <DiscardDialog {...dialogProps} />
    </FormikProvider>
  );
};
