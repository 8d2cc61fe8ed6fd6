import {randomUUID} from 'node:crypto';
import {lapseSubscription} from '../../server/test/support/businessEvents';
import {pressCard, scrollToRow} from '../support/review';
import {captureScreen, expect, test} from './support/fixtures';

test.describe('the demo business', () => {
  test.use({hasDemoData: true});

  test('progress, map and flags', async ({openApp}) => {
    const app = await openApp('+919000000001');
    const {t} = app;
    await expect(app.getText(t('dashboard.agents'))).toBeVisible();
    await captureScreen(app, 'dashboard');
    await scrollToRow(app, app.getText(t('dashboard.agents')));
    await captureScreen(app, 'dashboard-agents');

    await app.pressButton(t('dashboard.map.open'));
    await expect(app.page.getByTestId('map')).toBeVisible();
    await captureScreen(app, 'map');
    await app.pressButton(t('common.back'));

    await pressCard(app, t('dashboard.flagged_other', {count: ''}).trim());
    await expect(app.getButton(t('flags.markChecked')).first()).toBeVisible();
    await captureScreen(app, 'flagged');
    await app.chooseOption(t('flags.list.checked.label'));
    await expect(
      app.getByRole('progressbar', t('common.loading')),
    ).toBeHidden();
    await captureScreen(app, 'flagged-checked');
  });

  test('an offline launch', async ({openApp}) => {
    const app = await openApp('+919000000001');
    await expect(app.getText(app.t('dashboard.agents'))).toBeVisible();
    await app.setOffline(true);
    await app.page.reload();
    await expect(app.page.getByRole('status')).toBeVisible();
    await captureScreen(app, 'dashboard-stored');
  });
});

test('a new business', async ({server, openApp}) => {
  const owner = await server.signIn('+919000000099');
  await owner.post('/businesses', {name: 'Vetri Finance', defaultLang: 'en'});
  await owner.put(`/lines/${randomUUID()}`, {name: 'Market line'});
  const app = await openApp('+919000000099');
  await expect(app.getText(app.t('dashboard.steps.title'))).toBeVisible();
  await captureScreen(app, 'first-steps');
});

test('a morning before the first entry', async ({business, openApp}) => {
  const app = await openApp(business.head.staff.phone);
  const {t} = app;
  await app.pressButton(t('dashboard.map.open'));
  await expect(app.getText(t('dashboard.map.emptyTitle'))).toBeVisible();
  await captureScreen(app, 'map-empty');

  await pressCard(app, 'Test agent');
  await expect(app.getButton(t('review.callAgent'))).toBeVisible();
  await captureScreen(app, 'day-not-opened');
});

test('a lapsed business with no assignment', async ({business, openApp}) => {
  await business.openDay();
  await business.addEntry();
  business.server.advanceTime(24 * 60 * 60 * 1000);
  lapseSubscription(business);
  const app = await openApp(business.owner.staff.phone);
  const emptyTitle = app.getText(app.t('dashboard.emptyTitle'));
  await scrollToRow(app, emptyTitle);
  await captureScreen(app, 'dashboard-lapsed-empty');
});

test('an owner who collects, on a weak signal', async ({business, openApp}) => {
  await business.assignLine(business.line.id, business.owner.staff.id);
  const app = await openApp();
  const {t, page} = app;
  const firstPoll = new Promise(resolve =>
    page.route('**/dashboard', resolve, {times: 1}),
  );
  await app.chooseLanguage();
  await app.signIn(business.owner.staff.phone);
  await captureScreen(app, 'dashboard-loading');

  await app.setOffline(true);
  await (await firstPoll).abort();
  await expect(app.getText(t('errors.network_error'))).toBeVisible();
  await captureScreen(app, 'dashboard-offline');
});
