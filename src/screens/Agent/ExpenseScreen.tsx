import {EXPENSE_CATEGORIES, formatPaise} from '@dinavaravu/domain';
import {FormikProvider, useFormik} from 'formik';
import {type FC, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {RecordFormLayout} from '../../components/Agent/day/RecordFormLayout';
import {PhotoField} from '../../components/common/PhotoField';
import {EXPENSE_ICONS} from '../../components/common/recordStyles';
import {
  DiscardDialog,
  FormAmountField,
  FormOptionGroup,
  FormTextField,
  showToast,
} from '../../components/ui';
import {
  EMPTY_EXPENSE_FORM,
  expenseSchema,
  useExpenseDraft,
} from '../../features/day/expenseForm';
import {recordExpense} from '../../features/daySessions/thunks';
import {readAmount} from '../../features/forms/fieldSchemas';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import type {AppScreenProps} from '../../navigation/types';
import {useAppDispatch} from '../../store/hooks';
import {createId} from '../../utils/createId';

export const ExpenseScreen: FC<AppScreenProps<'Expense'>> = ({
  navigation,
  route,
}) => {
  const {daySessionId} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const draft = useExpenseDraft();
  const [{id, values: initialValues}] = useState(() => {
    const storedDraft = draft.read();
    return storedDraft?.daySessionId === daySessionId
      ? storedDraft
      : {id: createId(), values: EMPTY_EXPENSE_FORM};
  });

  const form = useFormik({
    initialValues,
    validationSchema: expenseSchema,
    onSubmit(values, {setSubmitting}) {
      const amount = readAmount(values.amount);
      const note = values.note.trim() || null;
      try {
        dispatch(recordExpense(id, {...values, daySessionId, amount, note}));
      } catch (error) {
        showToast(getErrorMessage(error), 'danger');
        setSubmitting(false);
        return;
      }
      draft.clear();
      showToast(t('day.expenseSaved', {amount: formatPaise(amount)}));
      allowLeaving();
      navigation.goBack();
    },
  });

  const {values} = form;
  const hasInput: boolean = !shallowEqual(values, EMPTY_EXPENSE_FORM);
  const {dialogProps, allowLeaving} = useDiscardGuard(hasInput);

  useEffect(() => {
    if (hasInput) {
      draft.save({id, daySessionId, values});
    } else {
      draft.clear();
    }
  }, [draft, id, daySessionId, values, hasInput]);

  const discardExpense = (): void => {
    draft.clear();
    dialogProps.onConfirm();
  };

  return (
    <FormikProvider value={form}>
      <RecordFormLayout title={t('day.addExpense')} daySessionId={daySessionId}>
        <FormAmountField name="amount" label={t('day.amount')} />
        <FormOptionGroup
          name="category"
          label={t('day.category')}
          options={EXPENSE_CATEGORIES.map(value => ({
            value,
            label: t(`domain.expenseCategory.${value}`),
            icon: EXPENSE_ICONS[value],
          }))}
        />
        <FormTextField name="note" label={t('common.note')} isOptional />
        <PhotoField name="proofKey" label={t('day.billPhoto')} isOptional />
      </RecordFormLayout>
      <DiscardDialog {...dialogProps} onConfirm={discardExpense} />
    </FormikProvider>
  );
};
