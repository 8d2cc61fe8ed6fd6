import {getBusinessDate, isValidDate} from './dates';

const CLOCK_TOLERANCE_MS = 10 * 60 * 1000;

/** A clock that shows a time before the last contact with the server has been reset. */
export function isClockPlausible(
  timeMs: number,
  lastServerTimeMs: number,
): boolean {
  return (
    timeMs >= lastServerTimeMs - CLOCK_TOLERANCE_MS &&
    isValidDate(getBusinessDate(timeMs))
  );
}

/** Tests whether a record claims a time after its arrival or before the date of its session. */
export function hasClockSkew(record: {
  recordedAt: string;
  receivedAt: string;
  date: string;
}): boolean {
  const recordedAtMs = Date.parse(record.recordedAt);
  return (
    recordedAtMs > Date.parse(record.receivedAt) + CLOCK_TOLERANCE_MS ||
    getBusinessDate(recordedAtMs + CLOCK_TOLERANCE_MS) < record.date
  );
}
