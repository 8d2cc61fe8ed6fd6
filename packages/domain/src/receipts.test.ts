import fc from 'fast-check';
import {
  formatAgentCode,
  formatReceiptNumber,
  getNextReceiptSequence,
  parseReceiptNumber,
  RECEIPT_PREFIX_PATTERN,
  suggestReceiptPrefix,
} from './receipts';

fc.configureGlobal({seed: 1, numRuns: 300});

test('a receipt number is the prefix, the agent code and the sequence', () => {
  expect(
    formatReceiptNumber({prefix: 'SLF', agentCode: 'A17', sequence: 51}),
  ).toBe('SLF-A17-000051');
});

test.each([
  [1, 'A01'],
  [999_999, 'A999999'],
  [1_000_000, 'RLFLS'],
])('agent code %i is %s', (receiptSeq, expected) => {
  expect(formatAgentCode(receiptSeq)).toBe(expected);
});

test('parseReceiptNumber inverts formatReceiptNumber', () => {
  const partsArbitrary = fc.record({
    prefix: fc.stringMatching(RECEIPT_PREFIX_PATTERN),
    agentCode: fc.maxSafeNat().map(formatAgentCode),
    sequence: fc.nat(999_999_999),
  });

  fc.assert(
    fc.property(partsArbitrary, parts => {
      expect(parseReceiptNumber(formatReceiptNumber(parts))).toEqual(parts);
    }),
  );
});

test.each([
  [0, true, 1],
  [1, true, 51],
  [50, true, 51],
  [51, true, 101],
  [7, false, 8],
  [50, false, 51],
])(
  'getNextReceiptSequence(%i, %s) is %i',
  (lastSequence, isFirstOfDay, expected) => {
    expect(getNextReceiptSequence(lastSequence, isFirstOfDay)).toBe(expected);
  },
);

test.each([
  ['Sri Lakshmi Finance', 'SLF'],
  ['murugan', 'MUR'],
  ['ஸ்ரீ லட்சுமி', 'DV'],
])('the prefix suggested for %s is %s', (name, expected) => {
  expect(suggestReceiptPrefix(name)).toBe(expected);
});

test('every suggested prefix is valid', () => {
  fc.assert(
    fc.property(fc.string({size: 'medium'}), name => {
      expect(suggestReceiptPrefix(name)).toMatch(RECEIPT_PREFIX_PATTERN);
    }),
  );
});
