import {type FC, useEffect} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {ENTRY_KIND_STYLES} from '../../common/recordStyles';
import {IconTile} from '../../ui';

const SPRING = {duration: 450, dampingRatio: 0.5};

export const SavedMark: FC<{isAnimated: boolean}> = ({isAnimated}) => {
  const scale = useSharedValue(isAnimated ? 0.3 : 1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.value}],
  }));

  // Reanimated skips the animation when the system asks for reduced motion.
  useEffect(() => scale.set(withSpring(1, SPRING)), [scale]);

  return (
    <Animated.View style={scaleStyle}>
      <IconTile {...ENTRY_KIND_STYLES.full} size="large" />
    </Animated.View>
  );
};
