import {formatPaise} from '@dinavaravu/domain';
import Ban from 'lucide-react-native/icons/ban';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useVoidAfterApproval} from '../../../features/review/commands';
import {type DayRecord, getProofKey} from '../../../features/review/dayRecords';
import {useReadOnlyReason} from '../../../features/sync/useReadOnlyReason';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {joinLabels} from '../../../utils/joinLabels';
import {PhotoThumbnail} from '../../common/PhotoThumbnail';
import {VoidSheet} from '../../common/VoidSheet';
import {
  AmountText,
  BottomSheet,
  Button,
  Column,
  Row,
  showToast,
  Text,
} from '../../ui';
import {describeRecord} from './describeRecord';
import {EntryDetails} from './EntryDetails';
import {RecordNotes} from './RecordNotes';

const PHOTO_SIZE = 76;

type Props = {record: DayRecord; isVoidable: boolean; onClose: () => void};

export const RecordSheet: FC<Props> = ({record, isVoidable, onClose}) => {
  const {t} = useTranslation();
  const {formatDateTime} = useDateFormat();
  const getErrorMessage = useErrorMessage();
  const readOnlyReason = useReadOnlyReason();
  const command = useVoidAfterApproval(record);
  const [isVoiding, setIsVoiding] = useState(false);
  const {title, detail} = describeRecord(t, record);
  const proofKey = getProofKey(record);
  const isSkip = record.type === 'entry' && record.kind === 'skip';

  const voidRecord = (reason: string): void =>
    command.mutate(reason, {
      onSuccess() {
        setIsVoiding(false);
        showToast(t('review.change.voided'));
      },
    });

  return (
    <BottomSheet
      isVisible
      title={title}
      footer={
        isVoidable &&
        !record.voidedAt && (
          <Button
            variant="danger"
            icon={Ban}
            label={t(`receipt.void.confirm.${record.type}`)}
            disabledReason={readOnlyReason}
            onPress={() => setIsVoiding(true)}
          />
        )
      }
      onClose={onClose}>
      <Row gap="md">
        <Column isFlexible>
          {!isSkip && (
            <AmountText
              variant="title"
              paise={record.amount}
              isStruckThrough={Boolean(record.voidedAt)}
            />
          )}
          {detail ? <Text>{detail}</Text> : null}
          <Text variant="caption" tone="secondary">
            {formatDateTime(record.recordedAt)}
          </Text>
        </Column>
        {proofKey ? (
          <PhotoThumbnail
            photoKey={proofKey}
            size={PHOTO_SIZE}
            label={t('review.photoOf', {name: title})}
          />
        ) : null}
      </Row>
      <RecordNotes record={record} />
      {record.type === 'entry' && (
        <EntryDetails entry={record} onLeave={onClose} />
      )}
      <VoidSheet
        isVisible={isVoiding}
        recordType={isSkip ? 'skip' : record.type}
        description={joinLabels(!isSkip && formatPaise(record.amount), title)}
        isLoading={command.isPending}
        error={command.error && getErrorMessage(command.error)}
        onConfirm={voidRecord}
        onClose={() => setIsVoiding(false)}
      />
    </BottomSheet>
  );
};
