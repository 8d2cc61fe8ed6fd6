import {randomUUID} from 'node:crypto';
import {createBusinessFixture} from '../server/test/support/businessFixture';
import {expect, test} from './support/fixtures';

const NEW_PHONE = '+919000000099';

async function openSignIn(openApp) {
  const app = await openApp();
  await app.chooseLanguage();
  return app;
}

test('an agent lands on Today', async ({business, openApp}) => {
  const app = await openApp(business.agent.staff.phone);

  await expect(app.getByRole('tab', 'Today')).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('a head lands on the Dashboard', async ({business, openApp}) => {
  const app = await openApp(business.head.staff.phone);

  await expect(app.getByRole('tab', 'Dashboard')).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('a sign-in survives a restart while offline', async ({
  business,
  openApp,
}) => {
  const app = await openApp(business.agent.staff.phone);

  await app.setOffline(true);
  await app.page.reload();

  await expect(app.getByRole('tab', 'Route')).toBeVisible();
});

test('the phone field accepts a leading zero, spaces and dashes', async ({
  openApp,
}) => {
  const app = await openSignIn(openApp);

  await app.fillField('Mobile number', '090000 000-99');
  await app.pressButton('Send code');

  await expect(app.getText('Sent to +91 90000 00099')).toBeVisible();
});

test('a wrong code shows an error', async ({openApp}) => {
  const app = await openSignIn(openApp);

  await app.submitCode(NEW_PHONE, '000000');

  await expect(app.getText(/That code is wrong/)).toBeVisible();
});

test('a second code within a minute shows the time to wait', async ({
  server,
  openApp,
}) => {
  const app = await openSignIn(openApp);
  server.config.rateLimits.codeIntervalSeconds = 60;
  await server.anonymous.post('/auth/code', {phone: NEW_PHONE});

  await app.fillField('Mobile number', NEW_PHONE);
  await app.pressButton('Send code');

  await expect(app.getText(/Wait 1 minute/)).toBeVisible();
});

test('an unreachable server shows a retry message', async ({openApp}) => {
  const app = await openSignIn(openApp);
  await app.setOffline(true);

  await app.fillField('Mobile number', NEW_PHONE);
  await app.pressButton('Send code');

  await expect(app.getText(/Could not reach the server/)).toBeVisible();
});

test('a new owner creates a business with a suggested receipt prefix', async ({
  server,
  openApp,
}) => {
  const app = await openSignIn(openApp);
  await app.submitCode(NEW_PHONE);

  await app.fillField('Business name', 'Vel Murugan Finance');
  await app.fillField('Your name', 'Velu');
  await app.pressButton('Create business');

  await expect(app.getByRole('tab', 'Dashboard')).toBeVisible();
  const {body} = await (await server.signIn(NEW_PHONE)).get('/sync');
  expect(body.business).toMatchObject({
    name: 'Vel Murugan Finance',
    receiptPrefix: 'VMF',
  });
});

test('a number in two businesses chooses one', async ({
  server,
  business,
  openApp,
}) => {
  const {phone} = business.agent.staff;
  const other = await createBusinessFixture(server);
  await other.owner.patch(`/businesses/${other.business.id}`, {
    name: 'Second Finance',
  });
  await other.owner.put(`/staff/${randomUUID()}`, {
    name: 'Murugan',
    phone,
    role: 'head',
  });
  const app = await openSignIn(openApp);
  await app.submitCode(phone);

  await app.chooseOption('Second Finance');
  await app.pressButton('Continue');

  await expect(app.getByRole('tab', 'Dashboard')).toBeVisible();
});
