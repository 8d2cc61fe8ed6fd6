import {calculateDayTotals} from '@dinavaravu/domain';
import {buildCloseSubmission, createCloseSchema} from './closeForm';

const records = {entries: [], expenses: [{amount: 20_000}], cashMovements: []};
const day = {
  session: {id: 'day'},
  ...records,
  totals: calculateDayTotals(100_000, records),
};

test('an opening cash restated as zero can make the expected cash negative', () => {
  expect(buildCloseSubmission(day, {openingCash: '0'}).expectedCash).toBe(
    -20_000,
  );
});

test('an invalid restated opening cash leaves the totals unchanged', () => {
  expect(buildCloseSubmission(day, {openingCash: '1.2.3'}).expectedCash).toBe(
    80_000,
  );
});

test('an amount typed after counting drops the denominations', () => {
  const denominations = {notes: [{rupees: 500, count: 1}], coinsAmount: 0};
  expect(
    buildCloseSubmission(day, {countedCash: '800', denominations})
      .denominations,
  ).toBeNull();
});

test('a note of spaces does not explain a variance', () => {
  expect(
    createCloseSchema(day).isValidSync({
      countedCash: '750',
      varianceNote: '  ',
    }),
  ).toBe(false);
});

test('matching cash needs no note', () => {
  expect(createCloseSchema(day).isValidSync({countedCash: '800'})).toBe(true);
});
