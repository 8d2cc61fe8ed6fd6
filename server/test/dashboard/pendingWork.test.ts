import {expect, test} from 'vitest';
import {createOpenDay} from '../support/openDay';
import {getBody} from '../support/responses';
import {DAY_MS, TODAY} from '../support/testServer';

test('counts the closes that await review', async () => {
  const {head, submitDay} = await createOpenDay();
  await submitDay();

  expect((await getBody(head.get('/dashboard'))).awaitingReviewCount).toBe(1);
});

test("lists an earlier open day but not today's", async () => {
  const {server, head, openDay} = await createOpenDay();
  server.advanceTime(DAY_MS);
  await openDay();

  expect(await getBody(head.get('/dashboard'))).toMatchObject({
    unclosedDayCount: 1,
    unclosedDays: [{date: TODAY, agentName: 'Test agent'}],
  });
});

test('counts the flagged entries and names an alert', async () => {
  const {head, addEntry} = await createOpenDay();
  await addEntry({lat: null, lng: null});
  await addEntry({lat: null, lng: null, isMockLocation: true});

  expect(await getBody(head.get('/dashboard'))).toMatchObject({
    flaggedCount: 1,
    latestFlag: 'mock_location',
  });
});
