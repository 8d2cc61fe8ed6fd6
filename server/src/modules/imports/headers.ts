import {IMPORT_FIELDS, type Language} from '@dinavaravu/domain';
import {toKeyword} from '../../spreadsheets/text';
import type {ImportField} from './schemas';

/** The first header of each list is the template's. Of two columns for one field, the earlier header wins. */
export const FIELD_HEADERS: Record<
  ImportField,
  Record<Language, [string, ...string[]]>
> = {
  line: {
    en: ['Line', 'Line name', 'Route', 'Route name'],
    ta: ['லைன்', 'லைன் பெயர்', 'ரூட்'],
  },
  accountNumber: {
    en: [
      'Account number',
      'A/c number',
      'Acc number',
      'Acct number',
      'Loan number',
      'Loan account number',
      'Loan ID',
      'Ledger number',
      'Card number',
      'Account',
      'A/c',
    ],
    ta: ['கணக்கு எண்', 'கடன் எண்', 'அட்டை எண்', 'க. எண்'],
  },
  name: {
    en: [
      'Name',
      'Customer name',
      'Party name',
      'Borrower name',
      'Customer',
      'Party',
      'Borrower',
    ],
    ta: ['பெயர்', 'வாடிக்கையாளர் பெயர்', 'பார்ட்டி பெயர்', 'வாடிக்கையாளர்', 'பார்ட்டி'],
  },
  phone: {
    en: [
      'Phone',
      'Phone number',
      'Mobile',
      'Mobile number',
      'Cell',
      'Cell number',
      'Contact',
      'Contact number',
      'Ph number',
      'Mob number',
      'Ph',
      'Mob',
    ],
    ta: [
      'போன்',
      'போன் எண்',
      'மொபைல்',
      'மொபைல் எண்',
      'செல்',
      'செல் எண்',
      'கைபேசி',
      'கைபேசி எண்',
      'அலைபேசி',
      'தொலைபேசி',
      'தொலைபேசி எண்',
    ],
  },
  address: {
    en: ['Address', 'Place', 'Village', 'Area'],
    ta: ['முகவரி', 'விலாசம்', 'ஊர்', 'பகுதி'],
  },
  scheduleType: {
    en: [
      'Schedule',
      'Schedule type',
      'Frequency',
      'Collection type',
      'Loan type',
      'Type',
    ],
    ta: ['தவணை முறை', 'தவணை வகை', 'வகை', 'கடன் வகை'],
  },
  startDate: {
    en: [
      'Start date',
      'Loan date',
      'Given date',
      'Date given',
      'Issue date',
      'Opening date',
      'Date',
    ],
    ta: [
      'கொடுத்த தேதி',
      'தொடக்க தேதி',
      'தொடக்கத் தேதி',
      'கடன் தேதி',
      'ஆரம்ப தேதி',
      'தேதி',
    ],
  },
  principal: {
    en: ['Principal', 'Principle', 'Loan', 'Given'],
    ta: ['அசல்', 'கடன்', 'கொடுத்தது', 'கொடுத்த தொகை'],
  },
  totalPayable: {
    en: ['Total payable', 'Payable', 'Repayable', 'Total'],
    ta: ['மொத்த தொகை', 'மொத்தம்'],
  },
  instalmentAmount: {
    en: [
      'Instalment',
      'Installment',
      'EMI',
      'Inst',
      'Daily due',
      'Weekly due',
      'Due',
    ],
    ta: ['தவணை', 'டியூ'],
  },
  openingPaidAmount: {
    en: [
      'Paid',
      'Total paid',
      'Paid so far',
      'Already paid',
      'Collected',
      'Total collected',
      'Received',
    ],
    ta: [
      'வரவு',
      'மொத்த வரவு',
      'இதுவரை வசூலித்தது',
      'கட்டியது',
      'கட்டிய தொகை',
      'செலுத்தியது',
      'வசூல்',
    ],
  },
  balance: {
    en: ['Balance', 'Outstanding', 'Outstanding balance', 'Balance due', 'Bal'],
    ta: ['பாக்கி', 'மொத்த பாக்கி', 'மீதி', 'நிலுவை'],
  },
};

/** Ignores the words for "amount" and the currency, so that `Paid Amt. (Rs)` equals `Paid`. */
function normalizeHeader(header: string): string {
  return toKeyword(header.replace('#', 'no'))
    .replace(/amount|amt|(த்)?தொகை|(in)?(rs|inr|rupees|ரூ)$/g, '')
    .replace(/number$/, 'no')
    .replace(/நம்பர்$/, 'எண்');
}

type HeaderMatch = {field: ImportField; rank: number};

const matchesByHeader = new Map<string, HeaderMatch>(
  IMPORT_FIELDS.flatMap(field =>
    Object.values(FIELD_HEADERS[field]).flatMap(headers =>
      headers.map(
        (header, rank) => [normalizeHeader(header), {field, rank}] as const,
      ),
    ),
  ),
);

/** A header in both languages, such as `பெயர் / Name`, is matched by its English part. */
export function matchHeader(header: string): HeaderMatch | undefined {
  const keyword = normalizeHeader(header);
  return (
    matchesByHeader.get(keyword) ??
    matchesByHeader.get(keyword.replace(/\p{Script=Tamil}/gu, ''))
  );
}
