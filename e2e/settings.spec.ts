import {deactivateStaff} from '../server/test/support/businessEvents';
import {getBody} from '../server/test/support/responses';
import {expect, test} from './support/fixtures';
import {openSetting, pressRow} from './support/settings';

const readBusiness = ({owner, business}) =>
  getBody(owner.get(`/businesses/${business.id}`));

const readAgent = ({owner, agent}) =>
  getBody(owner.get(`/staff/${agent.staff.id}`));

test('a head has neither staff nor subscription controls', async ({
  business,
  openApp,
}) => {
  const app = await openApp(business.head.staff.phone);

  await app.openTab('Settings');

  await expect(app.getButton('Sign out')).toBeVisible();
  await expect(
    app.getText(/^(Staff|Subscription|Delete business)$/),
  ).toHaveCount(0);
});

test('a language chosen offline reaches the server on reconnect', async ({
  business,
  openApp,
}) => {
  const app = await openApp(business.agent.staff.phone);
  await app.setOffline(true);
  await openSetting(app, 'Language');
  await app.chooseOption('தமிழ்');

  await app.setOffline(false);

  await expect.poll(() => readAgent(business)).toMatchObject({lang: 'ta'});
});

test('business details survive a failed save and are saved on retry', async ({
  business,
  openApp,
}) => {
  const app = await openApp(business.owner.staff.phone);
  await openSetting(app, 'Business');
  await app.fillField('Receipt prefix', 'lkf');
  await app.getByRole('switch', 'Add Tamil to English receipts').click();
  await app.setOffline(true);
  await app.pressButton('Save changes');
  await expect(app.getText(app.t('errors.network_error'))).toBeVisible();

  await app.setOffline(false);
  await app.pressButton('Save changes');

  await expect(app.getText('Sri Lakshmi Finance · LKF')).toBeVisible();
  expect(await readBusiness(business)).toMatchObject({
    hasBilingualReceipts: false,
  });
});

test('an owner invites a head and tells them on WhatsApp', async ({
  server,
  business,
  openApp,
}) => {
  const app = await openApp(business.owner.staff.phone);
  await openSetting(app, 'Staff');
  await app.pressButton('Invite staff');
  await app.fillField('Name', 'Kavitha');
  await app.fillField('Mobile number', '098400-12345');
  await app.chooseOption(/^Collection head/);

  await app.pressButton('Add to staff');
  await app.pressButton('Send by WhatsApp');

  await expect(app.getText('4 active')).toBeVisible();
  await expect
    .poll(async () => (await app.readDevice()).sharedItems)
    .toEqual([
      {
        kind: 'whatsApp',
        phone: '+919840012345',
        message: expect.stringContaining('Sri Lakshmi Finance'),
      },
    ]);
  expect((await server.signIn('+919840012345')).staff).toMatchObject({
    name: 'Kavitha',
    role: 'head',
  });
});

test('a number that is already on the staff is refused beside its field', async ({
  business,
  openApp,
}) => {
  const app = await openApp(business.owner.staff.phone);
  await openSetting(app, 'Staff');
  await pressRow(app, 'Test agent');

  await app.fillField('Mobile number', business.head.staff.phone);
  await app.pressButton('Save changes');

  await expect(app.getText(app.t('errors.phone_in_use'))).toBeVisible();
});

test('an owner deactivates an agent who holds a line', async ({
  business,
  openApp,
}) => {
  const app = await openApp(business.owner.staff.phone);
  await openSetting(app, 'Staff');
  await pressRow(app, 'Test agent');
  await pressRow(app, 'Deactivate');
  await expect(app.getText('Give this line to another agent')).toBeVisible();

  await app.pressButton('Deactivate');

  await expect(app.getText('2 active')).toBeVisible();
});

test('an owner reactivates an agent', async ({business, openApp}) => {
  await deactivateStaff(business, business.agent);
  const app = await openApp(business.owner.staff.phone);
  await openSetting(app, 'Staff');

  await pressRow(app, 'Test agent');
  await app.pressButton('Reactivate');

  await expect(app.getText('3 active')).toBeVisible();
});

test('a closed weekday can be applied to running loans', async ({
  business,
  openApp,
}) => {
  const app = await openApp(business.owner.staff.phone);
  await openSetting(app, 'Holidays');

  await app.getByRole('checkbox', 'Sunday').click();
  await app.getByRole('switch', 'Apply to 1 running loan too').click();
  await app.pressButton('Save changes');

  await expect
    .poll(() => business.getLoan())
    .toMatchObject({closedWeekdays: [0]});
});

test('an owner adds holiday dates', async ({business, openApp}) => {
  const app = await openApp(business.owner.staff.phone);
  await openSetting(app, 'Holidays');

  for (const dayOfMonth of ['26', '15']) {
    await app.pressButton('Add date');
    await app.getText(dayOfMonth).click();
  }
  await app.pressButton('Save changes');

  await expect
    .poll(() => readBusiness(business))
    .toMatchObject({holidayDates: ['2027-01-15', '2027-01-26']});
});

test('the activity log says who changed what', async ({business, openApp}) => {
  await business.head.patch(`/loan-accounts/${business.loan.id}`, {
    instalmentAmount: 25_000,
  });
  const app = await openApp(business.owner.staff.phone);

  await openSetting(app, 'Activity log');

  await expect(app.getText('Edited the loan of Meena Stores')).toBeVisible();
  await expect(app.getText(/^By Test head/)).toBeVisible();
  await expect(
    app.getByRole('group', 'Instalment: from ₹500.00 to ₹250.00'),
  ).toBeVisible();
});

test('the activity log loads older events while scrolling', async ({
  business,
  openApp,
}) => {
  for (let index = 0; index < 50; index += 1) {
    await business.addCustomer();
  }
  const app = await openApp(business.owner.staff.phone);
  await openSetting(app, 'Activity log');

  await expect
    .poll(async () => {
      await app.page.mouse.wheel(0, 10_000);
      return app.getText('Created the business').count();
    })
    .toBe(1);
});
