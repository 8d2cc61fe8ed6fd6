import fc from 'fast-check';
import {
  calculateDayTotals,
  calculateVariance,
  validateSubmission,
} from './dayClose';

fc.configureGlobal({seed: 1, numRuns: 300});

const NO_RECORDS = {entries: [], expenses: [], cashMovements: []};
const VOIDED_AT = '2027-01-08T04:00:00.000Z';

describe('calculateDayTotals', () => {
  const createRecordsArbitrary = fields =>
    fc.array(
      fc.record({
        amount: fc.nat(),
        voidedAt: fc.constantFrom(null, VOIDED_AT),
        ...fields,
      }),
    );
  const dayArbitrary = fc.record({
    entries: createRecordsArbitrary({method: fc.constantFrom('cash', 'upi')}),
    expenses: createRecordsArbitrary({}),
    cashMovements: createRecordsArbitrary({
      kind: fc.constantFrom('cash_in', 'cash_out'),
    }),
  });

  test.each([
    [[100_000, 50], 100_050],
    [[100_000, 50, 20_000], 120_050],
  ])('sums the payments %j to %i', (amounts, expected) => {
    const entries = amounts.map(amount => ({amount, method: 'cash'}));

    expect(calculateDayTotals(0, {...NO_RECORDS, entries}).cashCollected).toBe(
      expected,
    );
  });

  test('keeps UPI out of the expected cash', () => {
    const entries = [{amount: 500, method: 'upi'}];

    expect(calculateDayTotals(100, {...NO_RECORDS, entries})).toMatchObject({
      expectedCash: 100,
      expectedUpi: 500,
    });
  });

  test('accounts for every paisa that came in or went out', () => {
    fc.assert(
      fc.property(fc.nat(), dayArbitrary, (openingCash, day) => {
        const balance = Object.values(day)
          .flat()
          .filter(record => !record.voidedAt)
          .reduce(
            (total, {method, kind, amount}) =>
              total + (method || kind === 'cash_in' ? amount : -amount),
            openingCash,
          );

        const {expectedCash, expectedUpi} = calculateDayTotals(
          openingCash,
          day,
        );

        expect(expectedCash + expectedUpi).toBe(balance);
      }),
    );
  });

  test('ignores a voided record of any type', () => {
    fc.assert(
      fc.property(
        dayArbitrary,
        fc.constantFrom(...Object.keys(NO_RECORDS)),
        fc.nat(),
        (day, type, amount) => {
          const record = {
            amount,
            method: 'cash',
            kind: 'cash_in',
            voidedAt: VOIDED_AT,
          };

          expect(
            calculateDayTotals(0, {...day, [type]: [...day[type], record]}),
          ).toEqual(calculateDayTotals(0, day));
        },
      ),
    );
  });
});

test('a shortage is a negative variance', () => {
  expect(calculateVariance(375_000, 380_000)).toBe(-5000);
});

describe('validateSubmission', () => {
  const notes = [
    {rupees: 500, count: 7},
    {rupees: 50, count: 5},
  ];

  test.each([
    [{}, []],
    [{countedCash: 379_999}, ['variance_note_required']],
    [{countedCash: 380_001, varianceNote: ' '}, ['variance_note_required']],
    [{countedCash: 375_000, varianceNote: 'Gave change'}, []],
    [{denominations: {notes, coinsAmount: 5000}}, []],
    [{denominations: {notes, coinsAmount: 0}}, ['denominations_mismatch']],
  ])('for %j reports %j', (values, expected) => {
    const violations = validateSubmission({
      countedCash: 380_000,
      expectedCash: 380_000,
      ...values,
    });

    expect(violations.map(({code}) => code)).toEqual(expected);
  });
});
