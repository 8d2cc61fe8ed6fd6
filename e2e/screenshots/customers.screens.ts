import {lapseSubscription} from '../../server/test/support/businessEvents';
import {getRow, openCustomerForm, openCustomers} from '../support/customers';
import {captureScreen, expect, test} from './support/fixtures';

const LONG_NAME = 'அருள்மிகு மீனாட்சி சுந்தரேஸ்வரர் பலசரக்குக் கடை';

test.describe('the demo business', () => {
  test.use({hasDemoData: true});

  test('customers and lines', async ({openApp}) => {
    const app = await openApp('+919000000001');
    const {t, page} = app;
    const firstRow = page.getByRole('button', {name: /₹/}).first();
    await app.openTab(t('tabs.customers'));
    await captureScreen(app, '01-list');

    await app.pressButton(t('customers.filterByLine'));
    await captureScreen(app, '02-line-filter');
    await page.getByRole('dialog').getByRole('radio').nth(2).click();
    await app.fillField(t('customers.search'), 'zzz');
    await captureScreen(app, '03-no-results');
    await app.pressButton(t('common.clearSearch'));

    await firstRow.click();
    await captureScreen(app, '04-customer');
    await app.pressButton(t('customers.pin.show'));
    await captureScreen(app, '05-customer-map');
    await app.pressButton(t('common.close'));
    await app.pressButton(t('customers.edit'));
    await captureScreen(app, '06-edit');
    await app.pressButton(t('common.back'));
    await app.pressButton(t('common.back'));

    await app.chooseOption(t('lines.title'));
    await captureScreen(app, '07-lines');
    await firstRow.click();
    await captureScreen(app, '08-line');
    await app.pressButton(t('lines.order.title'));
    await captureScreen(app, '09-route-order');
    await page
      .getByRole('button', {name: t('lines.order.move', {name: ''}).trim()})
      .nth(2)
      .click();
    await captureScreen(app, '10-position');
  });
});

test('the first customer', async ({business, openApp}) => {
  await business.owner.delete(`/customers/${business.customer.id}`);
  await business.owner.delete(`/lines/${business.line.id}`);
  const app = await openCustomers(openApp, business.owner, {
    device: {permissionStatuses: {location: 'blocked'}},
  });
  const {t, page} = app;
  await captureScreen(app, '11-empty');
  await app.chooseOption(t('lines.title'));
  await captureScreen(app, '12-lines-empty');
  await app.chooseOption(t('tabs.customers'));

  await app.pressButton(t('customers.add'));
  await app.fillField(t('customers.form.phone'), '98400');
  await app.pressButton(t('customers.form.saveNew'));
  await expect(app.getText(t('validation.name_required'))).toBeVisible();
  await captureScreen(app, '13-new-invalid');
  await app.pressButton(t('lines.add'));
  await captureScreen(app, '14-new-line');
  await app.pressButton(t('common.close'));

  await app.pressButton(t('customers.pin.useCurrent'));
  await app.getButton(t('photo.take')).scrollIntoViewIfNeeded();
  await captureScreen(app, '15-location-blocked');
  await app.pressButton(t('customers.pin.pickOnMap'));
  await page.getByRole('dialog').getByTestId('map').click();
  await captureScreen(app, '16-pin-picker');
  await app.pressButton(t('customers.pin.confirm'));
  await app.pressButton(t('photo.take'));
  await app.getButton(t('photo.retake')).scrollIntoViewIfNeeded();
  await captureScreen(app, '17-pin-and-photo');
});

test('unsent and refused changes', async ({business, openApp}) => {
  const {id: customerId} = await business.addCustomer({
    name: LONG_NAME,
    phone: '+919840012345',
  });
  await business.addLoan({
    customerId,
    totalPayable: 999_999_900,
    instalmentAmount: 999_999_900,
    startDate: '2026-12-01',
  });
  const app = await openCustomers(openApp, business.head);
  const {t} = app;
  await getRow(app, LONG_NAME).click();
  await captureScreen(app, '18-long-name');
  await app.pressButton(t('common.back'));

  await app.setOffline(true);
  await business.openDay();
  await business.addEntry();
  await app.pressButton(t('customers.add'));
  await app.fillField(t('customers.form.name'), 'Raja');
  await app.fillField(t('customers.form.phone'), '9840012345');
  await captureScreen(app, '19-duplicate');
  await app.pressButton(t('customers.form.saveNew'));
  await app.pressButton(t('loans.form.later'));
  await captureScreen(app, '20-offline');
  await getRow(app, 'Raja').click();
  await captureScreen(app, '21-no-loans');
  await app.pressButton(t('common.back'));

  await openCustomerForm(app);
  await app.pressButton(t('customers.delete.action'));
  await captureScreen(app, '22-delete');
  await app.pressButton(t('customers.delete.action'));
  await app.setOffline(false);
  await getRow(app, 'Meena Stores').click();
  await captureScreen(app, '23-refused');
});

test('a lapsed subscription', async ({business, openApp}) => {
  lapseSubscription(business);
  await captureScreen(
    await openCustomers(openApp, business.owner),
    '24-lapsed',
  );
});
