import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes, spacing} from '../../theme';
import {SurfaceContext, useSurfaceColors} from './SurfaceContext';
import {Text} from './Text';
import {Touchable} from './Touchable';
import type {Option} from './types';

type Props = Omit<Option, 'value'> & {
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  /** Replaces the icon, for example with an `Avatar`. */
  leading?: ReactNode;
  isDisabled?: boolean;
};

export const OptionCard: FC<Props> = ({
  label,
  description,
  icon: Icon,
  leading,
  isSelected,
  onPress,
  role = 'radio',
  isDisabled,
}) => {
  const surface = useSurfaceColors();
  const cardColors = isSelected
    ? {backgroundColor: colors.brandWash, borderColor: surface.indicator}
    : {backgroundColor: surface.control, borderColor: surface.control};
  return (
    <SurfaceContext value="card">
      <Touchable
        role={role}
        aria-label={label}
        aria-checked={isSelected}
        accessibilityHint={description}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={[styles.card, cardColors, isDisabled && styles.disabled]}>
        {leading ??
          (Icon && (
            <View>
              <Icon color={colors.text} size={sizes.icon} />
            </View>
          ))}
        <View style={styles.labels}>
          <Text variant="label">{label}</Text>
          {description ? (
            <Text variant="caption" tone="secondary">
              {description}
            </Text>
          ) : null}
        </View>
        <View style={styles.checkmark}>
          {isSelected && <CircleCheck color={colors.text} size={sizes.icon} />}
        </View>
      </Touchable>
    </SurfaceContext>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    borderRadius: radii.button,
    borderWidth: 2,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
  },
  labels: {flexShrink: 1, marginRight: -spacing.xs},
  checkmark: {width: sizes.icon, marginLeft: 'auto'},
  disabled: {opacity: 0.6},
});
