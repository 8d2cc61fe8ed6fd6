import {hasClockSkew, isClockPlausible} from './clock';

const SERVER_TIME = '2027-01-08T04:00:00Z';

test.each([
  ['2027-01-08T03:50:00Z', true],
  ['2027-01-08T03:49:59Z', false],
  ['2027-02-01T00:00:00Z', true],
  ['2100-01-01T00:00:00Z', false],
])('a clock at %s is plausible: %s', (timestamp, expected) => {
  expect(isClockPlausible(Date.parse(timestamp), Date.parse(SERVER_TIME))).toBe(
    expected,
  );
});

test('a clock at 1970 is implausible without any contact with the server', () => {
  expect(isClockPlausible(0, 0)).toBe(false);
});

test.each([
  ['2027-01-08T04:10:00Z', false],
  ['2027-01-08T04:10:01Z', true],
  ['2027-01-07T23:55:00+05:30', false],
  ['2027-01-07T23:45:00+05:30', true],
])('a record of %s has clock skew: %s', (recordedAt, expected) => {
  expect(
    hasClockSkew({recordedAt, receivedAt: SERVER_TIME, date: '2027-01-08'}),
  ).toBe(expected);
});
