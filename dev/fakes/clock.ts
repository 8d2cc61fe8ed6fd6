import type {ClockService} from '../../src/services/clock';

export interface FakeClock extends ClockService {
  /** Runs the timers that become due, in order, each at its own time. */
  advanceTime(durationMs: number): void;
  /** Changes the time as a user does in system settings. Running timers keep their delays. */
  setTimeMs(timeMs: number): void;
}

type Timer = {dueUptimeMs: number; callback: () => void};

/** A clock that moves only when it is told to. */
export function createFakeClock(startTimeMs: number): FakeClock {
  const timers = new Set<Timer>();
  let bootTimeMs = startTimeMs;
  let uptimeMs = 0;

  const findNextTimer = (endUptimeMs: number) =>
    Array.from(timers)
      .filter(timer => timer.dueUptimeMs <= endUptimeMs)
      .sort((first, second) => first.dueUptimeMs - second.dueUptimeMs)[0];

  return {
    getTimeMs: () => bootTimeMs + uptimeMs,
    setTimeMs(timeMs) {
      bootTimeMs = timeMs - uptimeMs;
    },
    startTimer(callback, delayMs) {
      const timer = {dueUptimeMs: uptimeMs + Math.max(delayMs, 0), callback};
      timers.add(timer);
      return () => {
        timers.delete(timer);
      };
    },
    advanceTime(durationMs) {
      const endUptimeMs = uptimeMs + durationMs;
      let timer = findNextTimer(endUptimeMs);
      while (timer) {
        timers.delete(timer);
        uptimeMs = timer.dueUptimeMs;
        timer.callback();
        timer = findNextTimer(endUptimeMs);
      }
      uptimeMs = endUptimeMs;
    },
  };
}
