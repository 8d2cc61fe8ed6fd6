import type {FC} from 'react';
import {BottomSheet} from './BottomSheet';
import {Calendar} from './Calendar';
import type {DateLimits, SheetProps} from './types';

type Props = SheetProps &
  DateLimits & {
    /** A `YYYY-MM-DD` date. */
    value: string | null;
    onChange: (date: string) => void;
  };

/** Choosing a date calls `onChange` and then `onClose`. */
export const DateSheet: FC<Props> = ({
  value,
  onChange,
  minDate,
  maxDate,
  ...sheetProps
}) => (
  <BottomSheet {...sheetProps}>
    <Calendar
      minDate={minDate}
      maxDate={maxDate}
      selection={{from: value || undefined}}
      onDatePress={date => {
        onChange(date);
        sheetProps.onClose();
      }}
    />
  </BottomSheet>
);
