import {
  calculateEditedPaidAmount,
  calculateLoanBalance,
  formatPaise,
} from '@dinavaravu/domain';
import {useFormikContext} from 'formik';
import History from 'lucide-react-native/icons/history';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {type LoanValues, toLoanTerms} from '../../../features/loans/loanForm';
import {selectBusinessDate} from '../../../features/sync/selectors';
import {useAppSelector} from '../../../store/hooks';
import {Button, FormAmountField} from '../../ui';

/** The amount repaid before the loan entered the app. It is a link until it is needed. */
export const OpeningPaidField: FC<{
  loan: Schemas['LoanAccount'] | undefined;
}> = ({loan}) => {
  const {t} = useTranslation();
  const {values} = useFormikContext<LoanValues>();
  const today = useAppSelector(selectBusinessDate);
  const [isRequested, setIsRequested] = useState(
    values.openingPaidAmount !== '',
  );
  const isRunningLoan = !loan && values.startDate < today;

  if (!isRequested && !isRunningLoan) {
    return (
      <Button
        variant="link"
        icon={History}
        label={t('loans.form.showOpeningPaid')}
        onPress={() => setIsRequested(true)}
      />
    );
  }
  const terms = toLoanTerms(values);
  const {outstanding} = calculateLoanBalance({
    totalPayable: terms.totalPayable,
    paidAmount: loan
      ? calculateEditedPaidAmount(loan, terms)
      : terms.openingPaidAmount,
  });
  return (
    <FormAmountField
      name="openingPaidAmount"
      isOptional
      label={t('loans.openingPaid')}
      hint={
        terms.openingPaidAmount > 0
          ? t('loans.form.remainingHint', {amount: formatPaise(outstanding)})
          : t('loans.form.openingPaidHint')
      }
      onFocus={() => setIsRequested(true)}
    />
  );
};
