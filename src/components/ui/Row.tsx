import type {FC} from 'react';
import {View, type ViewProps, type ViewStyle} from 'react-native';
import {spacing} from '../../theme';

type Props = ViewProps & {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  isWrapping?: boolean;
};

export const Row: FC<Props> = ({
  gap = 'sm',
  align = 'center',
  justify,
  isWrapping,
  style,
  ...viewProps
}) => {
  const rowStyle: ViewStyle = {
    flexDirection: 'row',
    flexWrap: isWrapping ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    columnGap: spacing[gap],
    rowGap: spacing[gap],
  };
  return <View {...viewProps} style={[rowStyle, style]} />;
};
