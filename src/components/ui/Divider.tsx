import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {useSurfaceColors} from './SurfaceContext';

type Props = {isDashed?: boolean};

export const Divider: FC<Props> = ({isDashed}) => {
  const {divider} = useSurfaceColors();
  // iOS does not draw a dashed border on a single side.
  return isDashed ? (
    <Svg height={2} width="100%">
      <Line
        x1={0}
        x2="100%"
        y1={1}
        y2={1}
        stroke={divider}
        strokeWidth={1.5}
        strokeDasharray="4 4"
      />
    </Svg>
  ) : (
    <View style={[styles.line, {backgroundColor: divider}]} />
  );
};

const styles = StyleSheet.create({line: {height: 1}});
