import type {LucideIcon} from 'lucide-react-native';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../theme';
import {Row} from './Row';
import {useSurfaceColors} from './SurfaceContext';
import {Text} from './Text';
import {Touchable} from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: LucideIcon;
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
  isDisabled?: boolean;
};

export const Chip: FC<Props> = ({
  label,
  onPress,
  isSelected = false,
  icon: Icon,
  role = 'button',
  accessibilityLabel = label,
  isDisabled,
}) => {
  const surface = useSurfaceColors();
  const backgroundColor = isSelected ? colors.brand : surface.control;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && styles.disabled]}>
      <Row gap="xs" justify="center" style={[styles.chip, {backgroundColor}]}>
        {Icon && <Icon color={colors.text} size={sizes.iconSmall} />}
        <Text weight={isSelected ? 'semiBold' : 'medium'}>{label}</Text>
      </Row>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {justifyContent: 'center'},
  chip: {
    minHeight: 40,
    borderRadius: radii.chip,
    paddingHorizontal: spacing.md,
  },
  disabled: {opacity: 0.6},
});
