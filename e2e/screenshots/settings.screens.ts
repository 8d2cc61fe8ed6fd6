import {lapseSubscription} from '../../server/test/support/businessEvents';
import {DAY_MS} from '../../server/test/support/loopbackServer';
import {openSetting, pressRow} from '../support/settings';
import {captureScreen, expect, test} from './support/fixtures';

test('business details and holidays', async ({business, openApp}) => {
  const app = await openApp(business.owner.staff.phone);
  const {t, page} = app;
  await app.openTab(t('tabs.settings'));
  await captureScreen(app, 'owner');

  await pressRow(app, t('holidays.title'));
  await captureScreen(app, 'holidays-empty');
  const weekdays = page.getByRole('checkbox');
  await weekdays.last().click();
  await page.getByRole('switch').click();
  for (const dayOfMonth of ['15', '26']) {
    await app.pressButton(t('holidays.addDate'));
    await app.getText(dayOfMonth).click();
  }
  await captureScreen(app, 'holidays');
  for (let index = 0; index < 6; index += 1) {
    await weekdays.nth(index).click();
  }
  await app.pressButton(t('settings.saveChanges'));
  await expect(app.getText(t('holidays.openWeekdayRequired'))).toBeVisible();
  await captureScreen(app, 'holidays-invalid');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('common.discard'));

  await pressRow(app, t('business.title'));
  await captureScreen(app, 'business');
  await app.setOffline(true);
  await app.fillField(t('auth.receiptPrefix'), 'S-L');
  await app.pressButton(t('settings.saveChanges'));
  await captureScreen(app, 'business-invalid-offline');
});

test('the end of a trial', async ({server, business, openApp}) => {
  server.advanceTime(25 * DAY_MS);
  const app = await openApp(business.owner.staff.phone);
  await app.openTab(app.t('tabs.settings'));
  await captureScreen(app, 'owner-trial-ending');
  await app.pressButton(app.t('subscription.open'));
  await expect(app.getText(app.t('subscription.support'))).toBeVisible();
  await captureScreen(app, 'subscription-trial');
});

test('a lapse and its renewal', async ({business, openApp}) => {
  lapseSubscription(business);
  await business.owner.post('/subscription/renewal-request');
  const app = await openApp(business.owner.staff.phone);
  const {t} = app;
  await app.openTab(t('tabs.settings'));
  await captureScreen(app, 'owner-lapsed');
  await app.pressButton(t('subscription.renew'));
  await expect(app.getText(t('subscription.support'))).toBeVisible();
  await captureScreen(app, 'subscription-requested');
  await app.pressButton(t('subscription.renew'));
  await expect(app.getText(t('subscription.status.active'))).toBeVisible();
  await captureScreen(app, 'subscription-active');
});

test('a head with a long name', async ({business, openApp}) => {
  const head = await business.addStaff('head', 'மீனாட்சிசுந்தரம் வெங்கடசுப்பிரமணியன்');
  const app = await openApp(head.staff.phone);
  await app.openTab(app.t('tabs.settings'));
  await captureScreen(app, 'head');
  await openSetting(app, app.t('settings.language'));
  await captureScreen(app, 'language');
});
