import {buildDaySessionId} from '@dinavaravu/domain';
import {lapseSubscription} from '../../server/test/support/businessEvents';
import {
  addBorrowerWithNothingDue,
  causeRenderError,
  getStopRow,
} from '../support/collection';
import {captureScreen, expect, test} from './support/fixtures';

test.describe('with the demo business', () => {
  test.use({hasDemoData: true});

  test('opening the day', async ({openApp}) => {
    const app = await openApp('+919000000003');
    await captureScreen(app, 'not-opened');
    await app.pressButton(app.t('today.openDay'));
    await expect(app.getField(app.t('day.openingCash'))).toBeVisible();
    await app.pressButton(app.t('today.openDay'));
    await captureScreen(app, 'open-day-invalid');
  });

  test('in mid-route', async ({openApp}) => {
    const app = await openApp('+919000000005');
    await captureScreen(app, 'open');
    await app.setOffline(true);
    await captureScreen(app, 'open-offline');
  });
});

test('from a finished route to approval', async ({business, openApp}) => {
  await business.openDay();
  await business.addEntry();
  await addBorrowerWithNothingDue(business);
  const app = await openApp(business.agent.staff.phone);
  const captureStatus = async status => {
    await app.page.reload();
    await expect(
      app.getText(app.t(`domain.dayStatus.${status}`)),
    ).toBeVisible();
    await captureScreen(app, status);
  };
  await captureScreen(app, 'route-finished');
  await app.pressButton(app.t('route.closeDay'));
  await captureScreen(app, 'route-finished-close');
  await business.submitDay();
  await captureStatus('submitted');
  await business.reviewDay('rejected');
  await captureStatus('rejected');
  await business.submitDay();
  await business.reviewDay();
  await captureStatus('approved');
});

test('no lines and an unclosed day', async ({business, openApp}) => {
  const date = '2027-01-07';
  await business.assignLine(business.line.id, null);
  await business.agent.put(
    `/day-sessions/${buildDaySessionId(business.agent.staff.id, date)}`,
    {date, openingCash: 0, openedAt: `${date}T03:00:00.000Z`},
  );
  const app = await openApp(business.agent.staff.phone);
  await captureScreen(app, 'no-lines-earlier-day');
  await app.openTab(app.t('tabs.route'));
  await captureScreen(app, 'no-lines-route');
});

test('a lapse, then a render error', async ({business, openApp}) => {
  await business.openDay();
  lapseSubscription(business);
  const app = await openApp(business.agent.staff.phone);
  await captureScreen(app, 'lapsed');
  await app.pressButton(app.t('today.viewRoute'));
  await captureScreen(app, 'lapsed-route');
  await getStopRow(app).click();
  await captureScreen(app, 'lapsed-visit');
  await app.pressButton(app.t('common.back'));
  await causeRenderError(app);
  await captureScreen(app, 'render-error');
});
