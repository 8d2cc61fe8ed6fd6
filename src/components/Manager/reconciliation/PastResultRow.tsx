import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Reconciliation} from '../../../features/reconciliations/queries';
import {getMostUrgentStatus} from '../../../features/reconciliations/statuses';
import {useResultHeadline} from '../../../features/reconciliations/useResultHeadline';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {ListRow, Text} from '../../ui';
import {STATUS_STYLES} from './statusStyles';

type Props = {
  result: Reconciliation;
  onPress: (reconciliationId: string) => void;
};

export const PastResultRow = memo(({result, onPress}: Props) => {
  const {t} = useTranslation();
  const {formatDateRange, formatDayMonth} = useDateFormat();
  const getHeadline = useResultHeadline();
  const {icon, tone} = STATUS_STYLES[getMostUrgentStatus(result)];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={formatDateRange(result.fromDate, result.toDate)}
      subtitle={t('reconciliation.checkedOn', {
        fileName: result.fileName,
        date: formatDayMonth(result.createdAt),
      })}
      onPress={() => onPress(result.id)}>
      <Text variant="caption" weight="medium" tone={tone}>
        {getHeadline(result)}
      </Text>
    </ListRow>
  );
});
