import type {TFunction} from 'i18next';
import en from './en.json';
import ta from './ta.json';

const listKeysByText = (
  section: string,
  presets: Record<string, string>,
): [string, string][] =>
  Object.entries(presets).map(([name, text]) => [text, `${section}.${name}`]);

const PRESET_KEYS_BY_TEXT = new Map(
  [en, ta].flatMap(({receipt, review}) => [
    ...listKeysByText('receipt.void.reason', receipt.void.reason),
    ...listKeysByText('review.rejectReason', review.rejectReason),
  ]),
);

/** The reason of a void or a rejection is stored in its author's language. Only a preset can be translated. */
export function translateReason(t: TFunction, reason?: string | null): string {
  const text = reason ?? '';
  const key = PRESET_KEYS_BY_TEXT.get(text);
  return key ? t(key, {defaultValue: text}) : text;
}
