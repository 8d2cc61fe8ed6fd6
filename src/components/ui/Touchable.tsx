import type {FC} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {sizes} from '../../theme';

type Props = Omit<PressableProps, 'style'> & {style?: StyleProp<ViewStyle>};

/** The base of every control: a role, the minimum touch target and a pressed state. */
export const Touchable: FC<Props> = ({
  style,
  role = 'button',
  ...pressableProps
}) => (
  <Pressable
    {...pressableProps}
    role={role}
    style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
  />
);

const styles = StyleSheet.create({
  target: {minHeight: sizes.touchTarget, minWidth: sizes.touchTarget},
  pressed: {opacity: 0.65},
});
