import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../theme';
import {Logo} from './Logo';

/** Continues the native launch screen while the stored session loads. */
export const SplashView: FC = () => (
  <View style={styles.splash}>
    <Logo size={96} />
  </View>
);

const styles = StyleSheet.create({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
});
