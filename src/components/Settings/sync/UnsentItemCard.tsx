import Camera from 'lucide-react-native/icons/camera';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {
  selectItemSubject,
  type UnsentRow,
} from '../../../features/outbox/unsentRows';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {useAppSelector} from '../../../store/hooks';
import {SYNC_STATUS_STYLES} from '../../common/SyncBadge';
import {AmountText, ListCard, ListRow} from '../../ui';
import {describeChange} from './describeChange';
import {FailureDetails} from './FailureDetails';

export const UnsentItemCard = memo<UnsentRow>(row => {
  const {item, isPhoto, status} = row;
  const {t} = useTranslation();
  const {formatDayMonth, formatTime} = useDateFormat();
  const {name, amount} = useAppSelector(
    state => selectItemSubject(state, item),
    shallowEqual,
  );
  const description = describeChange(t, item, formatDayMonth);
  const subject = name ?? description;
  const title = isPhoto ? t('sync.photoOf', {subject}) : subject;
  const time = `${formatDayMonth(item.createdAt)}, ${formatTime(item.createdAt)}`;
  const {icon, tone} =
    SYNC_STATUS_STYLES[status === 'pending' ? 'pending' : 'failed'];
  return (
    <ListCard>
      <ListRow
        icon={isPhoto ? Camera : icon}
        tone={tone}
        title={title}
        subtitle={name ? `${description}\n${time}` : time}
        trailing={
          amount && !isPhoto ? (
            <AmountText variant="label" paise={amount} />
          ) : null
        }
      />
      {status !== 'pending' && (
        <FailureDetails key={item.id} row={row} title={title} />
      )}
    </ListCard>
  );
});
