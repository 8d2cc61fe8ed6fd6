import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {expectError, getBody} from '../support/responses';
import {createTestBusiness} from '../support/testBusiness';

function putAdjustment({owner, loan}, values, id = randomUUID()) {
  return owner.put(`/adjustments/${id}`, {
    loanAccountId: loan.id,
    kind: 'discount',
    amount: 20_000,
    reason: 'Early settlement',
    ...values,
  });
}

test("a discount lowers the balance and is in no day's cash", async () => {
  const fixture = await createTestBusiness();
  await fixture.openDay({openingCash: 100_000});

  await putAdjustment(fixture, {amount: 20_000}).expect(200);

  expect((await fixture.getLoan()).outstanding).toBe(480_000);
  expect((await fixture.getSession()).expectedCash).toBe(100_000);
});

test('a write-off of the balance closes the loan', async () => {
  const fixture = await createTestBusiness();

  await putAdjustment(fixture, {kind: 'write_off', amount: 500_000}).expect(
    200,
  );

  expect((await fixture.getLoan()).status).toBe('closed');
});

test('a repeated adjustment counts once', async () => {
  const fixture = await createTestBusiness();
  const {id} = await getBody(putAdjustment(fixture, {amount: 20_000}));

  await putAdjustment(fixture, {amount: 20_000}, id).expect(200);

  expect((await fixture.getLoan()).outstanding).toBe(480_000);
});

test('an adjustment is immutable', async () => {
  const fixture = await createTestBusiness();
  const {id} = await getBody(putAdjustment(fixture, {amount: 20_000}));

  await expectError(
    putAdjustment(fixture, {amount: 30_000}, id),
    409,
    'immutable_conflict',
  );
});

test.each([
  [
    'an amount above the balance',
    {amount: 500_001},
    409,
    'amount_above_outstanding',
  ],
  ['a blank reason', {reason: ' '}, 400, 'invalid_request'],
  [
    'an unknown loan',
    {loanAccountId: randomUUID()},
    404,
    'unknown_loan_account',
  ],
])('an adjustment with %s is refused', async (_name, values, status, code) => {
  await expectError(
    putAdjustment(await createTestBusiness(), values),
    status,
    code,
  );
});
