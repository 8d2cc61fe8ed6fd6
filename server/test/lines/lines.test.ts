import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {deactivateStaff} from '../support/businessEvents';
import {expectError, getBody} from '../support/responses';
import {createTestBusiness} from '../support/testBusiness';

test('a line needs only a name', async () => {
  const {head} = await createTestBusiness();

  expect(
    await getBody(head.put(`/lines/${randomUUID()}`, {name: ' North '})),
  ).toMatchObject({
    name: 'North',
    area: '',
    defaultAgentId: null,
    collectionWeekdays: [],
  });
});

test('an edit changes only the named fields', async () => {
  const {head, line} = await createTestBusiness();

  expect(
    await getBody(head.patch(`/lines/${line.id}`, {name: 'North'})),
  ).toEqual({...line, name: 'North'});
});

test('an unknown line cannot be edited', async () => {
  const {head} = await createTestBusiness();

  await expectError(
    head.patch(`/lines/${randomUUID()}`, {name: 'North'}),
    404,
    'unknown_line',
  );
});

test('a deactivated agent cannot become the default agent', async () => {
  const fixture = await createTestBusiness();
  const {head, line, agent} = fixture;
  await deactivateStaff(fixture, agent);

  await expectError(
    head.patch(`/lines/${line.id}`, {defaultAgentId: agent.staff.id}),
    409,
    'staff_inactive',
  );
});

test('a line with customers cannot be deleted', async () => {
  const {head, line} = await createTestBusiness();

  await expectError(head.delete(`/lines/${line.id}`), 409, 'line_not_empty');
});

test('a line whose customers are deleted can be deleted', async () => {
  const {server, head, line, customer} = await createTestBusiness();
  await head.delete(`/customers/${customer.id}`).expect(200);

  expect((await getBody(head.delete(`/lines/${line.id}`))).deletedAt).toBe(
    server.getTimestamp(),
  );
});

test('a late PUT does not restore a deleted line', async () => {
  const {head, addLine} = await createTestBusiness();
  const line = await addLine();
  await head.delete(`/lines/${line.id}`).expect(200);

  await expectError(head.put(`/lines/${line.id}`, line), 404, 'unknown_line');
});
