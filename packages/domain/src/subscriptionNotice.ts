import {countDaysBetween} from './dates';

const NOTICE_DAYS = 7;

/** Counts `businessDate` and `endDate`, because the subscription runs on both. */
export function countRemainingDays(
  endDate: string,
  businessDate: string,
): number {
  return Math.max(0, countDaysBetween(businessDate, endDate) + 1);
}

export function isInLastWeek(endDate: string, businessDate: string): boolean {
  const remainingDays = countRemainingDays(endDate, businessDate);
  return remainingDays > 0 && remainingDays <= NOTICE_DAYS;
}
