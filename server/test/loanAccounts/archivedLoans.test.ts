import {expect, test} from 'vitest';
import {createTestBusiness} from '../support/testBusiness';
import {DAY_MS} from '../support/testServer';

async function createClosedLoan(ageDays) {
  const fixture = await createTestBusiness();
  const {id} = await fixture.addLoan({openingPaidAmount: 500_000});
  fixture.server.advanceTime(ageDays * DAY_MS);
  return {...fixture, closedLoanId: id};
}

const listLoanIds = response => response.body.loanAccounts.map(({id}) => id);

test("a manager's pull has a loan that closed 30 days ago", async () => {
  const {owner, closedLoanId} = await createClosedLoan(30);

  expect(listLoanIds(await owner.get('/sync'))).toContain(closedLoanId);
});

test("a manager's pull has only the running loan after 31 days", async () => {
  const {owner, loan} = await createClosedLoan(31);

  expect(listLoanIds(await owner.get('/sync'))).toEqual([loan.id]);
});

test("a customer's list has a loan that the pull omits", async () => {
  const {owner, customer, closedLoanId} = await createClosedLoan(31);

  const response = await owner.get(`/customers/${customer.id}/loan-accounts`);

  expect(listLoanIds(response)).toContain(closedLoanId);
});
