import {pickAgent, publishChanges} from './support/assign';
import {
  addExpense,
  openDaySection,
  openSyncScreen,
  refuseRequests,
} from './support/day';
import {expect, test} from './support/fixtures';

test('a refused money record shows its cause and is retried, never discarded', async ({
  business,
  openApp,
}) => {
  await business.openDay();
  const app = await openApp(business.agent.staff.phone);
  await refuseRequests(app, '**/expenses/*');
  await openDaySection(app, 'expenses');
  await addExpense(app, '200');

  await openSyncScreen(app);
  await expect(app.getText(app.t('errors.invalid_request'))).toBeVisible();
  await expect(app.getButton('Discard')).toBeHidden();
  await app.page.unroute('**/expenses/*');
  await app.pressButton('Retry');

  await expect(app.getText('Everything is synced')).toBeVisible();
  expect((await business.getSession()).expenseTotal).toBe(20_000);
});

test('a refused command is listed as not saved and can be discarded', async ({
  business,
  openApp,
}) => {
  const priya = await business.addStaff('agent', 'Priya');
  const app = await openApp(business.head.staff.phone);
  await app.openTab('Assign');
  await app.setOffline(true);
  await pickAgent(app, 'Market line', 'Priya');
  await publishChanges(app);
  await business.owner.patch(`/staff/${priya.staff.id}`, {active: false});
  await app.setOffline(false);

  await app.pressButton('See why');
  await expect(app.getText('Not saved')).toBeVisible();
  await expect(app.getText(app.t('errors.staff_inactive'))).toBeVisible();
  await app.pressButton('Discard');
  await app.pressButton('Discard');

  await expect(app.getText('Everything is synced')).toBeVisible();
});
