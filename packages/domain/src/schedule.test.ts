import fc from 'fast-check';
import {WEEKDAYS} from './calendar';
import {addDays} from './dates';
import {SCHEDULE_TYPES} from './enums';
import {sumAmounts} from './money';
import {
  calculateArrears,
  calculateTargetAmount,
  findNextDueDate,
} from './arrears';
import {calculateLoanStanding} from './loanStanding';
import {buildSchedule} from './schedule';

fc.configureGlobal({seed: 1, numRuns: 300});

function listDueDates(terms, dueCount, calendar) {
  return buildSchedule(
    {instalmentAmount: 25_000, totalPayable: 25_000 * dueCount, ...terms},
    {closedWeekdays: [], holidayDates: [], ...calendar},
  ).map(due => due.dueDate.slice(5));
}

test.each([
  [
    'monthly dues are clamped to the month end',
    {scheduleType: 'instalment', startDate: '2025-01-31'},
    {},
    ['02-28', '03-31', '04-30'],
  ],
  [
    'monthly dues follow a leap year',
    {scheduleType: 'instalment', startDate: '2024-01-31'},
    {},
    ['02-29', '03-31', '04-30', '05-31'],
  ],
  [
    'a monthly due on a closed day moves no other',
    {scheduleType: 'instalment', startDate: '2024-01-06'},
    {closedWeekdays: [6, 0]},
    ['02-06', '03-06', '04-08', '05-06', '06-06', '07-08'],
  ],
  [
    'weekly dues start a week later',
    {scheduleType: 'weekly', startDate: '2025-04-01'},
    {},
    ['04-08', '04-15'],
  ],
  [
    'a weekly due on a holiday moves no other',
    {scheduleType: 'weekly', startDate: '2025-04-01'},
    {holidayDates: ['2025-04-08']},
    ['04-09', '04-15'],
  ],
  [
    'intervalDays replaces the month',
    {scheduleType: 'instalment', startDate: '2023-01-01', intervalDays: 30},
    {},
    ['01-31', '03-02', '04-01', '05-01'],
  ],
  [
    'daily dues skip closed days',
    {scheduleType: 'daily', startDate: '2027-01-13'},
    {closedWeekdays: [0], holidayDates: ['2027-01-15']},
    ['01-14', '01-16', '01-18'],
  ],
])('%s', (_name, terms, calendar, expected) => {
  expect(listDueDates(terms, expected.length, calendar)).toEqual(expected);
});

describe('in every schedule', () => {
  const dateArbitrary = fc
    .nat(400)
    .map(dayCount => addDays('2024-01-01', dayCount));
  const termsArbitrary = fc
    .integer({min: 1, max: 1_000_000})
    .chain(instalmentAmount =>
      fc.record({
        scheduleType: fc.constantFrom(...SCHEDULE_TYPES),
        startDate: dateArbitrary,
        instalmentAmount: fc.constant(instalmentAmount),
        totalPayable: fc.integer({
          min: instalmentAmount,
          max: instalmentAmount * 120,
        }),
        intervalDays: fc.option(fc.integer({min: 1, max: 45})),
      }),
    );
  const calendarArbitrary = fc.record({
    closedWeekdays: fc.subarray([...WEEKDAYS], {maxLength: 6}),
    holidayDates: fc.array(dateArbitrary, {maxLength: 60, size: 'max'}),
  });
  const assertSchedules = assertSchedule =>
    fc.assert(
      fc.property(termsArbitrary, calendarArbitrary, (terms, calendar) =>
        assertSchedule(buildSchedule(terms, calendar), {...terms, ...calendar}),
      ),
    );

  test('the dues sum to totalPayable', () => {
    assertSchedules((schedule, {totalPayable}) => {
      expect(sumAmounts(schedule)).toBe(totalPayable);
    });
  });

  test('the last due is the remainder', () => {
    assertSchedules((schedule, {totalPayable, instalmentAmount}) => {
      expect(schedule.at(-1).amount).toBe(
        totalPayable % instalmentAmount || instalmentAmount,
      );
    });
  });

  test('no due falls on a closed day', () => {
    assertSchedules((schedule, {closedWeekdays, holidayDates}) => {
      const isClosed = ({dueDate}) =>
        holidayDates.includes(dueDate) ||
        closedWeekdays.includes(new Date(dueDate).getUTCDay());
      expect(schedule.filter(isClosed)).toEqual([]);
    });
  });

  test('the dues are in order and after startDate', () => {
    assertSchedules((schedule, {startDate}) => {
      const dueDates = schedule.map(due => due.dueDate);
      expect(dueDates).toEqual(
        dueDates.filter(date => date > startDate).sort(),
      );
    });
  });

  test('a standing, which reads a slice, agrees with the whole schedule', () => {
    const positionArbitrary = fc.record({
      ageDays: fc.integer({min: -5, max: 400}),
      paidBeforePercent: fc.nat(105),
      paidOnDatePercent: fc.nat(20),
    });
    fc.assert(
      fc.property(
        termsArbitrary,
        calendarArbitrary,
        positionArbitrary,
        (terms, calendar, position) => {
          const getShare = percent =>
            Math.floor((terms.totalPayable * percent) / 100);
          const date = addDays(terms.startDate, position.ageDays);
          const paidBeforeDate = getShare(position.paidBeforePercent);
          const paidOnDate = getShare(position.paidOnDatePercent);
          const paidAmount = paidBeforeDate + paidOnDate;
          const schedule = buildSchedule(terms, calendar);

          expect(
            calculateLoanStanding(
              {...terms, ...calendar, paidAmount},
              {...calendar, date, paidOnDate},
            ),
          ).toMatchObject({
            ...calculateArrears(schedule, paidAmount, date),
            targetAmount: calculateTargetAmount(schedule, paidBeforeDate, date),
            nextDueDate: findNextDueDate(schedule, paidAmount, date),
          });
        },
      ),
      {numRuns: 2000},
    );
  });
});
