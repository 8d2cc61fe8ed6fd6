import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {deactivateStaff} from '../support/businessEvents';
import {expectError, getBody, pullChanges} from '../support/responses';
import {createTestBusiness} from '../support/testBusiness';
import {TODAY} from '../support/testServer';

const ASSIGNMENTS_PATH = `/assignments/${TODAY}`;
const FRIDAY = 5;
const TUESDAY = 2;

async function createDefaultAgent(collectionWeekdays) {
  const fixture = await createTestBusiness();
  const agent = await fixture.addStaff('agent');
  const line = await fixture.addLine({
    defaultAgentId: agent.staff.id,
    collectionWeekdays,
  });
  return {...fixture, agent, line};
}

test('only the named lines change', async () => {
  const {head, agent, line, addLine, assignLine} = await createTestBusiness();

  const {assignments} = await assignLine((await addLine()).id, head.staff.id);

  expect(assignments).toHaveLength(2);
  expect(assignments).toContainEqual(
    expect.objectContaining({lineId: line.id, agentId: agent.staff.id}),
  );
});

test('a null agent unassigns the line', async () => {
  const {agent, line, assignLine} = await createTestBusiness();

  await assignLine(line.id, null);

  expect((await pullChanges(agent)).lines).toEqual([]);
});

test('one unknown line cancels the whole request', async () => {
  const {head, agent, line} = await createTestBusiness();
  const assignments = [line.id, randomUUID()].map(lineId => ({
    lineId,
    agentId: null,
  }));

  await expectError(
    head.put(ASSIGNMENTS_PATH, {assignments}),
    404,
    'unknown_line',
  );

  expect((await getBody(head.get(ASSIGNMENTS_PATH))).assignments).toMatchObject(
    [{agentId: agent.staff.id}],
  );
});

test("another business's agent cannot be assigned", async () => {
  const {server, head, line} = await createTestBusiness();
  const other = await createTestBusiness(server);
  const assignments = [{lineId: line.id, agentId: other.agent.staff.id}];

  await expectError(
    head.put(ASSIGNMENTS_PATH, {assignments}),
    404,
    'unknown_staff',
  );
});

test('a deactivated agent cannot be assigned', async () => {
  const fixture = await createTestBusiness();
  await deactivateStaff(fixture, fixture.agent);
  const assignments = [
    {lineId: (await fixture.addLine()).id, agentId: fixture.agent.staff.id},
  ];

  await expectError(
    fixture.head.put(ASSIGNMENTS_PATH, {assignments}),
    409,
    'staff_inactive',
  );
});

test('an unchanged assignment is accepted after its agent was deactivated', async () => {
  const fixture = await createTestBusiness();
  await deactivateStaff(fixture, fixture.agent);
  const assignments = [
    {lineId: fixture.line.id, agentId: fixture.agent.staff.id},
  ];

  await fixture.head.put(ASSIGNMENTS_PATH, {assignments}).expect(200);
});

test('a default agent has the line on its collection weekdays', async () => {
  const {agent, line} = await createDefaultAgent([FRIDAY]);

  expect((await pullChanges(agent)).lines).toEqual([line]);
});

test('a default agent does not have the line on other weekdays', async () => {
  const {agent} = await createDefaultAgent([TUESDAY]);

  expect((await pullChanges(agent)).lines).toEqual([]);
});

test('an assignment overrides the default agent', async () => {
  const {agent, line, assignLine} = await createDefaultAgent([FRIDAY]);

  await assignLine(line.id, null);

  expect((await pullChanges(agent)).lines).toEqual([]);
});
