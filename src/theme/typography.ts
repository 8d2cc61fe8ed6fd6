/** Each weight is its own family. Never set `fontWeight`: Android then substitutes the system font. */
export const fonts = {
  latin: {
    regular: 'Poppins-Regular',
    medium: 'Poppins-Medium',
    semiBold: 'Poppins-SemiBold',
  },
  tamil: {
    regular: 'HindMadurai-Regular',
    medium: 'HindMadurai-Medium',
    semiBold: 'HindMadurai-SemiBold',
  },
} as const;

export type FontWeight = keyof typeof fonts.latin;

export const typography = {
  display: {fontSize: 30, lineHeight: 38, weight: 'semiBold'},
  title: {fontSize: 20, lineHeight: 28, weight: 'semiBold'},
  heading: {fontSize: 16, lineHeight: 24, weight: 'semiBold'},
  body: {fontSize: 14, lineHeight: 20, weight: 'regular'},
  label: {fontSize: 14, lineHeight: 20, weight: 'medium'},
  caption: {fontSize: 12, lineHeight: 18, weight: 'regular'},
} as const;

export type TextVariant = keyof typeof typography;

const TAMIL_PATTERN = /[\u0B80-\u0BFF]/;

/** Poppins has no Tamil glyphs, and a phone does not fall back between bundled fonts. */
export const getFontFamily = (
  text: string,
  weight: FontWeight = 'regular',
): string => fonts[TAMIL_PATTERN.test(text) ? 'tamil' : 'latin'][weight];
