import {openVisit} from '../support/collection';
import {
  addExpense,
  chooseDaySection,
  openDaySection,
  submitClose,
} from '../support/day';
import {expect, test} from '../support/fixtures';

test('acceptance check 8: a close with a variance needs a note', async ({
  business,
  openApp,
}) => {
  await business.openDay({openingCash: 100_000});
  await business.addEntry({kind: 'above_due', amount: 300_000});
  const app = await openApp(business.agent.staff.phone);
  await openDaySection(app, 'expenses');
  await addExpense(app, '200');
  await app.waitUntilSynced();
  await chooseDaySection(app, 'close');

  await app.fillField('Counted cash', '3750');
  await app.pressButton('Submit for review');

  await expect(app.getByRole('group', 'Expected cash')).toContainText(
    '₹3,800.00',
  );
  await expect(app.getText('−₹50.00')).toBeVisible();
  await expect(
    app.getText('Add a note to explain the difference'),
  ).toBeVisible();

  await app.fillField('Note', 'Gave too much change');
  await submitClose(app);
  await expect
    .poll(() => business.getSession())
    .toMatchObject({
      status: 'submitted',
      expectedCash: 380_000,
      variance: -5_000,
      varianceNote: 'Gave too much change',
    });
});

test('acceptance check 9: a pending entry blocks Submit', async ({
  business,
  openApp,
}) => {
  await business.openDay();
  const app = await openApp(business.agent.staff.phone);
  await app.setOffline(true);
  await openVisit(app);
  await app.pressButton('Save ₹500.00 cash');
  await app.pressButton('Back');
  await openDaySection(app, 'close');

  await app.fillField('Counted cash', '1500');
  await app.pressButton('Submit for review');

  await expect(
    app.getText('Sync pending entries before closing'),
  ).toBeVisible();
  await expect(app.getText('Submit this day?')).toBeHidden();
});
