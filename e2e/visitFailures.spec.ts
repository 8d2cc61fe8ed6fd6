import {lapseSubscription} from '../server/test/support/businessEvents';
import {
  addBorrowers,
  causeRenderError,
  getStopRow,
  listEntries,
  startVisit,
  tapTwice,
  waitForEntries,
} from './support/collection';
import {expect, test} from './support/fixtures';
import {collectOffline} from './support/settings';

const SAVE_LABEL = 'Save ₹500.00 cash';

test('a double tap on Save records once and stays on the receipt', async ({
  business,
  openApp,
}) => {
  await addBorrowers(business, 'Kannan');
  const app = await startVisit(business, openApp);

  await tapTwice(app, app.getButton(SAVE_LABEL), 'received from');

  await waitForEntries(business, [{loanAccountId: business.loan.id}]);
  await expect(app.getText('received from Meena Stores')).toBeVisible();
});

test('a double tap on Next records nothing for the next customer', async ({
  business,
  openApp,
}) => {
  await addBorrowers(business, 'Kannan');
  const app = await startVisit(business, openApp);
  await app.pressButton(SAVE_LABEL);

  await tapTwice(app, app.getButton('Next: Kannan'), SAVE_LABEL);

  await app.pressButton('Back');
  await expect(app.getText('1 of 2 visited')).toBeVisible();
});

test('Back asks before it discards a typed amount', async ({
  business,
  openApp,
}) => {
  const app = await startVisit(business, openApp);
  await app.chooseOption('Partial');
  await app.fillField('Amount', '200');

  await app.pressButton('Back');
  await app.pressButton('Keep editing');

  await expect(app.getField('Amount')).toHaveValue('200');
});

test('a discarded visit does not reopen at launch', async ({
  business,
  openApp,
}) => {
  const app = await startVisit(business, openApp);
  await app.chooseOption('Partial');
  await app.pressButton('Back');
  await app.pressButton('Discard');
  await expect(getStopRow(app)).toBeVisible();

  await app.page.reload();

  await expect(app.getButton('Next: Meena Stores')).toBeVisible();
});

test('a full disk gives "not saved" and no receipt', async ({
  business,
  openApp,
}) => {
  const app = await startVisit(business, openApp);
  await app.updateDevice({isDiskFull: true});

  await app.pressButton(SAVE_LABEL);

  await expect(app.getText(app.t('errors.storage_full'))).toBeVisible();
  await expect(app.getButton(SAVE_LABEL)).toBeVisible();
  expect(await listEntries(business)).toEqual([]);
});

test('killed while the camera is open: the visit reopens with what was typed', async ({
  business,
  openApp,
}) => {
  const app = await startVisit(business, openApp);
  await app.updateDevice({cameraOutcome: 'unresponsive'});
  await app.chooseOption('Partial');
  await app.fillField('Amount', '200');
  await app.chooseOption('UPI');
  await app.fillField('UPI reference', '700812345678');
  await app.pressButton('Take photo');

  await app.page.reload();

  await expect(app.getField('Amount')).toHaveValue('200');
  await expect(app.getField('UPI reference')).toHaveValue('700812345678');
});

test('a visit left open does not reopen the next day', async ({
  business,
  openApp,
}) => {
  const app = await startVisit(business, openApp);
  await app.chooseOption('Partial');
  await app.setOffline(true);
  await app.page.clock.setSystemTime(Date.now() + 24 * 60 * 60 * 1000);

  await app.page.reload();

  await expect(app.getText('Day not opened')).toBeVisible();
});

test('GPS never answers: the entry saves at once, without a location', async ({
  business,
  openApp,
}) => {
  const app = await startVisit(business, openApp, {
    device: {position: 'unresponsive'},
  });

  await app.pressButton(SAVE_LABEL);

  await expect(app.getText('received from Meena Stores')).toBeVisible();
  expect(await listEntries(business)).toEqual([]);
  await waitForEntries(business, [{lat: null, flags: ['no_location']}]);
});

test('a restart after a render error sends the unsent entry', async ({
  business,
  openApp,
}) => {
  const app = await collectOffline(business, openApp);
  await causeRenderError(app);

  await app.pressButton(app.t('common.restart'));
  await app.setOffline(false);

  await waitForEntries(business, [{amount: 50_000}]);
});

test('after a lapse a visit can be read but not saved', async ({
  business,
  openApp,
}) => {
  await business.openDay();
  lapseSubscription(business);
  const app = await openApp(business.agent.staff.phone);

  await app.pressButton(app.t('today.viewRoute'));
  await getStopRow(app).click();

  await expect(app.getText('Last 5 entries')).toBeVisible();
  await expect(app.getText(app.t('sync.lapsedTitle'))).toBeVisible();
  await expect(app.getButton(SAVE_LABEL)).toBeHidden();
});

test('a repeated Save scrolls to the same error again', async ({
  business,
  openApp,
}) => {
  const app = await startVisit(business, openApp);
  const error = app.getText(app.t('validation.proof_required'));
  await app.chooseOption('UPI');
  await app.fillField('UPI reference', '700812345678');
  await app.pressButton('Save ₹500.00 UPI');
  await expect(error).toBeInViewport();
  await app.page.setViewportSize({width: 320, height: 480});
  await expect(error).not.toBeInViewport();

  await app.pressButton('Save ₹500.00 UPI');

  await expect(error).toBeInViewport();
});
