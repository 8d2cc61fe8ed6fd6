import {
  getFigure,
  openVisit,
  startVisit,
  waitForEntries,
} from './support/collection';
import {expect, test} from './support/fixtures';

const SAVE_LABEL = 'Save ₹500.00 cash';

test('a full cash collection takes two taps', async ({business, openApp}) => {
  await business.openDay();
  const app = await openApp(business.agent.staff.phone);

  await app.pressButton('Next: Meena Stores');
  await app.pressButton(SAVE_LABEL);

  await waitForEntries(business, [
    {kind: 'full', amount: 50_000, method: 'cash', flags: []},
  ]);
});

test('a UPI payment reaches the server with its reference and photo', async ({
  business,
  openApp,
}) => {
  const app = await startVisit(business, openApp);

  await app.chooseOption('UPI');
  await app.fillField('UPI reference', '7008 1234 5678');
  await app.pressButton('Take photo');
  await expect(app.getText('Photo added')).toBeVisible();
  await app.pressButton('Save ₹500.00 UPI');

  await waitForEntries(business, [
    {upiRef: '700812345678', proofKey: expect.any(String), flags: []},
  ]);
});

test('paying the whole balance closes the loan', async ({
  business,
  openApp,
}) => {
  const app = await startVisit(business, openApp);

  await app.pressButton('Paying more?');
  await app.chooseOption('Whole balance');
  await app.pressButton('Save ₹5,000.00 cash');

  await expect(app.getText('Loan closed')).toBeVisible();
  await waitForEntries(business, [{kind: 'above_due', amount: 500_000}]);
});

test('a customer with two loans stays next until both have an entry', async ({
  business,
  openApp,
}) => {
  await business.addLoan({startDate: '2027-01-06', instalmentAmount: 20_000});
  const app = await startVisit(business, openApp);

  await app.chooseOption('Loan 2');
  await app.pressButton(SAVE_LABEL);
  await app.pressButton('Next loan: Meena Stores');

  await expect(app.getButton('Save ₹200.00 cash')).toBeVisible();
});

test('a second payment is saved only after a confirmation', async ({
  business,
  openApp,
}) => {
  await business.openDay({}, business.head);
  await business.addEntry({}, business.head);
  const app = await startVisit(business, openApp);

  await app.pressButton(SAVE_LABEL);
  await app.pressButton('Save ₹500.00 more');

  await expect(getFigure(app, 'New balance')).toContainText('₹4,000.00');
});

test('a skip is voided from the last entries', async ({business, openApp}) => {
  await business.openDay();
  await business.addEntry({
    kind: 'skip',
    amount: 0,
    method: null,
    skipReason: 'no_money',
  });
  const app = await openApp(business.agent.staff.phone);
  await openVisit(app);

  await app.pressButton('Void');
  await app.chooseOption('Customer paid after all');
  await app.pressButton('Void entry');

  await waitForEntries(business, [{voidReason: 'Customer paid after all'}]);
});

test('the call button dials the customer', async ({business, openApp}) => {
  const phone = '+919876543210';
  await business.owner.patch(`/customers/${business.customer.id}`, {phone});
  const app = await startVisit(business, openApp);

  await app.pressButton('Call Meena Stores');

  await expect
    .poll(async () => (await app.readDevice()).sharedItems)
    .toEqual([{kind: 'dialer', phone}]);
});

test('the position of a visit becomes the pin of a customer who has none', async ({
  business,
  openApp,
}) => {
  const app = await startVisit(business, openApp);

  await app.getByRole('switch', 'Save this location').click();
  await app.pressButton(SAVE_LABEL);

  await expect
    .poll(
      async () =>
        (await business.owner.get(`/customers/${business.customer.id}`)).body,
    )
    .toMatchObject({lat: 9.9252, lng: 78.1198});
});
