import {randomUUID} from 'node:crypto';
import {createBusinessFixture} from '../../server/test/support/businessFixture';
import {captureScreen, expect, test} from './support/fixtures';

const NEW_PHONE = '+919000000099';

test('a new owner', async ({openApp}) => {
  const app = await openApp();
  const {t} = app;
  await expect(app.getByRole('radio', 'English')).toBeVisible();
  await captureScreen(app, 'language');

  await app.chooseLanguage();
  await app.pressButton(t('auth.sendCode'));
  await expect(app.getText(t('validation.phone_invalid'))).toBeVisible();
  await captureScreen(app, 'phone-invalid');

  await app.submitCode(NEW_PHONE, '482700');
  await expect(app.getText(t('errors.invalid_code'))).toBeVisible();
  await captureScreen(app, 'code-wrong');

  await app.pressButton(t('auth.changeNumber'));
  await app.submitCode(NEW_PHONE);
  await app.fillField(t('auth.businessName'), 'Sri Lakshmi Finance');
  await app.pressButton(t('auth.createBusiness'));
  await expect(app.getText(t('validation.name_required'))).toBeVisible();
  await captureScreen(app, 'create-business-invalid');
});

test('a number in two businesses', async ({server, business, openApp}) => {
  const {phone} = business.agent.staff;
  const other = await createBusinessFixture(server);
  await other.owner.patch(`/businesses/${other.business.id}`, {
    name: 'அருள்மிகு மீனாட்சி சுந்தரேஸ்வரர் பைனான்ஸ்',
  });
  await other.owner.put(`/staff/${randomUUID()}`, {
    name: 'Murugan',
    phone,
    role: 'head',
  });
  const app = await openApp();
  const {t, page} = app;
  await app.chooseLanguage();
  await app.submitCode(phone);
  await expect(app.getText(t('auth.chooseBusinessSubtitle'))).toBeVisible();
  await captureScreen(app, 'choose-business');

  const firstPull = new Promise(resolve =>
    page.route('**/sync', resolve, {times: 1}),
  );
  await app.pressButton(t('common.continue'));
  const heldRoute = await firstPull;
  await captureScreen(app, 'first-sync-loading');

  await app.setOffline(true);
  await heldRoute.abort();
  await expect(app.getText(t('errors.network_error'))).toBeVisible();
  await captureScreen(app, 'first-sync-offline');
});
