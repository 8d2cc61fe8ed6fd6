import {useEffect, useState} from 'react';
import {useServices} from './useServices';

type Countdown = {
  remainingSeconds: number;
  restartCountdown(seconds: number): void;
};

/** Counts against the clock, so it stays right while the app is in the background. */
export const useCountdown = (initialSeconds: number): Countdown => {
  const {clock} = useServices();
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());
  const [endTimeMs, setEndTimeMs] = useState(timeMs + initialSeconds * 1000);

  useEffect(
    () =>
      timeMs < endTimeMs
        ? clock.startTimer(() => setTimeMs(clock.getTimeMs()), 1000)
        : undefined,
    [clock, timeMs, endTimeMs],
  );

  return {
    remainingSeconds: Math.max(0, Math.ceil((endTimeMs - timeMs) / 1000)),
    restartCountdown(seconds) {
      const startTimeMs = clock.getTimeMs();
      setTimeMs(startTimeMs);
      setEndTimeMs(startTimeMs + seconds * 1000);
    },
  };
};
