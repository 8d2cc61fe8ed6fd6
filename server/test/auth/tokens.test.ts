import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {expectError, getBody, pullChanges} from '../support/responses';
import {dumpDatabase} from '../support/storage';
import {createPhone, createTestBusiness} from '../support/testBusiness';
import {DAY_MS, startTestServer} from '../support/testServer';

async function signInToTwoBusinesses() {
  const first = await createTestBusiness();
  const second = await createTestBusiness(first.server);
  const {phone} = first.agent.staff;
  const member = await getBody(
    second.owner.put(`/staff/${randomUUID()}`, {
      name: 'Ravi',
      phone,
      role: 'head',
    }),
  );
  return {second, member, client: await first.server.signIn(phone)};
}

test('a new number signs in without a membership', async () => {
  const server = await startTestServer();

  expect(await server.signIn(createPhone())).toMatchObject({
    staff: null,
    agentCode: null,
    memberships: [],
  });
});

test('a token is not stored as issued', async () => {
  const {server, agent} = await createTestBusiness();

  expect(JSON.stringify(dumpDatabase(server))).not.toContain(agent.token);
});

test('each sign-in gets a new agent code', async () => {
  const {server, owner, head, agent} = await createTestBusiness();

  const secondPhone = await server.signIn(agent.staff.phone);

  expect(
    [owner, head, agent, secondPhone].map(client => client.agentCode),
  ).toEqual(['A01', 'A02', 'A03', 'A04']);
});

test('a number in two businesses reads nothing before it chooses one', async () => {
  const {client} = await signInToTwoBusinesses();

  expect(client.memberships).toHaveLength(2);
  await expectError(client.get('/sync'), 403, 'forbidden');
});

test('choosing a membership binds the token to that business', async () => {
  const {client, member, second} = await signInToTwoBusinesses();

  await client.post('/auth/membership', {staffId: member.id}).expect(200);

  expect((await pullChanges(client)).business.id).toBe(second.business.id);
});

test("another person's membership cannot be chosen", async () => {
  const {agent, owner} = await createTestBusiness();

  await expectError(
    agent.post('/auth/membership', {staffId: owner.staff.id}),
    404,
    'unknown_staff',
  );
});

test('a token lasts until it is revoked', async () => {
  const {server, agent} = await createTestBusiness();
  server.advanceTime(1000 * DAY_MS);

  await agent.get('/sync').expect(200);
});

test('sign-out revokes the token of that phone only', async () => {
  const {server, agent} = await createTestBusiness();
  const secondPhone = await server.signIn(agent.staff.phone);

  await agent.post('/auth/sign-out').expect(200);

  await expectError(agent.get('/sync'), 401, 'invalid_token');
  await secondPhone.get('/sync').expect(200);
});
