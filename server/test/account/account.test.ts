import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {deactivateStaff, lapseSubscription} from '../support/businessEvents';
import {listTablesContaining} from '../support/databaseSearch';
import {createOpenDay} from '../support/openDay';
import {expectError, getBody} from '../support/responses';
import {createPhone, createTestBusiness} from '../support/testBusiness';
import {startTestServer} from '../support/testServer';

test('an agent records their own language', async () => {
  const {agent, owner} = await createTestBusiness();

  await agent.put('/account/language', {lang: 'ta'}).expect(200);

  expect(await getBody(owner.get(`/staff/${agent.staff.id}`))).toMatchObject({
    lang: 'ta',
  });
});

test('a deleted account leaves its phone number in no table', async () => {
  const {server, owner, agent} = await createTestBusiness();
  const {id, phone} = agent.staff;
  await owner
    .patch(`/staff/${id}`, {name: 'Murugan'})
    .set('Idempotency-Key', randomUUID())
    .expect(200);
  expect(listTablesContaining(server, phone).sort()).toEqual([
    'audit_log',
    'auth_codes',
    'auth_users',
    'idempotency_keys',
    'staff',
  ]);

  await agent.delete('/account').expect(200);

  expect(listTablesContaining(server, phone)).toEqual([]);
});

test('a deleted account leaves its earlier phone number in no table', async () => {
  const {server, owner, agent} = await createTestBusiness();
  const phone = createPhone();
  await owner.patch(`/staff/${agent.staff.id}`, {phone}).expect(200);

  await (await server.signIn(phone)).delete('/account').expect(200);

  expect(listTablesContaining(server, agent.staff.phone)).toEqual([]);
});

test('the business keeps the money records of a deleted account', async () => {
  const {agent, addEntry, getSession, getLoan} = await createOpenDay();
  const entry = await addEntry();

  await agent.delete('/account').expect(200);

  expect(await getSession()).toMatchObject({
    expectedCash: 150_000,
    entries: [{id: entry.id}],
  });
  expect(await getLoan()).toMatchObject({outstanding: 450_000});
});

test('deletion signs out every phone of the person', async () => {
  const {server, agent} = await createTestBusiness();
  const secondPhone = await server.signIn(agent.staff.phone);

  await agent.delete('/account').expect(200);

  await expectError(secondPhone.get('/sync'), 401, 'invalid_token');
});

test('deletion keeps the sign-in of the same number at another business', async () => {
  const {server, agent} = await createTestBusiness();
  const other = await createTestBusiness(server);
  const {phone} = agent.staff;
  const staffId = randomUUID();
  await other.owner
    .put(`/staff/${staffId}`, {name: 'Murugan', phone, role: 'head'})
    .expect(200);
  const otherClient = await server.signIn(phone);
  await otherClient.post('/auth/membership', {staffId}).expect(200);

  await agent.delete('/account').expect(200);

  expect(await getBody(otherClient.get(`/staff/${staffId}`))).toMatchObject({
    phone,
    active: true,
  });
});

test('a person without a business deletes their number', async () => {
  const server = await startTestServer();
  const phone = createPhone();

  await (await server.signIn(phone)).delete('/account').expect(200);

  expect(listTablesContaining(server, phone)).toEqual([]);
});

test('a former staff member deletes their number from the business', async () => {
  const fixture = await createTestBusiness();
  const {server, agent} = fixture;
  await deactivateStaff(fixture, agent);

  await (await server.signIn(agent.staff.phone)).delete('/account').expect(200);

  expect(listTablesContaining(server, agent.staff.phone)).toEqual([]);
});

test('an account is deleted while the subscription is lapsed', async () => {
  const fixture = await createTestBusiness();
  lapseSubscription(fixture);

  await fixture.head.delete('/account').expect(200);

  expect(
    listTablesContaining(fixture.server, fixture.head.staff.phone),
  ).toEqual([]);
});

test('the only owner cannot delete their account', async () => {
  const {owner} = await createTestBusiness();

  await expectError(owner.delete('/account'), 409, 'last_owner');

  await owner.get('/sync').expect(200);
});

test('one of two owners deletes their account', async () => {
  const {server, owner, addStaff} = await createTestBusiness();
  await addStaff('owner');

  await owner.delete('/account').expect(200);

  expect(listTablesContaining(server, owner.staff.phone)).toEqual([]);
});
