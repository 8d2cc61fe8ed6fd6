import ReceiptText from 'lucide-react-native/icons/receipt-text';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {selectLoanCustomer} from '../../../features/day/selectLoanCustomer';
import type {Entry} from '../../../features/records/moneyRecordSelectors';
import {selectIsDayEditable} from '../../../features/visit/selectors';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../store/hooks';
import {Button} from '../../ui';
import {buildEntryView} from './dayRecords';
import {RecordSheet} from './RecordSheet';

type Props = {entry: Entry; onClose: () => void};

/** Shows a skip or a voided entry, and leads to recording the visit again on the same day. */
export const EntrySheet: FC<Props> = ({entry, onClose}) => {
  const {daySessionId} = entry;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isEditable = useAppSelector(state =>
    selectIsDayEditable(state, daySessionId),
  );
  const customer = useAppSelector(state =>
    selectLoanCustomer(state, entry.loanAccountId),
  );
  return (
    <RecordSheet
      view={buildEntryView(t, entry, customer?.name)}
      onClose={onClose}
      voidedActions={
        <>
          {entry.kind !== 'skip' && (
            <Button
              variant="outline"
              icon={ReceiptText}
              label={t('day.viewReceipt')}
              onPress={() => {
                onClose();
                navigation.navigate('Receipt', {entryId: entry.id});
              }}
            />
          )}
          {isEditable && customer && (
            <Button
              icon={RotateCcw}
              label={t('day.recordAgain')}
              onPress={() => {
                onClose();
                navigation.navigate('Visit', {
                  customerId: customer.id,
                  daySessionId,
                });
              }}
            />
          )}
        </>
      }
    />
  );
};
