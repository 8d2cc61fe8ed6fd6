import {addBorrowers, getStopRow} from './support/collection';
import {addExpense, chooseDaySection, openDaySection} from './support/day';
import {expect, test} from './support/fixtures';

const LONG_NAME = 'பாலசுப்பிரமணியன்';

async function openSmallApp(business, openApp) {
  const app = await openApp(business.agent.staff.phone, {language: 'ta'});
  await app.page.setViewportSize({width: 320, height: 640});
  return app;
}

async function submitWithPendingExpense(app) {
  await openDaySection(app, 'expenses');
  await app.setOffline(true);
  await addExpense(app, '200');
  await chooseDaySection(app, 'close');
  await app.pressButton(app.t('day.submitForReview'));
  await expect(app.getText(app.t('errors.sync_pending'))).toBeVisible();
}

test.beforeEach(({business}) => business.openDay());

test('a long name stays on one line beside a quick collect button', async ({
  business,
  openApp,
}) => {
  await addBorrowers(business, LONG_NAME);
  const app = await openSmallApp(business, openApp);
  await app.openTab(app.t('tabs.route'));

  await app.getByRole('switch', app.t('route.quickCollect')).click();

  await expect(getStopRow(app, LONG_NAME)).not.toContainText('₹500.00');
  await expect(app.getText(LONG_NAME)).toHaveCSS('height', '24px');
});

test("a long name stays on one line in the day's entries", async ({
  business,
  openApp,
}) => {
  const customer = await business.addCustomer({name: LONG_NAME});
  const loan = await business.addLoan({customerId: customer.id});
  await business.addEntry({loanAccountId: loan.id});
  const app = await openSmallApp(business, openApp);

  await openDaySection(app, 'entries');

  await expect(app.getText(LONG_NAME)).toHaveCSS('height', '20px');
});

test('the counted cash is in view after the sync warning is dismissed', async ({
  business,
  openApp,
}) => {
  const app = await openSmallApp(business, openApp);
  await submitWithPendingExpense(app);

  await app.pressButton(app.t('common.cancel'));

  await expect(
    app.getByRole('textbox', app.t('day.countedCash')),
  ).toBeInViewport({ratio: 1});
});

test('the sync warning closes once the pending records are sent', async ({
  business,
  openApp,
}) => {
  const app = await openSmallApp(business, openApp);
  await submitWithPendingExpense(app);

  await app.setOffline(false);

  await expect(app.getText(app.t('errors.sync_pending'))).toBeHidden();
});
