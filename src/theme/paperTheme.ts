import {MD3LightTheme, configureFonts, type MD3Theme} from 'react-native-paper';
import {colors, tones} from './colors';
import {fonts} from './typography';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({config: {fontFamily: fonts.latin.regular}}),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.brand,
    onPrimary: colors.text,
    background: colors.background,
    surface: colors.surface,
    onSurface: colors.text,
    outline: colors.inputBorder,
    error: tones.danger.text,
    backdrop: colors.backdrop,
  },
};
