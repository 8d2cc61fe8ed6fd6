import {openSetting} from '../support/settings';
import {captureScreen, expect, test} from './support/fixtures';

test('edits, and the states without a list', async ({business, openApp}) => {
  const {owner, head, loan, customer} = business;
  await owner.patch(`/businesses/${business.business.id}`, {
    closedWeekdays: [0],
    holidayDates: ['2027-01-15', '2027-01-26'],
  });
  await head.patch(`/customers/${customer.id}`, {
    name: 'அருள்மிகு மீனாட்சி மளிகைக் கடை',
    phone: '+919840012345',
  });
  await head.patch(`/loan-accounts/${loan.id}`, {
    totalPayable: 999_999_900,
    instalmentAmount: 5_000_000,
  });
  const app = await openApp(owner.staff.phone);
  const {t, page} = app;
  const request = new Promise(resolve =>
    page.route('**/activity?*', resolve, {times: 1}),
  );
  await openSetting(app, t('activity.title'));
  const heldRoute = await request;
  await captureScreen(app, 'loading');
  await heldRoute.continue();
  await expect(app.getText('₹99,99,999.00')).toBeVisible();
  await captureScreen(app, 'edits');
  await app.chooseOption(t('activity.filter.money'));
  await expect(app.getText(t('activity.emptyTitle'))).toBeVisible();
  await captureScreen(app, 'empty');
  await app.setOffline(true);
  await app.chooseOption(t('activity.filter.office'));
  await expect(app.getText(t('errors.network_error'))).toBeVisible();
  await captureScreen(app, 'error');
  await app.chooseOption(t('activity.filter.all'));
  await expect(page.getByRole('status')).toBeVisible();
  await captureScreen(app, 'offline');
});

test.describe('the demo business', () => {
  test.use({hasDemoData: true});

  test('voids and reviews', async ({openApp}) => {
    const app = await openApp('+919000000001');
    await openSetting(app, app.t('activity.title'));
    await app.chooseOption(app.t('activity.filter.money'));
    await expect(
      app.getText(app.t('activity.field.countedCash')).first(),
    ).toBeVisible();
    await captureScreen(app, 'money');
  });
});
