import {expect, test} from 'vitest';
import {expectError} from '../support/responses';
import {createReconciliationFixture, UTR} from './reconciliationFixture';

const FIRST_ROWS =
  'Date,Narration,Debit,Credit,Balance\n08/01/2027,CASH,,900,9000';

test.each([
  ['its narration', `${FIRST_ROWS}\n08/01/2027,UPI/${UTR}/due, Jan,,500,9500`],
  ['its credit', `${FIRST_ROWS}\n08/01/2027,UPI/${UTR},,1,500.00,10500`],
  [
    'its credit and no balance',
    `${FIRST_ROWS}\n08/01/2027,UPI/${UTR},,1,500.00,`,
  ],
  [
    'its credit and no last cell',
    `Date,Narration,Credit,Branch\n08/01/2027,CASH,900\n08/01/2027,UPI/${UTR},1,500.00`,
  ],
  [
    'a narration before its date',
    `Narration,Date,Debit,Credit\nCASH,08/01/2027,,900\nUPI/${UTR}/due, Jan,08/01/2027,,500`,
  ],
])(
  'names the row that has an unquoted comma in %s',
  async (_position, content) => {
    const {uploadStatement} = await createReconciliationFixture();

    const error = await expectError(
      uploadStatement(content),
      400,
      'statement_row_shifted',
    );

    expect(error.rowNumber).toBe(3);
  },
);

test.each([
  [
    'a comma at the end of each transaction',
    `${FIRST_ROWS},\n08/01/2027,UPI/${UTR},,500,9500,`,
  ],
  [
    'a cheque number of 000',
    `Date,Chq No,Narration,Credit\n08/01/2027,000,UPI/${UTR},500`,
  ],
  [
    'commas in its footer',
    `${FIRST_ROWS}\n08/01/2027,UPI/${UTR},,500,9500\nOffice: 12, First Floor, West Masi Street, Madurai, Tamil Nadu, 625001`,
  ],
  [
    'a three-digit balance after the credit',
    `Date,Narration,Credit,Balance\n08/01/2027,UPI/${UTR},500,900`,
  ],
])('matches a statement with %s', async (_layout, content) => {
  const {reconcileStatement, listStatuses} =
    await createReconciliationFixture();

  await reconcileStatement(content);

  expect(await listStatuses()).toEqual(['matched']);
});
