import {expect, test} from 'vitest';
import {openDatabase} from '../../src/db/openDatabase';
import {createOpenDay} from '../support/openDay';
import {expectError, getBody} from '../support/responses';
import {startTestServer} from '../support/testServer';

/**
 * Starts a second server on a copy of the database in which the day is submitted. Returns a
 * function that sends the agent's void to it.
 */
async function startRestoredServer({server, agent, submitDay}, config) {
  const restoredServer = await startTestServer({
    db: openDatabase(server.db.$client.serialize()),
    config,
  });
  const restoredAgent = {...agent, ...restoredServer.createClient(agent.token)};
  await submitDay({}, restoredAgent);
  return (entry, replayToken) =>
    restoredAgent.put(`/entries/${entry.id}/void`, {
      voidReason: 'Wrong customer',
      voidedAt: server.getTimestamp(),
      replayToken,
    });
}

async function createBackedUpDay(configChanges) {
  const fixture = await createOpenDay();
  const entry = await fixture.addEntry();
  const otherEntry = await fixture.addEntry();
  const replayVoid = await startRestoredServer(fixture, {
    ...fixture.server.config,
    ...configChanges,
  });
  return {...fixture, entry, otherEntry, replayVoid};
}

test('a void with its token is stored after the submission', async () => {
  const {entry, voidEntry, replayVoid} = await createBackedUpDay();
  const {replayToken} = await voidEntry(entry.id);

  expect(await getBody(replayVoid(entry, replayToken))).toMatchObject({
    voidReason: 'Wrong customer',
  });
});

test.each([
  ['an empty', ''],
  ['a forged', 'A'.repeat(43)],
  ['a non-ASCII', 'அ'.repeat(43)],
])('%s token is refused', async (_kind, replayToken) => {
  const {entry, replayVoid} = await createBackedUpDay();

  await expectError(replayVoid(entry, replayToken), 409, 'day_not_open');
});

test("another entry's token is refused", async () => {
  const {entry, otherEntry, voidEntry, replayVoid} = await createBackedUpDay();
  const {replayToken} = await voidEntry(otherEntry.id);

  await expectError(replayVoid(entry, replayToken), 409, 'day_not_open');
});

test("the owner's token is refused from the agent", async () => {
  const {owner, entry, submitDay, reviewDay, voidEntry, replayVoid} =
    await createBackedUpDay();
  await submitDay();
  await reviewDay('approved');
  const {replayToken} = await voidEntry(entry.id, owner);

  await expectError(replayVoid(entry, replayToken), 409, 'day_not_open');
});

test('a token is refused after AUTH_SECRET changes', async () => {
  const {entry, voidEntry, replayVoid} = await createBackedUpDay({
    authSecret: 'b'.repeat(32),
  });
  const {replayToken} = await voidEntry(entry.id);

  await expectError(replayVoid(entry, replayToken), 409, 'day_not_open');
});
