import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, shadows, spacing} from '../../theme';
import {SurfaceContext} from './SurfaceContext';

type Props = {isRounded?: boolean; children: ReactNode};

/** The white panel at the top of a screen. `Screen` adds the status bar inset. */
export const HeaderPanel: FC<Props> = ({isRounded = true, children}) => (
  <SurfaceContext value="card">
    <View style={[styles.panel, isRounded && styles.rounded]}>{children}</View>
  </SurfaceContext>
);

const styles = StyleSheet.create({
  panel: {
    zIndex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
    boxShadow: shadows.header,
  },
  rounded: {
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
});
