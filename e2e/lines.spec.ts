import {openCustomers, openLine} from './support/customers';
import {dragBelow} from './support/drag';
import {expect, test} from './support/fixtures';

async function listRouteNames({owner}) {
  const {customers} = (await owner.get('/sync')).body;
  return customers
    .sort((first, second) => first.routeOrder - second.routeOrder)
    .map(customer => customer.name);
}

test('a line takes a default agent and collection days', async ({
  business,
  openApp,
}) => {
  const {owner, head, agent, line} = business;
  const app = await openCustomers(openApp, head);
  await openLine(app);

  await app.pressButton('Default agent: Nobody');
  await app.page.getByRole('radio', {name: 'Test agent'}).click();
  await app.getByRole('checkbox', 'Monday').click();
  await app.pressButton('Save line');

  await expect
    .poll(async () => (await owner.get(`/lines/${line.id}`)).body)
    .toMatchObject({defaultAgentId: agent.staff.id, collectionWeekdays: [1]});
});

test('only a line without customers can be deleted', async ({
  business,
  openApp,
}) => {
  const {id} = await business.addLine({name: 'Temple line'});
  const app = await openCustomers(openApp, business.head);
  await openLine(app, 'Market line');
  await expect(app.getButton('Delete line')).toBeDisabled();
  await app.pressButton('Back');

  await openLine(app, 'Temple line');
  await app.pressButton('Delete line');
  await app.pressButton('Delete line');

  await expect
    .poll(async () => (await business.owner.get(`/lines/${id}`)).body.deletedAt)
    .toBeTruthy();
});

test('a new customer is inserted after a chosen one', async ({
  business,
  openApp,
}) => {
  await business.addCustomer({name: 'Raja'});
  const app = await openCustomers(openApp, business.head);

  await app.pressButton('Add customer');
  await app.fillField('Name', 'Selvi');
  await app.pressButton('Position in the route: At the end');
  await app.page.getByRole('radio', {name: 'After Meena Stores'}).click();
  await app.pressButton('Save and add loan');

  await expect
    .poll(() => listRouteNames(business))
    .toEqual(['Meena Stores', 'Selvi', 'Raja']);
});

test('dragging a customer changes the route order', async ({
  business,
  openApp,
}) => {
  await business.addCustomer({name: 'Raja'});
  await business.addCustomer({name: 'Selvi'});
  const app = await openCustomers(openApp, business.head);
  await openLine(app);
  await app.pressButton('Route order');
  const handles = app.page.getByTestId('drag-handle');

  await dragBelow(app, handles.first(), handles.last());

  await expect
    .poll(() => listRouteNames(business))
    .toEqual(['Raja', 'Selvi', 'Meena Stores']);
});

test('a customer moves between the sections of a long line', async ({
  business,
  openApp,
}) => {
  for (let number = 2; number <= 32; number += 1) {
    await business.addCustomer({name: `Shop ${number}`});
  }
  const app = await openCustomers(openApp, business.head);
  await openLine(app);
  await app.pressButton('Route order');

  await app.chooseOption('31–32');
  await app.pressButton('Move Shop 32');
  await app.chooseOption('At the start');

  await expect
    .poll(async () => (await listRouteNames(business)).slice(0, 2))
    .toEqual(['Shop 32', 'Meena Stores']);
});
