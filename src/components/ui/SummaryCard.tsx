import type {FC} from 'react';
import {StyleSheet, type ViewProps} from 'react-native';
import {colors, radii, spacing} from '../../theme';
import {Column} from './Column';
import {SurfaceContext} from './SurfaceContext';

/** The slate card of a screen's key amounts. Holds `Figure`, `FigureRow` and `SummaryLine`. */
export const SummaryCard: FC<ViewProps> = ({style, ...viewProps}) => (
  <SurfaceContext value="summary">
    <Column {...viewProps} gap="sm" style={[styles.summary, style]} />
  </SurfaceContext>
);

const styles = StyleSheet.create({
  summary: {
    backgroundColor: colors.summary,
    borderRadius: radii.hero,
    padding: spacing.lg,
  },
});
