import {SKIP, UPI_PAYMENT} from '../../server/test/support/entryValues';
import {DAY_MS} from '../../server/test/support/loopbackServer';
import {
  addExpense,
  chooseDaySection,
  getRow,
  openDaySection,
  refuseRequests,
  saveAmount,
  submitClose,
} from '../support/day';
import {captureScreen, expect, test} from './support/fixtures';

async function seedDay(business) {
  await business.openDay();
  const {id: customerId} = await business.addCustomer({
    name: 'அருள்மிகு மீனாட்சி சுந்தரேஸ்வரர் பூக்கடை',
  });
  const {id: loanAccountId} = await business.addLoan({customerId});
  await business.addEntry({...SKIP, loanAccountId});
  await business.addEntry({...UPI_PAYMENT, loanAccountId});
  await business.voidEntry((await business.addEntry()).id);
  await business.addLoan({
    customerId: (await business.addCustomer({name: 'Raja Tea Stall'})).id,
  });
  return business.addEntry({kind: 'above_due', amount: 300_000});
}

test('a day that is not opened, then empty', async ({business, openApp}) => {
  const app = await openApp(business.agent.staff.phone);
  await app.openTab(app.t('tabs.day'));
  await captureScreen(app, 'not-opened');

  await business.openDay({openingCash: 999_999_900});
  await app.page.reload();
  for (const section of ['entries', 'expenses', 'close']) {
    await openDaySection(app, section);
    await captureScreen(app, `${section}-empty`);
  }
});

test('expenses and cash movements', async ({business, openApp}) => {
  await business.openDay({openingCash: 0});
  const app = await openApp(business.agent.staff.phone);
  const {t} = app;
  await openDaySection(app, 'expenses');
  await app.setOffline(true);
  await app.pressButton(t('day.addExpense'));
  await app.pressButton(t('photo.take'));
  await app.pressButton(t('common.save'));
  await captureScreen(app, 'expense-form-invalid');
  await saveAmount(app, '200');
  await app.pressButton(t('domain.cashMovementKind.cash_out'));
  await captureScreen(app, 'cash-out-form');
  await saveAmount(app, '300');
  await getRow(app, t('domain.expenseCategory.fuel')).click();
  await captureScreen(app, 'expense-sheet');
  await app.pressButton(t('day.voidRecord'));
  await captureScreen(app, 'expense-void');

  await app.page.reload();
  await openDaySection(app, 'expenses');
  await captureScreen(app, 'expenses-offline');
  await chooseDaySection(app, 'close');
  await captureScreen(app, 'close-negative');
  await app.pressButton(t('day.submitForReview'));
  await captureScreen(app, 'close-blocked');
});

test('closing a day', async ({business, openApp}) => {
  await seedDay(business);
  const app = await openApp(business.agent.staff.phone);
  const {t} = app;
  await refuseRequests(app, '**/expenses/*');
  await openDaySection(app, 'expenses');
  await addExpense(app, '200');
  await app.page.reload();
  await openDaySection(app, 'entries');
  await captureScreen(app, 'entries');
  await getRow(app, t('domain.voided')).click();
  await captureScreen(app, 'entry-voided');
  await app.pressButton(t('common.close'));

  await chooseDaySection(app, 'close');
  await app.pressButton(t('day.countNotes'));
  await app.fillField(t('day.banknotes', {rupees: 500}), '7');
  await app.fillField(t('day.banknotes', {rupees: 50}), '5');
  await captureScreen(app, 'close-denominations');
  await app.pressButton(t('day.useAmount', {amount: '₹3,750.00'}));
  await app.pressButton(t('day.submitForReview'));
  await expect(
    app.getText(t('validation.variance_note_required')),
  ).toBeVisible();
  await captureScreen(app, 'close-variance');
  await app.fillField(t('common.note'), 'Gave ₹50 too much change');
  await app.pressButton(t('day.restateOpeningCash'));
  await captureScreen(app, 'close-restate');
  await app.pressButton(t('day.submitForReview'));
  await captureScreen(app, 'close-confirm');
  await app.pressButton(t('common.cancel'));
  await submitClose(app);
  await captureScreen(app, 'close-submitted');
});

test('an approved day with a later void', async ({business, openApp}) => {
  const entry = await seedDay(business);
  await business.submitDay({countedCash: 400_000, varianceNote: null});
  await business.reviewDay('approved');
  await business.voidEntry(entry.id, business.owner);
  const app = await openApp(business.agent.staff.phone);
  await openDaySection(app, 'close');
  await captureScreen(app, 'close-approved');
});

test('a rejected earlier day, then a lapse', async ({
  server,
  business,
  openApp,
}) => {
  await seedDay(business);
  await business.submitDay();
  await business.reviewDay('rejected');
  server.advanceTime(DAY_MS);
  const app = await openApp(business.agent.staff.phone);
  await app.pressButton(app.t('today.correctEarlierDay'));
  await captureScreen(app, 'earlier-rejected');
  await chooseDaySection(app, 'entries');
  await app.pressButton(app.t('day.addEntry'));
  await captureScreen(app, 'earlier-choose-customer');

  server.advanceTime(40 * DAY_MS);
  await app.page.reload();
  await app.pressButton(app.t('today.correctEarlierDay'));
  await expect(app.getText(app.t('sync.lapsedTitle'))).toBeVisible();
  await captureScreen(app, 'earlier-lapsed');
});
