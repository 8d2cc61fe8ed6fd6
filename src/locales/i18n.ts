import {formatCount, type Language, PRESET_REASONS} from '@dinavaravu/domain';
import {createInstance, type FormatterModule, type i18n} from 'i18next';
import en from './en.json';
import ta from './ta.json';

const resources = {
  en: {translation: {...en, presetReason: PRESET_REASONS.en}},
  ta: {translation: {...ta, presetReason: PRESET_REASONS.ta}},
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}

/** Gives every interpolated integer en-IN grouping. Pass a year or an identifier as a string. */
const integerFormatter: FormatterModule = {
  type: 'formatter',
  init: () => {},
  add: () => {},
  addCached: () => {},
  format: value => (Number.isInteger(value) ? formatCount(value) : value),
};

/**
 * Hermes has no `Intl.PluralRules`. i18next then selects `_one` for 1 and `_other` for
 * every other count, which is the rule of both English and Tamil.
 */
export function createI18n(language: Language): i18n {
  const instance = createInstance().use(integerFormatter);
  instance.init({
    lng: language,
    fallbackLng: 'en',
    resources,
    initAsync: false,
    nsSeparator: false,
    interpolation: {escapeValue: false, alwaysFormat: true},
  });
  return instance;
}
