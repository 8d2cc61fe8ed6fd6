import {expect, test} from 'vitest';
import {parseAmountCell} from '../../src/spreadsheets/parseAmountCell';
import {parseDateCell} from '../../src/spreadsheets/parseDateCell';

test.each([
  '5/12/26',
  '05-12-2026',
  '5.12.2026',
  '5 12 2026',
  '05-Dec-26',
  '05DEC2026',
  '5th December 2026',
  'Dec 5, 2026',
  'Saturday, 5 December 2026',
  '5 டிசம்பர் 2026',
  '5-டிச.-26',
  '2026-12-05',
  '2026/12/5',
  '2026-12-05T00:00:00',
  '05/12/2026 10:30 AM',
])('reads "%s" as 5 December 2026', text => {
  expect(parseDateCell(text)).toBe('2026-12-05');
});

test.each([
  '',
  '31/02/2026',
  '12/31/2026',
  '5/12',
  'Dec-26',
  '51226',
  '5 Ju 2026',
  '5/12/1926',
  'today',
])('does not read "%s" as a date', text => {
  expect(parseDateCell(text)).toBeNull();
});

test.each([
  ['Rs. 1,00,000/-', 10_000_000],
  ['₹ 1,050.5', 105_050],
  ['500 ரூ', 50_000],
  ['₹.500', 50_000],
  ['Rs .500', 50_000],
  ['Rs:500', 50_000],
  ['ரூபாய் 500', 50_000],
  ['500 Rs/-', 50_000],
  ['500/', 50_000],
  ['Rupees 500/– only', 50_000],
  ['₹ -', 0],
  ['NIL', 0],
])('reads "%s" as %i paise', (text, paise) => {
  expect(parseAmountCell(text)).toBe(paise);
});

test.each([
  '',
  '10k',
  '1 lakh',
  '10.000',
  '12,50',
  '333.333333',
  '(500)',
  '500+100',
  '500/100',
  'Rs -500',
  '1.2E+05',
  '9000000201',
])('does not read "%s" as an amount', text => {
  expect(parseAmountCell(text)).toBeNull();
});
