import {DAY_MS} from '../server/test/support/loopbackServer';
import {
  chooseDaySection,
  getRow,
  openDaySection,
  submitClose,
  submitRefusedClose,
} from './support/day';
import {expect, test} from './support/fixtures';

test.beforeEach(({business}) => business.openDay({openingCash: 100_000}));

test('the denomination count is sent with the close', async ({
  business,
  openApp,
}) => {
  const app = await openApp(business.agent.staff.phone);
  await openDaySection(app, 'close');

  await app.pressButton('Count notes');
  await app.pressButton('Increase ₹500 notes');
  await app.fillField('₹20 notes', '24');
  await app.fillField('Coins', '20');
  await app.pressButton('Use ₹1,000.00');
  await submitClose(app);

  const [{denominations}] = (await business.getSession()).submissions;
  expect(denominations).toEqual({
    notes: expect.arrayContaining([
      {rupees: 500, count: 1},
      {rupees: 20, count: 24},
    ]),
    coinsAmount: 2_000,
  });
});

test('closing the note count keeps its total', async ({business, openApp}) => {
  const app = await openApp(business.agent.staff.phone);
  await openDaySection(app, 'close');
  await app.pressButton('Count notes');
  await app.pressButton('Increase ₹500 notes');

  await app.pressButton('Close');

  await expect(app.getField('Counted cash')).toHaveValue('500');
});

test('the counted cash survives a restart', async ({business, openApp}) => {
  const app = await openApp(business.agent.staff.phone);
  await openDaySection(app, 'close');
  await app.fillField('Counted cash', '950');

  await app.page.reload();
  await openDaySection(app, 'close');

  await expect(app.getField('Counted cash')).toHaveValue('950');
});

test('a close can restate the opening cash', async ({business, openApp}) => {
  const app = await openApp(business.agent.staff.phone);
  await openDaySection(app, 'close');

  await app.fillField('Counted cash', '100');
  await app.pressButton('Correct the opening cash');
  await app.fillField('Corrected opening cash', '100');
  await submitClose(app);

  await expect
    .poll(() => business.getSession())
    .toMatchObject({
      originalOpeningCash: 100_000,
      openingCash: 10_000,
      variance: 0,
    });
});

test('a void after approval leaves the approved totals frozen', async ({
  business,
  openApp,
}) => {
  const entry = await business.addEntry();
  await business.submitDay({countedCash: 150_000});
  await business.reviewDay('approved');
  await business.voidEntry(entry.id, business.owner);
  const app = await openApp(business.agent.staff.phone);

  await openDaySection(app, 'close');

  await expect(app.getByRole('group', 'Expected cash')).toContainText(
    '₹1,500.00',
  );
  await expect(app.getText('Changes after approval')).toBeVisible();
  await expect(app.getText('−₹500.00')).toBeVisible();
});

test('a rejected earlier day is corrected and submitted again', async ({
  server,
  business,
  openApp,
}) => {
  const daySessionId = business.getSessionId();
  await business.addEntry({kind: 'partial', amount: 20_000});
  await business.submitDay();
  await business.reviewDay('rejected');
  server.advanceTime(DAY_MS);
  const app = await openApp(business.agent.staff.phone);
  await app.pressButton('Correct that day');
  await chooseDaySection(app, 'entries');

  await getRow(app, 'Meena Stores').click();
  await app.pressButton(app.t('receipt.voidLink'));
  await app.chooseOption(app.t('presetReason.wrongAmount'));
  await app.pressButton(app.t('receipt.void.confirm.entry'));
  await app.pressButton('Back');
  await getRow(app, 'Meena Stores').click();
  await app.pressButton('Record again');
  await app.pressButton('Save ₹500.00 cash');
  await app.pressButton('Back');
  await app.waitUntilSynced();
  await chooseDaySection(app, 'close');
  await app.fillField('Counted cash', '1500');
  await submitClose(app);

  await expect
    .poll(() => business.getSession(daySessionId))
    .toMatchObject({
      status: 'submitted',
      cashCollected: 50_000,
      variance: 0,
    });
});

test('a close that the server refuses says so and offers Submit again', async ({
  business,
  openApp,
}) => {
  const app = await openApp(business.agent.staff.phone);

  await submitRefusedClose(app);

  await expect(app.getButton(app.t('day.submitForReview'))).toBeEnabled();
});
