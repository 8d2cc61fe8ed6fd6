import {addDays, getWeekday, listDates} from '@dinavaravu/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import Copy from 'lucide-react-native/icons/copy';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {PlanEditor} from '../../../features/assignments/usePlanEditor';
import {selectBusinessDate} from '../../../features/sync/selectors';
import {useReadOnlyReason} from '../../../features/sync/useReadOnlyReason';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {useAppSelector} from '../../../store/hooks';
import {ChipRow, DateSheet, IconButton, TabHeader} from '../../ui';
import {CopySheet} from './CopySheet';

type Props = {editor: PlanEditor; onDateChange: (date: string) => void};

export const AssignHeader: FC<Props> = ({editor, onDateChange}) => {
  const {date, plan} = editor;
  const {t} = useTranslation();
  const {formatDay, formatWeekday} = useDateFormat();
  const today = useAppSelector(selectBusinessDate);
  const isReadOnly = useReadOnlyReason() !== null;
  const [openSheet, setOpenSheet] = useState<'copy' | 'calendar' | null>(null);
  const isPast = date < today;
  const assignedCount = plan.filter(({agentId}) => agentId).length;
  const lineCount = plan.filter(
    ({agentId, isScheduled}) => agentId || isScheduled,
  ).length;
  const nearDates = listDates(addDays(today, -1), addDays(today, 6));

  const formatChip = (chipDate: string): string => {
    if (!nearDates.includes(chipDate)) {
      return formatDay(chipDate);
    }
    const label = `${formatWeekday(getWeekday(chipDate))} ${new Date(chipDate).getUTCDate()}`;
    return chipDate === today ? `${t('common.today')}, ${label}` : label;
  };

  return (
    <TabHeader
      title={t('tabs.assign')}
      subtitle={
        isPast || lineCount === 0
          ? formatDay(date)
          : t('assign.progress', {assignedCount, count: lineCount})
      }
      actions={
        <>
          {!isPast && !isReadOnly && (
            <IconButton
              icon={Copy}
              label={t('assign.copyTitle')}
              onPress={() => setOpenSheet('copy')}
            />
          )}
          <IconButton
            icon={Calendar}
            label={t('common.chooseDate')}
            onPress={() => setOpenSheet('calendar')}
          />
        </>
      }>
      <ChipRow
        label={t('assign.date')}
        options={[...new Set([...nearDates, date])]
          .sort()
          .map(value => ({value, label: formatChip(value)}))}
        value={date}
        onChange={onDateChange}
      />
      <DateSheet
        isVisible={openSheet === 'calendar'}
        title={t('common.chooseDate')}
        value={date}
        onChange={onDateChange}
        onClose={() => setOpenSheet(null)}
      />
      {openSheet === 'copy' && (
        <CopySheet editor={editor} onClose={() => setOpenSheet(null)} />
      )}
    </TabHeader>
  );
};
