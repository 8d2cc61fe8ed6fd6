import {useEffect, type FC} from 'react';
import type {DimensionValue} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {radii} from '../../theme';
import {useSurfaceColors} from './SurfaceContext';

type Props = {width?: DimensionValue; height?: number; radius?: number};

const PULSE_DURATION_MS = 800;

/** A pulsing block with the size of the content that is loading. */
export const Skeleton: FC<Props> = ({
  width = '100%',
  height = 14,
  radius = radii.chip,
}) => {
  const {divider} = useSurfaceColors();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.value = withRepeat(
      withTiming(0.45, {duration: PULSE_DURATION_MS}),
      -1,
      true,
    );
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.value}));
  const blockStyle = {
    width,
    height,
    borderRadius: radius,
    backgroundColor: divider,
  };
  return <Animated.View style={[blockStyle, pulseStyle]} />;
};
