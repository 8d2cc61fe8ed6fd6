import {randomUUID} from 'node:crypto';
import {
  SKIP,
  UPI_PAYMENT,
  WHOLE_BALANCE,
} from '../../server/test/support/entryValues';
import {addPhoto} from '../../server/test/support/photos';
import {startVisit} from '../support/collection';
import {
  addDailyEntries,
  fillLoanAmounts,
  getRow,
  openCustomers,
  openLoan,
} from '../support/customers';
import {captureScreen, expect, test} from './support/fixtures';

const scrollToHeading = (app, key) =>
  app
    .getByRole('heading', app.t(key))
    .evaluate(heading => heading.scrollIntoView());

const editLoan = ({owner, loan}, terms) =>
  owner.patch(`/loan-accounts/${loan.id}`, terms).expect(200);

test('a daily loan', async ({business, openApp}) => {
  const {owner, agent, customer, loan} = business;
  await owner.patch(`/customers/${customer.id}`, {phone: '+919840012345'});
  await editLoan(business, {
    startDate: '2026-12-28',
    totalPayable: 1_250_000,
    openingPaidAmount: 150_000,
    accountNumber: '1042',
  });
  await addDailyEntries(business, '2027-01-01', [
    {},
    null,
    {kind: 'above_due', amount: 100_000},
    {},
    null,
    {
      ...UPI_PAYMENT,
      kind: 'partial',
      amount: 30_000,
      proofKey: await addPhoto(agent),
    },
    SKIP,
  ]);
  await business.openDay();
  await business.voidEntry((await business.addEntry()).id);
  await owner.put(`/adjustments/${randomUUID()}`, {
    loanAccountId: loan.id,
    kind: 'discount',
    amount: 10_000,
    reason: 'Pongal',
  });
  const app = await openCustomers(openApp, owner);
  const {t} = app;
  await app.setOffline(true);
  await openLoan(app);
  await expect(app.getText(t('loans.history.cachedOnly'))).toBeVisible();
  await scrollToHeading(app, 'collectionCard.title');
  await captureScreen(app, '03-offline');
  await app.pressButton(t('loans.adjustment.action'));
  await app.chooseOption(t('domain.adjustmentKind.write_off'));
  await captureScreen(app, '04-write-off-offline');
  await app.pressButton(t('common.close'));
  await captureScreen(app, '04-write-off-discard');
  await app.pressButton(t('common.discard'));
  await app.pressButton(t('common.back'));

  await app.setOffline(false);
  await getRow(app, t('loans.title')).first().click();
  await expect(app.getText('Pongal')).toBeVisible();
  await captureScreen(app, '01-daily');
  await scrollToHeading(app, 'loans.history.title');
  await captureScreen(app, '02-history');
  await app.pressButton(t('loans.edit'));
  await app.pressButton(t('loans.delete.action'));
  await captureScreen(app, '05-delete');
});

test('a large weekly loan', async ({business, openApp}) => {
  await editLoan(business, {
    scheduleType: 'weekly',
    startDate: '2026-11-23',
    totalPayable: 1_105_049_900,
    instalmentAmount: 52_500_000,
    openingPaidAmount: 105_000_000,
  });
  await addDailyEntries(business, '2026-12-28', [SKIP, {}]);
  const app = await openCustomers(openApp, business.head);
  await openLoan(app);
  await captureScreen(app, '06-weekly');
  await app.pressButton(app.t('loans.edit'));
  await app.fillField(app.t('loans.totalPayable'), '9999999');
  await app.pressButton(app.t('loans.form.save'));
  await captureScreen(app, '07-head-cannot-lower');
});

test('an overpaid loan', async ({business, openApp}) => {
  await addDailyEntries(business, '2027-01-08', [WHOLE_BALANCE]);
  await business.addEntry();
  const app = await openCustomers(openApp, business.head);
  await openLoan(app);
  await captureScreen(app, '08-overpaid');

  await app.setOffline(true);
  await business.owner.delete(`/loan-accounts/${business.loan.id}`);
  await app.setOffline(false);
  await expect(app.getText(app.t('customers.missingTitle'))).toBeVisible();
  await captureScreen(app, '09-deleted');
});

test('a new loan', async ({business, openApp}) => {
  const app = await openCustomers(openApp, business.head);
  const {t} = app;
  await openLoan(app);
  await app.getText(t('loans.history.emptyMessage')).scrollIntoViewIfNeeded();
  await captureScreen(app, '10-no-entries');
  await app.pressButton(t('common.back'));

  await app.pressButton(t('loans.add'));
  await fillLoanAmounts(app, {
    principal: '9000',
    totalPayable: '10000',
    instalment: '150',
  });
  await captureScreen(app, '11-new');
  await app.chooseOption(t('loans.form.interval'));
  await app.fillField(t('loans.form.intervalDays'), '15');
  await app.pressButton(t('loans.form.showOpeningPaid'));
  await app.fillField(t('loans.openingPaid'), '4000');
  await app.fillField(t('loans.form.accountNumber'), '1042');
  await captureScreen(app, '12-running');
});

test("an agent's view", async ({business, openApp}) => {
  const app = await startVisit(business, openApp);
  await app.page.route('**/history?*', () => {});
  await app.pressButton(app.t('collectionCard.title'));
  await scrollToHeading(app, 'loans.history.title');
  await captureScreen(app, '13-agent-loading');
});
