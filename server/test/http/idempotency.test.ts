import {expect, test} from 'vitest';
import {deactivateStaff, lapseSubscription} from '../support/businessEvents';
import {getBody} from '../support/responses';
import {createTestBusiness} from '../support/testBusiness';
import {DAY_MS} from '../support/testServer';

function renameCustomer(client, customer, name, key) {
  return client
    .patch(`/customers/${customer.id}`, {name})
    .set('Idempotency-Key', key);
}

test('a repeated edit does not overwrite a later one', async () => {
  const {owner, head, customer} = await createTestBusiness();
  await renameCustomer(head, customer, 'First', 'key-1').expect(200);
  await renameCustomer(owner, customer, 'Second', 'key-2').expect(200);

  await renameCustomer(head, customer, 'First', 'key-1').expect(200);

  expect((await getBody(head.get(`/customers/${customer.id}`))).name).toBe(
    'Second',
  );
});

test('a key does not expire', async () => {
  const {server, head, customer} = await createTestBusiness();
  const firstResponse = await getBody(
    renameCustomer(head, customer, 'First', 'key-1'),
  );
  server.advanceTime(400 * DAY_MS);

  expect(
    await getBody(renameCustomer(head, customer, 'First', 'key-1')),
  ).toEqual(firstResponse);
});

test('a key belongs to one staff member', async () => {
  const {owner, head, customer} = await createTestBusiness();
  await renameCustomer(head, customer, 'First', 'key-1').expect(200);

  expect(
    (await getBody(renameCustomer(owner, customer, 'Second', 'key-1'))).name,
  ).toBe('Second');
});

test('a refused command does not use its key', async () => {
  const {head, customer} = await createTestBusiness();
  await renameCustomer(head, customer, '', 'key-1').expect(400);

  expect(
    (await getBody(renameCustomer(head, customer, 'First', 'key-1'))).name,
  ).toBe('First');
});

test('a command that ran before a lapse repeats its response', async () => {
  const fixture = await createTestBusiness();
  const {head, customer} = fixture;
  const firstResponse = await getBody(
    renameCustomer(head, customer, 'First', 'key-1'),
  );
  lapseSubscription(fixture);

  expect(
    await getBody(renameCustomer(head, customer, 'First', 'key-1')),
  ).toEqual(firstResponse);
});

test('a repeated deactivation does not undo a reactivation', async () => {
  const fixture = await createTestBusiness();
  const {owner, agent} = fixture;
  await deactivateStaff(fixture, agent).set('Idempotency-Key', 'key-1');
  await owner.patch(`/staff/${agent.staff.id}`, {active: true}).expect(200);

  await deactivateStaff(fixture, agent).set('Idempotency-Key', 'key-1');

  await agent.get('/sync').expect(200);
});
