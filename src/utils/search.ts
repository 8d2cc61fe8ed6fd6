const ZERO_WIDTH_PATTERN = /\u200B|\u200C|\u200D/g;
const PHONE_QUERY_PATTERN = /^\+?\d[\d\s-]*$/;
// A phonetic keyboard shows மீன் on the way to மீனா.
const TRAILING_VIRAMA_PATTERN = /\u0BCD$/;
const TRUNK_PREFIX_PATTERN = /^0(?=[1-9]\d{4})/;

/** Keyboards encode a two-part Tamil vowel sign as one code point or as two. */
function normalizeText(text: string): string {
  return text.replace(ZERO_WIDTH_PATTERN, '').normalize('NFC').toLowerCase();
}

/** Joins the searchable fields of a record. Build it once per record, not per keystroke. */
export function buildSearchText(
  fields: readonly (string | null | undefined)[],
): string {
  return normalizeText(fields.filter(Boolean).join('\n'));
}

/**
 * Returns a predicate for the results of `buildSearchText`. Each word of `query` must occur, in any
 * order. A phone number may have spaces, dashes and a leading 0. An empty `query` matches everything.
 */
export function createSearchMatcher(
  query: string,
): (searchText: string) => boolean {
  const text = normalizeText(query).trim();
  if (PHONE_QUERY_PATTERN.test(text)) {
    const digits = text.replace(/\D/g, '').replace(TRUNK_PREFIX_PATTERN, '');
    return searchText =>
      searchText.includes(text) || searchText.includes(digits);
  }
  const words = text
    .split(/\s+/)
    .map(word => word.replace(TRAILING_VIRAMA_PATTERN, ''));
  return searchText => words.every(word => searchText.includes(word));
}
