import {buildSearchText, createSearchMatcher} from './search';

const isMatch = (query, ...fields) =>
  createSearchMatcher(query)(buildSearchText(fields));

test.each(['', ' meena ', 'STORES', 'sto mee'])(
  'the query "%s" matches a name',
  query => {
    expect(isMatch(query, 'Meena Stores', null)).toBe(true);
  },
);

test('every word of the query must occur', () => {
  expect(isMatch('meena cycles', 'Meena Stores')).toBe(false);
});

test.each(['98765 43210', '+91 98765-43210', '098765', '3210'])(
  'the query "%s" matches a phone number',
  query => {
    expect(isMatch(query, 'Meena', '+919876543210')).toBe(true);
  },
);

test('an account number matches with its dash', () => {
  expect(isMatch('24-017', 'Meena', '24-017')).toBe(true);
});

test('digits do not match across two fields', () => {
  expect(isMatch('1010', '+919876543210', '1042')).toBe(false);
});

test('a decomposed Tamil vowel sign matches the composed one', () => {
  expect(isMatch('க\u0BC7\u0BBEபால்', 'க\u0BCBபால்')).toBe(true);
});

test('a Tamil query matches before its last vowel is typed', () => {
  expect(isMatch('மீன்', 'மீனா ஸ்டோர்ஸ்')).toBe(true);
});
