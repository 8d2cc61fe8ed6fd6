import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../../theme';
import {Divider} from './Divider';
import {SurfaceContext} from './SurfaceContext';

type Props = {isFirst: boolean; isLast: boolean; children: ReactNode};

/** One row's part of a `ListCard`, for a virtualised list that renders its rows separately. */
export const ListCardItem: FC<Props> = ({isFirst, isLast, children}) => (
  <SurfaceContext value="card">
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isLast && <Divider />}
    </View>
  </SurfaceContext>
);

const styles = StyleSheet.create({
  item: {backgroundColor: colors.surface, paddingHorizontal: 14},
  first: {borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
