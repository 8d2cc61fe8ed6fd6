const MAX_CELL_LENGTH = 1000;
/** Zero-width spaces and direction marks, which come with text pasted from contacts and chats. */
const INVISIBLE_CHARACTER_PATTERN =
  /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
/** A workbook writes a carriage return as `_x000D_`. */
const SPACING_PATTERN = /([\s\p{Cc}]|_x000D_)+/gu;
/** `="0101"` and `'0101` are how an export keeps digits as text. */
const TEXT_MARKER_PATTERN = /^="(.*)"$|^'(?=[\d+=@-])/;
const TAMIL_DIGITS = '௦௧௨௩௪௫௬௭௮௯';
const TOTAL_LABEL_PATTERN =
  /(^|[^\p{L}\p{M}])((sub|grand)?totals?|மொத்தம்|கூட்டுத்தொகை)($|[^\p{L}\p{M}])/iu;

export function cleanText(text: string): string {
  return text
    .slice(0, MAX_CELL_LENGTH)
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/[௦-௯]/g, digit => String(TAMIL_DIGITS.indexOf(digit)))
    .replace(SPACING_PATTERN, ' ')
    .trim()
    .replace(TEXT_MARKER_PATTERN, '$1');
}

/** Reduces a header or a keyword to lowercase letters and digits: `A/c No.` becomes `acno`. */
export function toKeyword(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

export function isTotalLabel(text: string): boolean {
  return TOTAL_LABEL_PATTERN.test(text);
}

/** Tests for what remains of Tamil after Excel saves a CSV file in a Windows code page. */
export function hasLostCharacters(text: string): boolean {
  return /\?{3}|\uFFFD/.test(text);
}
