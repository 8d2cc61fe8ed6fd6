import {addDays} from '@dinavaravu/domain';
import {expect, test} from 'vitest';
import {SKIP} from '../support/entryValues';
import {createOpenDay} from '../support/openDay';
import {expectError, getBody, listIds} from '../support/responses';
import {createTestBusiness} from '../support/testBusiness';
import {DAY_MS, TODAY} from '../support/testServer';
import {addDiscount} from './fixtures';

const requestStatement = ({owner, customer}, query) =>
  owner.get('/reports/statement').query({customerId: customer.id, ...query});

/** A payment today, then a voided payment and a discount tomorrow. */
async function createLoanHistory() {
  const fixture = await createOpenDay();
  const {owner, server, loan, openDay, addEntry, voidEntry} = fixture;
  await getBody(
    owner.patch(`/loan-accounts/${loan.id}`, {openingPaidAmount: 100_000}),
  );
  await addEntry();
  await addEntry(SKIP);
  server.advanceTime(DAY_MS);
  await openDay();
  await voidEntry((await addEntry()).id);
  server.advanceTime(1000);
  await addDiscount(fixture, 20_000);
  return fixture;
}

test('a statement has a running balance that a void does not change', async () => {
  const {loans} = await getBody(requestStatement(await createLoanHistory()));

  expect(loans[0].rows).toMatchObject([
    {kind: 'loan_start', balance: 500_000},
    {kind: 'opening_paid', amount: 100_000, balance: 400_000},
    {kind: 'payment', amount: 50_000, balance: 350_000},
    {
      kind: 'payment',
      isVoided: true,
      reason: 'Wrong customer',
      balance: 350_000,
    },
    {kind: 'discount', amount: 20_000, reason: 'Festival', balance: 330_000},
  ]);
});

test("a statement ends at the loan's outstanding balance", async () => {
  const fixture = await createLoanHistory();
  const {outstanding} = await fixture.getLoan();

  const {loans} = await getBody(requestStatement(fixture));

  expect(loans).toMatchObject([
    {outstanding, repaidAmount: 150_000, adjustedAmount: 20_000},
  ]);
});

test('rows before the range are brought forward', async () => {
  const {loans} = await getBody(
    requestStatement(await createLoanHistory(), {from: addDays(TODAY, 1)}),
  );

  expect(loans[0].rows).toMatchObject([
    {kind: 'brought_forward', balance: 350_000},
    {kind: 'payment'},
    {kind: 'discount'},
  ]);
});

test('rows after the range are left out', async () => {
  const {loans} = await getBody(
    requestStatement(await createLoanHistory(), {to: TODAY}),
  );

  expect(loans).toMatchObject([{outstanding: 350_000, adjustedAmount: 0}]);
});

test("loanAccountId selects one of the customer's loans", async () => {
  const fixture = await createTestBusiness();
  const {id} = await fixture.addLoan();

  const {loans} = await getBody(requestStatement(fixture, {loanAccountId: id}));

  expect(listIds(loans)).toEqual([id]);
});

test("another customer's loan is unknown", async () => {
  const fixture = await createTestBusiness();
  const {id: customerId} = await fixture.addCustomer();

  await expectError(
    requestStatement(fixture, {customerId, loanAccountId: fixture.loan.id}),
    404,
    'unknown_loan_account',
  );
});

test("another business's customer is unknown", async () => {
  const {server, customer} = await createTestBusiness();
  const {owner} = await createTestBusiness(server);

  await expectError(
    requestStatement({owner, customer}),
    404,
    'unknown_customer',
  );
});
