import {formatPaise} from '@dinavaravu/domain';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {selectUnsyncedEdit} from '../../../features/customers/selectors';
import {useOverdueAmount} from '../../../features/loans/useOverdueAmount';
import {useAppSelector} from '../../../store/hooks';
import {Badge, Row} from '../../ui';
import {UnsyncedEditBadge} from '../edits/UnsyncedEditBadge';

type Props = {
  loans: readonly Schemas['LoanAccount'][];
  /** Also marks an unsynced edit of this customer. */
  customerId?: string;
};

/** The overdue amount and the sync state of a row. Renders nothing when neither needs attention. */
export const LoanBadges: FC<Props> = ({loans, customerId}) => {
  const {t} = useTranslation();
  const overdueAmount = useOverdueAmount(loans);
  const recordIds = loans.map(loan => loan.id).concat(customerId ?? []);
  const edit = useAppSelector(state => selectUnsyncedEdit(state, recordIds));
  if (overdueAmount === 0 && !edit) {
    return null;
  }
  return (
    <Row isWrapping gap="xs">
      {overdueAmount > 0 && (
        <Badge
          tone="warning"
          label={t('loans.overdueAmount', {amount: formatPaise(overdueAmount)})}
        />
      )}
      {edit && <UnsyncedEditBadge edit={edit} />}
    </Row>
  );
};
