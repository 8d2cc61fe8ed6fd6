import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {lapseSubscription} from '../support/businessEvents';
import {createOpenDay} from '../support/openDay';
import {expectError, getBody} from '../support/responses';
import {createTestBusiness} from '../support/testBusiness';

function putSubmission(
  fixture,
  values,
  client = fixture.agent,
  id = randomUUID(),
) {
  return client.put(`/submissions/${id}`, {
    daySessionId: fixture.getSessionId(),
    countedCash: 100_000,
    ...values,
  });
}

test('a submission reports the variance against the expected cash', async () => {
  const fixture = await createOpenDay();
  await fixture.addEntry({kind: 'above_due', amount: 300_000});
  await fixture.addExpense({amount: 20_000});

  await fixture.submitDay({countedCash: 375_000});

  expect(await fixture.getSession()).toMatchObject({
    status: 'submitted',
    expectedCash: 380_000,
    variance: -5000,
  });
});

test('a variance without a note is refused and leaves the day open', async () => {
  const fixture = await createOpenDay();

  await expectError(
    putSubmission(fixture, {countedCash: 99_999}),
    400,
    'invalid_request',
  );

  expect(await fixture.getSession()).toMatchObject({
    status: 'open',
    submissions: [],
  });
});

test('the note is required by the totals that the agent saw', async () => {
  const fixture = await createOpenDay();
  await fixture.addEntry();

  await putSubmission(fixture, {
    countedCash: 100_000,
    expectedCash: 100_000,
  }).expect(200);
});

test.each([
  [2, 200],
  [3, 400],
])('%i notes of ₹500 for a count of ₹1,000 get %i', async (count, status) => {
  const denominations = {notes: [{rupees: 500, count}], coinsAmount: 0};

  await putSubmission(await createOpenDay(), {denominations}).expect(status);
});

test('a restated opening cash is shown beside the original', async () => {
  const fixture = await createOpenDay();

  await putSubmission(fixture, {openingCash: 0, countedCash: 0}).expect(200);

  expect(await fixture.getSession()).toMatchObject({
    openingCash: 0,
    originalOpeningCash: 100_000,
    variance: 0,
  });
});

test('a failed entry counts once, before and after the server stores it', async () => {
  const {agent, buildEntry, submitDay, getSession} = await createOpenDay();
  const id = randomUUID();
  await submitDay({
    failedItems: [{entityType: 'entry', id, amount: 50_000, method: 'cash'}],
  });
  expect((await getSession()).cashCollected).toBe(50_000);

  await agent.put(`/entries/${id}`, buildEntry({amount: 50_000})).expect(200);

  expect((await getSession()).cashCollected).toBe(50_000);
});

test('a late copy of a rejected submission leaves the day open', async () => {
  const fixture = await createOpenDay();
  const {id} = await getBody(putSubmission(fixture));
  await fixture.reviewDay('rejected');

  await putSubmission(fixture, {}, fixture.agent, id).expect(200);

  expect((await fixture.getSession()).status).toBe('open');
});

test('a submission is immutable', async () => {
  const fixture = await createOpenDay();
  const {id} = await getBody(putSubmission(fixture));

  await expectError(
    putSubmission(fixture, {countedCash: 1}, fixture.agent, id),
    409,
    'immutable_conflict',
  );
});

test("a second phone's submission does not change an approved day", async () => {
  const {submitDay, reviewDay, getSession} = await createOpenDay();
  await submitDay();
  await reviewDay('approved');
  const approvedSession = await getSession();

  await submitDay({countedCash: 1, openingCash: 2});

  expect(await getSession()).toEqual(approvedSession);
});

test('an unopened day cannot be submitted', async () => {
  await expectError(
    putSubmission(await createTestBusiness()),
    404,
    'unknown_day_session',
  );
});

describe('for an absent agent', () => {
  test('a head can submit', async () => {
    const fixture = await createOpenDay();

    expect(
      (await getBody(putSubmission(fixture, {}, fixture.head))).submittedBy,
    ).toBe(fixture.head.staff.id);
  });

  test('another agent cannot submit', async () => {
    const fixture = await createOpenDay();

    await expectError(
      putSubmission(fixture, {}, await fixture.addStaff('agent')),
      403,
      'forbidden',
    );
  });

  test("a head cannot replace the agent's submission", async () => {
    const fixture = await createOpenDay();
    await fixture.submitDay();

    await expectError(
      putSubmission(fixture, {}, fixture.head),
      409,
      'day_not_open',
    );
  });

  test('a head cannot submit while lapsed', async () => {
    const fixture = await createOpenDay();
    lapseSubscription(fixture);

    await expectError(putSubmission(fixture, {}, fixture.head), 403, 'lapsed');
  });

  test('the retry of a stored submission succeeds after a lapse', async () => {
    const fixture = await createOpenDay();
    const {id} = await getBody(putSubmission(fixture, {}, fixture.head));
    lapseSubscription(fixture);

    await putSubmission(fixture, {}, fixture.head, id).expect(200);
  });
});
