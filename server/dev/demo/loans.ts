import {
  addDays,
  getNextOpenDate,
  toPaise,
  type BusinessCalendar,
  type LoanTerms,
} from '@dinavaravu/domain';
import type {Random} from './random';

type LoanProduct = Pick<LoanTerms, 'scheduleType' | 'intervalDays'> & {
  instalmentRupees: number[];
  instalmentCount: number;
  /** Slightly more than the term, so that a few loans have closed. */
  maxAgeDays: number;
};

const DAILY: LoanProduct = {
  scheduleType: 'daily',
  instalmentRupees: [100, 100, 100, 150, 150, 200, 200, 250, 300, 500, 1200],
  instalmentCount: 100,
  maxAgeDays: 125,
};
const WEEKLY: LoanProduct = {
  scheduleType: 'weekly',
  instalmentRupees: [500, 750, 1000, 1500],
  instalmentCount: 20,
  maxAgeDays: 150,
};
const MONTHLY: LoanProduct = {
  scheduleType: 'instalment',
  instalmentRupees: [2000, 2500, 5000],
  instalmentCount: 10,
  maxAgeDays: 320,
};
const FORTNIGHTLY: LoanProduct = {
  ...MONTHLY,
  intervalDays: 15,
  maxAgeDays: 160,
};

const PRINCIPAL_PERCENT = 90;

/** `dailyShare` is the probability of a daily schedule. */
export function generateLoanTerms(
  random: Random,
  today: string,
  calendar: BusinessCalendar,
  dailyShare: number,
): LoanTerms & {principal: number} {
  const {instalmentRupees, instalmentCount, maxAgeDays, ...period} =
    random.getBoolean(dailyShare)
      ? DAILY
      : random.pickItem([WEEKLY, WEEKLY, WEEKLY, MONTHLY, FORTNIGHTLY]);
  const instalmentAmount = toPaise(random.pickItem(instalmentRupees));
  const totalPayable = instalmentAmount * instalmentCount;
  return {
    ...period,
    instalmentAmount,
    totalPayable,
    principal: (totalPayable * PRINCIPAL_PERCENT) / 100,
    startDate: getNextOpenDate(
      addDays(today, -random.getInteger(2, maxAgeDays)),
      calendar,
    ),
  };
}
