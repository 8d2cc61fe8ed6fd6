import {expect, test} from 'vitest';
import {expectError, getBody, pullChanges} from '../support/responses';
import {dumpDatabase} from '../support/storage';
import {createTestBusiness} from '../support/testBusiness';

async function listRoute({agent}) {
  const {customers} = await pullChanges(agent);
  return customers.map(({routeOrder, name}) => `${routeOrder} ${name}`).sort();
}

test('a new customer goes to the end of the line', async () => {
  const fixture = await createTestBusiness();

  await fixture.addCustomer({name: 'செல்வி'});

  expect(await listRoute(fixture)).toEqual(['1 Meena Stores', '2 செல்வி']);
});

test('an occupied position moves the following customers down', async () => {
  const fixture = await createTestBusiness();
  await fixture.addCustomer({name: 'Selvi'});
  const last = await fixture.addCustomer({name: 'Kumar'});

  await fixture.head
    .patch(`/customers/${last.id}`, {routeOrder: 1})
    .expect(200);

  expect(await listRoute(fixture)).toEqual([
    '1 Kumar',
    '2 Meena Stores',
    '3 Selvi',
  ]);
});

test('a customer moved to another line goes to its end', async () => {
  const {head, customer, addLine, addCustomer} = await createTestBusiness();
  const {id: lineId} = await addLine();
  await addCustomer({lineId, routeOrder: 7});

  expect(
    await getBody(head.patch(`/customers/${customer.id}`, {lineId})),
  ).toMatchObject({lineId, routeOrder: 8});
});

test("a customer cannot be moved to another business's line", async () => {
  const {server, head, customer} = await createTestBusiness();
  const other = await createTestBusiness(server);

  await expectError(
    head.patch(`/customers/${customer.id}`, {lineId: other.line.id}),
    404,
    'unknown_line',
  );
});

test("two managers' edits of different fields both stand", async () => {
  const {owner, head, customer} = await createTestBusiness();
  await owner.patch(`/customers/${customer.id}`, {name: 'Meena'}).expect(200);

  expect(
    await getBody(
      head.patch(`/customers/${customer.id}`, {address: 'East Street'}),
    ),
  ).toMatchObject({name: 'Meena', address: 'East Street'});
});

test('null clears an optional field', async () => {
  const {head, addCustomer} = await createTestBusiness();
  const {id} = await addCustomer({phone: '+919876543210'});

  expect(
    (await getBody(head.patch(`/customers/${id}`, {phone: null}))).phone,
  ).toBeNull();
});

test('a latitude without a longitude is refused', async () => {
  const {head, customer} = await createTestBusiness();

  await expectError(
    head.patch(`/customers/${customer.id}`, {lat: 9.9}),
    400,
    'invalid_request',
  );
});

test('an agent can set a missing pin but not move it', async () => {
  const {agent, customer} = await createTestBusiness();
  const pinPath = `/customers/${customer.id}/pin`;
  await agent.put(pinPath, {lat: 9.9, lng: 78.1}).expect(200);

  expect(await getBody(agent.put(pinPath, {lat: 13, lng: 80}))).toMatchObject({
    lat: 9.9,
    lng: 78.1,
  });
});

test("deleting a customer deletes their loans and keeps the day's entries", async () => {
  const fixture = await createTestBusiness();
  await fixture.openDay();
  await fixture.addEntry({amount: 50_000});

  await fixture.owner.delete(`/customers/${fixture.customer.id}`).expect(200);

  expect((await fixture.getLoan()).deletedAt).not.toBeNull();
  expect((await fixture.getSession()).cashCollected).toBe(50_000);
});

test('a head deletes nothing when one loan of the customer needs the owner', async () => {
  const fixture = await createTestBusiness();
  await fixture.openDay();
  await fixture.addEntry({loanAccountId: (await fixture.addLoan()).id});
  const rowsBefore = dumpDatabase(fixture.server);

  await expectError(
    fixture.head.delete(`/customers/${fixture.customer.id}`),
    403,
    'owner_required',
  );

  expect(dumpDatabase(fixture.server)).toEqual(rowsBefore);
});
