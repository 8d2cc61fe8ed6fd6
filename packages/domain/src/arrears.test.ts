import fc from 'fast-check';
import {
  calculateArrears,
  calculateTargetAmount,
  findNextDueDate,
} from './arrears';

fc.configureGlobal({seed: 1, numRuns: 300});

const SCHEDULE = [
  {dueDate: '2023-01-31', amount: 31_200},
  {dueDate: '2023-03-02', amount: 31_200},
  {dueDate: '2023-04-01', amount: 31_200},
  {dueDate: '2023-05-01', amount: 31_400},
];

test.each([
  ['2023-05-31', 0, 125_000, 120],
  ['2023-05-31', 62_600, 62_400, 60],
  ['2023-05-31', 72_600, 52_400, 60],
  ['2023-05-31', 125_000, 0, 0],
  ['2023-01-31', 0, 0, 0],
  ['2023-02-01', 31_199, 1, 1],
])(
  'on %s with %i paid, %i is overdue by %i days',
  (date, paidAmount, overdueAmount, daysPastDue) => {
    expect(calculateArrears(SCHEDULE, paidAmount, date)).toEqual({
      overdueAmount,
      daysPastDue,
    });
  },
);

test('the overdue amount is the earlier dues less the paid amount, never below 0', () => {
  fc.assert(
    fc.property(fc.nat(150_000), paidAmount => {
      expect(
        calculateArrears(SCHEDULE, paidAmount, '2023-04-01').overdueAmount,
      ).toBe(Math.max(0, 62_400 - paidAmount));
    }),
  );
});

test.each([
  ['2023-03-02', 0, 31_200],
  ['2023-03-02', 41_200, 21_200],
  ['2023-03-02', 62_400, 0],
  ['2023-03-03', 0, 0],
])(
  'on %s with %i paid before, the target is %i',
  (date, paidAmount, expected) => {
    expect(calculateTargetAmount(SCHEDULE, paidAmount, date)).toBe(expected);
  },
);

test.each([
  ['2023-03-02', 0, '2023-03-02'],
  ['2023-03-02', 62_400, '2023-04-01'],
  ['2023-03-02', 125_000, null],
  ['2023-05-02', 0, null],
])(
  'on %s with %i paid, the next due date is %s',
  (date, paidAmount, expected) => {
    expect(findNextDueDate(SCHEDULE, paidAmount, date)).toBe(expected);
  },
);
