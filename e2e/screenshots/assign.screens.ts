import {TEST_PHONES} from '../../server/dev/testLogins';
import {DAY_MS} from '../../server/test/support/loopbackServer';
import {publishChanges} from '../support/assign';
import {getRow} from '../support/day';
import {captureScreen, expect, test} from './support/fixtures';

const chooseDateChip = (app, index) =>
  app
    .getByRole('radiogroup', app.t('assign.date'))
    .getByRole('radio')
    .nth(index)
    .click();

test.describe('the demo business', () => {
  test.use({hasDemoData: true});

  test('assigning lines', async ({openApp}) => {
    const app = await openApp(TEST_PHONES.head);
    const {t} = app;
    await app.openTab(t('tabs.assign'));
    await captureScreen(app, 'today');
    await getRow(app, t('assign.visited', {visitedCount: ''}))
      .first()
      .click();
    await captureScreen(app, 'pick-agent');
    await app.pressButton(t('assign.unassign'));
    await app.pressButton(t('assign.undo'));
    await captureScreen(app, 'undo');
    await app.pressButton(t('common.cancel'));
    await captureScreen(app, 'unpublished');

    await chooseDateChip(app, 0);
    await expect(app.getText(t('assign.defaultAgent')).first()).toBeVisible();
    await captureScreen(app, 'past');
    await chooseDateChip(app, 3);
    await captureScreen(app, 'sunday');
    await app.pressButton(t('common.chooseDate'));
    await captureScreen(app, 'calendar');
    await app.pressButton(t('common.close'));

    await chooseDateChip(app, 1);
    await app.setOffline(true);
    await app.pressButton(t('assign.copyTitle'));
    await app.pressButton(t('assign.copy'));
    await expect(app.getText(t('errors.network_error')).last()).toBeVisible();
    await captureScreen(app, 'copy-offline');
    await app.pressButton(t('common.close'));
    await publishChanges(app);
    await captureScreen(app, 'started-warning');
    await app.pressButton(t('assign.moveAnyway'));
    await expect(app.getText(t('assign.publishPending'))).toBeVisible();
    await captureScreen(app, 'published-offline');
  });
});

test('deactivated staff, then a lapse', async ({server, business, openApp}) => {
  await business.addLine({
    name: 'மீனாட்சி அம்மன் கோவில் கிழக்கு கோபுர லைன்',
    collectionWeekdays: [1],
  });
  for (const {staff} of [business.agent, business.head]) {
    await business.owner.patch(`/staff/${staff.id}`, {active: false});
  }
  const app = await openApp(business.owner.staff.phone);
  await app.openTab(app.t('tabs.assign'));
  await captureScreen(app, 'no-agents');

  server.advanceTime(40 * DAY_MS);
  await app.page.reload();
  await app.openTab(app.t('tabs.assign'));
  await expect(app.getButton(app.t('sync.renewSubscription'))).toBeVisible();
  await captureScreen(app, 'lapsed');
});

test('no lines', async ({business, openApp}) => {
  await business.owner.delete(`/customers/${business.customer.id}`).expect(200);
  await business.owner.delete(`/lines/${business.line.id}`).expect(200);
  const app = await openApp(business.owner.staff.phone);
  await app.openTab(app.t('tabs.assign'));
  await captureScreen(app, 'empty');
});
