import {expect, test} from 'vitest';
import {deactivateStaff} from '../support/businessEvents';
import {SKIP, UPI_PAYMENT, WHOLE_BALANCE} from '../support/entryValues';
import {createOpenDay} from '../support/openDay';
import {getBody, pullChanges} from '../support/responses';
import {DAY_MS, TODAY} from '../support/testServer';

/** Polls once, so that each test also shows that its change invalidates the cached figures. */
async function createPolledDay() {
  const fixture = await createOpenDay();
  const getDashboard = () => getBody(fixture.head.get('/dashboard'));
  const getAgent = async (client = fixture.agent) =>
    (await getDashboard()).agents.find(
      ({agentId}) => agentId === client.staff.id,
    );
  await getDashboard();
  return {...fixture, getDashboard, getAgent};
}

test('lists only the staff who have a line or a day', async () => {
  const {agent, getDashboard} = await createPolledDay();

  expect((await getDashboard()).agents).toMatchObject([
    {
      agentId: agent.staff.id,
      dayStatus: 'open',
      targetAmount: 50_000,
      customerCount: 1,
      visitedCount: 0,
    },
  ]);
});

test('totals the payments by method', async () => {
  const {addEntry, getDashboard} = await createPolledDay();
  await addEntry({kind: 'partial', amount: 20_050});
  await addEntry(UPI_PAYMENT);

  expect(await getDashboard()).toMatchObject({
    cashCollected: 20_050,
    upiCollected: 50_000,
    visitedCount: 1,
  });
});

test('a loan that closes today stays in the target', async () => {
  const {addEntry, getAgent} = await createPolledDay();
  await addEntry(WHOLE_BALANCE);

  expect(await getAgent()).toMatchObject({
    targetAmount: 50_000,
    customerCount: 1,
  });
});

test('a loan that closed yesterday is off the route', async () => {
  const {server, agent, line, addEntry, assignLine, getAgent} =
    await createPolledDay();
  await addEntry(WHOLE_BALANCE);
  server.advanceTime(DAY_MS);
  await assignLine(line.id, agent.staff.id);

  expect(await getAgent()).toMatchObject({
    dayStatus: 'not_opened',
    cashCollected: 0,
    customerCount: 0,
  });
});

test('a void returns its customer to pending', async () => {
  const {addEntry, voidEntry, getAgent} = await createPolledDay();
  const entry = await addEntry();
  await getAgent();

  await voidEntry(entry.id);

  expect(await getAgent()).toMatchObject({cashCollected: 0, visitedCount: 0});
});

test('a customer with two loans is pending until each has an entry', async () => {
  const {addEntry, addLoan, getAgent} = await createPolledDay();
  await addLoan();
  await addEntry();

  expect(await getAgent()).toMatchObject({
    targetAmount: 100_000,
    customerCount: 1,
    visitedCount: 0,
  });
});

test('a skip is a visit', async () => {
  const {addEntry, getAgent} = await createPolledDay();
  await addEntry(SKIP);

  expect(await getAgent()).toMatchObject({visitedCount: 1, skippedCount: 1});
});

test('a customer with nothing due is on the route but not in the target', async () => {
  const {addCustomer, addLoan, getAgent} = await createPolledDay();
  const customer = await addCustomer();
  await getAgent();

  await addLoan({customerId: customer.id, scheduleType: 'weekly'});

  expect(await getAgent()).toMatchObject({
    targetAmount: 50_000,
    customerCount: 2,
  });
});

test('a holiday has no target', async () => {
  const {owner, business, getAgent} = await createPolledDay();
  await owner
    .patch(`/businesses/${business.id}`, {holidayDates: [TODAY]})
    .expect(200);

  expect((await getAgent()).targetAmount).toBe(0);
});

test('a customer who moves to another line leaves the route', async () => {
  const {owner, customer, addLine, getAgent} = await createPolledDay();
  const line = await addLine({name: 'Temple line'});
  await owner.patch(`/customers/${customer.id}`, {lineId: line.id}).expect(200);

  expect((await getAgent()).customerCount).toBe(0);
});

test('an agent keeps the visited customers of a reassigned line', async () => {
  const {head, line, addEntry, assignLine, getAgent} = await createPolledDay();
  await addEntry();
  await assignLine(line.id, head.staff.id);

  expect(await getAgent()).toMatchObject({customerCount: 1, visitedCount: 1});
});

test('a voided entry keeps its customer on the route of a reassigned line', async () => {
  const {head, line, addEntry, voidEntry, assignLine, getAgent} =
    await createPolledDay();
  await voidEntry((await addEntry()).id);
  await assignLine(line.id, head.staff.id);

  expect(await getAgent()).toMatchObject({customerCount: 1, visitedCount: 0});
});

test("an entry on another agent's line is its author's cash and the holder's visit", async () => {
  const {head, openDay, addEntry, getAgent} = await createPolledDay();
  await openDay({}, head);
  await getAgent();

  await addEntry({}, head);

  expect(await getAgent(head)).toMatchObject({
    cashCollected: 50_000,
    customerCount: 0,
  });
  expect(await getAgent()).toMatchObject({cashCollected: 0, visitedCount: 1});
});

test('the business total counts a reassigned line once', async () => {
  const {head, line, addEntry, assignLine, getDashboard} =
    await createPolledDay();
  await addEntry();
  await assignLine(line.id, head.staff.id);

  expect(await getDashboard()).toMatchObject({
    targetAmount: 50_000,
    customerCount: 1,
    visitedCount: 1,
  });
});

test("a deactivated agent's collections still count", async () => {
  const fixture = await createPolledDay();
  await fixture.addEntry();
  await deactivateStaff(fixture, fixture.agent);

  expect((await fixture.getDashboard()).cashCollected).toBe(50_000);
});

test('a rejected close has the status rejected', async () => {
  const {submitDay, reviewDay, getAgent} = await createPolledDay();
  await submitDay();
  await reviewDay('rejected');

  expect((await getAgent()).dayStatus).toBe('rejected');
});

test('counts the entries without a location', async () => {
  const {addEntry, getAgent} = await createPolledDay();
  await addEntry();
  await addEntry({lat: null, lng: null});

  expect((await getAgent()).noLocationCount).toBe(1);
});

test('the last position is the one recorded last, not received last', async () => {
  const {addEntry, getAgent} = await createPolledDay();
  await addEntry({lat: 9.93, recordedAt: `${TODAY}T03:50:00.000Z`});
  await addEntry({lat: 9.91, recordedAt: `${TODAY}T03:40:00.000Z`});
  await addEntry({lat: null, lng: null});

  expect((await getAgent()).lastPosition).toMatchObject({
    lat: 9.93,
    customerName: 'Meena Stores',
  });
});

test("the last position has its customer's new name", async () => {
  const {head, customer, addEntry, getAgent} = await createPolledDay();
  await addEntry();
  await getAgent();
  await head.patch(`/customers/${customer.id}`, {name: 'Meena'}).expect(200);

  expect((await getAgent()).lastPosition.customerName).toBe('Meena');
});

test('shows a sync that changed nothing', async () => {
  const {server, agent, getAgent} = await createPolledDay();
  await pullChanges(agent);

  expect((await getAgent()).lastSyncedAt).toBe(server.getTimestamp());
});

test("leaves out another business's entries", async () => {
  const {server, getDashboard} = await createPolledDay();
  const other = await createOpenDay(server);
  await other.addEntry({isMockLocation: true});
  await other.owner.get('/dashboard').expect(200);

  expect(await getDashboard()).toMatchObject({
    cashCollected: 0,
    flaggedCount: 0,
  });
});
