import {getNextOpenDate, WEEKDAYS} from './calendar';

test('the next open date skips closed weekdays and holidays', () => {
  expect(
    getNextOpenDate('2027-01-08', {
      closedWeekdays: [6, 0],
      holidayDates: ['2027-01-11'],
    }),
  ).toBe('2027-01-12');
});

test('a calendar with no open weekday is refused', () => {
  expect(() =>
    getNextOpenDate('2027-01-08', {closedWeekdays: WEEKDAYS, holidayDates: []}),
  ).toThrow(RangeError);
});
