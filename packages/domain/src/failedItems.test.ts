import {calculateDayTotals} from './dayClose';
import {applyFailedItems} from './failedItems';

const STORED = {
  entries: [{id: 'stored', amount: 500, method: 'cash'}],
  expenses: [],
  cashMovements: [],
};
const FAILED_ENTRY = {
  entityType: 'entry',
  id: 'failed',
  amount: 200,
  method: 'cash',
};

test.each([
  ['a failed entry counts', [FAILED_ENTRY], 700],
  [
    'a failed entry that is listed twice counts once',
    [FAILED_ENTRY, FAILED_ENTRY],
    700,
  ],
  [
    'a failed entry that was stored since counts once',
    [{...FAILED_ENTRY, id: 'stored'}],
    500,
  ],
  [
    'a failed expense counts',
    [{entityType: 'expense', id: 'failed', amount: 30}],
    470,
  ],
  [
    'a failed cash movement counts',
    [{entityType: 'cashMovement', id: 'failed', amount: 30, kind: 'cash_in'}],
    530,
  ],
  [
    'a failed void cancels its failed entry',
    [FAILED_ENTRY, {...FAILED_ENTRY, entityType: 'void'}],
    500,
  ],
])('%s', (_name, failedItems, expectedCash) => {
  expect(
    calculateDayTotals(0, applyFailedItems(STORED, failedItems)).expectedCash,
  ).toBe(expectedCash);
});
