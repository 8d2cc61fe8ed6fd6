import {SKIP} from '../server/test/support/entryValues';
import {DAY_MS} from '../server/test/support/loopbackServer';
import {openVisit, startVisit} from './support/collection';
import {
  addDailyEntries,
  fillLoanAmounts,
  getRow,
  openCustomers,
  openLoan,
} from './support/customers';
import {expect, test} from './support/fixtures';

const setStartDate = ({owner, loan}, startDate, terms) =>
  owner.patch(`/loan-accounts/${loan.id}`, {startDate, ...terms}).expect(200);

async function openNewLoan(app) {
  await getRow(app, 'Meena Stores').click();
  await app.pressButton('Add loan');
  await fillLoanAmounts(app, {
    principal: '9000',
    totalPayable: '10,000',
    instalment: '1500',
  });
}

async function fillDiscount(app) {
  await openLoan(app);
  await app.pressButton('Discount or write-off');
  await app.fillField('Amount', '200');
  await app.fillField('Reason', 'Early settlement');
}

test('the loan form shows the instalment count and the end date as they are typed', async ({
  business,
  openApp,
}) => {
  const app = await openCustomers(openApp, business.head);

  await openNewLoan(app);
  await app.chooseOption('Other');
  await app.fillField('Every how many days?', '10');

  await expect(app.getText('7 instalments')).toBeVisible();
  await expect(app.getText('Ends 19 Mar 2027')).toBeVisible();
});

test('a running loan starts with its already paid amount', async ({
  business,
  openApp,
}) => {
  const app = await openCustomers(openApp, business.head);
  await openNewLoan(app);

  await app.pressButton('Partly repaid already?');
  await app.fillField('Paid before this app', '4000');
  await app.fillField('Account number', '1042');
  await app.pressButton('Save loan');

  await expect
    .poll(async () => (await business.owner.get('/sync')).body.loanAccounts)
    .toContainEqual(
      expect.objectContaining({accountNumber: '1042', outstanding: 600_000}),
    );
});

test('a head cannot lower or delete the balance of a loan with entries', async ({
  business,
  openApp,
}) => {
  await addDailyEntries(business, '2027-01-08', [{}]);
  const app = await openCustomers(openApp, business.head);
  await openLoan(app);
  await app.pressButton('Edit loan');

  await app.fillField('Total payable', '4500');
  await app.pressButton('Save loan');

  await expect(
    app.getText('This lowers the balance. Ask the owner to do it.'),
  ).toBeVisible();
  await expect(app.getButton('Delete loan')).toBeDisabled();
});

test('the owner deletes a loan after seeing its balance', async ({
  business,
  openApp,
}) => {
  const app = await openCustomers(openApp, business.owner);
  await openLoan(app);
  await app.pressButton('Edit loan');

  await app.pressButton('Delete loan');
  await expect(app.page.getByRole('dialog')).toContainText('₹5,000.00');
  await app.pressButton('Delete loan');

  await expect(app.getText('No loans yet')).toBeVisible();
});

test('the collection card marks full, partial, skipped and missed dues', async ({
  business,
  openApp,
}) => {
  await setStartDate(business, '2027-01-03');
  await addDailyEntries(business, '2027-01-04', [
    {},
    {kind: 'partial', amount: 20_000},
    SKIP,
  ]);
  const app = await openCustomers(openApp, business.head);

  await openLoan(app);

  for (const label of [
    '4 Jan: Full',
    '5 Jan: Partial',
    '6 Jan: Skipped',
    '7 Jan: Missed',
    '8 Jan: Due',
  ]) {
    await expect(app.getByRole('img', label)).toBeVisible();
  }
});

test('an earlier month of the card loads older history', async ({
  business,
  openApp,
}) => {
  await setStartDate(business, '2026-11-09', {totalPayable: 5_000_000});
  await addDailyEntries(business, '2026-11-10', Array(55).fill({}));
  const app = await openCustomers(openApp, business.head);
  await openLoan(app);

  await app.pressButton('Earlier dues');
  await app.pressButton('Earlier dues');

  await expect(app.getByRole('img', '10 Nov: Full')).toBeVisible();
});

