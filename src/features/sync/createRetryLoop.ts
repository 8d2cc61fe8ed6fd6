import type {ClockService} from '../../services/clock';

const POLL_INTERVAL_MS = 60_000;
const MIN_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 5 * 60_000;

export type RetryLoop = {
  /** Resets the backoff and runs the task now, or once more after its current run. Never rejects. */
  requestRun(): Promise<void>;
  /** Stops the timer until `resume`. A requested run still happens. */
  pause(): void;
  resume(): Promise<void>;
};

export function getRetryDelayMs(failureCount: number): number {
  if (failureCount === 0) {
    return POLL_INTERVAL_MS;
  }
  // Jitter keeps the phones that one outage affected from retrying together.
  const jitterFactor = 1 + Math.random() / 4;
  return Math.min(
    MIN_BACKOFF_MS * 2 ** (failureCount - 1) * jitterFactor,
    MAX_BACKOFF_MS,
  );
}

/** Runs a task one run at a time: every 60 s while it succeeds, with exponential backoff while it rejects. */
export function createRetryLoop(
  clock: ClockService,
  runTask: () => Promise<void>,
): RetryLoop {
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let isPaused = false;
  let failureCount = 0;
  let cancelTimer: (() => void) | undefined;

  async function executeRun(): Promise<void> {
    isRunQueued = false;
    cancelTimer?.();
    try {
      await runTask();
      failureCount = 0;
    } catch {
      failureCount += 1;
    }
    if (!isPaused) {
      cancelTimer = clock.startTimer(queueRun, getRetryDelayMs(failureCount));
    }
  }

  function queueRun(): Promise<void> {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(executeRun);
    }
    return lastRun;
  }

  function requestRun(): Promise<void> {
    failureCount = 0;
    return queueRun();
  }

  return {
    requestRun,
    pause() {
      isPaused = true;
      cancelTimer?.();
    },
    resume() {
      isPaused = false;
      return requestRun();
    },
  };
}
