// A Tamil letter is a base character followed by its vowel signs or pulli.
const LETTER_PATTERN = /[\u0B85-\u0BB9][\u0BBE-\u0BCD\u0BD7]*|[A-Za-z0-9]/;

/** Returns two Latin initials, or one Tamil letter, which is as wide as two. */
export function getInitials(name: string): string {
  const letters = name
    .split(/[\s.]+/)
    .flatMap(word => LETTER_PATTERN.exec(word) ?? []);
  const initials = letters.slice(0, 2).join('');
  return (/^\w*$/.test(initials) ? initials : (letters[0] ?? '')).toUpperCase();
}
