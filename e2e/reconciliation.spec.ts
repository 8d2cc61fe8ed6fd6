import {expect, test} from './support/fixtures';
import {openReconciliation, pickStatement} from './support/spreadsheets';

const STATEMENT =
  'Date,Narration,Debit,Credit\n08/01/2027,UPI/700811111111/due,,500.00';

/** Checks a statement that has one of the day's two UPI entries. */
async function checkStatement(business, openApp) {
  await business.openDay();
  await business.addEntry({method: 'upi', upiRef: '700811111111'});
  await business.addEntry({method: 'upi', upiRef: '700822222222'});
  const app = await openReconciliation(
    await openApp(business.owner.staff.phone),
  );
  await pickStatement(app, STATEMENT);
  await expect(app.getByRole('radio', 'Matched 1')).toBeVisible();
  return app;
}

test('a missing entry opens its day, which shows the result', async ({
  business,
  openApp,
}) => {
  const app = await checkStatement(business, openApp);

  await app.getText('UTR 700822222222').click();

  await expect(app.getText('Not in the bank statement').first()).toBeVisible();
});

test('Reports states the latest result', async ({business, openApp}) => {
  const app = await checkStatement(business, openApp);

  await app.pressButton('Back');
  await expect(app.getText('Past checks')).toBeVisible();
  await app.pressButton('Back');

  await expect(
    app.page.getByRole('button', {name: 'Check UPI with bank'}),
  ).toContainText('1 entry not in the statement');
});

test('an entry that is voided while its day is in view shows as voided on return', async ({
  business,
  openApp,
}) => {
  await business.openDay();
  const entry = await business.addEntry({
    method: 'upi',
    upiRef: '700822222222',
  });
  const app = await openReconciliation(
    await openApp(business.owner.staff.phone),
  );
  await pickStatement(app, STATEMENT);
  await app.getText('UTR 700822222222').click();
  await business.voidEntry(entry.id);

  await app.pressButton('Back');

  await expect(app.getText('Voided')).toBeVisible();
});
