import {getInitials} from './getInitials';

test.each([
  ['Murugan K', 'MK'],
  [' sri lakshmi finance', 'SL'],
  ['R.Anbu', 'RA'],
  ['மீனா ஸ்டோர்ஸ்', 'மீ'],
  ['கோபால்', 'கோ'],
  ['🌸 Selvi', 'S'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
