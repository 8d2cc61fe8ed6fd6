import {deactivateStaff} from '../../server/test/support/businessEvents';
import {DAY_MS} from '../../server/test/support/loopbackServer';
import {refuseRequests} from '../support/day';
import {
  collectOffline,
  openSetting,
  pressRow,
  signOut,
} from '../support/settings';
import {captureScreen, expect, test} from './support/fixtures';

test('an agent with an unsent record', async ({business, openApp}) => {
  const app = await collectOffline(business, openApp);
  const {t} = app;
  await app.openTab(t('tabs.settings'));
  await captureScreen(app, 'agent-unsent');
  await pressRow(app, t('settings.signOut'));
  await captureScreen(app, 'sign-out-unsent');
  await app.pressButton(t('common.cancel'));
  await pressRow(app, t('account.deleteAccount'));
  await captureScreen(app, 'delete-account-unsent');
  await app.setOffline(false);
  await app.pressButton(t('account.deleteAccount'));
  await captureScreen(app, 'delete-account-confirm');
});

test('an agent with a refused record', async ({business, openApp}) => {
  const app = await collectOffline(business, openApp);
  await refuseRequests(app, /\/entries/);
  await app.setOffline(false);
  await openSetting(app, app.t('account.deleteAccount'));
  await expect(app.getText(app.t('account.failedMessage'))).toBeVisible();
  await captureScreen(app, 'delete-account-refused');
});

test('a sign-in long after a deactivation', async ({
  server,
  business,
  openApp,
}) => {
  const app = await collectOffline(business, openApp);
  await signOut(app);
  await deactivateStaff(business, business.agent);
  server.advanceTime(31 * DAY_MS);
  await app.setOffline(false);
  await app.submitCode(business.agent.staff.phone);
  await expect(app.getText(app.t('auth.outboxFlush.expired'))).toBeVisible();
  await captureScreen(app, 'deactivated-unsent');
  await app.pressButton(app.t('common.continue'));
  await expect(app.getText(app.t('auth.deactivatedHint'))).toBeVisible();
  await captureScreen(app, 'deactivated');
});

test('an owner deletes the business', async ({business, openApp}) => {
  const app = await openApp(business.owner.staff.phone);
  const {t} = app;
  await openSetting(app, t('account.deleteBusiness'));
  await app.fillField(t('account.typeName'), 'Sri');
  await app.pressButton(t('account.deleteBusiness'));
  await captureScreen(app, 'delete-business-invalid');
  await app.fillField(t('account.typeName'), 'Sri Lakshmi Finance');
  await app.pressButton(t('account.deleteBusiness'));
  await expect(app.getButton(t('account.undoDeletion'))).toBeVisible();
  await captureScreen(app, 'delete-business-pending');
  await app.pressButton(t('common.back'));
  await captureScreen(app, 'owner-deletion-pending');
});

test('the notices, in the app and on the server', async ({
  openApp,
  language,
}) => {
  const app = await openApp();
  await app.chooseLanguage();
  await app.pressButton(app.t('auth.privacyNotice'));
  await captureScreen(app, 'privacy');
  for (const path of ['privacy', 'account-deletion']) {
    await app.page.goto(`${app.apiBaseUrl}/${path}?lang=${language}`);
    await app.page.evaluate(() => document.fonts.ready);
    await captureScreen(app, `${path}-page`);
  }
});
