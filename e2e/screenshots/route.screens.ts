import {getStopRow} from '../support/collection';
import {captureScreen, test} from './support/fixtures';

test.describe('with the demo business', () => {
  test.use({hasDemoData: true});

  test('in mid-route', async ({openApp}) => {
    const app = await openApp('+919000000005');
    const {t} = app;
    await app.openTab(t('tabs.route'));
    await captureScreen(app, 'all');
    await app.pressButton(t('route.showMap'));
    await captureScreen(app, 'map');
    await app.pressButton(t('route.showList'));
    await app.chooseOption(new RegExp(`^${t('route.filter.pending')}`));
    await captureScreen(app, 'pending');

    await app.setOffline(true);
    await app.getByRole('switch', t('route.quickCollect')).click();
    await app
      .getButton(new RegExp(t('route.collectFrom', {name: '.+', amount: '.+'})))
      .first()
      .click();
    await captureScreen(app, 'quick-collect');
    await app.fillField(t('route.search'), 'zzz');
    await captureScreen(app, 'search-empty');
  });
});

test('from an unopened day to a finished route', async ({
  business,
  openApp,
}) => {
  const app = await openApp(business.agent.staff.phone);
  const {t} = app;
  await app.openTab(t('tabs.route'));
  await app.chooseOption(`${t('route.filter.collected')} 0`);
  await captureScreen(app, 'not-opened-filter-empty');
  await app.chooseOption(t('common.all'));
  await getStopRow(app).click();
  await captureScreen(app, 'not-opened-visit');

  await app.setOffline(true);
  await app.pressButton(t('today.openDay'));
  await app.pressButton('₹0.00');
  await app.pressButton(t('today.openDayWith', {amount: '₹0.00'}));
  await app.chooseOption(t('visit.kind.skip'));
  await app.chooseOption(t('domain.skipReason.shop_closed'));
  await app.pressButton(t('visit.save.skip'));
  await captureScreen(app, 'finished');
});
