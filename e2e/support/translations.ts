import {readdirSync, readFileSync} from 'node:fs';
import {createInstance} from 'i18next';

export function createTranslator(language) {
  const directory = new URL(`../../src/locales/${language}/`, import.meta.url);
  const sections = readdirSync(directory)
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName => [
      fileName.replace('.json', ''),
      JSON.parse(readFileSync(new URL(fileName, directory), 'utf8')),
    ]);
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: {[language]: {translation: Object.fromEntries(sections)}},
    interpolation: {escapeValue: false},
  });
  return i18n.t;
}
