import Camera from 'lucide-react-native/icons/camera';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {selectSyncState} from '../../../features/records/moneyRecordSelectors';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {useAppSelector} from '../../../store/hooks';
import {joinLabels} from '../../../utils/joinLabels';
import {VOIDED_STYLE} from '../../common/recordStyles';
import {SYNC_STATUS_STYLES} from '../../common/SyncBadge';
import {AmountText, Badge, ListRow, Row} from '../../ui';
import type {RecordView} from './dayRecords';

type Props = {view: RecordView; onPress: () => void};

export const RecordRow: FC<Props> = ({view, onPress}) => {
  const {record, title, detail, note} = view;
  const {t} = useTranslation();
  const {formatTime} = useDateFormat();
  const syncState = useAppSelector(state => selectSyncState(state, record.id));
  const isVoided = Boolean(record.voidedAt);
  const isUnsent = syncState !== 'synced';
  const hasBill = view.recordType === 'expense' && Boolean(view.photoKey);
  const {icon, tone} = isVoided ? VOIDED_STYLE : view;
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={joinLabels(formatTime(record.recordedAt), detail, note)}
      trailing={
        record.amount > 0 && (
          <AmountText
            variant="label"
            paise={record.amount}
            isStruckThrough={isVoided}
          />
        )
      }
      hasChevron={false}
      onPress={onPress}>
      {(isVoided || isUnsent || hasBill) && (
        <Row isWrapping gap="xs">
          {isVoided && <Badge label={t('domain.voided')} />}
          {hasBill && <Badge icon={Camera} label={t('day.bill')} />}
          {isUnsent && (
            <Badge
              {...SYNC_STATUS_STYLES[syncState]}
              label={t(`domain.syncState.${syncState}`)}
            />
          )}
        </Row>
      )}
    </ListRow>
  );
};
