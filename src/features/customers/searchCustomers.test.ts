import {createCustomerSearch} from './searchCustomers';

const CUSTOMERS = [
  {id: 'a', name: 'Meena Stores', phone: '+919840012345'},
  {id: 'b', name: 'மீனா பூக்கடை', phone: null},
  {id: 'c', name: 'Raja Stores', phone: null},
];
const LOANS = new Map([['c', [{accountNumber: 'DL-1042'}]]]);
const listIds = customers => customers.map(customer => customer.id);

test.each([
  ['stores', ['a', 'c']],
  ['மீனா', ['b']],
  ['98400 12345', ['a']],
  ['dl-1042', ['c']],
])('finds %s', (query, expectedIds) => {
  expect(
    listIds(createCustomerSearch(CUSTOMERS, LOANS).findMatches(query, 10)),
  ).toEqual(expectedIds);
});

test('reads no customer beyond the limit', () => {
  const getLoans = jest.fn();

  createCustomerSearch(CUSTOMERS, {get: getLoans}).findMatches('stores', 1);

  expect(getLoans.mock.calls).toEqual([['a']]);
});

test('indexing continues where a search stopped', () => {
  const search = createCustomerSearch(CUSTOMERS, LOANS);
  search.findMatches('', 1);

  expect([search.indexNext(1), search.indexNext(1)]).toEqual([true, false]);
  expect(listIds(search.findMatches('raja', 10))).toEqual(['c']);
});
