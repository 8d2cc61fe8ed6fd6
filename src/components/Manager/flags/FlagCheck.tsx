import Check from 'lucide-react-native/icons/check';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {useCheckEntry} from '../../../features/review/commands';
import {isCheckPending} from '../../../features/review/dayRecords';
import {useReviewDisabledReason} from '../../../features/review/useReviewDisabledReason';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {Badge, Button, showToast} from '../../ui';

/** Offers to mark an entry's flags as checked, or says who did. */
export const FlagCheck: FC<{entry: Schemas['ReviewEntry']}> = ({entry}) => {
  const {t} = useTranslation();
  const {formatDayMonth} = useDateFormat();
  const getErrorMessage = useErrorMessage();
  const disabledReason = useReviewDisabledReason(entry.agentId);
  const command = useCheckEntry();

  const checkEntry = (): Promise<void> =>
    command.mutateAsync(entry.id).then(
      () => showToast(t('flags.markedChecked')),
      error => showToast(getErrorMessage(error), 'danger'),
    );

  if (entry.flagsCheckedAt) {
    return (
      <Badge
        tone="success"
        icon={Check}
        label={t('flags.checkedBy', {
          name: entry.checkedByName,
          date: formatDayMonth(entry.flagsCheckedAt),
        })}
      />
    );
  }
  return isCheckPending(entry) ? (
    <Button
      variant="outline"
      icon={Check}
      label={t('flags.markChecked')}
      isLoading={command.isPending}
      disabledReason={disabledReason}
      onPress={checkEntry}
    />
  ) : null;
};
