import {expect} from '@playwright/test';

/** Opens the Day tab at `section`: `entries`, `expenses` or `close`. */
export async function openDaySection(app, section) {
  await app.openTab(app.t('tabs.day'));
  await chooseDaySection(app, section);
}

export function chooseDaySection(app, section) {
  return app
    .getByRole('radiogroup', app.t('tabs.day'))
    .getByRole('radio')
    .nth(['entries', 'expenses', 'close'].indexOf(section))
    .click();
}

/** Matches a pressable row, whose name is all of its text. */
export const getRow = (app, text) =>
  app.page.getByRole('button').filter({hasText: text});

export async function saveAmount(app, rupees) {
  await app.fillField(app.t('day.amount'), rupees);
  await app.pressButton(app.t('day.saveAmount', {amount: `₹${rupees}.00`}));
}

export async function addExpense(app, rupees, {hasPhoto = false} = {}) {
  await app.pressButton(app.t('day.addExpense'));
  if (hasPhoto) {
    await app.pressButton(app.t('photo.take'));
    await expect(app.getText(app.t('photo.added'))).toBeVisible();
  }
  await saveAmount(app, rupees);
}

export async function submitClose(app, outcomeKey = 'day.awaitingReview') {
  await app.pressButton(app.t('day.submitForReview'));
  await app.pressButton(app.t('day.submit'));
  await expect(app.getText(app.t(outcomeKey)).last()).toBeVisible();
}

export function openSyncScreen(app) {
  return app.page
    .getByRole('button', {name: app.t('sync.badgeLabel', {status: ''})})
    .click();
}

/** Answers matching requests with a coded refusal until `page.unroute(pattern)`. */
export function refuseRequests(app, pattern, code = 'invalid_request') {
  return app.page.route(pattern, route =>
    route.fulfill({
      status: 400,
      json: {error: {code, message: 'Refused by the test.'}},
    }),
  );
}

export async function submitRefusedClose(app) {
  await refuseRequests(app, '**/submissions/*');
  await openDaySection(app, 'close');
  await app.fillField(app.t('day.countedCash'), '1000');
  await submitClose(app, 'day.submissionFailed');
}
