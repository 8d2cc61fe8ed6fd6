import {addDays, calculateVariance, formatPaise} from '@dinavaravu/domain';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Day} from '../../../features/daySessions/selectors';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {DAY_STATUS_STYLES} from '../../common/recordStyles';
import {Badge, ListCard, ListRow, SectionHeader} from '../../ui';

type Props = {day: Day; today: string; onOpen: (daySessionId: string) => void};

export const PreviousDay: FC<Props> = ({day, today, onOpen}) => {
  const {t} = useTranslation();
  const {formatDay} = useDateFormat();
  const {id, date, status, countedCash, approvedTotals} = day.session;
  const totals = approvedTotals ?? day.totals;
  const variance = calculateVariance(countedCash ?? 0, totals.expectedCash);
  const varianceKey = variance < 0 ? 'today.cashShort' : 'today.cashExcess';
  const {tone} = DAY_STATUS_STYLES[status];

  return (
    <>
      <SectionHeader
        title={
          date === addDays(today, -1) ? t('common.yesterday') : formatDay(date)
        }
      />
      <ListCard>
        <ListRow
          icon={ClipboardCheck}
          tone={tone}
          title={t('today.amountCollected', {
            amount: formatPaise(totals.cashCollected + totals.expectedUpi),
          })}
          subtitle={
            variance === 0
              ? t('today.cashMatched')
              : t(varianceKey, {amount: formatPaise(Math.abs(variance))})
          }
          trailing={
            <Badge tone={tone} label={t(`domain.dayStatus.${status}`)} />
          }
          onPress={() => onOpen(id)}
        />
      </ListCard>
    </>
  );
};
