import {getLastUndoDate, hasActiveOwner, isDeletionConfirmed} from './deletion';

test.each([
  ['2027-01-08T18:29:59.000Z', '2027-02-07'],
  ['2027-01-08T18:30:00.000Z', '2027-02-08'],
])('a deletion requested at %s can be undone until %s', (timestamp, date) => {
  expect(getLastUndoDate(timestamp)).toBe(date);
});

test.each([
  [' sri  lakshmi finance ', 'Sri Lakshmi Finance', true],
  ['க\u0bc7\u0bbeவை', 'க\u0bcbவை', true],
  ['முருகன்\u200c', 'முருகன்', true],
  ['Sri Lakshmi', 'Sri Lakshmi Finance', false],
  ['', 'Sri Lakshmi Finance', false],
])('typing "%s" for "%s" confirms: %s', (typedName, name, expected) => {
  expect(isDeletionConfirmed(typedName, name)).toBe(expected);
});

test('a deactivated owner is not an active owner', () => {
  expect(
    hasActiveOwner([
      {role: 'owner', active: false},
      {role: 'head', active: true},
    ]),
  ).toBe(false);
});
