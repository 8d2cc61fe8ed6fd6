import {
  addBorrowers,
  getFigure,
  getStopRow,
  listEntries,
  openVisit,
  startVisit,
  waitForEntries,
} from '../support/collection';
import {expect, test} from '../support/fixtures';

test('acceptance check 2: an assigned line shows in route order', async ({
  business,
  openApp,
}) => {
  const agent = await business.addStaff('agent', 'Agent X');
  const line = await business.addLine({name: 'Line A'});
  for (const [name, routeOrder] of [
    ['Anbu', 3],
    ['Selvi', 1],
    ['Kannan', 2],
  ]) {
    const customer = await business.addCustomer({
      lineId: line.id,
      name,
      routeOrder,
    });
    await business.addLoan({customerId: customer.id});
  }
  await business.head
    .put(`/assignments/${business.server.getDate()}`, {
      assignments: [{lineId: line.id, agentId: agent.staff.id}],
    })
    .expect(200);

  const app = await openApp(agent.staff.phone);
  await app.openTab('Route');

  await expect(app.getButton(/Balance/)).toContainText([
    'Selvi',
    'Kannan',
    'Anbu',
  ]);
  await expect(getStopRow(app, 'Meena Stores')).toBeHidden();
});

test('acceptance check 3: recording is blocked until the day is open', async ({
  business,
  openApp,
}) => {
  const app = await openApp(business.agent.staff.phone);

  await openVisit(app);

  await expect(app.getText('Open the day first')).toBeVisible();
  await expect(app.getButton(/^Save/)).toBeHidden();
});

test('acceptance check 4: a partial collection lowers the balance and has a receipt', async ({
  business,
  openApp,
}) => {
  const app = await startVisit(business, openApp);

  await app.chooseOption('Partial');
  await app.fillField('Amount', '200');
  await app.pressButton('Save ₹200.00 cash');

  await expect(getFigure(app, 'Receipt no.')).toContainText(/SLF-A\d+-000001/);
  await expect(getFigure(app, 'New balance')).toContainText('₹4,800.00');
  await app.pressButton('Back');
  await expect(getStopRow(app)).toContainText('Balance ₹4,800.00');
});

test('acceptance check 5: a skip needs a reason and has no receipt', async ({
  business,
  openApp,
}) => {
  const app = await startVisit(business, openApp);

  await app.chooseOption('Skip');
  await app.pressButton('Save skip');
  await expect(app.getText('Choose a reason')).toBeVisible();
  await app.chooseOption('Shop closed');
  await app.pressButton('Save skip');

  await expect(getStopRow(app)).toContainText('Skipped · Shop closed');
  await waitForEntries(business, [
    {skipReason: 'shop_closed', receiptNo: null},
  ]);
});

test('acceptance check 6: UPI is refused without a photo and a reference', async ({
  business,
  openApp,
}) => {
  const app = await startVisit(business, openApp);

  await app.chooseOption('UPI');
  await app.pressButton('Save ₹500.00 UPI');

  await expect(
    app.getText(app.t('validation.upi_reference_required')),
  ).toBeVisible();
  await expect(app.getText(app.t('validation.proof_required'))).toBeVisible();
  expect(await listEntries(business)).toEqual([]);
});

test('acceptance check 7: offline collections sync once on reconnect', async ({
  business,
  openApp,
}) => {
  await addBorrowers(business, 'Kannan', 'Selvi');
  const app = await startVisit(business, openApp);
  await app.setOffline(true);

  await app.pressButton('Save ₹500.00 cash');
  for (const name of ['Kannan', 'Selvi']) {
    await app.pressButton(`Next: ${name}`);
    await app.pressButton('Save ₹500.00 cash');
  }
  await expect(app.getText('received from Selvi')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getText('Pending sync')).toHaveCount(3);
  await app.setOffline(false);

  await app.waitUntilSynced();
  await expect(app.getText('Pending sync')).toHaveCount(0);
  expect(await listEntries(business)).toHaveLength(3);
});
