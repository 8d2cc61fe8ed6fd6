import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {deactivateStaff} from '../support/businessEvents';
import {addPhoto} from '../support/photos';
import {expectError} from '../support/responses';
import {createTestBusiness} from '../support/testBusiness';
import {DAY_MS} from '../support/testServer';

async function createDeactivatedAgent() {
  const fixture = await createTestBusiness();
  await deactivateStaff(fixture, fixture.agent);
  const reactivateAgent = () =>
    fixture.owner
      .patch(`/staff/${fixture.agent.staff.id}`, {active: true})
      .expect(200);
  async function signInAgain() {
    const {deactivatedMemberships} = await fixture.server.signIn(
      fixture.agent.staff.phone,
    );
    const [{token}] = deactivatedMemberships;
    return {...fixture.agent, ...fixture.server.createClient(token), token};
  }
  return {...fixture, reactivateAgent, signInAgain};
}

test('a deactivated agent cannot pull', async () => {
  const {agent} = await createDeactivatedAgent();

  await expectError(agent.get('/sync'), 401, 'deactivated');
});

test('a deactivated agent can push a whole day', async () => {
  const fixture = await createDeactivatedAgent();

  await fixture.openDay({openingCash: 100_000});
  await fixture.addEntry({
    amount: 50_000,
    proofKey: await addPhoto(fixture.agent),
  });
  await fixture.voidEntry((await fixture.addEntry()).id);
  await fixture.addExpense({amount: 20_000});
  await fixture.addCashMovement({kind: 'cash_out', amount: 5000});
  await fixture.submitDay();

  expect(await fixture.getSession()).toMatchObject({
    status: 'submitted',
    expectedCash: 125_000,
  });
});

test("a deactivated head cannot submit an agent's day", async () => {
  const fixture = await createTestBusiness();
  const session = await fixture.openDay();
  await deactivateStaff(fixture, fixture.head);

  await expectError(
    fixture.head.put(`/submissions/${randomUUID()}`, {
      daySessionId: session.id,
      countedCash: 100_000,
    }),
    401,
    'deactivated',
  );
});

test('a deactivated agent signs in without the membership', async () => {
  const {server, agent} = await createDeactivatedAgent();

  expect((await server.signIn(agent.staff.phone)).memberships).toEqual([]);
});

test('the token of a new sign-in writes flagged entries', async () => {
  const {signInAgain, openDay, addEntry} = await createDeactivatedAgent();
  const client = await signInAgain();
  await openDay({}, client);

  expect((await addEntry({}, client)).flags).toContain('after_deactivation');
});

test('the token of a new sign-in cannot pull', async () => {
  const client = await (await createDeactivatedAgent()).signInAgain();

  await expectError(client.get('/sync'), 401, 'deactivated');
});

test('a sign-in more than 30 days after the deactivation gets no token', async () => {
  const {server, signInAgain} = await createDeactivatedAgent();
  server.advanceTime(30 * DAY_MS + 1);

  expect((await signInAgain()).token).toBeNull();
});

test('a deactivated agent cannot read a day by opening it again', async () => {
  const {openDay, addEntry} = await createDeactivatedAgent();
  const {id} = await openDay();
  await addEntry();

  expect(await openDay()).toEqual({id});
});

test('reactivation restores the access of an unexpired token', async () => {
  const {server, agent, reactivateAgent} = await createDeactivatedAgent();

  await reactivateAgent();
  server.advanceTime(31 * DAY_MS);

  await agent.get('/sync').expect(200);
});

test('the token expires 30 days after the deactivation', async () => {
  const {server, agent} = await createDeactivatedAgent();
  server.advanceTime(30 * DAY_MS + 1);

  await expectError(agent.put('/entries', {entries: []}), 401, 'invalid_token');
});

test('reactivation does not renew an expired token', async () => {
  const {server, agent, reactivateAgent} = await createDeactivatedAgent();
  server.db.$client.exec('update businesses set subscription_end_date = null');
  server.advanceTime(31 * DAY_MS);

  await reactivateAgent();

  await expectError(agent.get('/sync'), 401, 'invalid_token');
});
