import {buildAssignmentId} from '@dinavaravu/domain';
import {indexById} from '../../utils/records';
import {buildPlan, copyChoices, mergeChoices} from './plan';
import {buildAssignRows, findAgentIdAtIndex} from './rows';

const THURSDAY = '2027-01-07';
const FRIDAY = '2027-01-08';
const STAFF = [
  {id: 'anbu', active: true},
  {id: 'priya', active: true},
  {id: 'deactivated', active: false},
];
const staffById = indexById(STAFF);

/** Builds the plan of one line. `agentId` is its published assignment, if any. */
function createPlan({
  line,
  agentId,
  choices,
  date = FRIDAY,
  holidayDates = [],
} = {}) {
  const assignments =
    agentId === undefined
      ? []
      : [{id: buildAssignmentId(date, 'market'), agentId}];
  const sources = {
    lines: [
      {id: 'market', defaultAgentId: null, collectionWeekdays: [], ...line},
    ],
    staffById,
    assignmentsById: indexById(assignments),
    calendar: {closedWeekdays: [], holidayDates},
    today: FRIDAY,
  };
  return buildPlan(sources, date, choices);
}

const listRowKeys = plan => buildAssignRows(plan, STAFF).map(row => row.key);

describe('buildPlan', () => {
  test.each([
    [
      'marks a default agent',
      {line: {defaultAgentId: 'anbu'}},
      {agentId: 'anbu', isDefault: true},
    ],
    [
      'counts the line of a deactivated agent as unassigned',
      {agentId: 'deactivated'},
      {agentId: null, isChanged: false},
    ],
    [
      'keeps a deactivated agent on a past date',
      {agentId: 'deactivated', date: THURSDAY},
      {agentId: 'deactivated'},
    ],
    [
      'applies a choice of nobody',
      {agentId: 'anbu', choices: {market: null}},
      {agentId: null, isChanged: true},
    ],
    [
      'ignores the choice of an agent who was deactivated since',
      {agentId: 'anbu', choices: {market: 'deactivated'}},
      {agentId: 'anbu', isChanged: false},
    ],
    [
      'schedules no line on a holiday',
      {holidayDates: [FRIDAY]},
      {isScheduled: false},
    ],
  ])('%s', (_title, options, expected) => {
    expect(createPlan(options)).toMatchObject([expected]);
  });
});

test('mergeChoices drops a choice that restores the published agent', () => {
  const plan = createPlan({agentId: 'anbu', choices: {market: 'priya'}});
  expect(mergeChoices(plan, {market: 'anbu'})).toEqual({});
});

describe('copyChoices', () => {
  test.each([
    ['copies an active agent', {}, 'priya', {market: 'priya'}],
    ['skips a deactivated agent', {}, 'deactivated', {}],
    ['unassigns no line', {agentId: 'anbu'}, null, {}],
    [
      'skips a line that is not collected on the weekday',
      {line: {collectionWeekdays: [4]}},
      'priya',
      {},
    ],
  ])('%s', (_title, options, sourceAgentId, expected) => {
    const sourcePlan = createPlan({agentId: sourceAgentId, date: THURSDAY});
    expect(copyChoices(createPlan(options), sourcePlan, staffById)).toEqual(
      expected,
    );
  });
});

describe('buildAssignRows', () => {
  test('lists an unassigned line first', () => {
    expect(listRowKeys(createPlan())).toEqual([
      'unassigned',
      'market',
      'anbu',
      'priya',
    ]);
  });

  test('lists a line that is not collected on the weekday last', () => {
    expect(listRowKeys(createPlan({line: {collectionWeekdays: [1]}}))).toEqual([
      'unassigned',
      'anbu',
      'priya',
      'unscheduled',
      'market',
    ]);
  });
});

test('findAgentIdAtIndex finds no agent above the first heading', () => {
  expect(
    findAgentIdAtIndex(buildAssignRows(createPlan(), STAFF), 0),
  ).toBeNull();
});
