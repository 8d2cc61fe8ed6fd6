import {addMonths} from '@dinavaravu/domain';
import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import DateTimePicker, {
  type CalendarComponents,
  type DateType,
} from 'react-native-ui-datepicker';
import {selectBusinessDate} from '../../features/sync/selectors';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useAppSelector} from '../../store/hooks';
import {sizes, spacing} from '../../theme';
import {CalendarDay, CalendarMarksContext} from './CalendarDay';
import {Column} from './Column';
import {IconButton} from './IconButton';
import {Row} from './Row';
import {Text} from './Text';
import type {DateLimits, DateRange} from './types';

type Props = DateLimits & {
  selection: Partial<DateRange>;
  /** The picker keeps the handler of its first render, so it must not read changing state. */
  onDatePress: (date: string) => void;
};

/** Six weeks of 48 dp cells under the picker's 25 dp weekday row. */
const GRID_HEIGHT = 6 * sizes.touchTarget + 25;

// The picker works in the device's time zone, so its values are read in that zone too.
// Its `timeZone` prop is not an alternative: with it, the picker calls `onChange` on mount.
const fromPickerDate = (value: DateType) => dayjs(value).format('YYYY-MM-DD');

const WeekdayLabel: FC<{weekday: number}> = ({weekday}) => {
  const {formatWeekday} = useDateFormat();
  return (
    <Text variant="caption" weight="medium" tone="secondary">
      {formatWeekday(weekday, 'narrow')}
    </Text>
  );
};

const PICKER_COMPONENTS: CalendarComponents = {
  Day: ({date, isDisabled}) => (
    <CalendarDay date={fromPickerDate(date)} isDisabled={isDisabled} />
  ),
  Weekday: ({index}) => <WeekdayLabel weekday={index} />,
};

/** Replaces the picker's header, whose buttons are small and labelled in English only. */
export const Calendar: FC<Props> = ({
  selection,
  onDatePress,
  minDate,
  maxDate,
}) => {
  const {t} = useTranslation();
  const {formatMonthYear} = useDateFormat();
  const today = useAppSelector(selectBusinessDate);
  const [visibleDate, setVisibleDate] = useState(selection.from ?? today);
  const visibleMonth = visibleDate.slice(0, 7);

  return (
    <Column gap="sm">
      <Row>
        <IconButton
          icon={ChevronLeft}
          label={t('common.previousMonth')}
          isDisabled={minDate?.startsWith(visibleMonth)}
          onPress={() => setVisibleDate(addMonths(visibleDate, -1))}
        />
        <Column isFlexible>
          <Text variant="heading" align="center" aria-live="polite">
            {formatMonthYear(visibleDate)}
          </Text>
        </Column>
        <IconButton
          icon={ChevronRight}
          label={t('common.nextMonth')}
          isDisabled={maxDate?.startsWith(visibleMonth)}
          onPress={() => setVisibleDate(addMonths(visibleDate, 1))}
        />
      </Row>
      <CalendarMarksContext value={{...selection, today}}>
        <DateTimePicker
          mode="single"
          hideHeader
          // The picker always shows the month of `date`. `CalendarDay` draws the selection.
          date={`${visibleMonth}-15`}
          firstDayOfWeek={1}
          containerHeight={GRID_HEIGHT}
          minDate={minDate}
          maxDate={maxDate}
          components={PICKER_COMPONENTS}
          onChange={({date}) => onDatePress(fromPickerDate(date))}
          style={styles.grid}
        />
      </CalendarMarksContext>
    </Column>
  );
};

// The grid extends into the gutter, so that a day is 50 dp wide on a 360 dp screen and 44 dp on a 320 dp one.
const styles = StyleSheet.create({grid: {marginHorizontal: -spacing.md}});
