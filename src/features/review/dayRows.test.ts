import {buildDayRows} from './dayRows';

function listHeadings(entryValues, closeValues) {
  const entry = {id: 'entry', flags: [], upiMatchStatus: null, ...entryValues};
  const close = {
    entries: [entry],
    expenses: [],
    cashMovements: [],
    submissions: [],
    failedItems: [],
    unvisitedCount: 0,
    ...closeValues,
  };
  return buildDayRows(close, 'entries').flatMap(row => row.groupName ?? []);
}

test.each([{}, {flags: ['no_location']}, {upiMatchStatus: 'matched'}])(
  'an entry with %j is no exception',
  values => {
    expect(listHeadings(values)).toEqual([]);
  },
);

test.each([
  {voidedAt: '2027-01-08T04:00:00.000Z'},
  {refusedVoidReason: 'Wrong amount'},
  {flags: ['no_location', 'overpaid']},
  {upiMatchStatus: 'not_in_statement'},
])('an entry with %j is an exception', values => {
  expect(listHeadings(values)).toEqual(['exceptions']);
});

test.each([
  {unvisitedCount: 2},
  {failedItems: [{entityType: 'entry'}]},
  {submissions: [{decision: 'rejected'}]},
])('a close with %j has an exception', values => {
  expect(listHeadings({}, values)).toEqual(['exceptions']);
});

test('a late entry is listed as a change after approval instead', () => {
  expect(
    listHeadings({flags: ['after_submission'], changeAfterApproval: 'added'}),
  ).toEqual(['changes']);
});
