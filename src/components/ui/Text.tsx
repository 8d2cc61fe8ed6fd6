import {Children, type FC} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  colors,
  getFontFamily,
  tones,
  typography,
  type FontWeight,
  type SurfaceColors,
  type TextVariant,
  type Tone,
} from '../../theme';
import {useSurfaceColors} from './SurfaceContext';

/** `default`, `secondary`, `link` and `error` adapt to the enclosing card. */
export type TextTone =
  'default' | 'secondary' | 'link' | 'error' | 'inverse' | Tone;

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  tone?: TextTone;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
};

function getTextColor(tone: TextTone, surface: SurfaceColors): string {
  switch (tone) {
    case 'default':
      return surface.text;
    case 'secondary':
      return surface.textSecondary;
    case 'link':
    case 'error':
      return surface[tone];
    case 'inverse':
      return colors.textInverse;
    default:
      return tones[tone].text;
  }
}

export const Text: FC<TextProps> = ({
  variant = 'body',
  tone = 'default',
  weight,
  align,
  style,
  children,
  ...textProps
}) => {
  const surface = useSurfaceColors();
  const {weight: variantWeight, ...metrics} = typography[variant];
  const content = Children.toArray(children)
    .filter(child => typeof child === 'string')
    .join('');
  const textStyle = {
    ...metrics,
    color: getTextColor(tone, surface),
    fontFamily: getFontFamily(content, weight ?? variantWeight),
    textAlign: align,
  };
  return (
    <NativeText
      // Above this scale, ₹99,99,999.00 in the display size is wider than a card at 320 dp.
      maxFontSizeMultiplier={variant === 'display' ? 1.15 : undefined}
      {...textProps}
      style={[textStyle, style]}>
      {children}
    </NativeText>
  );
};
