import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DoubleTapGuard} from '../../components/Agent/DoubleTapGuard';
import {MissingRecordScreen} from '../../components/common/MissingRecordScreen';
import {NextStepButton} from '../../components/Agent/NextStepButton';
import {ReceiptCard} from '../../components/Agent/receipt/ReceiptCard';
import {RecordAgainButton} from '../../components/Agent/receipt/RecordAgainButton';
import {SendReceiptButton} from '../../components/Agent/receipt/SendReceiptButton';
import {VoidRecordSheet} from '../../components/Agent/VoidRecordSheet';
import {SYNC_STATUS_STYLES} from '../../components/common/SyncBadge';
import {
  Badge,
  Banner,
  Button,
  Screen,
  SplitRow,
  StackHeader,
} from '../../components/ui';
import {selectTodaySessionId} from '../../features/daySessions/selectors';
import {describeReceipt} from '../../features/receipts/receiptText';
import {selectReceipt} from '../../features/receipts/selectReceipt';
import {selectSyncState} from '../../features/records/moneyRecordSelectors';
import {selectNextStop} from '../../features/route/routeSelectors';
import {selectIsDayEditable} from '../../features/visit/selectors';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {translateReason} from '../../locales/translateReason';
import type {AppScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';

/** The next visit replaces the receipt, so Back always returns to where the first visit began. */
const ContinueButton: FC<{daySessionId: string}> = ({daySessionId}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isToday = useAppSelector(selectTodaySessionId) === daySessionId;
  const nextStop = useAppSelector(selectNextStop);
  return isToday ? (
    <NextStepButton
      nextStop={nextStop}
      onVisit={customerId =>
        navigation.replace('Visit', {customerId, daySessionId})
      }
      onCloseDay={() =>
        navigation.popTo('AgentTabs', {
          screen: 'Day',
          params: {section: 'close'},
        })
      }
    />
  ) : (
    <Button label={t('common.done')} onPress={navigation.goBack} />
  );
};

export const ReceiptScreen: FC<AppScreenProps<'Receipt'>> = ({route}) => {
  const {t} = useTranslation();
  const {entryId, isNew = false} = route.params;
  const receipt = useAppSelector(state => selectReceipt(state, entryId));
  const syncState = useAppSelector(state => selectSyncState(state, entryId));
  const isDayEditable = useAppSelector(
    state =>
      receipt !== null &&
      selectIsDayEditable(state, receipt.entry.daySessionId),
  );
  const [isVoiding, setIsVoiding] = useState(false);

  if (!receipt) {
    return (
      <MissingRecordScreen
        screenTitle={t('receipt.title')}
        title={t('receipt.missingTitle')}
        message={t('receipt.missingMessage')}
      />
    );
  }
  const {daySessionId, voidedAt, voidReason} = receipt.entry;
  const isValid = !voidedAt;

  const header = (
    <StackHeader
      title={t('receipt.title')}
      actions={
        <Badge
          {...SYNC_STATUS_STYLES[syncState]}
          label={t(
            syncState === 'pending'
              ? 'receipt.pendingSync'
              : `domain.syncState.${syncState}`,
          )}
        />
      }
    />
  );
  const footer = (isValid || isDayEditable || isNew) && (
    <>
      {isValid && (
        <SendReceiptButton
          receipt={receipt}
          channel="text"
          isPrimary={!isNew}
        />
      )}
      {!isValid && isDayEditable && <RecordAgainButton entry={receipt.entry} />}
      {isNew && (
        <DoubleTapGuard>
          <ContinueButton daySessionId={daySessionId} />
        </DoubleTapGuard>
      )}
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      {!isValid && (
        <Banner
          tone="danger"
          message={t('receipt.voidedMessage', {
            reason: translateReason(t, voidReason),
          })}
        />
      )}
      <ReceiptCard receipt={receipt} isNew={isNew} />
      {isValid && receipt.customerPhone !== null && (
        <SplitRow>
          <SendReceiptButton receipt={receipt} channel="whatsApp" />
          <SendReceiptButton receipt={receipt} channel="sms" />
        </SplitRow>
      )}
      {isValid && isDayEditable && (
        <Button
          variant="link"
          label={t('receipt.voidLink')}
          onPress={() => setIsVoiding(true)}
        />
      )}
      {isVoiding && (
        <VoidRecordSheet
          recordId={entryId}
          recordType="entry"
          description={describeReceipt(receipt)}
          onClose={() => setIsVoiding(false)}
        />
      )}
    </Screen>
  );
};
