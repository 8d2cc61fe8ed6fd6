import {
  addDays,
  getDateStartMs,
  getWeekday,
  listDates,
  type BusinessCalendar,
} from '@dinavaravu/domain';
import type {StaffContext} from '../../src/context';

const HOUR_MS = 60 * 60 * 1000;
const OPENING_HOUR = 8;
const CLOSING_HOUR = 19;
const MIN_WORKING_HOURS = 4;

export type DemoEvent = {
  /** The fraction of the working hours that has elapsed, from 0 to 1. */
  progress: number;
  actor: StaffContext;
  runAction(context: StaffContext): void;
};

/** Closes on Sundays, or on Tuesdays if `today` is a Sunday, so that `today` is a working day. */
export function buildCalendar(today: string): {
  closedWeekdays: number[];
  holidayDates: string[];
} {
  return {
    closedWeekdays: [getWeekday(today) === 0 ? 2 : 0],
    holidayDates: [-14, 7, 21].map(dayCount => addDays(today, dayCount)),
  };
}

export function listWorkingDates(
  fromDate: string,
  toDate: string,
  {closedWeekdays, holidayDates}: BusinessCalendar,
): string[] {
  return listDates(fromDate, toDate).filter(
    date =>
      !closedWeekdays.includes(getWeekday(date)) &&
      !holidayDates.includes(date),
  );
}

/** Today's hours end at `nowMs`. Before noon they start early, but not before midnight. */
export function getWorkingHours(
  date: string,
  nowMs: number,
): {startMs: number; endMs: number} {
  const midnightMs = getDateStartMs(date);
  const endMs = Math.min(nowMs, midnightMs + CLOSING_HOUR * HOUR_MS);
  const startMs = Math.min(
    midnightMs + OPENING_HOUR * HOUR_MS,
    endMs - MIN_WORKING_HOURS * HOUR_MS,
  );
  return {startMs: Math.max(midnightMs, startMs), endMs};
}

/** Runs `events` in chronological order, each with the clock set to its time on `date`. */
export function runEvents(
  events: DemoEvent[],
  date: string,
  nowMs: number,
): void {
  const {startMs, endMs} = getWorkingHours(date, nowMs);
  const sortedEvents = events.toSorted(
    (first, second) => first.progress - second.progress,
  );
  for (const {progress, actor, runAction} of sortedEvents) {
    const now = new Date(startMs + (endMs - startMs) * progress).toISOString();
    runAction({...actor, now, today: date});
  }
}
