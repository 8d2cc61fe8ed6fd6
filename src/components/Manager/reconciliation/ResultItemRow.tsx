import {formatPaise} from '@dinavaravu/domain';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReconciliationItem} from '../../../features/reconciliations/queries';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {joinLabels} from '../../../utils/joinLabels';
import {AmountText, Badge, Column, ListRow, Text} from '../../ui';
import {STATUS_STYLES} from './statusStyles';

type Props = {
  item: ReconciliationItem;
  onOpenDay: (daySessionId: string) => void;
};

export const ResultItemRow = memo(({item, onOpenDay}: Props) => {
  const {t} = useTranslation();
  const {formatDayMonth} = useDateFormat();
  const {
    status,
    currentStatus,
    daySessionId,
    creditAmount,
    recordedAmount,
    entryCount,
    voidedAt,
  } = item;
  return (
    <ListRow
      {...STATUS_STYLES[status]}
      title={item.customerName ?? t('reconciliation.upiCredit')}
      subtitle={joinLabels(formatDayMonth(item.date), item.agentName)}
      trailing={
        <AmountText paise={item.amount} isStruckThrough={Boolean(voidedAt)} />
      }
      onPress={daySessionId ? () => onOpenDay(daySessionId) : undefined}>
      {item.reference !== null && (
        <Text variant="caption" tone="secondary">
          {t('reconciliation.reference', {reference: item.reference})}
        </Text>
      )}
      {item.narration !== null && (
        <Text variant="caption">{item.narration}</Text>
      )}
      {recordedAmount !== null && entryCount !== 1 && (
        <Text variant="caption">
          {t('reconciliation.sharedTransfer', {
            total: entryCount,
            amount: formatPaise(recordedAmount),
          })}
        </Text>
      )}
      {status === 'amount_differs' && creditAmount !== null && (
        <Text variant="caption" weight="medium" tone="warning">
          {t('reconciliation.bankAmount', {amount: formatPaise(creditAmount)})}
        </Text>
      )}
      {currentStatus && (voidedAt || currentStatus !== status) && (
        <Column align="flex-start">
          {voidedAt ? (
            <Badge label={t('domain.voided')} />
          ) : (
            <Badge
              tone={STATUS_STYLES[currentStatus].tone}
              label={t('reconciliation.laterStatus', {
                status: t(`reconciliation.status.${currentStatus}`),
              })}
            />
          )}
        </Column>
      )}
    </ListRow>
  );
});
