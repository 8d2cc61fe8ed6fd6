import en from './en.json';
import {createI18n} from './i18n';
import ta from './ta.json';

const ALLOWED_LATIN_WORDS =
  'CSV Dinavaravu Language MB OTP PDF SMS UPI UTF UTR xls xlsx'.split(' ');

const listEntries = (section, prefix = '') =>
  Object.entries(section).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listEntries(value, `${prefix}${key}.`),
  );

const listKeys = resources =>
  listEntries(resources)
    .map(([key]) => key)
    .sort();

const listPlaceholders = resources =>
  new Set(
    listEntries(resources).flatMap(([key, text]) =>
      [...text.matchAll(/{{\s*(\w+)/g)].map(([, name]) => `${key}: ${name}`),
    ),
  );

function createTranslator(language, resources) {
  const i18n = createI18n(language);
  i18n.addResources(language, 'translation', resources);
  return i18n.t;
}

afterEach(() => jest.restoreAllMocks());

test('Tamil and English have the same keys', () => {
  expect(listKeys(ta)).toEqual(listKeys(en));
});

test('Tamil and English have the same placeholders', () => {
  expect(listPlaceholders(ta)).toEqual(listPlaceholders(en));
});

test('Tamil text has no Latin word outside the allowlist', () => {
  const latinWords = listEntries(ta).flatMap(
    ([, text]) => text.replace(/{{\w+}}/g, '').match(/[a-z]+/gi) ?? [],
  );

  expect(
    latinWords.filter(word => !ALLOWED_LATIN_WORDS.includes(word)),
  ).toEqual([]);
});

test.each(['சேகரிப்பு', 'நிலுவை', 'கந்துவட்டி'])('no Tamil text uses %s', word => {
  expect(listEntries(ta).filter(([, text]) => text.includes(word))).toEqual([]);
});

test.each(['en', 'ta'])(
  'selects %s plurals without Intl.PluralRules',
  language => {
    jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
      throw new TypeError('Intl.PluralRules is not a constructor');
    });
    const t = createTranslator(language, {row_one: 'one', row_other: 'other'});

    expect([0, 1, 2].map(count => t('row', {count}))).toEqual([
      'other',
      'one',
      'other',
    ]);
  },
);

test('groups an interpolated integer in the Indian style', () => {
  const t = createTranslator('en', {sample: '{{count}} rows'});

  expect(t('sample', {count: 104400})).toBe('1,04,400 rows');
});

test.each(['A & B <Stores>', '{{other}} $t(common.save)', '104400'])(
  'interpolates the string %s unchanged',
  name => {
    const t = createTranslator('en', {sample: '{{name}}'});

    expect(t('sample', {name})).toBe(name);
  },
);
