import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {createOpenDay} from '../support/openDay';
import {getBody} from '../support/responses';
import {listAuditEvents} from '../support/storage';
import {TODAY} from '../support/testServer';

async function createFailedEntry(overrides) {
  const fixture = await createOpenDay();
  const entityId = randomUUID();
  const content = fixture.buildEntry(overrides);
  return {
    ...fixture,
    entityId,
    sendEntry: () => fixture.agent.put(`/entries/${entityId}`, content),
    reportEntry: () =>
      fixture.agent
        .post('/failed-records', {
          entityType: 'entry',
          entityId,
          isVoid: false,
          content,
        })
        .expect(200),
    readLatestActivity: async () =>
      (await getBody(fixture.owner.get('/activity'))).items[0],
  };
}

test('the owner sees the customer, date, amount and receipt of a reported entry', async () => {
  const {reportEntry, readLatestActivity} = await createFailedEntry({
    receiptNo: 'SLF-A03-000007',
  });

  await reportEntry();

  expect(await readLatestActivity()).toMatchObject({
    kind: 'record_refused',
    subjectName: 'Meena Stores',
    details: [
      {field: 'recordType', after: 'entry'},
      {field: 'date', after: TODAY},
      {field: 'amount', after: 50_000},
      {field: 'receiptNo', after: 'SLF-A03-000007'},
      {field: 'errorCode', after: 'internal_error'},
    ],
  });
});

test('a reported entry changes no balance', async () => {
  const {reportEntry, getLoan} = await createFailedEntry();

  await reportEntry();

  expect((await getLoan()).outstanding).toBe(500_000);
});

test('a report of an entry whose refusal is logged adds no event', async () => {
  const {server, entityId, sendEntry, reportEntry} = await createFailedEntry({
    loanAccountId: randomUUID(),
  });
  await sendEntry().expect(404);

  await reportEntry();

  expect(listAuditEvents(server, entityId)).toMatchObject([
    {errorCode: 'unknown_loan_account'},
  ]);
});

test('the owner sees that a retry has stored a failed entry', async () => {
  const {sendEntry, reportEntry, readLatestActivity} =
    await createFailedEntry();
  await reportEntry();

  await sendEntry().expect(200);

  expect((await readLatestActivity()).details).toContainEqual({
    field: 'isResolved',
    after: true,
  });
});
