import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {deactivateStaff} from '../support/businessEvents';
import {createOpenDay} from '../support/openDay';
import {expectError, getBody} from '../support/responses';
import {createTestBusiness} from '../support/testBusiness';
import {TODAY} from '../support/testServer';

const readActivity = (owner, query) =>
  getBody(owner.get('/activity').query(query));

const readLatest = async owner =>
  (await readActivity(owner, {limit: 1})).items[0];

test('an edit names its author, its customer and both values', async () => {
  const {owner, head, loan} = await createTestBusiness();

  await head
    .patch(`/loan-accounts/${loan.id}`, {instalmentAmount: 25_000})
    .expect(200);

  expect(await readLatest(owner)).toMatchObject({
    kind: 'loan_updated',
    staffName: 'Test head',
    subjectName: 'Meena Stores',
    details: [{field: 'instalmentAmount', before: 50_000, after: 25_000}],
  });
});

test('a reassignment names both agents and the date', async () => {
  const {owner, head, line, assignLine} = await createTestBusiness();

  await assignLine(line.id, head.staff.id);

  expect(await readLatest(owner)).toMatchObject({
    kind: 'line_assigned',
    subjectName: 'Market line',
    details: [
      {field: 'date', after: TODAY},
      {field: 'agent', before: 'Test agent', after: 'Test head'},
    ],
  });
});

test('a new photo is reported without its key', async () => {
  const {owner, customer} = await createTestBusiness();

  await owner
    .patch(`/customers/${customer.id}`, {photoKey: randomUUID()})
    .expect(200);

  expect((await readLatest(owner)).details).toEqual([
    {field: 'photo', after: true},
  ]);
});

test('a change of holidays lists only the dates that differ', async () => {
  const {owner, business} = await createTestBusiness();
  const setHolidays = holidayDates =>
    owner.patch(`/businesses/${business.id}`, {holidayDates}).expect(200);
  await setHolidays(['2027-01-14', '2027-01-15']);

  await setHolidays(['2027-01-15', '2027-01-26']);

  expect((await readLatest(owner)).details).toEqual([
    {field: 'addedHolidays', after: ['2027-01-26']},
    {field: 'removedHolidays', after: ['2027-01-14']},
  ]);
});

test('a void gives its amount and reason', async () => {
  const {owner, addEntry, voidEntry} = await createOpenDay();

  await voidEntry((await addEntry()).id);

  expect(await readLatest(owner)).toMatchObject({
    kind: 'entry_voided',
    subjectName: 'Meena Stores',
    details: [
      {field: 'amount', after: 50_000},
      {field: 'reason', after: 'Wrong customer'},
    ],
  });
});

test('a rejected close names its agent', async () => {
  const {owner, submitDay, reviewDay} = await createOpenDay();
  await submitDay();

  await reviewDay('rejected');

  expect(await readLatest(owner)).toMatchObject({
    kind: 'close_rejected',
    subjectName: 'Test agent',
  });
});

test('a deactivation has its own kind', async () => {
  const fixture = await createTestBusiness();

  await deactivateStaff(fixture, fixture.agent);

  expect(await readLatest(fixture.owner)).toMatchObject({
    kind: 'staff_deactivated',
    details: [],
  });
});

test.each([[{amount: {rupees: 5}, loanAccountId: 7}], [[1, 2]]])(
  'the refused body %j is listed by its cause',
  async body => {
    const {owner, agent} = await createOpenDay();

    await agent.put(`/entries/${randomUUID()}`, body).expect(400);

    expect(await readLatest(owner)).toMatchObject({
      kind: 'record_refused',
      details: [
        {field: 'recordType', after: 'entry'},
        {field: 'errorCode', after: 'invalid_request'},
      ],
    });
  },
);

test('two pages hold each event once, newest first', async () => {
  const {owner} = await createTestBusiness();

  const firstPage = await readActivity(owner, {limit: 4});
  const lastPage = await readActivity(owner, {offset: firstPage.nextOffset});

  expect([...firstPage.items, ...lastPage.items].map(({kind}) => kind)).toEqual(
    [
      'line_assigned',
      'loan_created',
      'customer_created',
      'line_created',
      'staff_invited',
      'staff_invited',
      'business_created',
    ],
  );
});

test("a category lists only its events of the caller's business", async () => {
  const {server, owner} = await createTestBusiness();
  await createTestBusiness(server);

  const {items} = await readActivity(owner, {category: 'customers'});

  expect(items.map(({kind}) => kind)).toEqual([
    'loan_created',
    'customer_created',
  ]);
});

test('a head cannot read the log', async () => {
  const {head} = await createTestBusiness();

  await expectError(head.get('/activity'), 403, 'owner_required');
});
