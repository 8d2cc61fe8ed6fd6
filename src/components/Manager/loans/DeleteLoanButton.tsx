import {formatPaise} from '@dinavaravu/domain';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {canDeleteLoan} from '../../../features/loans/loanForm';
import {selectCurrentStaff} from '../../../features/records/cacheSelectors';
import {useAppSelector} from '../../../store/hooks';
import {DeleteRecordButton} from '../edits/DeleteRecordButton';

type Props = {loan: Schemas['LoanAccount']; onDeleted: () => void};

export const DeleteLoanButton: FC<Props> = ({loan, onDeleted}) => {
  const {t} = useTranslation();
  const {role} = useAppSelector(selectCurrentStaff);
  return (
    <DeleteRecordButton
      entityType="loanAccount"
      entityId={loan.id}
      label={t('loans.delete.action')}
      title={t('loans.delete.title')}
      message={
        loan.outstanding > 0
          ? t('loans.delete.balanceMessage', {
              amount: formatPaise(loan.outstanding),
            })
          : t('loans.delete.message')
      }
      successMessage={t('loans.delete.done')}
      disabledReason={
        canDeleteLoan(role, loan) ? null : t('loans.delete.ownerRequired')
      }
      onDeleted={onDeleted}
    />
  );
};
