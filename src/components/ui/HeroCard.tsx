import type {FC} from 'react';
import {StyleSheet, type ViewProps} from 'react-native';
import {colors, radii, spacing} from '../../theme';
import {Column} from './Column';
import {SurfaceContext} from './SurfaceContext';

export const HeroCard: FC<ViewProps> = ({style, ...viewProps}) => (
  <SurfaceContext value="hero">
    <Column {...viewProps} gap="md" style={[styles.hero, style]} />
  </SurfaceContext>
);

const styles = StyleSheet.create({
  hero: {
    backgroundColor: colors.brand,
    borderRadius: radii.hero,
    padding: spacing.lg,
  },
});
