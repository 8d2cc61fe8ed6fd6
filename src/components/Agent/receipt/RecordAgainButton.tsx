import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {selectLoanCustomer} from '../../../features/day/selectLoanCustomer';
import type {Entry} from '../../../features/records/moneyRecordSelectors';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../store/hooks';
import {Button} from '../../ui';

/** Returns to the visit that opened the voided receipt, or replaces the receipt with a new visit. */
export const RecordAgainButton: FC<{entry: Entry}> = ({entry}) => {
  const {daySessionId, loanAccountId} = entry;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const customerId = useAppSelector(
    state => selectLoanCustomer(state, loanAccountId)?.id,
  );
  return customerId ? (
    <Button
      variant="outline"
      icon={RotateCcw}
      label={t('day.recordAgain')}
      onPress={() => navigation.popTo('Visit', {customerId, daySessionId})}
    />
  ) : null;
};
