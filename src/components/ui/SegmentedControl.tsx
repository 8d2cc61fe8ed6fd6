import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../theme';
import {useSurfaceColors} from './SurfaceContext';
import {Text} from './Text';
import {Touchable} from './Touchable';
import type {ChoiceProps} from './types';

/** The largest scale at which three Tamil labels fit in 320 dp without breaking a word. */
const MAX_LABEL_SCALE = 1.15;

export const SegmentedControl = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement => {
  const surface = useSurfaceColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, {backgroundColor: surface.control}]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}>
            <Text
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              align="center"
              weight={isSelected ? 'semiBold' : 'medium'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: {flexDirection: 'row', borderRadius: radii.button, padding: 3},
  // Widths follow the labels, so that a long Tamil word is not broken.
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '22%',
    justifyContent: 'center',
    borderRadius: radii.chip,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
  },
  selected: {backgroundColor: colors.brand},
});
