import {replaceCache} from '../../store/cacheSlice';
import {createStore} from '../../store/createStore';
import {setItems} from '../../store/outboxSlice';
import {updateSyncStatus} from '../../store/syncSlice';
import {selectReceipt} from '../receipts/selectReceipt';
import {isRouteStop, listRouteItems} from './routeFilters';
import {
  selectNextStop,
  selectRoute,
  selectSyncStatesByCustomerId,
} from './routeSelectors';

const TODAY = '2027-01-08';
const REASSIGNED = [{id: `${TODAY}_market`, agentId: 'other'}];

const buildLoan = (id, changes) => ({
  id,
  customerId: id,
  scheduleType: 'daily',
  startDate: '2027-01-07',
  closedWeekdays: [],
  instalmentAmount: 500,
  totalPayable: 5000,
  outstanding: 5000,
  paidAmount: 0,
  status: 'active',
  recentEntries: [],
  ...changes,
});

/** The route is a, b, c. Each customer has one loan with the same id, changed by `loans[id]`. */
function createRoute({loans = {}, ...cache} = {}) {
  const store = createStore({});
  store.dispatch(updateSyncStatus({staffId: 'agent', businessDate: TODAY}));
  store.dispatch(
    replaceCache({
      inclusion: {lastSequence: 0, exceptSequences: []},
      business: {holidayDates: [], closedWeekdays: []},
      staff: [{id: 'agent', name: 'Murugan'}],
      lines: [
        {id: 'temple', sortOrder: 2, defaultAgentId: 'agent'},
        {id: 'market', sortOrder: 1, defaultAgentId: 'agent'},
      ].map(line => ({...line, collectionWeekdays: []})),
      customers: [
        {id: 'c', lineId: 'temple', routeOrder: 1},
        {id: 'b', lineId: 'market', routeOrder: 2},
        {id: 'a', lineId: 'market', routeOrder: 1},
      ],
      loanAccounts: Object.entries({a: {}, b: {}, c: {}, ...loans}).map(
        ([id, changes]) => buildLoan(id, changes),
      ),
      assignments: [],
      entries: [],
      ...cache,
    }),
  );

  function addItem(entityType, entityId, payload) {
    const sequence = store.getState().outbox.lastSequence + 1;
    store.dispatch(
      setItems([
        {
          entityType,
          entityId: entityId ?? `entry${sequence}`,
          payload,
          sequence,
          syncState: 'pending',
        },
      ]),
    );
    return `entry${sequence}`;
  }
  const getRoute = () => selectRoute(store.getState());

  return {
    getRoute,
    getState: store.getState,
    getNextId: () => selectNextStop(store.getState())?.customer.id,
    listIds: (filter = 'all', query = '') =>
      listRouteItems(getRoute(), filter, query)
        .filter(isRouteStop)
        .map(stop => stop.customer.id),
    addEntry: (loanAccountId, changes) =>
      addItem('entry', null, {
        loanAccountId,
        daySessionId: `agent_${TODAY}`,
        recordedAt: TODAY,
        kind: 'full',
        amount: 500,
        ...changes,
      }),
    voidEntry: id => addItem('void', id, {voidedAt: TODAY}),
  };
}

test('stops are ordered by line and then by routeOrder', () => {
  expect(createRoute().listIds()).toEqual(['a', 'b', 'c']);
});

test('a line that is assigned only tomorrow is hidden', () => {
  const assignments = [
    ...REASSIGNED,
    {id: '2027-01-09_market', agentId: 'agent'},
  ];

  expect(createRoute({assignments}).listIds()).toEqual(['c']);
});

test('a visited customer stays after the line is reassigned', () => {
  const route = createRoute({assignments: REASSIGNED});
  route.addEntry('b');

  expect(route.listIds()).toEqual(['b', 'c']);
});

test.each([{status: 'closed'}, {deletedAt: TODAY}])(
  'a loan with %j is off the route',
  changes => {
    expect(createRoute({loans: {b: changes}}).listIds()).toEqual(['a', 'c']);
  },
);

test('a loan that closed today stays on the route', () => {
  const route = createRoute();
  route.addEntry('a', {kind: 'above_due', amount: 5000});

  expect(route.listIds('collected')).toEqual(['a']);
});

test.each([
  ['an entry of today counts', {date: TODAY}, 1],
  ['a voided entry does not count', {date: TODAY, isVoided: true}, 0],
  ['an entry of yesterday does not count', {date: '2027-01-07'}, 0],
])('from another agent, %s as a visit', (_title, entry, expectedCount) => {
  const recentEntries = [{kind: 'skip', amount: 0, ...entry}];

  expect(
    createRoute({loans: {a: {recentEntries}}}).getRoute().visitedCount,
  ).toBe(expectedCount);
});

test('an own payment counts once', () => {
  const route = createRoute();
  route.addEntry('a');

  expect(route.getRoute().stops[0].collectedAmount).toBe(500);
});

test('collecting does not lower the target', () => {
  const route = createRoute();
  route.addEntry('a');

  expect(route.getRoute().targetAmount).toBe(1500);
});

test('a save replaces only the stop that it changed', () => {
  const route = createRoute();
  const previousStops = route.getRoute().stops;
  route.addEntry('b');

  expect(
    route.getRoute().stops.map(stop => previousStops.includes(stop)),
  ).toEqual([true, false, true]);
});

test('the next stop follows the last visit', () => {
  const route = createRoute();
  route.addEntry('b');

  expect(route.getNextId()).toBe('c');
});

test('the next stop wraps around to the start', () => {
  const route = createRoute();
  route.addEntry('c');

  expect(route.getNextId()).toBe('a');
});

test('a void makes its customer the next stop', () => {
  const route = createRoute();
  route.voidEntry(route.addEntry('b'));

  expect(route.getNextId()).toBe('b');
});

test('a customer with nothing due is pending, but neither due nor next', () => {
  const route = createRoute({loans: {a: {scheduleType: 'weekly'}}});

  expect(route.listIds('pending')).toContain('a');
  expect(route.listIds('dueToday')).toEqual(['b', 'c']);
  expect(route.getNextId()).toBe('b');
});

test('a customer with two loans is pending until each has an entry', () => {
  const route = createRoute({loans: {second: {customerId: 'a'}}});
  route.addEntry('a');

  expect(route.listIds('pending')).toContain('a');
});

test('search matches an account number', () => {
  const route = createRoute({loans: {b: {accountNumber: '1042'}}});

  expect(route.listIds('all', '104')).toEqual(['b']);
});

test('an unsent entry marks its customer as pending sync', () => {
  const route = createRoute();
  route.addEntry('b');

  expect([...selectSyncStatesByCustomerId(route.getState())]).toEqual([
    ['b', 'pending'],
  ]);
});

test('a later payment does not change the balance on a receipt', () => {
  const route = createRoute();
  const entryId = route.addEntry('a', {outstandingBefore: 5000});
  route.addEntry('a', {outstandingBefore: 4500});

  expect(selectReceipt(route.getState(), entryId).newBalance).toBe(4500);
});
