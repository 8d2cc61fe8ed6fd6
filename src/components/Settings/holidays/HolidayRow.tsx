import {getWeekday} from '@dinavaravu/domain';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import X from 'lucide-react-native/icons/x';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {IconButton, ListRow} from '../../ui';

type Props = {date: string; isPast: boolean; onRemove: () => void};

export const HolidayRow: FC<Props> = ({date, isPast, onRemove}) => {
  const {t} = useTranslation();
  const {formatDate, formatWeekday} = useDateFormat();
  const weekday = formatWeekday(getWeekday(date), 'long');
  return (
    <ListRow
      icon={CalendarOff}
      tone={isPast ? 'neutral' : 'warning'}
      title={formatDate(date)}
      subtitle={isPast ? t('holidays.past', {weekday}) : weekday}
      trailing={
        <IconButton
          variant="plain"
          icon={X}
          label={t('holidays.removeDate', {date: formatDate(date)})}
          onPress={onRemove}
        />
      }
    />
  );
};
