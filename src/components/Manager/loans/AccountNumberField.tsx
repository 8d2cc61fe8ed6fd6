import {type FC, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {listUndeleted} from '../../../features/records/applyEdit';
import {selectCustomersById} from '../../../features/records/customerSelectors';
import {selectLoanAccountsById} from '../../../features/records/loanSelectors';
import {useAppSelector} from '../../../store/hooks';
import {Banner, FormTextField, useFormField} from '../../ui';

/** Warns when another running loan has the typed number. Some ledgers repeat numbers, so it still saves. */
export const AccountNumberField: FC<{loanAccountId: string}> = ({
  loanAccountId,
}) => {
  const {t} = useTranslation();
  const accountNumber = useFormField<string>('accountNumber').value.trim();
  const loansById = useAppSelector(selectLoanAccountsById);
  const otherLoan = useMemo(
    () =>
      listUndeleted(loansById).find(
        loan =>
          loan.accountNumber === accountNumber &&
          loan.status === 'active' &&
          loan.id !== loanAccountId,
      ),
    [loansById, accountNumber, loanAccountId],
  );
  const otherCustomer = useAppSelector(
    state => otherLoan && selectCustomersById(state).get(otherLoan.customerId),
  );
  return (
    <>
      <FormTextField
        name="accountNumber"
        isOptional
        label={t('loans.form.accountNumber')}
        hint={t('loans.form.accountNumberHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {otherCustomer && (
        <Banner
          tone="warning"
          message={t('loans.form.accountNumberInUse', {
            name: otherCustomer.name,
          })}
        />
      )}
    </>
  );
};
