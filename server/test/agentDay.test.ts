import {expect, test} from 'vitest';
import {createTestBusiness} from './support/testBusiness';

test("an approved day reaches the agent's pull with its frozen totals", async () => {
  const fixture = await createTestBusiness();
  await fixture.openDay({openingCash: 100_000});
  await fixture.addEntry({amount: 50_000});
  await fixture.voidEntry((await fixture.addEntry()).id);
  await fixture.addExpense({amount: 20_000});
  await fixture.addCashMovement({kind: 'cash_out', amount: 10_000});
  await fixture.submitDay();
  await fixture.reviewDay('approved');

  const {body} = await fixture.agent.get('/sync').expect(200);

  expect(body).toMatchObject({
    daySessions: [
      {status: 'approved', approvedTotals: {expectedCash: 120_000}},
    ],
    loanAccounts: [{outstanding: 450_000}],
  });
});
