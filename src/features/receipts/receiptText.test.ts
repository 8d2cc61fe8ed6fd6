import {createI18n} from '../../locales/i18n';
import {buildReceiptText} from './receiptText';

const RECEIPT = {
  entry: {
    amount: 20_000,
    method: 'cash',
    receiptNo: 'SLF-A03-000051',
    recordedAt: '2027-01-08T04:11:00.000Z',
  },
  businessName: 'Sri Lakshmi Finance',
  agentName: 'Murugan K',
  customerName: 'Meena Stores',
  accountNumber: '1042',
  newBalance: 10_440_000,
};

const buildText = (changes, options) =>
  buildReceiptText({...RECEIPT, ...changes}, createI18n('en'), {
    language: 'en',
    isBilingual: false,
    ...options,
  });

test('an English receipt lists each field', () => {
  expect(buildText().split('\n')).toEqual([
    'Sri Lakshmi Finance',
    'Customer: Meena Stores',
    'Amount: ₹200.00',
    'New balance: ₹1,04,400.00',
    'Receipt no.: SLF-A03-000051',
    'Date: 8 Jan 2027, 9:41 am',
    'Account no.: 1042',
    'Method: Cash',
    'Agent: Murugan K',
    'Thank you',
  ]);
});

test('a Tamil receipt has no English label', () => {
  expect(buildText({}, {language: 'ta', isBilingual: true})).not.toMatch(
    /^[A-Za-z. ]+:/m,
  );
});

test('a bilingual receipt appends the Tamil text', () => {
  expect(buildText({}, {isBilingual: true})).toBe(
    `${buildText()}\n\n${buildText({}, {language: 'ta'})}`,
  );
});

test('a missing account number leaves no line', () => {
  expect(buildText({accountNumber: null})).not.toContain('Account no.');
});

test('a UPI receipt has the reference', () => {
  const entry = {...RECEIPT.entry, method: 'upi', upiRef: '700812345678'};

  expect(buildText({entry})).toContain('UPI reference: 700812345678');
});

test('the last receipt of a loan says that it is closed', () => {
  expect(buildText({newBalance: 0})).toContain('Loan closed');
});
