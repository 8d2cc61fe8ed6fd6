import type {FC} from 'react';
import {StyleSheet, View, type ViewProps, type ViewStyle} from 'react-native';
import {spacing} from '../../theme';

type Props = ViewProps & {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
};

export const Column: FC<Props> = ({
  gap,
  align,
  isFlexible,
  style,
  ...viewProps
}) => {
  const columnStyle = {alignItems: align, gap: gap && spacing[gap]};
  return (
    <View
      {...viewProps}
      style={[columnStyle, isFlexible && styles.flexible, style]}
    />
  );
};

const styles = StyleSheet.create({flexible: {flex: 1}});
