import {DAY_MS, TODAY} from '../server/test/support/loopbackServer';
import {pickAgent, publishChanges} from './support/assign';
import {addBorrowers} from './support/collection';
import {getRow, openSyncScreen} from './support/day';
import {dragBelow} from './support/drag';
import {expect, test} from './support/fixtures';
import {scrollToRow} from './support/review';

async function listAssignments(business, date = TODAY) {
  const {body} = await business.owner.get(`/assignments/${date}`).expect(200);
  return body.assignments;
}

async function openAssign(openApp, business) {
  const app = await openApp(business.head.staff.phone);
  await app.openTab('Assign');
  return app;
}

test('a line dragged under an agent is assigned to them', async ({
  business,
  openApp,
}) => {
  const app = await openAssign(openApp, business);
  const heading = app.getByRole('group', 'Test head');
  const handle = app.page.getByLabel('Drag Market line to an agent');

  await dragBelow(app, handle, heading);
  await publishChanges(app);

  await expect
    .poll(() => listAssignments(business))
    .toMatchObject([{agentId: business.head.staff.id}]);
});

test('publishing offline sends only the changed line on reconnect', async ({
  business,
  openApp,
}) => {
  await business.addLine({
    name: 'Temple line',
    defaultAgentId: business.agent.staff.id,
  });
  const app = await openAssign(openApp, business);
  await app.setOffline(true);

  await app.chooseOption('Sat 9');
  await pickAgent(app, 'Market line', 'Lakshmi');
  await publishChanges(app);
  await expect(app.getText(app.t('assign.publishPending'))).toBeVisible();
  await app.setOffline(false);

  await expect
    .poll(() => listAssignments(business, '2027-01-09'))
    .toMatchObject([
      {lineId: business.line.id, agentId: business.owner.staff.id},
    ]);
});

test('a line can be unassigned', async ({business, openApp}) => {
  const app = await openAssign(openApp, business);

  await getRow(app, 'Market line').click();
  await app.pressButton('Leave unassigned');
  await publishChanges(app);

  await expect
    .poll(() => listAssignments(business))
    .toMatchObject([{agentId: null}]);
});

test('the assignments of yesterday can be copied', async ({
  server,
  business,
  openApp,
}) => {
  server.advanceTime(DAY_MS);
  const app = await openAssign(openApp, business);

  await app.pressButton('Copy an earlier day');
  await app.pressButton('Copy assignments');
  await publishChanges(app);

  await expect
    .poll(() => listAssignments(business, '2027-01-09'))
    .toMatchObject([{agentId: business.agent.staff.id}]);
});

test('an unpublished change survives a restart', async ({
  business,
  openApp,
}) => {
  const app = await openAssign(openApp, business);
  await pickAgent(app, 'Market line', 'Lakshmi');

  await app.page.reload();
  await app.openTab('Assign');

  await expect(getRow(app, 'Market line')).toContainText('Not published');
});

test('an agent whose started line is moved keeps the visited customers', async ({
  business,
  openApp,
}) => {
  await addBorrowers(business, 'Raja Tea Stall');
  await business.openDay();
  await business.addEntry();
  const agentApp = await openApp(business.agent.staff.phone);
  await agentApp.openTab('Route');
  await expect(getRow(agentApp, 'Raja Tea Stall')).toBeVisible();
  const headApp = await openAssign(openApp, business);

  await pickAgent(headApp, 'Market line', 'Lakshmi');
  await publishChanges(headApp);
  await expect(headApp.getText('Test agent · 1 of 2 visited')).toBeVisible();
  await headApp.pressButton('Move and publish');
  await expect
    .poll(() => listAssignments(business))
    .toMatchObject([{agentId: business.owner.staff.id}]);
  await openSyncScreen(agentApp);
  await agentApp.pressButton('Sync now');
  await agentApp.pressButton('Back');

  await expect(getRow(agentApp, 'Meena Stores')).toBeVisible();
  await expect(getRow(agentApp, 'Raja Tea Stall')).toBeHidden();
});

test('a line far down a long list can be assigned', async ({
  business,
  openApp,
}) => {
  for (let sortOrder = 1; sortOrder < 60; sortOrder += 1) {
    await business.addLine({name: `Line ${sortOrder}`, sortOrder});
  }
  const lastLine = await business.addLine({name: 'Last line', sortOrder: 60});
  const app = await openAssign(openApp, business);

  await scrollToRow(app, app.getText('Last line'));
  await pickAgent(app, 'Last line', 'Lakshmi');
  await publishChanges(app);

  await expect
    .poll(() => listAssignments(business))
    .toContainEqual(
      expect.objectContaining({
        lineId: lastLine.id,
        agentId: business.owner.staff.id,
      }),
    );
});

test('one entry for a customer with two loans starts the line but is no finished visit', async ({
  business,
  openApp,
}) => {
  await business.addLoan();
  await business.openDay();
  await business.addEntry();
  const app = await openAssign(openApp, business);

  await pickAgent(app, 'Market line', 'Lakshmi');
  await publishChanges(app);

  await expect(app.page.getByRole('dialog')).toContainText('0 of 1 visited');
});
