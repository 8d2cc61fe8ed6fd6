import {lapseSubscription} from '../../server/test/support/businessEvents';
import {openReconciliation, pickStatement} from '../support/spreadsheets';
import {captureScreen, expect, test} from './support/fixtures';

const HEADER = 'Date,Narration,Debit,Credit';
const STATEMENT = `${HEADER}
04/01/2027,UPI-KARTHIKEYAN S-karthik@okaxis-SBIN0001234-700499887766-ADVANCE,,"99,99,999.00"
08/01/2027,UPI/700811111111/due,,1000.00
08/01/2027,UPI/700822222222/due,,50.00`;

async function addUpiEntries(business) {
  const customer = await business.addCustomer({
    name: 'அருள்மிகு மீனாட்சி சுந்தரேஸ்வரர் பூக்கடை',
  });
  const loan = await business.addLoan({customerId: customer.id});
  await business.openDay();
  for (const digit of '1123') {
    await business.addEntry({method: 'upi', upiRef: `7008${digit.repeat(8)}`});
  }
  await business.addEntry({
    method: 'upi',
    upiRef: '700844444444',
    loanAccountId: loan.id,
  });
}

test('two statements', async ({business, openApp}) => {
  await addUpiEntries(business);
  const app = await openReconciliation(
    await openApp(business.owner.staff.phone),
  );
  const {t, page} = app;
  const captureStatus = async (status, name, textGroup = 'hint') => {
    await page
      .getByRole('radio', {name: t(`reconciliation.status.${status}`)})
      .click();
    await expect(
      app.getText(t(`reconciliation.${textGroup}.${status}`)),
    ).toBeVisible();
    await captureScreen(app, name);
  };
  await expect(app.getText(t('reconciliation.guideMessage'))).toBeVisible();
  await captureScreen(app, '01-empty');

  await pickStatement(app, STATEMENT, 'sbi-january.csv');
  await captureStatus('not_in_statement', '02-not-in-statement');
  await captureStatus('amount_differs', '03-amount-differs');
  await captureStatus('no_entry', '04-no-entry');
  await captureStatus('matched', '05-matched');

  await app.pressButton(t('common.back'));
  await pickStatement(
    app,
    `${HEADER}\n08/01/2027,UPI/700833333333,,500`,
    'hdfc.csv',
  );
  await captureStatus('amount_differs', '06-second-account', 'empty');

  await app.pressButton(t('common.back'));
  await pickStatement(app, `${HEADER}\n08/01/2027,UPI/700833333333,,five`);
  await expect(app.getText(t('errors.statement_row_invalid'))).toBeVisible();
  await captureScreen(app, '07-past-results-and-refusal');

  await page.getByRole('button', {name: 'sbi-january.csv'}).click();
  await expect(
    app.getText(
      t('reconciliation.laterStatus', {
        status: t('reconciliation.status.matched'),
      }),
    ),
  ).toBeVisible();
  await captureScreen(app, '08-found-later');
});

test('lapsed, loading and offline', async ({business, openApp}) => {
  lapseSubscription(business);
  const app = await openApp(business.owner.staff.phone);
  const pendingRoute = new Promise(resolve =>
    app.page.route('**/reconciliations?*', resolve),
  );
  await openReconciliation(app);
  await expect(
    app.getButton(app.t('reconciliation.chooseStatement')),
  ).toBeDisabled();
  await captureScreen(app, '09-lapsed-loading');

  await (await pendingRoute).abort();
  await expect(app.getText(app.t('errors.network_error'))).toBeVisible();
  await captureScreen(app, '10-offline');
});
