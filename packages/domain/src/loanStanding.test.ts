import {calculateLoanStanding} from './loanStanding';

const LOAN = {
  scheduleType: 'daily',
  startDate: '2027-01-04',
  instalmentAmount: 500,
  totalPayable: 5000,
  closedWeekdays: [],
  paidAmount: 700,
};
const DAY = {date: '2027-01-08', holidayDates: [], paidOnDate: 0};

test('a loan in arrears still has one instalment due', () => {
  expect(calculateLoanStanding(LOAN, DAY)).toEqual({
    overdueAmount: 800,
    daysPastDue: 2,
    dueAmount: 500,
    targetAmount: 500,
    nextDueDate: '2027-01-08',
  });
});

test("today's payment does not lower today's target", () => {
  expect(
    calculateLoanStanding(
      {...LOAN, paidAmount: 2000},
      {...DAY, paidOnDate: 1300},
    ),
  ).toMatchObject({overdueAmount: 0, targetAmount: 500});
});

test('a loan is collectable on a holiday but has no target', () => {
  expect(
    calculateLoanStanding(LOAN, {...DAY, holidayDates: [DAY.date]}),
  ).toMatchObject({dueAmount: 500, targetAmount: 0, nextDueDate: '2027-01-09'});
});
