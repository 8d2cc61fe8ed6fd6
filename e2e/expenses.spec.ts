import {addExpense, getRow, openDaySection, saveAmount} from './support/day';
import {expect, test as base} from './support/fixtures';

const test = base.extend({
  async app({business, openApp}, provideFixture) {
    await business.openDay({openingCash: 100_000});
    const app = await openApp(business.agent.staff.phone);
    await openDaySection(app, 'expenses');
    await provideFixture(app);
  },
});

test('an expense made offline reaches the server with its photo', async ({
  app,
  business,
}) => {
  await app.setOffline(true);
  await addExpense(app, '200', {hasPhoto: true});
  await expect(getRow(app, 'Fuel')).toContainText('Pending sync');

  await app.setOffline(false);
  await app.waitUntilSynced();

  const {expenses} = await business.getSession();
  expect(expenses).toMatchObject([{category: 'fuel', amount: 20_000}]);
  await business.owner.get(`/media/${expenses[0].proofKey}`).expect(200);
});

test('a voided expense returns to the cash in hand', async ({app}) => {
  const cashInHand = app.getByRole('group', 'Cash in hand');
  await addExpense(app, '200');
  await expect(cashInHand).toContainText('₹800.00');

  await getRow(app, 'Fuel').click();
  await app.pressButton('Void this record');
  await app.chooseOption(app.t('presetReason.wrongAmount'));
  await app.pressButton(app.t('receipt.void.confirm.expense'));
  await app.pressButton('Close');

  await expect(cashInHand).toContainText('₹1,000.00');
});

test('an expense reopens after the app is killed while the camera is open', async ({
  app,
}) => {
  await app.updateDevice({cameraOutcome: 'unresponsive'});
  await app.pressButton('Add expense');
  await app.fillField('Amount', '120');
  await app.chooseOption('Food');
  await app.pressButton('Take photo');

  await app.page.reload();

  await expect(app.getField('Amount')).toHaveValue('120');
  await expect(app.getByRole('radio', 'Food')).toBeChecked();
});

test('a full disk keeps the expense form', async ({app}) => {
  await app.updateDevice({isDiskFull: true});
  await addExpense(app, '200');

  await expect(app.getText(app.t('errors.storage_full'))).toBeVisible();
  await expect(app.getField('Amount')).toHaveValue('200');
});

test('cash movements change the expected cash on the phone and the server', async ({
  app,
  business,
}) => {
  await app.pressButton('Cash in');
  await saveAmount(app, '500');
  await app.pressButton('Cash out');
  await saveAmount(app, '300');
  await app.waitUntilSynced();

  await expect(app.getByRole('group', 'Cash in hand')).toContainText(
    '₹1,200.00',
  );
  await expect
    .poll(() => business.getSession())
    .toMatchObject({expectedCash: 120_000});
});
