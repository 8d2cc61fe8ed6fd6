import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {createOpenDay} from '../support/openDay';
import {listAuditEvents} from '../support/storage';
import {createTestBusiness} from '../support/testBusiness';

test('a command is logged with its author, time and both versions', async () => {
  const {server, head, customer} = await createTestBusiness();

  await head.patch(`/customers/${customer.id}`, {name: 'Meena'}).expect(200);

  expect(listAuditEvents(server, customer.id)).toMatchObject([
    {action: 'create'},
    {
      action: 'update',
      staffId: head.staff.id,
      createdAt: server.getTimestamp(),
      before: {name: 'Meena Stores'},
      after: {name: 'Meena'},
    },
  ]);
});

test("a customer's deletion is logged for their loan too", async () => {
  const {server, head, customer, loan} = await createTestBusiness();

  await head.delete(`/customers/${customer.id}`).expect(200);

  expect(listAuditEvents(server, loan.id).at(-1).action).toBe('delete');
});

test('a void is logged', async () => {
  const {server, addEntry, voidEntry} = await createOpenDay();

  const {id} = await voidEntry((await addEntry()).id);

  expect(listAuditEvents(server, id)).toMatchObject([
    {
      action: 'void',
      before: {voidedAt: null},
      after: {voidReason: 'Wrong customer'},
    },
  ]);
});

test.each([
  ['approved', 'approve'],
  ['rejected', 'reject'],
])('the review of a day as %s is logged', async (decision, action) => {
  const {server, submitDay, reviewDay} = await createOpenDay();
  const {id} = await submitDay();

  await reviewDay(decision);

  expect(listAuditEvents(server, id)).toMatchObject([{action}]);
});

test('the body of a refused entry is logged once for all its retries', async () => {
  const {server, agent, buildEntry} = await createOpenDay();
  const id = randomUUID();
  const entry = buildEntry({amount: 'five hundred'});

  await agent.put(`/entries/${id}`, entry).expect(400);
  await agent.put(`/entries/${id}`, entry).expect(400);

  expect(listAuditEvents(server, id)).toMatchObject([
    {action: 'refuse', errorCode: 'invalid_request', after: entry},
  ]);
});

test('a conflict in a bulk request is logged with the refused content', async () => {
  const {server, agent, addEntry, buildEntry} = await createOpenDay();
  const {id} = await addEntry();

  await agent
    .put('/entries', {
      entries: [buildEntry({id, kind: 'partial', amount: 100})],
    })
    .expect(200);

  expect(listAuditEvents(server, id)).toMatchObject([
    {errorCode: 'immutable_conflict', after: {amount: 100}},
  ]);
});

test('a void attempted after the submission is logged', async () => {
  const {server, addEntry, voidEntry, submitDay} = await createOpenDay();
  const {id} = await addEntry();
  await submitDay();

  await expect(voidEntry(id)).rejects.toThrow('day_not_open');

  expect(listAuditEvents(server, id)).toMatchObject([
    {action: 'refuse_void', after: {voidReason: 'Wrong customer'}},
  ]);
});
