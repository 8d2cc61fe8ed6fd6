import {randomUUID} from 'node:crypto';
import {ENTRY_FLAGS} from '@dinavaravu/domain';
import {describe, expect, test} from 'vitest';
import {deactivateStaff} from '../support/businessEvents';
import {UPI_PAYMENT, WHOLE_BALANCE} from '../support/entryValues';
import {createOpenDay} from '../support/openDay';
import {addPhoto} from '../support/photos';
import {createTestBusiness} from '../support/testBusiness';
import {DAY_MS, TODAY} from '../support/testServer';

const RECEIPT = {receiptNo: 'SLF-A03-000001'};

/** Each function stores an entry that has exactly that flag. */
const FLAGGED_ENTRY_FACTORIES = {
  no_location: ({addEntry}) => addEntry({lat: null, lng: null}),
  async overpaid({addEntry}) {
    await addEntry(WHOLE_BALANCE);
    return addEntry();
  },
  async not_assigned({head, openDay, addEntry}) {
    await openDay({}, head);
    return addEntry({}, head);
  },
  async deleted_loan({owner, loan, addEntry}) {
    await owner.delete(`/loan-accounts/${loan.id}`).expect(200);
    return addEntry();
  },
  async after_submission({submitDay, addEntry}) {
    await submitDay();
    return addEntry();
  },
  async after_deactivation(fixture) {
    await deactivateStaff(fixture, fixture.agent);
    return fixture.addEntry();
  },
  async duplicate_upi_reference({agent, addEntry}) {
    await addEntry(UPI_PAYMENT);
    return addEntry({...UPI_PAYMENT, proofKey: await addPhoto(agent)});
  },
  async duplicate_receipt({addEntry}) {
    await addEntry(RECEIPT);
    return addEntry(RECEIPT);
  },
  proof_missing: ({addEntry}) => addEntry(UPI_PAYMENT),
  clock_skew: ({addEntry}) => addEntry({recordedAt: '1970-01-01T00:00:00Z'}),
  async far_from_customer({owner, customer, addEntry}) {
    await owner
      .patch(`/customers/${customer.id}`, {lat: 9.93, lng: 78.12})
      .expect(200);
    return addEntry({lat: 9.92, lng: 78.12, accuracyMeters: 20});
  },
  mock_location: ({addEntry}) => addEntry({isMockLocation: true}),
  async duplicate_proof({agent, addEntry}) {
    await addEntry({proofKey: await addPhoto(agent)});
    return addEntry({proofKey: await addPhoto(agent)});
  },
};

async function getFlags({getSession}, entryId) {
  return (await getSession()).entries.find(({id}) => id === entryId).flags;
}

test.each(ENTRY_FLAGS)('an entry is stored with the flag %s', async flag => {
  const entry = await FLAGGED_ENTRY_FACTORIES[flag](await createOpenDay());

  expect(entry.flags).toEqual([flag]);
});

test('a photo that arrives after its entry is checked for duplicates', async () => {
  const fixture = await createOpenDay();
  await fixture.addEntry({proofKey: await addPhoto(fixture.agent)});
  const entry = await fixture.addEntry({proofKey: randomUUID()});

  await addPhoto(fixture.agent, entry.proofKey);

  expect(await getFlags(fixture, entry.id)).toEqual(['duplicate_proof']);
});

describe('an entry has no flag', () => {
  test('when it pays the exact balance', async () => {
    const {addEntry} = await createOpenDay();

    expect((await addEntry(WHOLE_BALANCE)).flags).toEqual([]);
  });

  test('once its photo has arrived', async () => {
    const fixture = await createOpenDay();
    const entry = await fixture.addEntry({
      ...UPI_PAYMENT,
      proofKey: randomUUID(),
    });

    await addPhoto(fixture.agent, entry.proofKey);

    expect(await getFlags(fixture, entry.id)).toEqual([]);
  });

  test('when it repeats the reference and the photo of a voided entry', async () => {
    const {agent, addEntry, voidEntry} = await createOpenDay();
    const values = {...UPI_PAYMENT, proofKey: await addPhoto(agent)};
    await voidEntry((await addEntry(values)).id);

    expect((await addEntry(values)).flags).toEqual([]);
  });

  test('when the line was reassigned before it arrived', async () => {
    const {head, line, assignLine, openDay, addEntry} =
      await createTestBusiness();
    await assignLine(line.id, head.staff.id);
    await openDay();

    expect((await addEntry()).flags).toEqual([]);
  });

  test('when the customer moved to another line before it arrived', async () => {
    const {head, customer, addLine, addEntry} = await createOpenDay();
    await head
      .patch(`/customers/${customer.id}`, {lineId: (await addLine()).id})
      .expect(200);

    expect((await addEntry()).flags).toEqual([]);
  });

  test('when it arrives a day late, after the default agent changed', async () => {
    const fixture = await createTestBusiness();
    const {server, head, agent} = fixture;
    const line = await fixture.addLine({defaultAgentId: agent.staff.id});
    const customer = await fixture.addCustomer({lineId: line.id});
    const loan = await fixture.addLoan({customerId: customer.id});
    const entry = fixture.buildEntry({loanAccountId: loan.id});
    server.advanceTime(DAY_MS);
    await head.patch(`/lines/${line.id}`, {defaultAgentId: null}).expect(200);
    await agent
      .put(`/day-sessions/${entry.daySessionId}`, {
        date: TODAY,
        openingCash: 0,
        openedAt: entry.recordedAt,
      })
      .expect(200);

    expect((await fixture.addEntry(entry)).flags).toEqual([]);
  });
});

test('a customer who left the line on an earlier date is not_assigned', async () => {
  const fixture = await createTestBusiness();
  await fixture.head
    .patch(`/customers/${fixture.customer.id}`, {
      lineId: (await fixture.addLine()).id,
    })
    .expect(200);
  fixture.server.advanceTime(DAY_MS);
  await fixture.assignLine(fixture.line.id, fixture.agent.staff.id);
  await fixture.openDay();

  expect((await fixture.addEntry()).flags).toEqual(['not_assigned']);
});
