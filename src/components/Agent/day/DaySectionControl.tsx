import {excludeVoided} from '@dinavaravu/domain';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Day} from '../../../features/daySessions/selectors';
import {SegmentedControl} from '../../ui';

export type DaySection = 'entries' | 'expenses' | 'close';

type Props = {
  day: Day;
  value: DaySection;
  onChange: (section: DaySection) => void;
};

export const DaySectionControl: FC<Props> = ({day, value, onChange}) => {
  const {t} = useTranslation();
  const entryCount = excludeVoided(day.entries).length;
  const expenseCount = excludeVoided(day.expenses).length;
  return (
    <SegmentedControl
      label={t('tabs.day')}
      options={[
        {value: 'entries', label: t('day.entriesSection', {entryCount})},
        {value: 'expenses', label: t('day.expensesSection', {expenseCount})},
        {value: 'close', label: t('day.closeDay')},
      ]}
      value={value}
      onChange={onChange}
    />
  );
};
