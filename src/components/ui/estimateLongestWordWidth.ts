import {PixelRatio} from 'react-native';
import {typography, type TextVariant} from '../../theme';

/** Glyph widths in em, rounded up from the bundled semi-bold fonts. The first match applies. */
const GLYPH_WIDTHS: [pattern: RegExp, widthEm: number][] = [
  // The pulli and the vowel signs that join their consonant.
  [/[\u0BBF-\u0BC2\u0BCD]/, 0.18],
  // The widest consonants, and the vowel signs ai, o, oo and au.
  [/[\u0BC8\u0BCA-\u0BCCணனஷஸ]/, 1.6],
  [/[\u0B80-\u0BFF]/, 0.85],
];
const LATIN_GLYPH_WIDTH_EM = 0.7;

const getGlyphWidthEm = (character: string): number =>
  GLYPH_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ??
  LATIN_GLYPH_WIDTH_EM;

/**
 * Estimates the narrowest column, in dp, in which `text` wraps only between words. Yoga has no
 * `min-content` size, and measuring the text would lay out every list row twice.
 */
export function estimateLongestWordWidth(
  text: string,
  variant: TextVariant,
): number {
  const wordWidthsEm = text
    .split(' ')
    .map(word =>
      [...word].reduce((sum, character) => sum + getGlyphWidthEm(character), 0),
    );
  return (
    Math.max(...wordWidthsEm) *
    typography[variant].fontSize *
    PixelRatio.getFontScale()
  );
}
