import {randomUUID} from 'node:crypto';
import {DAY_MS} from '../server/test/support/loopbackServer';
import {getFigure, openVisit} from './support/collection';
import {expect, test} from './support/fixtures';
import {
  approveClose,
  openClose,
  pressCard,
  submitClose,
} from './support/review';

const OWNER_PHONE = '+919000000099';
const HOUR_MS = 60 * 60 * 1000;

async function loadThenGoOffline(business, openApp) {
  await business.openDay();
  await business.addEntry();
  const app = await openApp(business.head.staff.phone);
  await expect(getFigure(app, 'Cash')).toContainText('₹500.00');
  await app.setOffline(true);
  return app;
}

test('a collection appears on the open Dashboard by itself', async ({
  business,
  openApp,
}) => {
  await business.openDay();
  const app = await openApp(business.head.staff.phone);
  await expect(app.getText('0 of 1 visited')).toBeVisible();

  await business.addEntry({lat: null, lng: null});

  await expect(app.getText('1 of 1 visited')).toBeVisible();
  await expect(getFigure(app, 'Cash')).toContainText('₹500.00');
  await expect(app.getText('1 no location')).toBeVisible();
});

test('the Dashboard does not poll from another tab', async ({
  business,
  openApp,
}) => {
  const app = await openApp(business.head.staff.phone);
  const {page} = app;
  await page.clock.install();
  await page.reload();
  await expect(app.getText('0 of 1 visited')).toBeVisible();
  await app.openTab('Customers');
  await expect(app.getText('Meena Stores')).toBeVisible();
  const paths = [];
  page.on('request', request => paths.push(new URL(request.url()).pathname));

  await page.clock.runFor(61_000);

  await expect.poll(() => paths).toContain('/sync');
  expect(paths).not.toContain('/dashboard');
});

test('a failed poll keeps the figures and gives their age', async ({
  business,
  openApp,
}) => {
  const app = await openApp(business.head.staff.phone);
  await expect(app.getText('0 of 1 visited')).toBeVisible();
  await app.openTab('Customers');

  await app.setOffline(true);
  await app.openTab('Dashboard');

  await expect(
    app.getText('Could not refresh. Last updated just now.'),
  ).toBeVisible();
  await expect(app.getText('0 of 1 visited')).toBeVisible();
});

test('an offline launch shows the last figures with their time', async ({
  business,
  openApp,
}) => {
  const app = await loadThenGoOffline(business, openApp);
  await app.page.clock.setSystemTime(Date.now() + 2.5 * HOUR_MS);

  await app.page.reload();

  await expect(getFigure(app, 'Cash')).toContainText('₹500.00');
  await expect(app.getText(/^As of 8 Jan, 9:3\d\sam$/)).toBeVisible();
  await expect(
    app.getText('Could not refresh. Last updated 2 h ago.'),
  ).toBeVisible();
});

test('the figures leave an offline Dashboard when their day ends', async ({
  business,
  openApp,
}) => {
  const app = await loadThenGoOffline(business, openApp);
  await app.page.clock.install();
  await app.page.reload();
  await expect(getFigure(app, 'Cash')).toBeVisible();

  await app.page.clock.fastForward(DAY_MS);

  await expect(getFigure(app, 'Cash')).toBeHidden();
  await expect(app.getText('Sat, 9 Jan')).toBeVisible();
});

test("an agent's pin on the map opens their day", async ({
  business,
  openApp,
}) => {
  await business.openDay();
  await business.addEntry();
  const app = await openApp(business.head.staff.phone);

  await app.pressButton('Map');
  await app.page
    .getByTestId('map')
    .getByRole('button', {name: 'Test agent'})
    .click();

  await expect(getFigure(app, 'Collected so far')).toContainText('₹500.00');
});

test('a checked entry leaves the Dashboard', async ({business, openApp}) => {
  await business.openDay();
  await business.addEntry({isMockLocation: true});
  const app = await openApp(business.head.staff.phone);
  await pressCard(app, '1 entry needs a look');

  await app.pressButton('Mark as checked');

  await expect(app.getText('Nothing to check')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getText('1 of 1 visited')).toBeVisible();
  await expect(app.getText('1 entry needs a look')).toBeHidden();
});

test('a head who has a line reaches their own day offline', async ({
  business,
  openApp,
}) => {
  await business.assignLine(business.line.id, business.head.staff.id);
  const app = await openApp(business.head.staff.phone);
  await app.setOffline(true);
  await app.page.reload();

  await app.pressButton('My collection');

  await expect(app.getButton('Open day')).toBeVisible();
});

test('an owner runs a one-person business from the first steps to a self-approved close', async ({
  server,
  openApp,
}) => {
  const owner = await server.signIn(OWNER_PHONE);
  await owner.post('/businesses', {
    name: 'Vetri Finance',
    ownerName: 'Vetri',
    defaultLang: 'en',
  });
  const {body: line} = await owner.put(`/lines/${randomUUID()}`, {
    name: 'Market line',
  });
  const {body: customer} = await owner.put(`/customers/${randomUUID()}`, {
    lineId: line.id,
    name: 'Meena Stores',
  });
  await owner
    .put(`/loan-accounts/${randomUUID()}`, {
      customerId: customer.id,
      principal: 90_000,
      totalPayable: 100_000,
      instalmentAmount: 10_000,
      scheduleType: 'daily',
      startDate: '2027-01-07',
    })
    .expect(200);
  const app = await openApp(OWNER_PHONE);

  await app.pressButton('I will collect');
  await pressCard(app, 'Pick agent');
  await app.page.getByRole('radio', {name: 'Vetri'}).click();
  await app.pressButton('Publish 1 change');
  await app.openTab('Dashboard');
  await app.pressButton('My collection');
  await app.pressButton('Open day');
  await app.fillField('Opening cash', '0');
  await app.pressButton('Open with ₹0.00');
  await openVisit(app);
  await app.pressButton('Save ₹100.00 cash');
  await app.pressButton('Close day');
  await submitClose(app, '100');
  await app.openTab('Dashboard');
  await openClose(app, 'Vetri');
  await approveClose(app);

  await expect(app.getText('Self-approved')).toBeVisible();
});
