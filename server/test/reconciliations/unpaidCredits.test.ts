import {expect, test} from 'vitest';
import {buildCsv} from '../support/spreadsheets';
import {
  buildCreditRow,
  buildStatement,
  createReconciliationFixture,
  OTHER_UTR,
  UTR,
} from './reconciliationFixture';

function buildDebitRow(narration, amount = '500.00') {
  return ['08/01/2027', narration, amount, '', '10,000.00'];
}

test('a reversed credit does not match', async () => {
  const {reconcileStatement, listStatuses} =
    await createReconciliationFixture();

  await reconcileStatement(
    buildStatement(
      buildCreditRow(`UPI/${UTR}`),
      buildDebitRow(`REV-UPI/${UTR}`),
    ),
  );

  expect(await listStatuses()).toEqual(['not_in_statement']);
});

test('a fee under the same UTR is not a reversal', async () => {
  const {reconcileStatement, listStatuses} =
    await createReconciliationFixture();

  await reconcileStatement(
    buildStatement(
      buildCreditRow(`UPI/${UTR}`),
      buildDebitRow(`UPI FEE/${UTR}`, '5.50'),
    ),
  );

  expect(await listStatuses()).toEqual(['matched']);
});

test('a payment to the same 12-digit account is not a reversal', async () => {
  const {reconcileStatement, listStatuses} =
    await createReconciliationFixture();

  await reconcileStatement(
    buildStatement(
      buildCreditRow(`UPI/601301234567/${UTR}`),
      buildDebitRow(`UPI/601301234567/${OTHER_UTR}`),
    ),
  );

  expect(await listStatuses()).toEqual(['matched']);
});

test("the refund of the owner's failed payment is not a credit with no entry", async () => {
  const {reconcileStatement} = await createReconciliationFixture();

  const {totals} = await reconcileStatement(
    buildStatement(
      buildDebitRow(`UPI/DR/${OTHER_UTR}`),
      buildCreditRow(`UPI/REV/${OTHER_UTR}`),
    ),
  );

  expect(totals.no_entry.count).toBe(0);
});

test.each([
  ['SUCCESS', 'matched'],
  ['FAILED', 'not_in_statement'],
  ['Pending', 'not_in_statement'],
])(
  'a payment with the status %s makes its entry %s',
  async (status, expectedStatus) => {
    const {reconcileStatement, listStatuses} =
      await createReconciliationFixture();

    await reconcileStatement(
      buildCsv([
        ['Transaction Date', 'UTR', 'Amount', 'Status'],
        ['08/01/2027', UTR, '500', status],
      ]),
    );

    expect(await listStatuses()).toEqual([expectedStatus]);
  },
);
