import {formatPaise} from '@dinavaravu/domain';
import Ban from 'lucide-react-native/icons/ban';
import {type FC, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {selectSyncState} from '../../../features/records/moneyRecordSelectors';
import {useReadOnlyReason} from '../../../features/sync/useReadOnlyReason';
import {selectIsDayEditable} from '../../../features/visit/selectors';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {translateReason} from '../../../locales/translateReason';
import {useAppSelector} from '../../../store/hooks';
import {PhotoThumbnail} from '../../common/PhotoThumbnail';
import {AmountText, Banner, BottomSheet, Button, SummaryLine} from '../../ui';
import {VoidRecordSheet} from '../VoidRecordSheet';
import type {RecordView} from './dayRecords';

type Props = {
  view: RecordView;
  /** Replaces the Void button once the record is voided. */
  voidedActions?: ReactNode;
  onClose: () => void;
};

export const RecordSheet: FC<Props> = ({view, voidedActions, onClose}) => {
  const {record, title, detail, note, photoKey} = view;
  const {t} = useTranslation();
  const {formatDateTime} = useDateFormat();
  const syncState = useAppSelector(state => selectSyncState(state, record.id));
  const isEditable = useAppSelector(state =>
    selectIsDayEditable(state, record.daySessionId),
  );
  const readOnlyReason = useReadOnlyReason();
  const [isVoiding, setIsVoiding] = useState(false);
  const isVoided = Boolean(record.voidedAt);
  const isSkip = 'kind' in record && record.kind === 'skip';

  const voidButton = (
    <Button
      variant="danger"
      icon={Ban}
      label={t('day.voidRecord')}
      disabledReason={
        isEditable ? null : (readOnlyReason ?? t('errors.day_not_open'))
      }
      onPress={() => setIsVoiding(true)}
    />
  );

  return (
    <BottomSheet
      isVisible
      title={title}
      subtitle={detail ?? undefined}
      trailing={
        record.amount > 0 && (
          <AmountText
            variant="title"
            paise={record.amount}
            isStruckThrough={isVoided}
          />
        )
      }
      footer={isVoided ? voidedActions : voidButton}
      onClose={onClose}>
      {record.voidReason ? (
        <Banner
          tone="warning"
          icon={Ban}
          title={t('domain.voided')}
          message={translateReason(t, record.voidReason)}
        />
      ) : null}
      <SummaryLine
        label={t('day.recordedAt')}
        value={formatDateTime(record.recordedAt)}
      />
      <SummaryLine
        label={t('sync.title')}
        value={t(`domain.syncState.${syncState}`)}
      />
      {note ? <SummaryLine label={t('common.note')} value={note} /> : null}
      {photoKey ? (
        <PhotoThumbnail photoKey={photoKey} label={t('day.photo')} size={96} />
      ) : null}
      {isVoiding && (
        <VoidRecordSheet
          recordId={record.id}
          recordType={isSkip ? 'skip' : view.recordType}
          description={`${title} · ${isSkip ? detail : formatPaise(record.amount)}`}
          onClose={() => setIsVoiding(false)}
        />
      )}
    </BottomSheet>
  );
};
