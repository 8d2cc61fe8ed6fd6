import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {expectError, getBody} from '../support/responses';
import {createPhone, createTestBusiness} from '../support/testBusiness';

test('an invited number signs in with its role', async () => {
  const {addStaff, business} = await createTestBusiness();

  expect((await addStaff('head', 'கவிதா')).staff).toMatchObject({
    businessId: business.id,
    name: 'கவிதா',
    role: 'head',
    active: true,
  });
});

test('a number belongs to one staff member of a business', async () => {
  const {owner, agent} = await createTestBusiness();

  await expectError(
    owner.put(`/staff/${randomUUID()}`, agent.staff),
    409,
    'phone_in_use',
  );
});

test('an impossible number is refused', async () => {
  const {owner, agent} = await createTestBusiness();

  await expectError(
    owner.patch(`/staff/${agent.staff.id}`, {phone: '+9112345'}),
    400,
    'invalid_phone',
  );
});

test('an unknown staff member cannot be edited', async () => {
  const {owner} = await createTestBusiness();

  await expectError(
    owner.patch(`/staff/${randomUUID()}`, {active: false}),
    404,
    'unknown_staff',
  );
});

test("a new number revokes the old number's tokens", async () => {
  const {owner, agent} = await createTestBusiness();

  await owner
    .patch(`/staff/${agent.staff.id}`, {phone: createPhone()})
    .expect(200);

  await expectError(agent.get('/sync'), 401, 'invalid_token');
});

test('a demotion applies to an existing token', async () => {
  const {owner, head, line} = await createTestBusiness();

  await owner.patch(`/staff/${head.staff.id}`, {role: 'agent'}).expect(200);

  await expectError(
    head.patch(`/lines/${line.id}`, {name: 'North'}),
    403,
    'forbidden',
  );
});

test.each([{active: false}, {role: 'head'}])(
  'the only owner cannot be changed to %j',
  async patch => {
    const {owner} = await createTestBusiness();
    const staffPath = `/staff/${owner.staff.id}`;

    await expectError(owner.patch(staffPath, patch), 409, 'last_owner');
    expect(await getBody(owner.get(staffPath))).toEqual(owner.staff);
  },
);

test('a staff member without a number cannot be reactivated', async () => {
  const {server, owner, agent} = await createTestBusiness();
  server.db.$client
    .prepare(
      'update staff set active = 0, phone = null, auth_user_id = null where id = ?',
    )
    .run(agent.staff.id);

  await expectError(
    owner.patch(`/staff/${agent.staff.id}`, {active: true}),
    400,
    'invalid_phone',
  );
});
