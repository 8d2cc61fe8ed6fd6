import {addBorrowers, getFigure} from './support/collection';
import {addExpense, getRow, openDaySection, submitClose} from './support/day';
import {expect, test} from './support/fixtures';

/** More than one block of 50 receipt numbers. */
const CASH_COLLECTION_COUNT = 60;

// Enter activates a button without waiting for its guard against double taps.
const visitNextCustomer = app =>
  app.page.getByRole('button', {name: /^Next: /}).press('Enter');

test('a whole offline day reaches the server once, with the totals of the phone', async ({
  business,
  openApp,
}) => {
  test.slow();
  const names = Array.from(
    {length: CASH_COLLECTION_COUNT + 2},
    (_, index) => `Shop ${index + 1}`,
  );
  await addBorrowers(business, ...names);
  const app = await openApp(business.agent.staff.phone);
  await app.setOffline(true);

  await app.pressButton('Open day');
  await app.fillField('Opening cash', '1000.50');
  await app.pressButton('Open with ₹1,000.50');
  for (let index = 0; index < CASH_COLLECTION_COUNT; index += 1) {
    await visitNextCustomer(app);
    await app.getButton('Save ₹500.00 cash').press('Enter');
  }
  await app.pressButton(app.t('receipt.voidLink'));
  await app.chooseOption('Cash and UPI mixed up');
  await app.pressButton('Void entry');

  await visitNextCustomer(app);
  await app.chooseOption('UPI');
  await app.fillField('UPI reference', '401234567890');
  await app.pressButton('Take photo');
  await expect(app.getText('Photo added')).toBeVisible();
  await app.pressButton('Save ₹500.00 UPI');

  await visitNextCustomer(app);
  await app.chooseOption('Skip');
  await app.chooseOption('Shop closed');
  await app.pressButton('Save skip');
  await expect(app.page.getByText(/^Skip saved/)).toBeVisible();

  await app.page.reload();
  await openDaySection(app, 'expenses');
  await addExpense(app, '200');
  await expect(getRow(app, 'Fuel')).toContainText('Pending sync');
  await app.page.reload();
  await app.setOffline(false);
  await app.waitUntilSynced();
  await openDaySection(app, 'close');
  await app.fillField('Counted cash', '30300.50');
  await submitClose(app);

  await expect(getFigure(app, 'Expected cash')).toContainText('₹30,300.50');
  await expect(getFigure(app, 'Expected UPI')).toContainText('₹500.00');
  const session = await business.getSession();
  expect(session).toMatchObject({
    status: 'submitted',
    expectedCash: 3_030_050,
    expectedUpi: 50_000,
    variance: 0,
    expenses: [{amount: 20_000}],
    submissions: [{unvisitedCount: 2}],
  });
  const {entries} = session;
  expect(entries).toHaveLength(CASH_COLLECTION_COUNT + 2);
  expect(entries.filter(entry => entry.voidedAt)).toHaveLength(1);
  expect(new Set(entries.flatMap(entry => entry.receiptNo ?? [])).size).toBe(
    CASH_COLLECTION_COUNT + 1,
  );
  const {proofKey} = entries.find(entry => entry.method === 'upi');
  await business.owner.get(`/media/${proofKey}`).expect(200);
});
