import {getStopRow} from '../support/collection';
import {openDaySection} from '../support/day';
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
    await app.page.getByTestId('map').hover({position: {x: 180, y: 230}});
    await app.page.mouse.wheel(0, 400);
    await captureScreen(app, 'map-zoomed-out');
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

test('long names at identical coordinates', async ({business, openApp}) => {
  const names = ['பாலசுப்பிரமணியன் மளிகை', 'கமலக்கண்ணன்', 'Venkatasubramanian'];
  for (const name of names) {
    const customer = await business.addCustomer({
      name,
      phone: '+919876543210',
      lat: 9.92,
      lng: 78.12,
    });
    await business.addLoan({customerId: customer.id});
  }
  await business.openDay();
  const app = await openApp(business.agent.staff.phone);
  const {t} = app;
  await app.openTab(t('tabs.route'));
  await captureScreen(app, 'long-names');
  await app.pressButton(t('route.showMap'));
  await app.pressButton(t('map.cluster', {memberCount: names.length}));
  await captureScreen(app, 'map-cluster-list');
  await app.chooseOption(new RegExp(names[0]));
  await captureScreen(app, 'map-selected');
  await app.pressButton(t('route.showList'));
  await app.getByRole('switch', t('route.quickCollect')).click();
  await captureScreen(app, 'long-names-quick-collect');
  await getStopRow(app, names[0]).click();
  await captureScreen(app, 'long-names-visit');
  await app.pressButton(t('visit.save.cash', {amount: '₹500.00'}));
  await captureScreen(app, 'long-names-receipt');
  await app.pressButton(t('common.back'));
  await openDaySection(app, 'entries');
  await captureScreen(app, 'long-names-entries');
});
