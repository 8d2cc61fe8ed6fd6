import {expect, test} from 'vitest';
import {
  buildCreditRow,
  buildStatement,
  createReconciliationFixture,
  OTHER_UTR,
  UTR,
} from './reconciliationFixture';

const MATCHING_STATEMENT = buildStatement(buildCreditRow(`UPI/${UTR}/due`));
const OTHER_STATEMENT = buildStatement(
  buildCreditRow(`UPI/${OTHER_UTR}/KUMAR`),
);

test('reports both amounts when they differ', async () => {
  const {reconcileStatement, listItems} = await createReconciliationFixture();

  const result = await reconcileStatement(
    buildStatement(buildCreditRow(`UPI/${UTR}`, '50')),
  );

  expect(await listItems(result, 'amount_differs')).toMatchObject([
    {amount: 50_000, creditAmount: 5000},
  ]);
});

test('reports a missing entry with its day, customer and agent', async () => {
  const {reconcileStatement, listItems, getSessionId} =
    await createReconciliationFixture();

  const result = await reconcileStatement(OTHER_STATEMENT);

  expect(await listItems(result, 'not_in_statement')).toMatchObject([
    {
      reference: UTR,
      daySessionId: getSessionId(),
      customerName: 'Meena Stores',
      agentName: 'Test agent',
    },
  ]);
});

test('lists only UPI credits as credits with no entry', async () => {
  const {reconcileStatement, listItems} = await createReconciliationFixture();

  const result = await reconcileStatement(
    buildStatement(
      buildCreditRow(`UPI/${OTHER_UTR}/KUMAR`),
      buildCreditRow('NEFT UDUPI HOTEL'),
    ),
  );

  expect(await listItems(result, 'no_entry')).toMatchObject([
    {reference: OTHER_UTR, amount: 50_000, entryId: null},
  ]);
});

test.each([
  ['1,000.00', 'matched'],
  ['500.00', 'amount_differs'],
])(
  'two entries of ₹500 against one transfer of %s are %s',
  async (amount, status) => {
    const {addEntry, reconcileStatement, listStatuses} =
      await createReconciliationFixture();
    await addEntry({method: 'upi', upiRef: UTR});

    await reconcileStatement(
      buildStatement(buildCreditRow(`UPI/${UTR}`, amount)),
    );

    expect(await listStatuses()).toEqual([status, status]);
  },
);

test('counts a credit once when two entries quote different parts of it', async () => {
  const {addEntry, reconcileStatement, listStatuses} =
    await createReconciliationFixture();
  await addEntry({method: 'upi', upiRef: 'AXL55AA77'});

  await reconcileStatement(
    buildStatement(buildCreditRow(`UPI/${UTR}/axl55aa77`)),
  );

  expect(await listStatuses()).toEqual(['amount_differs', 'amount_differs']);
});

test.each([
  ['the start of a reference', UTR.slice(0, 8), `UPI/${UTR}`],
  ['the end of a reference', UTR.slice(-6), `UPI/${UTR}`],
  ['a phone in a UPI address', '919000000101', 'UPI-MEENA-919000000101-2@ybl'],
  ['a phone', '9000000101', `UPI/${UTR}/9000000101`],
  ['a phone with its country code', '919000000101', `UPI/${UTR}/919000000101`],
  ['an IFSC', 'SBIN0001234', `UPI-MEENA-SBIN0001234-${UTR}`],
  ['a word', 'PAYMENT', `UPI/${UTR}/Payment`],
  ['zeros', '000000', `UPI/${UTR}/000000000000`],
])('does not match %s', async (_description, upiRef, narration) => {
  const {reconcileStatement, listStatuses} =
    await createReconciliationFixture(upiRef);

  await reconcileStatement(buildStatement(buildCreditRow(narration)));

  expect(await listStatuses()).toEqual(['not_in_statement']);
});

test('matches a UTR that begins with 91', async () => {
  const {reconcileStatement, listStatuses} =
    await createReconciliationFixture('917012345678');

  await reconcileStatement(
    buildStatement(buildCreditRow('UPI/917012345678/due')),
  );

  expect(await listStatuses()).toEqual(['matched']);
});

test('does not match a debit', async () => {
  const {reconcileStatement, listStatuses} =
    await createReconciliationFixture();

  await reconcileStatement(
    buildStatement(['08/01/2027', `UPI/${UTR}`, '500.00', '', '0']),
  );

  expect(await listStatuses()).toEqual(['not_in_statement']);
});

test('the credit of a voided entry has no entry', async () => {
  const {entry, voidEntry, reconcileStatement} =
    await createReconciliationFixture();
  await voidEntry(entry.id);

  expect((await reconcileStatement(MATCHING_STATEMENT)).totals).toMatchObject({
    matched: {count: 0},
    no_entry: {count: 1},
  });
});

test('an entry after the period is not missing', async () => {
  const {reconcileStatement, listStatuses} =
    await createReconciliationFixture();

  await reconcileStatement(
    buildStatement(buildCreditRow('CASH', '500', '07/01/2027')),
  );

  expect(await listStatuses()).toEqual([null]);
});

test('matches an entry that was recorded the day after its payment', async () => {
  const {reconcileStatement, listStatuses} =
    await createReconciliationFixture();

  await reconcileStatement(
    buildStatement(buildCreditRow(`UPI/${UTR}`, '500', '07/01/2027')),
  );

  expect(await listStatuses()).toEqual(['matched']);
});

test("another account's statement leaves a matched entry matched", async () => {
  const {reconcileStatement, listStatuses} =
    await createReconciliationFixture();
  await reconcileStatement(MATCHING_STATEMENT);

  const result = await reconcileStatement(OTHER_STATEMENT);

  expect(result).toMatchObject({
    totals: {not_in_statement: {count: 0}},
    foundEarlierCount: 1,
  });
  expect(await listStatuses()).toEqual(['matched']);
});

test('an earlier result shows that a later statement has its missing entry', async () => {
  const {reconcileStatement, listItems} = await createReconciliationFixture();
  const earlierResult = await reconcileStatement(OTHER_STATEMENT);

  await reconcileStatement(MATCHING_STATEMENT);

  expect(await listItems(earlierResult, 'not_in_statement')).toMatchObject([
    {currentStatus: 'matched'},
  ]);
});
