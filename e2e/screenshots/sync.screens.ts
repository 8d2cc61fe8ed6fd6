import {pickAgent, publishChanges} from '../support/assign';
import {openVisit} from '../support/collection';
import {
  addExpense,
  openDaySection,
  openSyncScreen,
  refuseRequests,
  submitRefusedClose,
} from '../support/day';
import {captureScreen, expect, test} from './support/fixtures';

test('an agent’s records', async ({business, openApp}) => {
  await business.openDay();
  const app = await openApp(business.agent.staff.phone);
  const {t} = app;
  await openSyncScreen(app);
  await captureScreen(app, 'synced');

  await app.pressButton(t('common.back'));
  await app.setOffline(true);
  await openDaySection(app, 'expenses');
  await addExpense(app, '200', {hasPhoto: true});
  await openVisit(app);
  await app.pressButton(t('visit.save.cash', {amount: '₹500.00'}));
  await app.pressButton(t('common.back'));
  await app.page.reload();
  await openSyncScreen(app);
  await captureScreen(app, 'pending-offline');

  await refuseRequests(app, '**/expenses/*');
  await refuseRequests(app, '**/media', 'invalid_image');
  await app.setOffline(false);
  await expect(app.getButton(t('common.retry'))).toHaveCount(2);
  await captureScreen(app, 'failed');
});

test('a refused close', async ({business, openApp}) => {
  await business.openDay();
  const app = await openApp(business.agent.staff.phone);
  await submitRefusedClose(app);
  await captureScreen(app, 'close-refused');
  await app.openTab(app.t('tabs.today'));
  await captureScreen(app, 'close-refused-today');
  await openSyncScreen(app);
  await captureScreen(app, 'close-refused-item');
});

test('a refused command', async ({business, openApp}) => {
  const {staff} = await business.addStaff('agent', 'Anbu');
  const app = await openApp(business.owner.staff.phone);
  await app.openTab(app.t('tabs.assign'));
  await pickAgent(app, 'Market line', staff.name);
  await business.owner.patch(`/staff/${staff.id}`, {active: false});
  await publishChanges(app);
  await app.pressButton(app.t('assign.showCause'));
  await captureScreen(app, 'not-saved');
  await app.pressButton(app.t('sync.discard'));
  await captureScreen(app, 'discard');
});
