import {calculateTargetAmount} from './arrears';
import {sumAmounts} from './money';
import {
  calculateCollectedPercent,
  getOverdueAge,
  listTargetAmounts,
} from './reports';

test.each([
  [1, '1_to_7'],
  [7, '1_to_7'],
  [8, '8_to_30'],
  [30, '8_to_30'],
  [31, '31_to_90'],
  [90, '31_to_90'],
  [91, 'over_90'],
])('%i days past due is in the band %s', (daysPastDue, expectedAge) => {
  expect(getOverdueAge(daysPastDue)).toBe(expectedAge);
});

test.each([
  [999, 1000, 99],
  [1500, 1000, 150],
  [500, 0, null],
])(
  '%i collected of %i due is %s percent',
  (collectedAmount, targetAmount, expectedPercent) => {
    expect(calculateCollectedPercent({collectedAmount, targetAmount})).toBe(
      expectedPercent,
    );
  },
);

test.each([0, 300, 1200, 5000])(
  'listTargetAmounts equals calculateTargetAmount on each date with %i paid at first',
  initialPaidAmount => {
    const dueDates = ['04', '05', '07', '07', '08', '09'].map(
      day => `2027-01-${day}`,
    );
    const schedule = dueDates.map(dueDate => ({dueDate, amount: 500}));
    const payments = [
      {date: '2027-01-04', amount: 200},
      {date: '2027-01-06', amount: 1100},
      {date: '2027-01-08', amount: 900},
    ];

    expect(listTargetAmounts(schedule, initialPaidAmount, payments)).toEqual(
      [...new Set(dueDates)].map(dueDate => ({
        dueDate,
        amount: calculateTargetAmount(
          schedule,
          initialPaidAmount +
            sumAmounts(payments.filter(({date}) => date < dueDate)),
          dueDate,
        ),
      })),
    );
  },
);
