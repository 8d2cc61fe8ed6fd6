import {countDaysBetween} from '@dinavaravu/domain';
import Check from 'lucide-react-native/icons/check';
import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useDateFormat} from '../../hooks/useDateFormat';
import {BottomSheet} from './BottomSheet';
import {Button} from './Button';
import {Calendar} from './Calendar';
import type {DateLimits, DateRange, SheetProps} from './types';

type Props = SheetProps &
  DateLimits & {
    value: DateRange | null;
    onChange: (range: DateRange) => void;
    /** The length of the longest range that can be confirmed. */
    maxDayCount?: number;
  };

/** The second date completes a range, in either order. A third starts a new one. */
function extendSelection(
  {from, to}: Partial<DateRange>,
  date: string,
): Partial<DateRange> {
  if (!from || to) {
    return {from: date};
  }
  return date < from ? {from: date, to: from} : {from, to: date};
}

const OpenDateRangeSheet: FC<Props> = ({
  value,
  onChange,
  minDate,
  maxDate,
  maxDayCount = Infinity,
  ...sheetProps
}) => {
  const {t} = useTranslation();
  const {formatDateRange} = useDateFormat();
  const [selection, setSelection] = useState<Partial<DateRange>>(value ?? {});
  const range = selection.from
    ? {from: selection.from, to: selection.to ?? selection.from}
    : null;
  const isTooLong =
    range !== null && countDaysBetween(range.from, range.to) >= maxDayCount;
  const confirmLabel = range
    ? t('common.useDateRange', {range: formatDateRange(range.from, range.to)})
    : t('common.chooseDate');

  const confirmRange = () => {
    if (range) {
      onChange(range);
      sheetProps.onClose();
    }
  };

  return (
    <BottomSheet
      {...sheetProps}
      subtitle={t('common.chooseDateRange')}
      footer={
        <Button
          icon={Check}
          label={confirmLabel}
          isDisabled={!range}
          disabledReason={
            isTooLong
              ? t('reports.rangeTooLong', {dayCount: maxDayCount})
              : null
          }
          onPress={confirmRange}
        />
      }>
      <Calendar
        minDate={minDate}
        maxDate={maxDate}
        selection={selection}
        onDatePress={date =>
          setSelection(current => extendSelection(current, date))
        }
      />
    </BottomSheet>
  );
};

/** Starts from `value` each time it opens. Confirming calls `onChange` and then `onClose`. */
export const DateRangeSheet: FC<Props> = props =>
  props.isVisible ? <OpenDateRangeSheet {...props} /> : null;
