import {createJpeg, uploadPhoto} from '../server/test/support/photos';
import {DAY_MS} from '../server/test/support/loopbackServer';
import {addBorrowers, getFigure} from './support/collection';
import {expect, test} from './support/fixtures';
import {
  approveClose,
  openClose,
  pressCard,
  scrollToRow,
  submitClose,
} from './support/review';

test.beforeEach(({business}) => business.openDay());

test('an approval clears the close from the list and the tab badge', async ({
  business,
  openApp,
}) => {
  await business.submitDay();
  const app = await openApp(business.head.staff.phone);
  const reviewTab = app.getByRole('tab', 'Review');
  await expect(reviewTab).toHaveText('Review1');
  await openClose(app);

  await approveClose(app);
  await expect(app.getText('Test agent’s day approved')).toBeVisible();
  await app.pressButton('Back');

  await expect(app.getText('No closes to review')).toBeVisible();
  await expect(reviewTab).toHaveText('Review');
});

test('an entry that arrives during the review stops the approval and shows the new totals', async ({
  business,
  openApp,
}) => {
  await business.submitDay();
  const app = await openApp(business.head.staff.phone);
  await openClose(app);
  await expect(getFigure(app, 'Variance')).toContainText('₹0.00');
  await app.page.route('**/submissions/*/review', async route => {
    await business.addEntry();
    await route.continue();
  });

  await approveClose(app);

  await expect(app.getText(app.t('errors.totals_changed'))).toBeVisible();
  await expect(getFigure(app, 'Variance')).toContainText('−₹500.00');
  expect((await business.getSession()).status).toBe('submitted');
});

test('the approval dialog warns of flagged entries that nobody has checked', async ({
  business,
  openApp,
}) => {
  await business.addEntry({isMockLocation: true});
  await business.submitDay();
  const app = await openApp(business.head.staff.phone);
  await openClose(app);

  await app.pressButton('Approve');

  await expect(app.page.getByRole('dialog')).toContainText(
    app.t('dashboard.flagged', {count: 1}),
  );
});

test('a head cannot review their own close', async ({business, openApp}) => {
  await business.openDay({}, business.head);
  await business.submitDay({}, business.head);
  const app = await openApp(business.head.staff.phone);

  await openClose(app, 'Test head');

  await expect(app.getText(app.t('errors.own_close'))).toBeVisible();
  await expect(app.getButton('Approve')).toBeHidden();
});

test('a head submits a day that its agent never closed', async ({
  business,
  openApp,
}) => {
  const daySessionId = business.getSessionId();
  business.server.advanceTime(DAY_MS);
  await business.assignLine(business.line.id, business.agent.staff.id);
  const app = await openApp(business.head.staff.phone);
  await pressCard(app, 'Fri, 8 Jan was never closed');

  await app.pressButton('Submit for the agent');
  await app.fillField('Counted cash', '1,000');
  await app.pressButton('Submit for review');

  await expect(
    app.getText('Test head submitted this close for the agent.'),
  ).toBeVisible();
  expect(await business.getSession(daySessionId)).toMatchObject({
    status: 'submitted',
    countedCash: 100_000,
  });
});

test("the owner's void shows as a change after approval", async ({
  business,
  openApp,
}) => {
  await business.addEntry();
  await business.submitDay().then(() => business.reviewDay());
  const app = await openApp(business.owner.staff.phone);
  await openClose(app, 'Test agent', 'approved');

  await pressCard(app, 'Meena Stores');
  await app.pressButton('Void entry');
  await app.chooseOption('Entered twice');
  await app.pressButton('Void entry');

  await expect(app.getText('Changes after approval')).toBeVisible();
  expect((await business.getLoan()).outstanding).toBe(500_000);
});

test('the reviewer sees the denomination count', async ({
  business,
  openApp,
}) => {
  await business.submitDay({
    denominations: {notes: [{rupees: 200, count: 4}], coinsAmount: 20_000},
  });
  const app = await openApp(business.head.staff.phone);

  await openClose(app);

  await expect(getFigure(app, 'Notes counted')).toHaveText(
    '₹200 × 4Coins ₹200.00',
  );
});

test('the agent and the reviewer both see the count of unvisited customers', async ({
  business,
  openApp,
}) => {
  await addBorrowers(business, 'Raja Tea Stall', 'Mani Saloon');
  await business.addEntry();
  const agent = await openApp(business.agent.staff.phone);
  await agent.openTab('Day');
  await agent.chooseOption('Close day');
  await expect(agent.getText('2 customers not visited')).toBeVisible();
  await submitClose(agent, '1500');

  const head = await openApp(business.head.staff.phone);
  await openClose(head);

  await expect(head.getText('2 customers not visited')).toBeVisible();
});

test('a list of 40 proof photos loads thumbnails, and only the viewer loads a full image', async ({
  business,
  openApp,
}) => {
  for (let index = 1; index <= 40; index += 1) {
    const {body} = await uploadPhoto(
      business.agent,
      await createJpeg(100 + index, 100),
    );
    await business.addEntry({
      kind: 'partial',
      amount: index * 100,
      proofKey: body.key,
    });
  }
  await business.submitDay();
  const app = await openApp(business.head.staff.phone);
  const requestedSizes = [];
  app.page.on('request', request =>
    requestedSizes.push(new URL(request.url()).searchParams.get('size')),
  );
  const countRequests = size =>
    requestedSizes.filter(requested => requested === size).length;
  await openClose(app);

  await app.chooseOption('Photos 40');
  await scrollToRow(app, app.getText('₹40.00'));
  await expect.poll(() => countRequests('thumbnail')).toBe(40);
  expect(countRequests('full')).toBe(0);

  await app.pressButton('Photo: Meena Stores');
  await expect.poll(() => countRequests('full')).toBe(1);
});

test('an agent reads in Tamil a preset rejection chosen in English', async ({
  business,
  openApp,
}) => {
  await business.submitDay();
  const head = await openApp(business.head.staff.phone);
  await openClose(head);
  await head.pressButton('Reject');
  await head.chooseOption(head.t('presetReason.recount'));
  await head.pressButton('Reject');
  await expect(head.getButton('Submit for the agent')).toBeVisible();

  const agent = await openApp(business.agent.staff.phone, {language: 'ta'});

  await expect(agent.getText(agent.t('presetReason.recount'))).toBeVisible();
});
