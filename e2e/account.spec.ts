import {deactivateStaff} from '../server/test/support/businessEvents';
import {listTablesContaining} from '../server/test/support/databaseSearch';
import {listEntries, startVisit, waitForEntries} from './support/collection';
import {expect, test} from './support/fixtures';
import {
  collectOffline,
  leaveReceipt,
  openSetting,
  signOut,
} from './support/settings';

const NEW_PHONE = '+919000000099';
const DELETION_NOTICE = 'This business will be erased after 7 Feb 2027';

const requestDeletion = ({owner}) =>
  owner
    .put('/business-deletion', {businessName: 'Sri Lakshmi Finance'})
    .expect(200);

test('the privacy notice opens offline, before sign-in', async ({openApp}) => {
  const app = await openApp();
  await app.chooseLanguage();
  await app.setOffline(true);

  await app.pressButton('Privacy notice');

  await expect(app.getByRole('heading', 'Who can see it')).toBeVisible();
});

test('sign-out warns that unsent records stay on the phone', async ({
  business,
  openApp,
}) => {
  const app = await collectOffline(business, openApp);

  await openSetting(app, 'Sign out');

  await expect(app.getText(app.t('settings.unsentKept'))).toBeVisible();
});

test('a deactivated agent is signed out after their outbox is sent', async ({
  business,
  openApp,
}) => {
  const app = await collectOffline(business, openApp);
  await deactivateStaff(business, business.agent);

  await app.setOffline(false);

  await expect(
    app.getText(app.t('auth.signOutCause.deactivated')),
  ).toBeVisible();
  expect(await listEntries(business)).toMatchObject([{amount: 50_000}]);
});

test('a deactivated agent who signed out sends their records by signing in', async ({
  business,
  openApp,
}) => {
  const app = await collectOffline(business, openApp);
  await signOut(app);
  await deactivateStaff(business, business.agent);
  await app.setOffline(false);
  await app.page.route('**/entries', route => route.abort());

  await app.submitCode(business.agent.staff.phone);
  await expect(
    app.getText(app.t('auth.outboxFlush.interrupted')),
  ).toBeVisible();
  await app.page.unroute('**/entries');
  await app.pressButton('Retry');

  await expect(app.getText(app.t('auth.deactivatedHint'))).toBeVisible();
  await waitForEntries(business, [{amount: 50_000}]);
});

test('two agents use one phone and share no route, photo or outbox', async ({
  server,
  business,
  openApp,
}) => {
  const secondAgent = await business.addStaff('agent', 'Priya');
  const listUploaders = () =>
    server.db.$client.prepare('select uploaded_by from media').pluck().all();
  const app = await startVisit(business, openApp);
  await app.setOffline(true);
  await app.chooseOption('UPI');
  await app.fillField('UPI reference', '700812345678');
  await app.pressButton('Take photo');
  await expect(app.getText('Photo added')).toBeVisible();
  await app.pressButton('Save ₹500.00 UPI');
  await leaveReceipt(app);
  await signOut(app);
  await app.setOffline(false);

  await app.signIn(secondAgent.staff.phone);
  await app.waitUntilSynced();
  await app.openTab('Route');
  await expect(app.getText('No lines assigned today').last()).toBeVisible();
  await expect(app.getText('Meena Stores')).toHaveCount(0);
  expect([await listEntries(business), listUploaders()]).toEqual([[], []]);

  await signOut(app);
  await app.signIn(business.agent.staff.phone);
  await waitForEntries(business, [
    {agentId: business.agent.staff.id, amount: 50_000},
  ]);
  await expect.poll(listUploaders).toEqual([business.agent.staff.id]);
});

test('account deletion waits for unsent records, which the business keeps', async ({
  server,
  business,
  openApp,
}) => {
  const app = await collectOffline(business, openApp);
  await openSetting(app, 'Delete my account');
  await expect(app.getButton('Delete my account')).toBeDisabled();

  await app.setOffline(false);
  await app.pressButton('Delete my account');
  await app.pressButton('Delete');

  await expect(app.getField('Mobile number')).toBeVisible();
  expect(listTablesContaining(server, business.agent.staff.phone)).toEqual([]);
  expect(await listEntries(business)).toMatchObject([{amount: 50_000}]);
});

test('a person without a business deletes their number', async ({
  server,
  openApp,
}) => {
  const app = await openApp();
  await app.chooseLanguage();
  await app.submitCode(NEW_PHONE);

  await app.pressButton('Delete my account');
  await app.pressButton('Delete');

  await expect(app.getField('Mobile number')).toBeEmpty();
  expect(listTablesContaining(server, NEW_PHONE)).toEqual([]);
});

test('an owner deletes the business by typing its name', async ({
  business,
  openApp,
}) => {
  const app = await openApp(business.owner.staff.phone);
  await openSetting(app, 'Delete business');
  await app.fillField(app.t('account.typeName'), 'sri lakshmi finance');

  await app.pressButton('Delete business');

  await expect(app.getText(DELETION_NOTICE)).toBeVisible();
});

test('an owner undoes the deletion of the business', async ({
  business,
  openApp,
}) => {
  await requestDeletion(business);
  const app = await openApp(business.owner.staff.phone);
  await openSetting(app, 'Delete business');

  await app.pressButton('Undo deletion');

  await expect(app.getButton('Sign out')).toBeVisible();
  await expect(app.getText(DELETION_NOTICE)).toHaveCount(0);
});

test('an entry recorded before the business was deleted still syncs', async ({
  business,
  openApp,
}) => {
  const app = await collectOffline(business, openApp);
  await requestDeletion(business);

  await app.setOffline(false);

  await waitForEntries(business, [{amount: 50_000}]);
  await expect(
    app.getText(app.t('account.pendingStaffMessage')).last(),
  ).toBeVisible();
});
