import {getRow, openCustomerForm, openCustomers} from './support/customers';
import {expect, test} from './support/fixtures';

const readCustomer = async ({owner, customer}) =>
  (await owner.get(`/customers/${customer.id}`)).body;

test('search finds a customer by Tamil name, phone or account number', async ({
  business,
  openApp,
}) => {
  const {id} = await business.addCustomer({
    name: 'செல்வி பூக்கடை',
    phone: '+919840012345',
  });
  await business.addLoan({customerId: id, accountNumber: 'DL-77'});
  const app = await openCustomers(openApp, business.head);

  for (const query of ['செல்வி', '98400 12345', 'dl-77']) {
    await expect(getRow(app, 'Meena Stores')).toBeVisible();
    await app.fillField('Name, phone or number', query);
    await expect(getRow(app, 'Meena Stores')).toBeHidden();
    await expect(getRow(app, 'செல்வி பூக்கடை')).toBeVisible();
    await app.pressButton('Clear search');
  }
});

test('the line filter shows one line', async ({business, openApp}) => {
  const {id: lineId} = await business.addLine({name: 'Temple line'});
  await business.addCustomer({name: 'Raja Tea Stall', lineId});
  const app = await openCustomers(openApp, business.head);

  await app.pressButton('Filter by line');
  await app.page.getByRole('radio', {name: 'Temple line'}).click();

  await expect(getRow(app, 'Raja Tea Stall')).toBeVisible();
  await expect(getRow(app, 'Meena Stores')).toBeHidden();
});

test("an offline edit syncs later and keeps another manager's edit", async ({
  business,
  openApp,
}) => {
  const app = await openCustomers(openApp, business.head);
  await app.setOffline(true);
  await business.owner.patch(`/customers/${business.customer.id}`, {
    address: '12, North Veli Street',
  });

  await openCustomerForm(app);
  await app.fillField('Name', 'Meena Traders');
  await app.pressButton('Save customer');
  await app.pressButton('Back');
  await expect(getRow(app, 'Meena Traders')).toContainText('Pending sync');
  await app.setOffline(false);
  await app.waitUntilSynced();

  expect(await readCustomer(business)).toMatchObject({
    name: 'Meena Traders',
    address: '12, North Veli Street',
  });
});

test('a refused change is rolled back and explained', async ({
  business,
  openApp,
}) => {
  const app = await openCustomers(openApp, business.head);
  await app.setOffline(true);
  await business.openDay();
  await business.addEntry();

  await openCustomerForm(app);
  await app.pressButton('Delete customer');
  await app.pressButton('Delete customer');
  await expect(app.getText('No customers yet — add one')).toBeVisible();
  await app.setOffline(false);

  await expect(getRow(app, 'Meena Stores')).toContainText('Change not saved');
  await getRow(app, 'Meena Stores').click();
  await expect(app.getText('Only the owner can do this.')).toBeVisible();
});

test('deleting a customer names the balance first', async ({
  business,
  openApp,
}) => {
  const app = await openCustomers(openApp, business.owner);
  await openCustomerForm(app);

  await app.pressButton('Delete customer');
  await expect(app.page.getByRole('dialog')).toContainText(
    '₹5,000.00 is still outstanding',
  );
  await app.pressButton('Delete customer');

  await expect
    .poll(() => business.getLoan())
    .toMatchObject({deletedAt: expect.any(String)});
});

test("a customer's photo reaches the server", async ({business, openApp}) => {
  const app = await openCustomers(openApp, business.head);
  await openCustomerForm(app);

  await app.pressButton('Take photo');
  await expect(app.getText('Photo added')).toBeVisible();
  await app.pressButton('Save customer');

  await expect(async () => {
    const {photoKey} = await readCustomer(business);
    await business.owner.get(`/media/${photoKey}`).expect(200);
  }).toPass();
});

test('a pin is taken from the current position', async ({
  business,
  openApp,
}) => {
  const app = await openCustomers(openApp, business.head);
  await openCustomerForm(app);

  await app.pressButton('Use where I am now');
  await expect(app.getText('Location set')).toBeVisible();
  await app.pressButton('Save customer');

  await expect
    .poll(() => readCustomer(business))
    .toMatchObject({lat: 9.9252, lng: 78.1198});
});

test('with location blocked, a pin is set on the map', async ({
  business,
  openApp,
}) => {
  const app = await openCustomers(openApp, business.head, {
    device: {permissionStatuses: {location: 'blocked'}},
  });
  await openCustomerForm(app);
  await app.pressButton('Use where I am now');
  await expect(app.getButton('Open settings')).toBeVisible();

  await app.pressButton('Choose on the map');
  await app.page.getByRole('dialog').getByTestId('map').click();
  await app.pressButton('Use this location');
  await app.pressButton('Save customer');

  await expect
    .poll(() => readCustomer(business))
    .toMatchObject({lat: expect.any(Number), lng: expect.any(Number)});
});

test('the form warns of a likely duplicate', async ({business, openApp}) => {
  const app = await openCustomers(openApp, business.head);

  await app.pressButton('Add customer');
  await app.fillField('Name', 'meena  stores');

  await expect(
    app.getText('Meena Stores is already on this line.'),
  ).toBeVisible();
});

test('a half-filled form survives a restart', async ({business, openApp}) => {
  const app = await openCustomers(openApp, business.head);
  await app.pressButton('Add customer');
  await app.fillField('Name', 'Raja Tea Stall');

  await app.page.reload();
  await app.openTab('Customers');
  await app.pressButton('Add customer');

  await expect(app.getField('Name')).toHaveValue('Raja Tea Stall');
});

test('the call button opens the dialer', async ({business, openApp}) => {
  const {name, phone} = await business.addCustomer({
    name: 'Raja',
    phone: '+919840012345',
  });
  const app = await openCustomers(openApp, business.head);

  await getRow(app, name).click();
  await app.pressButton('Call Raja');

  await expect
    .poll(async () => (await app.readDevice()).sharedItems)
    .toEqual([{kind: 'dialer', phone}]);
});

test("the Statement link lists the customer's entries", async ({
  business,
  openApp,
}) => {
  await business.openDay();
  await business.addEntry();
  const app = await openCustomers(openApp, business.head);
  await getRow(app, 'Meena Stores').click();

  await app.pressButton('Statement');

  await expect(
    app.getText(app.t('reports.statement.balance', {amount: '₹4,500.00'})),
  ).toBeVisible();
});

test('the Import button opens the import', async ({business, openApp}) => {
  const app = await openCustomers(openApp, business.head);

  await app.pressButton('Import from Excel');

  await expect(app.getByRole('heading', 'Import from Excel')).toBeVisible();
});
