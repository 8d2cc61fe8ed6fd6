import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import {radii} from '../../theme';
import {useSurfaceColors} from './SurfaceContext';

type Props = {
  value: number;
  total: number;
  /** The accessibility label. */
  label: string;
};

const ANIMATION_DURATION_MS = 400;

export const ProgressBar: FC<Props> = ({value, total, label}) => {
  const surface = useSurfaceColors();
  const percent = total > 0 ? Math.min(Math.max(value / total, 0), 1) * 100 : 0;
  // Reanimated skips the animation when the system asks for reduced motion.
  const animatedPercent = useDerivedValue(() =>
    withTiming(percent, {duration: ANIMATION_DURATION_MS}),
  );
  const widthStyle = useAnimatedStyle(() => ({
    width: `${animatedPercent.value}%`,
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, {backgroundColor: surface.divider}]}>
      <Animated.View
        style={[styles.bar, {backgroundColor: surface.indicator}, widthStyle]}
      />
    </View>
  );
};

const styles = StyleSheet.create({bar: {height: 6, borderRadius: radii.pill}});
