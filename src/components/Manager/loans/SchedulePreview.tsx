import type {Due} from '@dinavaravu/domain';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {Row, Text} from '../../ui';

/** Shows what the typed terms come to. It sits above the Save button, where the keyboard cannot hide it. */
export const SchedulePreview: FC<{schedule: Due[]}> = ({schedule}) => {
  const {t} = useTranslation();
  const {formatDate} = useDateFormat();
  const lastDue = schedule[schedule.length - 1];
  if (!lastDue) {
    return null;
  }
  return (
    <Row isWrapping justify="space-between" gap="xs" aria-live="polite">
      <Text variant="label" weight="semiBold">
        {t('loans.instalmentCount', {count: schedule.length})}
      </Text>
      <Text variant="label" tone="secondary">
        {t('loans.form.endsOn', {date: formatDate(lastDue.dueDate)})}
      </Text>
    </Row>
  );
};
