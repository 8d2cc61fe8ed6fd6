import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {SKIP, WHOLE_BALANCE} from '../support/entryValues';
import {createOpenDay} from '../support/openDay';
import {expectError, getBody} from '../support/responses';
import {createTestBusiness} from '../support/testBusiness';
import {TODAY} from '../support/testServer';

function putEntry({agent, buildEntry}, values, id = randomUUID()) {
  return agent.put(`/entries/${id}`, buildEntry(values));
}

describe('PUT /entries/{id}', () => {
  test.each([
    ['a full payment', {amount: 50_000}, 450_000],
    ['a partial payment', {kind: 'partial', amount: 20_000}, 480_000],
    [
      'a payment above the due amount',
      {kind: 'above_due', amount: 150_000},
      350_000,
    ],
    ['a skip', SKIP, 500_000],
  ])('applies %s to the loan', async (_name, values, outstanding) => {
    const {addEntry, getLoan} = await createOpenDay();

    await addEntry(values);

    expect(await getLoan()).toMatchObject({outstanding, status: 'active'});
  });

  test('closes the loan at 0', async () => {
    const {addEntry, getLoan} = await createOpenDay();

    await addEntry(WHOLE_BALANCE);

    expect(await getLoan()).toMatchObject({outstanding: 0, status: 'closed'});
  });

  test('counts both entries when two phones overpay a loan', async () => {
    const {addEntry, getLoan, getSession} = await createOpenDay();

    await addEntry(WHOLE_BALANCE);
    await addEntry({amount: 50_000});

    expect(await getLoan()).toMatchObject({
      outstanding: 0,
      overpaidAmount: 50_000,
    });
    expect((await getSession()).cashCollected).toBe(550_000);
  });

  test('counts concurrent copies of an entry once', async () => {
    const fixture = await createOpenDay();
    const id = randomUUID();

    await Promise.all(
      [1, 2, 3].map(() => putEntry(fixture, {amount: 50_000}, id).expect(200)),
    );

    expect((await fixture.getLoan()).outstanding).toBe(450_000);
  });

  test('accepts the retry of an entry whose fields were normalized', async () => {
    const fixture = await createOpenDay();
    const values = {
      method: 'upi',
      upiRef: 'ab12 3456',
      recordedAt: `${TODAY}T09:00:00+05:30`,
    };
    const entry = await fixture.addEntry(values);

    expect(await getBody(putEntry(fixture, values, entry.id))).toEqual({
      ...entry,
      upiRef: 'AB123456',
    });
  });

  test('keeps the stored entry when its id arrives with other content', async () => {
    const fixture = await createOpenDay();
    const entry = await fixture.addEntry();

    await expectError(
      putEntry(fixture, {kind: 'partial', amount: 100}, entry.id),
      409,
      'immutable_conflict',
    );

    expect((await fixture.getSession()).entries).toEqual([entry]);
  });

  test('ignores the fields that the server sets', async () => {
    const {agent, head, addEntry} = await createOpenDay();

    const entry = await addEntry({
      agentId: head.staff.id,
      voidedAt: `${TODAY}T04:00:00Z`,
      flags: ['overpaid'],
    });

    expect(entry).toMatchObject({
      agentId: agent.staff.id,
      voidedAt: null,
      flags: [],
    });
  });

  test.each([
    {amount: 49_999},
    {kind: 'partial', amount: 50_000},
    {kind: 'partial', amount: 0},
    {kind: 'partial', amount: 10.5},
    {kind: 'above_due', amount: 500_001},
    {method: null},
    {method: 'upi'},
    {...SKIP, skipReason: null},
    {...SKIP, skipReason: 'other'},
    {...SKIP, amount: 100},
    {receiptNo: '51'},
  ])('refuses %j', async values => {
    await expectError(
      putEntry(await createOpenDay(), values),
      400,
      'invalid_request',
    );
  });

  test('refuses an unknown session', async () => {
    await expectError(
      putEntry(await createTestBusiness()),
      404,
      'unknown_day_session',
    );
  });

  test("refuses another person's session", async () => {
    const {head, buildEntry} = await createOpenDay();

    await expectError(
      head.put(`/entries/${randomUUID()}`, buildEntry()),
      403,
      'forbidden',
    );
  });

  test("treats another business's loan as unknown", async () => {
    const fixture = await createOpenDay();
    const other = await createTestBusiness(fixture.server);

    await expectError(
      putEntry(fixture, {loanAccountId: other.loan.id}),
      404,
      'unknown_loan_account',
    );
  });

  test('stores an id that another business has used', async () => {
    const first = await createOpenDay();
    const second = await createOpenDay(first.server);
    const {id} = await first.addEntry();

    expect((await getBody(putEntry(second, {}, id))).loanAccountId).toBe(
      second.loan.id,
    );
  });
});

describe('PUT /entries', () => {
  const buildEntries = ({buildEntry}, length) =>
    Array.from({length}, () =>
      buildEntry({id: randomUUID(), kind: 'partial', amount: 100}),
    );

  test('stores 200 entries once when the request is repeated', async () => {
    const fixture = await createOpenDay();
    const entries = buildEntries(fixture, 200);
    await fixture.agent.put('/entries', {entries}).expect(200);

    const {results} = await getBody(fixture.agent.put('/entries', {entries}));

    expect(results).toEqual(entries.map(({id}) => ({id})));
    expect((await fixture.getLoan()).paidAmount).toBe(20_000);
  });

  test('refuses 201 entries', async () => {
    const fixture = await createOpenDay();

    await expectError(
      fixture.agent.put('/entries', {entries: buildEntries(fixture, 201)}),
      400,
      'invalid_request',
    );
  });

  test('stores the entries around a refused one', async () => {
    const fixture = await createOpenDay();
    const entries = buildEntries(fixture, 3);
    entries[1].loanAccountId = randomUUID();

    const {results} = await getBody(fixture.agent.put('/entries', {entries}));

    expect(results.map(result => result.error?.code)).toEqual([
      undefined,
      'unknown_loan_account',
      undefined,
    ]);
    expect((await fixture.getLoan()).paidAmount).toBe(200);
  });

  test("refuses an entry of another person's session", async () => {
    const fixture = await createOpenDay();
    const entries = buildEntries(fixture, 1);

    const {results} = await getBody(fixture.head.put('/entries', {entries}));

    expect(results).toMatchObject([{error: {code: 'forbidden'}}]);
  });

  test('counts an entry once that one request holds twice', async () => {
    const fixture = await createOpenDay();
    const [entry] = buildEntries(fixture, 1);

    await fixture.agent.put('/entries', {entries: [entry, entry]}).expect(200);

    expect((await fixture.getLoan()).paidAmount).toBe(100);
  });
});
