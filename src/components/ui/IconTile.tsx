import type {LucideIcon} from 'lucide-react-native';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, sizes, spacing, tones, type Tone} from '../../theme';
import {Text} from './Text';

const DIMENSIONS = {
  regular: {side: sizes.tile, iconSize: sizes.icon, borderRadius: radii.chip},
  large: {side: 60, iconSize: 30, borderRadius: radii.pill},
  illustration: {side: 104, iconSize: 44, borderRadius: radii.pill},
};

type Props = {
  icon?: LucideIcon;
  /** Short text, such as a route position, shown when there is no `icon`. */
  text?: string;
  tone?: Tone;
  size?: keyof typeof DIMENSIONS;
};

export const IconTile: FC<Props> = ({
  icon: Icon,
  text,
  tone = 'neutral',
  size = 'regular',
}) => {
  const {side, iconSize, borderRadius} = DIMENSIONS[size];
  const tileStyle = {
    minWidth: side,
    height: side,
    borderRadius,
    backgroundColor: tones[tone].tint,
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      {Icon ? (
        <Icon color={tones[tone].text} size={iconSize} />
      ) : (
        <Text weight="semiBold" tone={tone}>
          {text}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
});