test('offline, the history falls back to the last five entries', async ({
  business,
  openApp,
}) => {
  await setStartDate(business, '2026-12-31');
  await addDailyEntries(business, '2027-01-01', Array(7).fill({}));
  const app = await openCustomers(openApp, business.head);
  await app.setOffline(true);

  await openLoan(app);
  await app.getButton('Retry').scrollIntoViewIfNeeded();

  await expect(app.getText('Full · Cash')).toHaveCount(5);
  await expect(app.getByRole('img', '1 Jan: Not loaded')).toBeVisible();
});

test('a write-off closes the loan and shows in its history', async ({
  business,
  openApp,
}) => {
  const app = await openCustomers(openApp, business.owner);
  await openLoan(app);

  await app.pressButton('Discount or write-off');
  await app.chooseOption('Write-off');
  await app.fillField('Reason', 'Left town');
  await app.pressButton('Write off ₹5,000.00');

  await expect(app.getText('Loan closed')).toBeVisible();
  await expect(app.getText('Left town')).toBeVisible();
});

test('a discount that is retried after a lost response counts once', async ({
  business,
  openApp,
}) => {
  const app = await openCustomers(openApp, business.owner);
  await fillDiscount(app);
  await app.page.route(
    '**/adjustments/*',
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await app.pressButton('Give ₹200.00 discount');
  await expect(app.getText(app.t('errors.network_error'))).toBeVisible();

  await app.pressButton('Give ₹200.00 discount');

  await expect(app.getText('Balance lowered')).toBeVisible();
  expect((await business.getLoan()).outstanding).toBe(480_000);
});

test('closing a filled discount sheet asks first and can keep the values', async ({
  business,
  openApp,
}) => {
  const app = await openCustomers(openApp, business.owner);
  await fillDiscount(app);

  await app.pressButton('Close');
  await app.pressButton(app.t('common.keepEditing'));

  await expect(app.getButton('Give ₹200.00 discount')).toBeVisible();
});

test("a loan's statement opens on that loan", async ({business, openApp}) => {
  await business.addLoan({accountNumber: '1042'});
  const app = await openCustomers(openApp, business.head);
  await getRow(app, 'Meena Stores').click();
  await getRow(
    app,
    app.t('loans.numberedTitle', {accountNumber: '1042'}),
  ).click();

  await app.pressButton('Share statement');

  await expect(app.getByRole('heading', 'Customer statement')).toBeVisible();
  await expect(app.getText('Meena Stores · Loan 1042')).toBeVisible();
});

test("a manager's history row opens the agent's day", async ({
  business,
  openApp,
}) => {
  await addDailyEntries(business, '2027-01-08', [{}]);
  const app = await openCustomers(openApp, business.head);
  await openLoan(app);

  await getRow(app, 'Full · Cash').click();

  await expect(app.getByRole('heading', 'Test agent')).toBeVisible();
});

test('an agent sees a loan without its actions', async ({
  business,
  openApp,
}) => {
  const app = await startVisit(business, openApp);

  await app.pressButton('Collection card');

  await expect(app.getByRole('img', '8 Jan: Due')).toBeVisible();
  await expect(app.page.getByRole('button')).toHaveAccessibleName('Back');
});

test("the card and the history include this phone's unsent entry", async ({
  business,
  openApp,
}) => {
  const app = await startVisit(business, openApp);
  await app.setOffline(true);
  await app.pressButton('Save ₹500.00 cash');
  await expect(app.getByRole('heading', 'Receipt')).toBeVisible();
  await app.page.reload();
  await openVisit(app);

  await app.pressButton('Collection card');

  await expect(app.getByRole('img', '8 Jan: Full')).toBeVisible();
  await expect(app.getText('Pending sync')).toBeVisible();
});

test('a loan that closed over 30 days ago opens online with its history', async ({
  server,
  business,
  openApp,
}) => {
  await business.openDay();
  await business.addEntry({kind: 'above_due', amount: 500_000});
  server.advanceTime(40 * DAY_MS);
  const app = await openCustomers(openApp, business.head);

  await openLoan(app);

  await expect(app.getText(/Test agent/)).toBeVisible();
});
