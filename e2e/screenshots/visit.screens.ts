import {getStopRow, openVisit, startVisit} from '../support/collection';
import {captureScreen, expect, test} from './support/fixtures';

const LONG_NAME = 'அருள்மிகு மீனாட்சி சுந்தரேஸ்வரர் மளிகைக் கடை';

test.describe('with the demo business', () => {
  test.use({hasDemoData: true});

  test('each kind of entry', async ({openApp}) => {
    const app = await openApp('+919000000005');
    const {t} = app;
    await app.pressButton(new RegExp(t('route.nextCustomer', {name: '.+'})));
    await captureScreen(app, 'full');
    await app.pressButton(t('visit.payingMore'));
    await app.chooseOption(t('visit.shortcut.balance'));
    await captureScreen(app, 'paying-more');
    await app.chooseOption(t('visit.kind.skip'));
    await app.chooseOption(t('domain.skipReason.shop_closed'));
    await captureScreen(app, 'skip');

    const saveLabel = t('visit.save.upi', {amount: '₹20.00'});
    await app.chooseOption(t('visit.kind.partial'));
    await app.fillField(t('receipt.amount'), '20');
    await app.chooseOption('UPI');
    await app.fillField(t('visit.upiReference'), '700812345678');
    await app.pressButton(saveLabel);
    await captureScreen(app, 'upi-invalid');
    await app.pressButton(t('photo.take'));
    await expect(app.getText(t('photo.added'))).toBeVisible();
    await app.setOffline(true);
    await app.pressButton(saveLabel);
    await captureScreen(app, 'receipt');

    await app.pressButton(t('receipt.voidLink'));
    await app.chooseOption(t('presetReason.wrongAmount'));
    await captureScreen(app, 'receipt-void-sheet');
    await app.pressButton(t('receipt.void.confirm.entry'));
    await captureScreen(app, 'receipt-voided');
  });
});

test('a long name, a large amount and two loans', async ({
  business,
  openApp,
}) => {
  const amount = 999_999_900;
  const {id: customerId} = await business.addCustomer({
    name: LONG_NAME,
    phone: '+919876543210',
  });
  await business.addLoan({customerId, accountNumber: '1042'});
  await business.addLoan({
    customerId,
    accountNumber: '987',
    startDate: '2027-01-06',
    totalPayable: amount * 3,
    instalmentAmount: amount,
  });
  await business.openDay();
  const app = await openApp(business.agent.staff.phone);
  const saveLabel = app.t('visit.save.cash', {amount: '₹99,99,999.00'});
  await openVisit(app, LONG_NAME);
  await captureScreen(app, 'large-two-loans');
  await app.pressButton(saveLabel);
  await captureScreen(app, 'large-receipt');
  await app.pressButton(app.t('common.back'));
  await captureScreen(app, 'large-route');
  await getStopRow(app, LONG_NAME).click();
  await app.chooseOption(app.t('visit.account', {accountNumber: '987'}));
  await app.pressButton(saveLabel);
  await captureScreen(app, 'large-second-payment');
});

test('denied permissions and a full disk', async ({business, openApp}) => {
  const app = await startVisit(business, openApp, {
    device: {
      permissionStatuses: {location: 'requestable', camera: 'blocked'},
      promptAnswers: {location: 'blocked'},
    },
  });
  const {t} = app;
  await captureScreen(app, 'location-first');
  await app.pressButton(t('common.continue'));
  await app.pressButton(t('common.back'));
  await getStopRow(app).click();
  await captureScreen(app, 'location-repeat');
  await app.pressButton(t('permissions.location.repeat.decline'));
  await app.pressButton(t('visit.addPhoto'));
  await captureScreen(app, 'camera-denied');
  await app.pressButton(t('common.cancel'));
  await app.updateDevice({isDiskFull: true});
  await app.pressButton(t('visit.save.cash', {amount: '₹500.00'}));
  await captureScreen(app, 'disk-full');
});
