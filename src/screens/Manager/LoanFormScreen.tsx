import {FormikProvider, useFormik} from 'formik';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SaveButton} from '../../components/common/SaveButton';
import {useSaveChange} from '../../components/Manager/edits/useSaveChange';
import {AccountNumberField} from '../../components/Manager/loans/AccountNumberField';
import {DeleteLoanButton} from '../../components/Manager/loans/DeleteLoanButton';
import {LoanTermFields} from '../../components/Manager/loans/LoanTermFields';
import {OpeningPaidField} from '../../components/Manager/loans/OpeningPaidField';
import {SchedulePreview} from '../../components/Manager/loans/SchedulePreview';
import {
  Banner,
  Button,
  DiscardDialog,
  Screen,
  StackHeader,
} from '../../components/ui';
import {buildEdit} from '../../features/forms/buildEdit';
import {
  canLowerLoanBalance,
  createLoanSchema,
  type LoanValues,
  toLoanTerms,
  toLoanValues,
} from '../../features/loans/loanForm';
import {useTypedSchedule} from '../../features/loans/useTypedSchedule';
import {selectCurrentStaff} from '../../features/records/cacheSelectors';
import {selectCustomersById} from '../../features/records/customerSelectors';
import {selectLoanAccountsById} from '../../features/records/loanSelectors';
import {selectBusinessDate} from '../../features/sync/selectors';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import type {AppScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {createId} from '../../utils/createId';

export const LoanFormScreen: FC<AppScreenProps<'LoanForm'>> = ({
  navigation,
  route,
}) => {
  const {t} = useTranslation();
  const {customerId, isNewCustomer} = route.params;
  const queueChange = useSaveChange();
  const today = useAppSelector(selectBusinessDate);
  const {role} = useAppSelector(selectCurrentStaff);
  const customerName = useAppSelector(
    state => selectCustomersById(state).get(customerId)?.name,
  );
  const loan = useAppSelector(state =>
    selectLoanAccountsById(state).get(route.params.loanAccountId ?? ''),
  );
  const [loanAccountId] = useState(() => loan?.id ?? createId());
  const [initialValues] = useState(() => toLoanValues(loan, today));

  const form = useFormik({
    initialValues,
    validationSchema: createLoanSchema(role, loan),
    onSubmit: saveLoan,
  });
  const {allowLeaving, dialogProps} = useDiscardGuard(form.dirty);
  const schedule = useTypedSchedule(form.values, loan);

  function closeScreens(screenCount: number): void {
    allowLeaving();
    navigation.pop(screenCount);
  }

  function saveLoan(values: LoanValues): void {
    const payload = buildEdit(
      loan ? {customerId, ...toLoanTerms(initialValues)} : null,
      {customerId, ...toLoanTerms(values)},
    );
    if (
      queueChange(
        {entityType: 'loanAccount', entityId: loanAccountId, payload},
        t('loans.saved'),
      )
    ) {
      closeScreens(1);
    } else {
      form.setSubmitting(false);
    }
  }

  return (
    <FormikProvider value={form}>
      <Screen
        header={
          <StackHeader
            title={t(loan ? 'loans.edit' : 'loans.form.newTitle')}
            subtitle={customerName}
            actions={
              isNewCustomer && (
                <Button
                  variant="link"
                  label={t('loans.form.later')}
                  onPress={navigation.goBack}
                />
              )
            }
          />
        }
        footer={
          <>
            <SchedulePreview schedule={schedule} />
            <SaveButton label={t('loans.form.save')} />
          </>
        }>
        {loan && !canLowerLoanBalance(role, loan) && (
          <Banner message={t('loans.form.headNotice')} />
        )}
        <LoanTermFields schedule={schedule} />
        <OpeningPaidField loan={loan} />
        <AccountNumberField loanAccountId={loanAccountId} />
        {loan && (
          <DeleteLoanButton loan={loan} onDeleted={() => closeScreens(2)} />
        )}
        <DiscardDialog {...dialogProps} />
      </Screen>
    </FormikProvider>
  );
};
