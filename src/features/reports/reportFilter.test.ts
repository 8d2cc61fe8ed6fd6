import {getPresetRange} from './reportFilter';

test.each([
  ['yesterday', '2027-01-01', '2026-12-31', '2026-12-31'],
  ['thisWeek', '2027-01-04', '2027-01-04', '2027-01-04'],
  ['thisWeek', '2027-01-10', '2027-01-04', '2027-01-10'],
  ['thisMonth', '2027-01-08', '2027-01-01', '2027-01-08'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['twelveMonths', '2028-12-31', '2028-01-01', '2028-12-31'],
])('%s on %s is %s to %s', (preset, today, from, to) => {
  expect(getPresetRange(preset, today)).toEqual({from, to});
});
