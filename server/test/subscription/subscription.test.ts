import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {deactivateStaff, lapseSubscription} from '../support/businessEvents';
import {expectError, getBody, pullChanges} from '../support/responses';
import {createTestBusiness} from '../support/testBusiness';
import {DAY_MS} from '../support/testServer';

async function createLapsedBusiness() {
  const fixture = await createTestBusiness();
  lapseSubscription(fixture);
  return fixture;
}

test.each([
  [29, 'trial'],
  [30, 'lapsed'],
])('after %i days the status is %s', async (dayCount, status) => {
  const {server, agent} = await createTestBusiness();
  server.advanceTime(dayCount * DAY_MS);

  expect((await getBody(agent.get('/subscription'))).status).toBe(status);
});

test('a renewal request is recorded and leaves the status unchanged', async () => {
  const {server, owner} = await createLapsedBusiness();

  expect(
    await getBody(owner.post('/subscription/renewal-request')),
  ).toMatchObject({
    status: 'lapsed',
    renewalRequestedAt: server.getTimestamp(),
    supportContact: server.config.supportContact,
  });
});

test('a repeated renewal request keeps the first time', async () => {
  const {server, owner} = await createTestBusiness();
  const first = await getBody(owner.post('/subscription/renewal-request'));
  server.advanceTime(1000);

  expect(await getBody(owner.post('/subscription/renewal-request'))).toEqual(
    first,
  );
});

test('a lapse reaches a phone in its next incremental pull', async () => {
  const fixture = await createTestBusiness();
  const {cursor} = await pullChanges(fixture.agent);

  lapseSubscription(fixture);

  expect(await pullChanges(fixture.agent, cursor)).toMatchObject({
    isFullSnapshot: false,
    business: {subscriptionStatus: 'lapsed'},
  });
});

describe('while lapsed', () => {
  test('a customer cannot be added', async () => {
    const {owner, line} = await createLapsedBusiness();

    await expectError(
      owner.put(`/customers/${randomUUID()}`, {lineId: line.id, name: 'Selvi'}),
      403,
      'lapsed',
    );
  });

  test('a queued day is stored', async () => {
    const fixture = await createLapsedBusiness();

    await fixture.openDay({openingCash: 100_000});
    await fixture.addEntry({amount: 50_000});
    await fixture.submitDay();

    expect(await fixture.getSession()).toMatchObject({
      status: 'submitted',
      expectedCash: 150_000,
    });
  });

  test('staff can be deactivated but not reactivated', async () => {
    const fixture = await createLapsedBusiness();

    await deactivateStaff(fixture, fixture.agent);

    await expectError(
      fixture.owner.patch(`/staff/${fixture.agent.staff.id}`, {active: true}),
      403,
      'lapsed',
    );
  });
});
