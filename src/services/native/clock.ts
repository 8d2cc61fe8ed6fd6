import type {ClockService} from '../clock';

export const nativeClock: ClockService = {
  getTimeMs: () => Date.now(),

  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
