import {expect} from '@playwright/test';
import {startVisit} from './collection';

/** Presses the list row that has `title`, whatever its subtitle is. */
export const pressRow = (app, title) =>
  app.page.getByRole('button').getByText(title, {exact: true}).last().click();

export async function openSetting(app, title) {
  await app.openTab(app.t('tabs.settings'));
  await pressRow(app, title);
}

export async function signOut(app) {
  await openSetting(app, app.t('settings.signOut'));
  await expect(app.getText(app.t('settings.signOutTitle'))).toBeVisible();
  await app.pressButton(app.t('settings.signOut'));
  await expect(app.getField(app.t('auth.phone'))).toBeVisible();
}

/** Signs the agent in, goes offline, saves ₹500 in cash and returns to the tabs. */
export async function collectOffline(business, openApp) {
  const app = await startVisit(business, openApp);
  await app.setOffline(true);
  await app.pressButton(app.t('visit.save.cash', {amount: '₹500.00'}));
  await leaveReceipt(app);
  return app;
}

export async function leaveReceipt(app) {
  await expect(app.getButton(app.t('receipt.share'))).toBeVisible();
  await app.pressButton(app.t('common.back'));
}
