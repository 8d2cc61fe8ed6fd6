import {WEEKDAYS} from '@dinavaravu/domain';
import Check from 'lucide-react-native/icons/check';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {useDateFormat} from '../../hooks/useDateFormat';
import {Chip} from './Chip';
import {Field, type FieldProps} from './Field';
import {Row} from './Row';

type Props = FieldProps & {
  /** The selected weekdays. 0 is Sunday. */
  value: readonly number[];
  onChange: (weekdays: number[]) => void;
  isDisabled?: boolean;
};

export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export const WeekdayPicker: FC<Props> = ({
  value,
  onChange,
  isDisabled,
  ...fieldProps
}) => {
  const {formatWeekday} = useDateFormat();
  const toggleWeekday = (toggledWeekday: number) =>
    onChange(
      WEEKDAYS.filter(weekday =>
        weekday === toggledWeekday
          ? !value.includes(weekday)
          : value.includes(weekday),
      ),
    );
  return (
    <Field {...fieldProps}>
      <Row
        isWrapping
        role="group"
        aria-label={fieldProps.label}
        style={styles.chips}>
        {WEEKDAYS_FROM_MONDAY.map(weekday => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday)}
            accessibilityLabel={formatWeekday(weekday, 'long')}
            icon={value.includes(weekday) ? Check : undefined}
            isSelected={value.includes(weekday)}
            isDisabled={isDisabled}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </Row>
    </Field>
  );
};

const styles = StyleSheet.create({chips: {rowGap: 0}});
