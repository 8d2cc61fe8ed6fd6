/** Replaces spaces with no-break spaces, so that a date or a phone number wraps as one unit. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00A0');
}
