import {
  addBorrowers,
  getStopRow,
  listEntries,
  tapTwice,
  waitForEntries,
} from './support/collection';
import {expect, test} from './support/fixtures';

const COLLECT_LABEL = 'Collect ₹500.00 cash from Meena Stores';

async function openRoute(business, openApp) {
  await business.openDay();
  const app = await openApp(business.agent.staff.phone);
  await app.openTab('Route');
  return app;
}

async function startQuickCollect(business, openApp) {
  const app = await openRoute(business, openApp);
  await app.getByRole('switch', 'Quick collect').click();
  return app;
}

test('the Overdue filter lists who is behind, with the amount', async ({
  business,
  openApp,
}) => {
  const customer = await business.addCustomer({name: 'Kannan'});
  await business.addLoan({customerId: customer.id, startDate: '2027-01-05'});
  const app = await openRoute(business, openApp);

  await app.chooseOption('Overdue 1');

  await expect(app.getButton(/Balance/)).toHaveText([
    /Kannan.*₹1,000.00 overdue/,
  ]);
});

test('search finds a Tamil name', async ({business, openApp}) => {
  await addBorrowers(business, 'செல்வி பூக்கடை');
  const app = await openRoute(business, openApp);

  await app.fillField('Name, phone or number', 'செல்');

  await expect(app.getButton(/Balance/)).toHaveText([/செல்வி பூக்கடை/]);
});

test('a map pin shows the card that opens its visit', async ({
  business,
  openApp,
}) => {
  const customer = await business.addCustomer({
    name: 'Kannan',
    lat: 9.92,
    lng: 78.12,
  });
  await business.addLoan({customerId: customer.id});
  const app = await openRoute(business, openApp);

  await app.pressButton('Show map');
  await app.pressButton('Kannan · Pending');
  await getStopRow(app, 'Kannan').click();

  await expect(app.getByRole('heading', 'Kannan')).toBeVisible();
});

test('customers at identical coordinates are reached through their cluster', async ({
  business,
  openApp,
}) => {
  for (const name of ['Kannan', 'Selvi']) {
    const customer = await business.addCustomer({name, lat: 9.92, lng: 78.12});
    await business.addLoan({customerId: customer.id});
  }
  const app = await openRoute(business, openApp);

  await app.pressButton('Show map');
  await app.pressButton('2 people here');
  await app.chooseOption('Selvi · Pending');
  await getStopRow(app, 'Selvi').click();

  await expect(app.getByRole('heading', 'Selvi')).toBeVisible();
});

test('the route keeps its scroll position across a visit', async ({
  business,
  openApp,
}) => {
  await addBorrowers(
    business,
    ...Array.from({length: 30}, (_, index) => `Shop ${index + 2}`),
  );
  const app = await openRoute(business, openApp);
  await getStopRow(app).hover();
  await app.page.mouse.wheel(0, 1200);

  await getStopRow(app, 'Shop 16').click();
  await app.pressButton('Save ₹500.00 cash');
  await expect(app.getText('received from Shop 16')).toBeVisible();
  await app.pressButton('Back');

  await expect(getStopRow(app, 'Shop 16')).toContainText('Full · Cash');
  await expect(getStopRow(app, 'Shop 16')).toBeInViewport();
});

test('quick collect records full cash with a receipt number and a position', async ({
  business,
  openApp,
}) => {
  const app = await startQuickCollect(business, openApp);

  await app.pressButton(COLLECT_LABEL);

  await waitForEntries(business, [
    {
      amount: 50_000,
      method: 'cash',
      lat: 9.9252,
      receiptNo: expect.stringMatching(/-000001$/),
    },
  ]);
});

test('a double tap on quick collect spares the row that moves up', async ({
  business,
  openApp,
}) => {
  await addBorrowers(business, 'Kannan');
  const app = await startQuickCollect(business, openApp);
  await app.chooseOption('Pending 2');

  await tapTwice(app, app.getButton(COLLECT_LABEL), 'Undo');

  await app.waitUntilSynced();
  expect(await listEntries(business)).toHaveLength(1);
});

test('Undo voids a quick collection', async ({business, openApp}) => {
  const app = await startQuickCollect(business, openApp);
  await app.pressButton(COLLECT_LABEL);

  await app.pressButton('Undo');

  await expect(app.getButton(COLLECT_LABEL)).toBeVisible();
  await waitForEntries(business, [
    {voidReason: 'Quick collect tapped by mistake'},
  ]);
});

test('quick collect opens the visit of a customer with two loans', async ({
  business,
  openApp,
}) => {
  await business.addLoan();
  const app = await startQuickCollect(business, openApp);

  await getStopRow(app).getByText('₹1,000.00').click();

  await expect(app.getByRole('radio', 'Loan 2')).toBeVisible();
});
