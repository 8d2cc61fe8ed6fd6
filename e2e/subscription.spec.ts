import {lapseSubscription} from '../server/test/support/businessEvents';
import {DAY_MS} from '../server/test/support/loopbackServer';
import {waitForEntries} from './support/collection';
import {expect, test} from './support/fixtures';
import {collectOffline, openSetting} from './support/settings';

test("the trial's last week leads the owner to the subscription", async ({
  server,
  business,
  openApp,
}) => {
  server.advanceTime(25 * DAY_MS);
  const app = await openApp(business.owner.staff.phone);
  await app.openTab('Settings');

  await app.pressButton('See subscription');

  await expect(app.getText('5 days left')).toBeVisible();
});

test('a purchase activates a lapsed subscription', async ({
  business,
  openApp,
}) => {
  lapseSubscription(business);
  const app = await openApp(business.owner.staff.phone);
  await openSetting(app, 'Subscription');

  await app.pressButton('Renew');

  await expect(app.getText('Active')).toBeVisible();
});

for (const action of ['Renew', 'Restore']) {
  test(`a failed ${action} shows an error and leaves the status unchanged`, async ({
    business,
    openApp,
  }) => {
    lapseSubscription(business);
    const app = await openApp(business.owner.staff.phone);
    await openSetting(app, 'Subscription');
    await app.setOffline(true);

    await app.pressButton(action);

    await expect(app.getText(app.t('errors.network_error'))).toBeVisible();
    await expect(app.getText('Read-only')).toBeVisible();
  });
}

test('a requested renewal shows its date and the support contact', async ({
  business,
  openApp,
}) => {
  await business.owner.post('/subscription/renewal-request');
  const app = await openApp(business.owner.staff.phone);

  await openSetting(app, 'Subscription');

  await expect(app.getText('Requested on 8 Jan 2027')).toBeVisible();
  await expect(app.getText('support@dinavaravu.example')).toBeVisible();
});

test('an entry recorded before a lapse syncs while the app turns read-only', async ({
  business,
  openApp,
}) => {
  const app = await collectOffline(business, openApp);
  lapseSubscription(business);

  await app.setOffline(false);

  await waitForEntries(business, [{amount: 50_000}]);
  await expect(app.getText('The subscription has lapsed').last()).toBeVisible();
});
