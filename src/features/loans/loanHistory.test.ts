import {buildCachedHistory, mergeHistory} from './loanHistory';

const STORED_ITEM = {
  id: 'stored',
  date: '2027-01-07',
  kind: 'full',
  amount: 500,
  voidReason: null,
  loanPaidAmount: 1500,
};
const OWN_ENTRY = {
  id: 'stored',
  daySessionId: 'agent_2027-01-07',
  kind: 'full',
  amount: 500,
};

const mergeEntries = (ownEntries, hasNextPage = false) =>
  mergeHistory({
    openingPaidAmount: 1000,
    serverItems: [STORED_ITEM],
    hasNextPage,
    ownEntries,
    ownName: 'Murugan',
  });

test('an entry that both the phone and the server have counts once', () => {
  expect(mergeEntries([OWN_ENTRY])).toMatchObject({
    items: [{id: 'stored'}],
    paidAmount: 1500,
  });
});

test('an unsent entry is listed and counted', () => {
  const unsentEntry = {
    ...OWN_ENTRY,
    id: 'unsent',
    daySessionId: 'agent_2027-01-08',
  };

  expect(mergeEntries([unsentEntry])).toMatchObject({
    items: [{id: 'unsent'}, {id: 'stored'}],
    paidAmount: 2000,
  });
});

test('an unsent void applies to a stored entry', () => {
  const voidedEntry = {
    ...OWN_ENTRY,
    voidedAt: '2027-01-07T10:00:00Z',
    voidReason: 'Wrong customer',
  };

  expect(mergeEntries([voidedEntry])).toMatchObject({
    items: [{isVoided: true}],
    paidAmount: 1000,
  });
});

test('an entry that may be on a later page is not counted again', () => {
  const olderEntry = {
    ...OWN_ENTRY,
    id: 'older',
    daySessionId: 'agent_2027-01-01',
  };

  expect(mergeEntries([olderEntry], true).paidAmount).toBe(1500);
});

test.each([
  [4, undefined],
  [5, '2027-01-07'],
])(
  'with %i cached entries, the history is unknown until %s',
  (length, expectedDate) => {
    const recentEntries = Array.from({length}, () => STORED_ITEM);

    expect(buildCachedHistory({recentEntries}).unknownUntilDate).toBe(
      expectedDate,
    );
  },
);
