import {selectRouteNumbersById} from '../records/customerSelectors';
import {selectCustomerLoans} from './selectors';

/** Two customers on one line, and a deletion of the first in the outbox. */
function createState(syncState) {
  const deletion = {
    entityType: 'customer',
    entityId: 'a',
    payload: {operation: 'delete'},
    sequence: 1,
    createdAt: '2027-01-08T04:00:00.000Z',
    syncState,
  };
  return {
    outbox: {ids: [1], entities: {1: deletion}},
    cache: {
      business: {closedWeekdays: []},
      customers: [
        {id: 'a', lineId: 'line', routeOrder: 2},
        {id: 'b', lineId: 'line', routeOrder: 7},
      ],
      loanAccounts: [{id: 'loan', customerId: 'a'}],
      entries: [],
    },
  };
}

test("an unsent deletion hides the customer's loans", () => {
  expect(selectCustomerLoans(createState('pending'), 'a')).toEqual([]);
});

test('a refused deletion brings the loans back', () => {
  expect(selectCustomerLoans(createState('failed'), 'a')).toMatchObject([
    {id: 'loan'},
  ]);
});

test('route numbers have no gaps', () => {
  expect([...selectRouteNumbersById(createState('pending'))]).toEqual([
    ['b', 1],
  ]);
});
