import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {UPI_PAYMENT} from '../support/entryValues';
import {expectError, pullChanges} from '../support/responses';
import {createTestBusiness} from '../support/testBusiness';

const REJECTION = {decision: 'rejected', rejectReason: 'Count again'};

async function createSubmittedDay(role = 'agent') {
  const fixture = await createTestBusiness();
  await fixture.openDay({openingCash: 100_000}, fixture[role]);
  const submission = await fixture.submitDay({}, fixture[role]);
  const putReview = (values, client = fixture.head, id = submission.id) =>
    client.put(`/submissions/${id}/review`, {
      decision: 'approved',
      expectedCash: 100_000,
      expectedUpi: 0,
      ...values,
    });
  return {...fixture, putReview};
}

test('an approval records its reviewer', async () => {
  const {head, putReview, getSession} = await createSubmittedDay();

  await putReview().expect(200);

  expect(await getSession()).toMatchObject({
    status: 'approved',
    reviewedBy: head.staff.id,
  });
});

test('a late entry changes the loan but not the approved totals', async () => {
  const {putReview, addEntry, getLoan, getSession} = await createSubmittedDay();
  await putReview().expect(200);

  await addEntry({amount: 50_000});

  expect((await getLoan()).outstanding).toBe(450_000);
  expect((await getSession()).expectedCash).toBe(100_000);
});

test.each([{method: 'cash'}, UPI_PAYMENT])(
  'an approval is refused after an unseen $method entry',
  async values => {
    const {putReview, addEntry} = await createSubmittedDay();
    await addEntry(values);

    await expectError(putReview(), 409, 'totals_changed');
  },
);

test('a superseded submission cannot be reviewed', async () => {
  const {putReview, submitDay} = await createSubmittedDay();
  await submitDay({countedCash: 5});

  await expectError(putReview(), 409, 'totals_changed');
});

test('a rejection reopens the day with its reason', async () => {
  const {agent, putReview} = await createSubmittedDay();
  const {cursor} = await pullChanges(agent);

  await putReview(REJECTION).expect(200);

  expect((await pullChanges(agent, cursor)).daySessions).toMatchObject([
    {status: 'open', rejectReason: 'Count again'},
  ]);
});

test('the next submission clears the reason', async () => {
  const {putReview, submitDay, getSession} = await createSubmittedDay();
  await putReview(REJECTION).expect(200);

  await submitDay();

  expect(await getSession()).toMatchObject({
    status: 'submitted',
    rejectReason: null,
  });
});

test('a rejection needs a reason', async () => {
  const {putReview} = await createSubmittedDay();

  await expectError(putReview({decision: 'rejected'}), 400, 'invalid_request');
});

test('a submission has at most one review', async () => {
  const {putReview} = await createSubmittedDay();
  await putReview().expect(200);

  await expectError(putReview(REJECTION), 409, 'already_reviewed');
});

test('an unknown submission cannot be reviewed', async () => {
  const {head, putReview} = await createSubmittedDay();

  await expectError(putReview({}, head, randomUUID()), 404, 'not_found');
});

test('a head cannot review their own close', async () => {
  const {head, putReview} = await createSubmittedDay('head');

  await expectError(putReview({}, head), 403, 'own_close');
});

test('the owner can approve their own close', async () => {
  const {owner, putReview} = await createSubmittedDay('owner');

  await putReview({}, owner).expect(200);
});
