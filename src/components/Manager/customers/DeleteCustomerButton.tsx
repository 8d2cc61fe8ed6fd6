import {formatPaise, sumBy} from '@dinavaravu/domain';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {selectCustomerLoans} from '../../../features/customers/selectors';
import {canDeleteLoan} from '../../../features/loans/loanForm';
import {selectCurrentStaff} from '../../../features/records/cacheSelectors';
import {useAppSelector} from '../../../store/hooks';
import {DeleteRecordButton} from '../edits/DeleteRecordButton';

type Props = {customer: Schemas['Customer']; onDeleted: () => void};

export const DeleteCustomerButton: FC<Props> = ({customer, onDeleted}) => {
  const {t} = useTranslation();
  const {role} = useAppSelector(selectCurrentStaff);
  const loans = useAppSelector(state =>
    selectCustomerLoans(state, customer.id),
  );
  const outstanding = sumBy(loans, loan => loan.outstanding);
  return (
    <DeleteRecordButton
      entityType="customer"
      entityId={customer.id}
      label={t('customers.delete.action')}
      title={t('customers.delete.title', {name: customer.name})}
      message={
        outstanding > 0
          ? t('customers.delete.balanceMessage', {
              amount: formatPaise(outstanding),
            })
          : t('loans.delete.message')
      }
      successMessage={t('customers.delete.done')}
      disabledReason={
        loans.every(loan => canDeleteLoan(role, loan))
          ? null
          : t('customers.delete.ownerRequired')
      }
      onDeleted={onDeleted}
    />
  );
};
