import {randomUUID} from 'node:crypto';
import {recordFullDay} from '../support/fullDay';
import {
  approveClose,
  openClose,
  pressCard,
  scrollToRow,
} from '../support/review';
import {captureScreen, expect, test} from './support/fixtures';

const LONG_NAME = 'மீனாட்சிசுந்தரம் பாலசுப்பிரமணியன்';

test.describe('the demo business', () => {
  test.use({hasDemoData: true});

  test('a close that awaits review', async ({openApp}) => {
    const app = await openApp('+919000000002');
    const {t, page} = app;
    await app.openTab(t('tabs.closeReview'));
    for (const status of ['approved', 'open', 'submitted']) {
      await app.chooseOption(t(`review.list.${status}.label`));
      await expect(app.getText(t('review.collected')).first()).toBeVisible();
      await captureScreen(app, `list-${status}`);
    }

    await openClose(app, 'Priya');
    await expect(app.getButton(t('review.approve'))).toBeVisible();
    await captureScreen(app, 'close');
    const sections = app.getByRole('radiogroup', t('review.records'));
    await scrollToRow(app, sections);
    await captureScreen(app, 'close-entries');
    await sections.getByRole('radio').last().click();
    await expect(page.locator('img').first()).toBeAttached();
    await captureScreen(app, 'close-photos');

    await app.pressButton(t('review.approve'));
    await captureScreen(app, 'approve');
    await app.pressButton(t('common.cancel'));
    await app.pressButton(t('review.reject'));
    await app.pressButton(t('review.reject'));
    await captureScreen(app, 'reject-invalid');
  });
});

test('a close with every exception', async ({business, openApp}) => {
  const {owner, agent} = business;
  await owner.patch(`/staff/${agent.staff.id}`, {name: LONG_NAME}).expect(200);
  await recordFullDay(business);
  await business.submitDay().then(() => business.reviewDay('rejected'));
  await business.submitDay({
    openingCash: 999_999_900,
    countedCash: 999_999_900,
    expectedCash: 999_999_900,
    unvisitedCount: 2,
    failedItems: [
      {
        entityType: 'entry',
        id: randomUUID(),
        amount: 30_000,
        method: 'cash',
        description: 'Selvi Flowers',
      },
    ],
  });
  const lateEntry = await business.addEntry({isMockLocation: true});
  await expect(business.voidEntry(lateEntry.id)).rejects.toThrow();
  await business.reviewDay();
  await business.addExpense();
  const app = await openApp(owner.staff.phone);
  const {t} = app;
  await openClose(app, LONG_NAME, 'approved');
  await expect(app.getText(t('day.variance'))).toBeVisible();
  await captureScreen(app, 'exceptions-summary');
  await scrollToRow(app, app.getText(t('review.group.changes')));
  await captureScreen(app, 'exceptions');

  await scrollToRow(app, app.getText(t('flags.mock_location.title')).first());
  await pressCard(app, t('flags.mock_location.title'));
  await captureScreen(app, 'record');
  await app.pressButton(t('receipt.void.confirm.entry'));
  await captureScreen(app, 'record-void');
});

test('a rejected day in progress', async ({business, openApp}) => {
  await recordFullDay(business);
  await business.submitDay().then(() => business.reviewDay('rejected'));
  const app = await openApp(business.head.staff.phone);
  const {t} = app;
  await app.openTab(t('tabs.closeReview'));
  await expect(
    app.getText(t('review.list.submitted.emptyTitle')),
  ).toBeVisible();
  await captureScreen(app, 'list-empty');

  await openClose(app, 'Test agent', 'open');
  await expect(app.getText(t('review.collectedSoFar'))).toBeVisible();
  await captureScreen(app, 'open-day');
  await app.pressButton(t('review.submitForAgent'));
  await app.fillField(t('day.countedCash'), '2500');
  await app.pressButton(t('day.submitForReview'));
  await expect(
    app.getText(t('validation.variance_note_required')),
  ).toBeVisible();
  await captureScreen(app, 'submit-for-agent-invalid');
});

test('an approval that fails', async ({business, openApp}) => {
  await business.openDay();
  await business.submitDay();
  const app = await openApp(business.head.staff.phone);
  const {t} = app;
  await openClose(app);
  await expect(app.getButton(t('review.approve'))).toBeVisible();
  await business.addEntry();
  await approveClose(app);
  await expect(app.getText(t('errors.totals_changed'))).toHaveCount(1);
  await captureScreen(app, 'totals-changed');

  await app.setOffline(true);
  await approveClose(app);
  await expect(app.getText(t('errors.network_error'))).toBeVisible();
  await captureScreen(app, 'approve-offline');
});

test("a head's own close", async ({business, openApp}) => {
  await business.openDay({}, business.head);
  await business.submitDay({varianceNote: null}, business.head);
  const app = await openApp(business.head.staff.phone);
  await openClose(app, 'Test head');
  await expect(app.getText(app.t('errors.own_close'))).toBeVisible();
  await captureScreen(app, 'own-close');
});
