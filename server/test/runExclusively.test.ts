import {setImmediate} from 'node:timers/promises';
import {expect, test} from 'vitest';
import {runExclusively} from '../src/runExclusively';

test('a task starts after the earlier one has ended', async () => {
  const events = [];
  const runTask = name =>
    runExclusively(async () => {
      events.push(`start ${name}`);
      await setImmediate();
      events.push(`end ${name}`);
    });

  await Promise.all([runTask('first'), runTask('second')]);

  expect(events).toEqual([
    'start first',
    'end first',
    'start second',
    'end second',
  ]);
});

test('a task runs after an earlier one has failed', async () => {
  const results = await Promise.allSettled([
    runExclusively(() => Promise.reject(new Error('The task failed.'))),
    runExclusively(() => Promise.resolve()),
  ]);

  expect(results.map(({status}) => status)).toEqual(['rejected', 'fulfilled']);
});
