import {isAlertFlag} from '@dinavaravu/domain';
import Check from 'lucide-react-native/icons/check';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {DayRecord} from '../../../features/review/dayRecords';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {joinLabels} from '../../../utils/joinLabels';
import {preventLineBreaks} from '../../../utils/preventLineBreaks';
import {VOIDED_STYLE} from '../../common/recordStyles';
import {AmountText, Badge, ListRow} from '../../ui';
import {describeRecord} from './describeRecord';
import {RecordNotes} from './RecordNotes';

type Props = {record: DayRecord; onPress: () => void};

export const RecordRow: FC<Props> = ({record, onPress}) => {
  const {t} = useTranslation();
  const {formatTime} = useDateFormat();
  const {title, detail, ...iconStyle} = describeRecord(t, record);
  const isVoided = record.voidedAt !== null;
  return (
    <ListRow
      {...(isVoided ? VOIDED_STYLE : iconStyle)}
      title={title}
      subtitle={joinLabels(
        detail,
        preventLineBreaks(formatTime(record.recordedAt)),
      )}
      trailing={
        record.amount > 0 && (
          <AmountText paise={record.amount} isStruckThrough={isVoided} />
        )
      }
      hasChevron={false}
      onPress={onPress}>
      {record.type === 'entry' &&
        record.flags.map(flag =>
          record.flagsCheckedAt ? (
            <Badge key={flag} icon={Check} label={t(`flags.${flag}.title`)} />
          ) : (
            <Badge
              key={flag}
              tone={isAlertFlag(flag) ? 'danger' : 'warning'}
              label={t(`flags.${flag}.title`)}
            />
          ),
        )}
      <RecordNotes record={record} />
    </ListRow>
  );
};
