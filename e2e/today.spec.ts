import {buildDaySessionId} from '@dinavaravu/domain';
import {
  addBorrowers,
  addBorrowerWithNothingDue,
  getFigure,
} from './support/collection';
import {expect, test} from './support/fixtures';

test('an agent opens the day with the opening cash', async ({
  business,
  openApp,
}) => {
  const app = await openApp(business.agent.staff.phone);

  await app.pressButton('Open day');
  await app.fillField('Opening cash', '1,250.50');
  await app.pressButton('Open with ₹1,250.50');

  await expect(app.getButton('Next: Meena Stores')).toBeVisible();
  await app.waitUntilSynced();
  await expect
    .poll(() => business.getSession())
    .toMatchObject({openingCash: 125_050});
});

test('Today sums the day against what is due', async ({business, openApp}) => {
  await addBorrowers(business, 'Kannan', 'Selvi');
  await business.openDay();
  await business.addEntry();
  await business.addExpense();

  const app = await openApp(business.agent.staff.phone);

  await expect(getFigure(app, 'Collected of ₹1,500.00 due')).toContainText(
    '₹500.00',
  );
  await expect(app.page.getByLabel('Pending: 2')).toBeVisible();
  await expect(app.getText('₹1,300.00')).toBeVisible();
});

test('an agent without a line is told so', async ({business, openApp}) => {
  await business.assignLine(business.line.id, null);

  const app = await openApp(business.agent.staff.phone);

  await expect(app.getText('No lines assigned today')).toBeVisible();
});

test('a finished route leads to the day close', async ({business, openApp}) => {
  await business.openDay();
  await business.addEntry();
  const app = await openApp(business.agent.staff.phone);

  await app.pressButton('Close day');

  await expect(app.getField('Counted cash')).toBeVisible();
});

test('a finished route says why a customer is still pending', async ({
  business,
  openApp,
}) => {
  await addBorrowerWithNothingDue(business);
  await business.openDay();
  await business.addEntry();

  const app = await openApp(business.agent.staff.phone);

  await expect(
    app.getText(app.t('route.finishedNotDue', {count: 1})),
  ).toBeVisible();
});

test('an unclosed earlier day is linked from Today', async ({
  business,
  openApp,
}) => {
  const date = '2027-01-07';
  await business.agent
    .put(`/day-sessions/${buildDaySessionId(business.agent.staff.id, date)}`, {
      date,
      openingCash: 0,
      openedAt: `${date}T03:00:00.000Z`,
    })
    .expect(200);
  const app = await openApp(business.agent.staff.phone);
  await expect(app.getText('Thu, 7 Jan is not closed')).toBeVisible();

  await app.pressButton('Close that day');

  await expect(app.getField('Counted cash')).toBeVisible();
});

test('the clock resets to 1970: the app says so and opens no day', async ({
  business,
  openApp,
}) => {
  const app = await openApp(business.agent.staff.phone);
  await app.setOffline(true);
  await app.page.clock.setSystemTime(1000);
  await app.page.reload();
  await expect(app.getText(app.t('errors.clock_invalid'))).toBeVisible();

  await app.pressButton('Open day');
  await app.fillField('Opening cash', '0');
  await app.pressButton('Open with ₹0.00');

  await expect(app.page.getByRole('dialog')).toContainText(
    app.t('errors.clock_invalid'),
  );
  await expect(app.getText('Day not opened')).toBeVisible();
});
