import type {LucideIcon} from 'lucide-react-native';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {colors, radii, sizes, tones, type Tone} from '../../theme';
import {useSurfaceColors} from './SurfaceContext';
import {Touchable} from './Touchable';

type Props = {
  icon: LucideIcon;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'plain';
  tone?: Tone;
  isDisabled?: boolean;
};

export const IconButton: FC<Props> = ({
  icon: Icon,
  label,
  onPress,
  variant = 'filled',
  tone,
  isDisabled,
}) => {
  const surface = useSurfaceColors();
  const {text, tint} = tone
    ? tones[tone]
    : {text: surface.text, tint: surface.control};
  const isFilled = variant === 'filled';
  const backgroundColor = isFilled ? tint : colors.transparent;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, {backgroundColor}, isDisabled && styles.disabled]}>
      <Icon color={text} size={isFilled ? sizes.icon : sizes.iconLarge} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  disabled: {opacity: 0.35},
});
