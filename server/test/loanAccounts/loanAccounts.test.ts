import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {expectError, getBody} from '../support/responses';
import {createTestBusiness} from '../support/testBusiness';

/** The loan of ₹5,000 has one payment of `amount`. */
async function createPaidLoan(amount = 100_000) {
  const fixture = await createTestBusiness();
  await fixture.openDay();
  await fixture.addEntry({kind: 'above_due', amount});
  return {...fixture, loanPath: `/loan-accounts/${fixture.loan.id}`};
}

test('the opening paid amount lowers the balance', async () => {
  const {addLoan} = await createTestBusiness();

  expect(await addLoan({openingPaidAmount: 120_050})).toMatchObject({
    outstanding: 379_950,
    status: 'active',
  });
});

test('a client cannot write the balance or the status', async () => {
  const {owner, loan} = await createTestBusiness();
  const patch = {outstanding: 0, paidAmount: 500_000, status: 'closed'};

  expect(
    await getBody(owner.patch(`/loan-accounts/${loan.id}`, patch)),
  ).toEqual(loan);
});

test.each([
  {totalPayable: 399_999},
  {instalmentAmount: 500_001},
  {instalmentAmount: 1},
  {instalmentAmount: 0},
  {openingPaidAmount: 500_001},
  {principal: 100.5},
  {startDate: '2027-02-29'},
])('a loan with %j is refused', async values => {
  const {owner, loan} = await createTestBusiness();

  await expectError(
    owner.put(`/loan-accounts/${randomUUID()}`, {...loan, ...values}),
    400,
    'invalid_request',
  );
});

test('a loan of an unknown customer is refused', async () => {
  const {owner, loan} = await createTestBusiness();

  await expectError(
    owner.put(`/loan-accounts/${randomUUID()}`, {
      ...loan,
      customerId: randomUUID(),
    }),
    404,
    'unknown_customer',
  );
});

test('a loan cannot move to another customer', async () => {
  const {owner, loan, addCustomer} = await createTestBusiness();
  const {id: customerId} = await addCustomer();

  await expectError(
    owner.put(`/loan-accounts/${loan.id}`, {...loan, customerId}),
    400,
    'invalid_request',
  );
});

test('a late repeat of the creating PUT keeps the payments', async () => {
  const {head, loan, loanPath} = await createPaidLoan(100_000);

  expect((await getBody(head.put(loanPath, loan))).outstanding).toBe(400_000);
});

test('a new opening paid amount adds to the payments', async () => {
  const {owner, loanPath} = await createPaidLoan(100_000);

  expect(
    (await getBody(owner.patch(loanPath, {openingPaidAmount: 30_000})))
      .paidAmount,
  ).toBe(130_000);
});

test.each([{totalPayable: 450_000}, {openingPaidAmount: 100}])(
  'a head cannot lower a loan that has entries with %j',
  async patch => {
    const {head, loanPath} = await createPaidLoan();

    await expectError(head.patch(loanPath, patch), 403, 'owner_required');
  },
);

test('a head can raise a loan that has entries', async () => {
  const {head, loanPath} = await createPaidLoan(100_000);

  expect(
    (await getBody(head.patch(loanPath, {totalPayable: 700_000}))).outstanding,
  ).toBe(600_000);
});

test('a head can lower a loan that has no entries', async () => {
  const {head, loan} = await createTestBusiness();

  await head
    .patch(`/loan-accounts/${loan.id}`, {totalPayable: 450_000})
    .expect(200);
});

test('the total cannot drop below what was paid', async () => {
  const {owner, loanPath} = await createPaidLoan(450_000);

  await expectError(
    owner.patch(loanPath, {totalPayable: 449_999}),
    409,
    'total_below_paid',
  );
});

test('a head cannot delete a loan that has entries and a balance', async () => {
  const {head, loanPath} = await createPaidLoan();

  await expectError(head.delete(loanPath), 403, 'owner_required');
});

test('a head can delete a closed loan', async () => {
  const {head, loanPath} = await createPaidLoan(500_000);

  await head.delete(loanPath).expect(200);
});

test('a loan carries its last five entries, newest first', async () => {
  const {server, openDay, addEntry, getLoan} = await createTestBusiness();
  await openDay();
  for (const amount of [1, 2, 3, 4, 5, 6]) {
    server.advanceTime(1000);
    await addEntry({kind: 'partial', amount});
  }

  expect((await getLoan()).recentEntries.map(entry => entry.amount)).toEqual([
    6, 5, 4, 3, 2,
  ]);
});
