import {createFakeClock} from '../../../dev/fakes/clock';
import {createRetryLoop, getRetryDelayMs} from './createRetryLoop';

function createLoop(runTask = jest.fn(async () => {})) {
  const clock = createFakeClock(0);
  async function advanceTime(durationMs) {
    clock.advanceTime(durationMs);
    await new Promise(setImmediate);
  }
  return {loop: createRetryLoop(clock, runTask), runTask, advanceTime};
}

test.each([
  [1, 2000, 2500],
  [2, 4000, 5000],
  [5, 32_000, 40_000],
  [9, 300_000, 300_000],
  [5000, 300_000, 300_000],
])(
  'failure %i is retried after %i to %i ms',
  (failureCount, minDelayMs, maxDelayMs) => {
    const delayMs = getRetryDelayMs(failureCount);

    expect(delayMs).toBeGreaterThanOrEqual(minDelayMs);
    expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
  },
);

test('a successful task runs again after 60 s', async () => {
  const {loop, runTask, advanceTime} = createLoop();
  await loop.requestRun();

  await advanceTime(60_000);

  expect(runTask).toHaveBeenCalledTimes(2);
});

test('a paused loop does not poll', async () => {
  const {loop, runTask, advanceTime} = createLoop();
  await loop.requestRun();

  loop.pause();
  await advanceTime(600_000);

  expect(runTask).toHaveBeenCalledTimes(1);
});

test('requests that arrive together share one run', async () => {
  const {loop, runTask} = createLoop();

  await Promise.all([loop.requestRun(), loop.requestRun()]);

  expect(runTask).toHaveBeenCalledTimes(1);
});

test('a request resets the backoff', async () => {
  const {loop, runTask, advanceTime} = createLoop(
    jest.fn().mockRejectedValue(new Error('Offline.')),
  );
  await loop.requestRun();
  await advanceTime(2500);
  await advanceTime(5000);
  await loop.requestRun();
  runTask.mockClear();

  await advanceTime(2500);

  expect(runTask).toHaveBeenCalledTimes(1);
});
