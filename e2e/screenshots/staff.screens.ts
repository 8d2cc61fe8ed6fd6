import {createPhone} from '../../server/test/support/businessFixture';
import {openSetting, pressRow} from '../support/settings';
import {captureScreen, expect, test} from './support/fixtures';

test('the first invitation', async ({server, openApp, language}) => {
  const phone = createPhone();
  const owner = await server.signIn(phone);
  await owner.post('/businesses', {
    name: 'Sri Lakshmi Finance',
    ownerName: 'Lakshmi',
    defaultLang: language,
  });
  const app = await openApp(phone);
  const {t} = app;
  await openSetting(app, t('staff.title'));
  await captureScreen(app, 'empty');
  await app.pressButton(t('staff.invite'));
  await app.pressButton(t('staff.submit.invite'));
  await captureScreen(app, 'invite-invalid');
  await app.fillField(t('staff.name'), 'Murugan K');
  await app.fillField(t('auth.phone'), '98400 12345');
  await app.pressButton(t('staff.submit.invite'));
  await expect(app.getButton(t('receipt.sendByWhatsApp'))).toBeVisible();
  await captureScreen(app, 'invitation');
});

test('editing, deactivation and reactivation', async ({business, openApp}) => {
  await business.addStaff('agent', 'மீனாட்சிசுந்தரம் வெங்கடசுப்பிரமணியன்');
  await (await business.addStaff('agent', 'Anbu R')).delete('/account');
  const app = await openApp(business.owner.staff.phone);
  const {t} = app;
  await openSetting(app, t('staff.title'));
  await captureScreen(app, 'list');
  await pressRow(app, 'Anbu R');
  await captureScreen(app, 'reactivate');
  await app.pressButton(t('common.back'));
  await pressRow(app, 'Test agent');
  await captureScreen(app, 'edit');
  await pressRow(app, t('staff.deactivate'));
  await captureScreen(app, 'deactivate');
});
