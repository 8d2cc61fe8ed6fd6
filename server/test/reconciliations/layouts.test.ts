import {describe, expect, test} from 'vitest';
import {expectError} from '../support/responses';
import {readSampleFile} from '../support/loanFiles';
import {buildCsv, buildWorkbook} from '../support/spreadsheets';
import {
  buildCreditRow,
  buildStatement,
  createReconciliationFixture,
  HEADER,
  OTHER_UTR,
  UTR,
} from './reconciliationFixture';

const TITLE_ROWS = Array(20).fill(['Account Name', 'SRI LAKSHMI FINANCE']);

// Each has a UPI credit of ₹500 with the reference UTR, and no other UPI credit.
const LAYOUTS = Object.entries({
  'title rows and a Credit column': [
    ...TITLE_ROWS,
    [
      'Txn Date',
      'Value Date',
      'Description',
      'Ref No./Cheque No.',
      'Debit',
      'Credit',
      'Balance',
    ],
    [
      '8 Jan 2027',
      '8 Jan 2027',
      `BY TRANSFER-UPI/CR/${UTR}/MEENA`,
      'TRANSFER FROM 4897691162095',
      ' ',
      '500.00',
      '10,500.00',
    ],
    [
      '8 Jan 2027',
      '8 Jan 2027',
      `TO TRANSFER-UPI/DR/${OTHER_UTR}/FUEL`,
      '',
      '200.00',
      ' ',
      '10,300.00',
    ],
    ['This is a computer generated statement.'],
  ],
  'Deposit Amt. and a summary': [
    [
      'Date',
      'Narration',
      'Chq./Ref.No.',
      'Value Dt',
      'Withdrawal Amt.',
      'Deposit Amt.',
      'Closing Balance',
    ],
    Array(7).fill('********'),
    [
      '08/01/27',
      `UPI-MEENA-9000000101@ybl-SBIN0001234-${UTR}-DUE`,
      `0000${UTR}`,
      '08/01/27',
      '',
      '500',
      '10500',
    ],
    [],
    ['Opening Balance', '', '', '', 'Debits', 'Credits', 'Closing Bal'],
    ['10000', '', '', '', '0', '500', '10500'],
  ],
  'Deposit Amount (INR)': [
    [
      '',
      'S No.',
      'Value Date',
      'Transaction Date',
      'Transaction Remarks',
      'Withdrawal Amount (INR )',
      'Deposit Amount (INR )',
    ],
    ['', '1', '2027-01-09', '2027-01-08', `UPI/${UTR}/due`, '0.0', '500.0'],
  ],
  'a zero-padded reference column': [
    ['Date', 'Particulars', 'Ref No', 'DR', 'CR'],
    ['08-01-2027', 'UPI MEENA', `0000${UTR}`, '', '500'],
  ],
  'a Dr/Cr column': [
    [
      'Transaction Date',
      'Description',
      'Amount',
      'Dr / Cr',
      'Balance',
      'Dr / Cr',
    ],
    [
      '08-01-2027 10:15',
      `UPI/MEENA/${UTR}/due`,
      '500.00',
      'CR',
      '9,500.00',
      'DR',
    ],
    [
      '08-01-2027 11:00',
      `UPI/FUEL/${OTHER_UTR}`,
      '200.00',
      'DR',
      '300.00',
      'CR',
    ],
  ],
  'Dr and Cr after the amount': [
    ['Date', 'Remarks', 'Amount (Rs.)'],
    ['08/01/2027', `UPIAB/${UTR}/CR/MEENA`, '500.00 (Cr)'],
    ['08/01/2027', `UPIAR/${OTHER_UTR}/DR/FUEL`, '200.00 Dr'],
  ],
  'signed amounts': [
    ['Date', 'Transaction Details', 'Amount'],
    ['08/01/2027', `UPI${UTR} MEENA`, '+500.00'],
    ['08/01/2027', `UPI${OTHER_UTR} FUEL`, '-200.00'],
  ],
  'a reference on the second row of a narration': [
    HEADER,
    buildCreditRow('UPI/CR/MEENA STORES'),
    ['', UTR],
    ['', 'DUE'],
  ],
  'a narration that wraps inside the reference': [
    HEADER,
    buildCreditRow(`UPI/CR/${UTR.slice(0, 7)}`),
    ['', `${UTR.slice(7)}/MEENA`],
  ],
  'the date on the first transaction of a day only': [
    HEADER,
    buildCreditRow('CASH DEPOSIT'),
    buildCreditRow(`UPI/${UTR}`, '500', ''),
  ],
  'a page total and a repeated header': [
    HEADER,
    buildCreditRow('NEFT SALARY', '900'),
    ['', 'Page total', '0', '900'],
    HEADER,
    buildCreditRow(`UPI/${UTR}`),
  ],
});

describe.each([
  ['CSV', rows => buildCsv(rows)],
  ['.xlsx', rows => buildWorkbook({Sheet1: rows})],
])('as %s', (_format, buildContent) => {
  test.each(LAYOUTS)('matches a statement with %s', async (_layout, rows) => {
    const {reconcileStatement} = await createReconciliationFixture();

    const {totals} = await reconcileStatement(await buildContent(rows));

    expect(totals).toMatchObject({
      matched: {count: 1, amount: 50_000},
      no_entry: {count: 0},
    });
  });
});

test('takes the period from a title row', async () => {
  const {reconcileStatement} = await createReconciliationFixture();
  const rows = [
    ['Statement From : 01/01/2027 To : 08/01/2027'],
    HEADER,
    buildCreditRow('CASH', '900', '04/01/2027'),
  ];

  expect(await reconcileStatement(buildCsv(rows))).toMatchObject({
    fromDate: '2027-01-01',
    toDate: '2027-01-08',
  });
});

test('refuses a file that is not a statement', async () => {
  const {uploadStatement} = await createReconciliationFixture();

  await expectError(
    uploadStatement(readSampleFile('clean.csv')),
    400,
    'statement_not_recognized',
  );
});

test.each([
  ['amount', buildCreditRow(`UPI/${UTR}`, '500,00')],
  ['date', buildCreditRow(`UPI/${UTR}`, '500', '31/02/2027')],
  ['reference', buildCreditRow('UPI MEENA 7.00812E+11')],
])(
  'refuses a statement with an unreadable %s and names its row',
  async (_column, row) => {
    const {uploadStatement} = await createReconciliationFixture();

    const error = await expectError(
      uploadStatement(buildStatement(buildCreditRow('CASH'), row)),
      400,
      'statement_row_invalid',
    );

    expect(error.rowNumber).toBe(3);
  },
);
