import {REPORT_LIMITS} from '@dinavaravu/domain';
import Layers from 'lucide-react-native/icons/layers';
import ListFilter from 'lucide-react-native/icons/list-filter';
import {type FC, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {selectStaff} from '../../../features/records/cacheSelectors';
import {selectLines} from '../../../features/records/lineSelectors';
import {
  getPresetRange,
  RANGE_PRESETS,
  type ReportSelection,
} from '../../../features/reports/reportFilter';
import {selectBusinessDate} from '../../../features/sync/selectors';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {useAppSelector} from '../../../store/hooks';
import {joinLabels} from '../../../utils/joinLabels';
import {
  ChipRow,
  DateRangeSheet,
  IconButton,
  type Option,
  OptionSheet,
  StackHeader,
} from '../../ui';
import {REPORT_STYLES} from './reportStyles';

type Props = {
  title: string;
  selection: ReportSelection;
  onChange: (selection: ReportSelection) => void;
  /** Shown after the filter button. */
  action?: ReactNode;
};

const ALL_VALUE = 'all';

/** The header of every report: its date range and its line or agent filter. */
export const ReportHeader: FC<Props> = ({
  title,
  selection: {preset, filter},
  onChange,
  action,
}) => {
  const {t} = useTranslation();
  const {formatDateRange} = useDateFormat();
  const today = useAppSelector(selectBusinessDate);
  const lines = useAppSelector(selectLines);
  const staff = useAppSelector(selectStaff);
  const [openSheet, setOpenSheet] = useState<'dates' | 'filter' | null>(null);
  const {from, to} = filter;
  const filteredId = filter.lineId ?? filter.agentId;
  const filterOptions: Option[] = [
    {value: ALL_VALUE, label: t('reports.noFilter'), icon: Layers},
    ...lines.map(({id, name}) => ({
      value: id,
      label: name,
      description: t('reports.line'),
      icon: REPORT_STYLES.lines.icon,
    })),
    ...staff.map(({id, name, role}) => ({
      value: id,
      label: name,
      description: t(`domain.role.${role}`),
      icon: REPORT_STYLES.agents.icon,
    })),
  ];
  const filterName = filterOptions.find(
    ({value}) => value === filteredId,
  )?.label;

  const changeFilter = (id: string) => {
    const lineId = lines.find(line => line.id === id)?.id;
    const agentId = staff.find(member => member.id === id)?.id;
    onChange({preset, filter: {from, to, lineId, agentId}});
  };

  return (
    <>
      <StackHeader
        title={title}
        subtitle={joinLabels(formatDateRange(from, to), filterName)}
        actions={
          <>
            <IconButton
              icon={ListFilter}
              label={t('reports.filter')}
              tone={filteredId ? 'accent' : undefined}
              onPress={() => setOpenSheet('filter')}
            />
            {action}
          </>
        }>
        <ChipRow
          label={t('reports.dates')}
          options={[...RANGE_PRESETS, 'picked' as const].map(value => ({
            value,
            label: t(`reports.range.${value}`),
          }))}
          value={preset}
          onChange={value =>
            value === 'picked'
              ? setOpenSheet('dates')
              : onChange({
                  preset: value,
                  filter: {...filter, ...getPresetRange(value, today)},
                })
          }
        />
      </StackHeader>
      <DateRangeSheet
        isVisible={openSheet === 'dates'}
        title={t('reports.pickDates', {dayCount: REPORT_LIMITS.dayCount})}
        value={{from, to}}
        maxDate={today}
        maxDayCount={REPORT_LIMITS.dayCount}
        onChange={range =>
          onChange({preset: 'picked', filter: {...filter, ...range}})
        }
        onClose={() => setOpenSheet(null)}
      />
      <OptionSheet
        isVisible={openSheet === 'filter'}
        title={t('reports.filter')}
        options={filterOptions}
        value={filteredId ?? ALL_VALUE}
        onChange={changeFilter}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
};
