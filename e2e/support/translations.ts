import {readFileSync} from 'node:fs';
import {PRESET_REASONS} from '@dinavaravu/domain';
import {createInstance} from 'i18next';

export function createTranslator(language) {
  const fileUrl = new URL(
    `../../src/locales/${language}.json`,
    import.meta.url,
  );
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: {
      [language]: {
        translation: {
          ...JSON.parse(readFileSync(fileUrl)),
          presetReason: PRESET_REASONS[language],
        },
      },
    },
    interpolation: {escapeValue: false},
  });
  return i18n.t;
}
