import fc from 'fast-check';
import {formatPaise, parseRupeesToPaise, toAmountInput} from './money';

fc.configureGlobal({seed: 1, numRuns: 300});

describe('parseRupeesToPaise', () => {
  test.each([
    ['500', 50_000],
    [' 500 ', 50_000],
    ['0', 0],
    ['.5', 50],
    ['5.', 500],
    ['1.15', 115],
    ['19.99', 1999],
    ['₹1,050.50', 105_050],
    ['1,04,400', 10_440_000],
    ['104,400', 10_440_000],
    ['Rs. 10,000/-', 1_000_000],
    ['INR 20', 2000],
    ['ரூ.250', 25_000],
    ['1050.5000', 105_050],
  ])('reads %j as %i', (text, expected) => {
    expect(parseRupeesToPaise(text)).toBe(expected);
  });

  test.each([
    '',
    '.',
    '₹',
    '-5',
    '10k',
    '1e3',
    '12,50',
    '10.000',
    '1.005',
    '1.2.3',
    '1 000',
    '9'.repeat(20),
  ])('rejects %j', text => {
    expect(parseRupeesToPaise(text)).toBeNull();
  });

  test.each([formatPaise, toAmountInput])('inverts %p', formatAmount => {
    fc.assert(
      fc.property(fc.oneof(fc.nat(), fc.maxSafeNat()), paise => {
        expect(parseRupeesToPaise(formatAmount(paise))).toBe(paise);
      }),
    );
  });
});

describe('formatPaise', () => {
  test.each([
    [0, '₹0.00'],
    [5, '₹0.05'],
    [99_999, '₹999.99'],
    [10_440_000, '₹1,04,400.00'],
    [10_000_000_000, '₹10,00,00,000.00'],
    [-5000, '−₹50.00'],
  ])('formats %i as %s', (paise, expected) => {
    expect(formatPaise(paise)).toBe(expected);
  });

  test.each([0.5, NaN, Infinity])('throws for %d', paise => {
    expect(() => formatPaise(paise)).toThrow(RangeError);
  });
});

test.each([
  [50_000, '500'],
  [105_050, '1050.50'],
])('toAmountInput formats %i as %s', (paise, expected) => {
  expect(toAmountInput(paise)).toBe(expected);
});
