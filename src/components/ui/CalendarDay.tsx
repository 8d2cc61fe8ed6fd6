import {createContext, useContext, type FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, tones} from '../../theme';
import {Text} from './Text';
import type {DateRange} from './types';

/** Reaches the day cells, which the picker memoizes. */
export const CalendarMarksContext = createContext<
  Partial<DateRange> & {today?: string}
>({});

type Props = {date: string; isDisabled: boolean};

export const CalendarDay: FC<Props> = ({date, isDisabled}) => {
  const {from, to, today} = useContext(CalendarMarksContext);
  const isSelected = date === from || date === to;
  const isInRange =
    from !== undefined && to !== undefined && date > from && date < to;
  return (
    <View
      style={[
        styles.day,
        date === today && styles.today,
        isInRange && styles.inRange,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}>
      <Text weight={isSelected ? 'semiBold' : 'regular'}>
        {Number(date.slice(-2))}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  day: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    margin: 1,
    borderRadius: radii.chip,
  },
  today: {borderColor: colors.inputBorder, borderWidth: 1},
  inRange: {backgroundColor: tones.brand.tint},
  selected: {backgroundColor: colors.brand, borderWidth: 0},
  disabled: {opacity: 0.3},
});
