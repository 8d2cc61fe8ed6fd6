import {expect, test} from 'vitest';
import {buildLoanCsv, buildLoanRows} from '../support/loanFiles';
import {buildWorkbook, editSheetXml} from '../support/spreadsheets';
import {listImportedLoans, previewInNewBusiness} from './importFixture';

async function buildWorkbookWithPaidCell(cellXml) {
  return editSheetXml(await buildWorkbook({Book: buildLoanRows()}), xml =>
    xml.replace(/<c r="J2".*?<\/c>/, cellXml),
  );
}

test.each([
  [{Phone: '919000000201'}, {phone: '+919000000201'}],
  [{Phone: "'+91 90000 00201"}, {phone: '+919000000201'}],
  [{Phone: '9000000201.0'}, {phone: '+919000000201'}],
  [{Phone: '9000000201 9000000202'}, {phone: '+919000000201'}],
  [{Phone: '(0452) 2345678'}, {phone: '+914522345678'}],
  [{Phone: 'N/A'}, {phone: null}],
  [{Schedule: 'Every 15 days'}, {scheduleType: 'instalment', intervalDays: 15}],
  [
    {Schedule: '10 நாளுக்கு ஒருமுறை'},
    {scheduleType: 'instalment', intervalDays: 10},
  ],
  [{Schedule: 'வார வசூல்'}, {scheduleType: 'weekly'}],
  [{Paid: '３６００'}, {openingPaidAmount: 360_000}],
  [{Paid: '௩,௬௦௦'}, {openingPaidAmount: 360_000}],
  [{'Start date': '௧௫/௧௨/௨௦௨௬'}, {startDate: '2026-12-15'}],
  [{Paid: ''}, {outstanding: 600_000}],
  [{Paid: '1000', Balance: '5000'}, {outstanding: 500_000}],
  [{Paid: '', Balance: '4000'}, {outstanding: 400_000}],
  [{Paid: undefined, Balance: 'Nil'}, {status: 'closed'}],
  [{Name: 'Total Gas Agency'}, {name: 'Total Gas Agency'}],
  [{Name: '=Arul'}, {name: '=Arul'}],
  [
    {Address: '12, North Street\nMadurai'},
    {address: '12, North Street Madurai'},
  ],
])('reads %j as %j', async (cells, expectedLoan) => {
  expect(await listImportedLoans(buildLoanCsv(cells))).toMatchObject([
    expectedLoan,
  ]);
});

test.each([
  ['Line', '', 'empty'],
  ['Name', '', 'empty'],
  ['Account number', '1'.repeat(31), 'too_long'],
  ['Phone', '98400 1234', 'phone_invalid'],
  ['Schedule', '100 days', 'schedule_unknown'],
  ['Start date', '12/31/2026', 'date_month_first'],
  ['Principal', '5.000', 'amount_invalid'],
  ['Instalment', '0', 'amount_zero'],
  ['Instalment', '7000', 'instalment_above_total'],
  ['Total payable', '4000', 'total_below_principal'],
  ['Paid', '-100', 'amount_invalid'],
  ['Paid', '6001', 'paid_above_total'],
  ['Balance', '4999', 'paid_balance_mismatch'],
])('refuses %s "%s" as %s', async (column, value, cause) => {
  expect(
    await previewInNewBusiness(buildLoanCsv({[column]: value})),
  ).toMatchObject({
    loanAccountCount: 0,
    rowErrors: [{row: 2, column, value, cause}],
  });
});

test('refuses an empty balance when there is no paid column', async () => {
  const {rowErrors} = await previewInNewBusiness(
    buildLoanCsv({Paid: undefined, Balance: ''}),
  );

  expect(rowErrors).toMatchObject([{column: 'Balance', cause: 'empty'}]);
});

test('refuses the ambiguous dates of a month-first column', async () => {
  const content = buildLoanCsv(
    {'Start date': '12/5/2026'},
    {'Start date': '8/31/2026'},
    {'Start date': '7/7/2026'},
  );

  const {rowErrors} = await previewInNewBusiness(content);

  expect(rowErrors).toMatchObject([
    {row: 2, cause: 'date_month_first'},
    {row: 3, cause: 'date_month_first'},
  ]);
});

test('refuses only the month-first date of a day-first column', async () => {
  const content = buildLoanCsv(
    {'Start date': '12/5/2026'},
    {'Start date': '8/31/2026'},
    {'Start date': '31/8/2026'},
  );

  expect((await previewInNewBusiness(content)).rowErrors).toMatchObject([
    {row: 3},
  ]);
});

test('does not take a loan in a single cell for a note', async () => {
  const content = `${buildLoanCsv({})}\r\n${buildLoanRows()[1].join(';')}`;

  expect((await previewInNewBusiness(content)).rowErrors).toMatchObject([
    {row: 3},
  ]);
});

test('skips a row of dashes', async () => {
  const content = `${buildLoanCsv({})}\r\n-,-,-,-,-,-,-,-,-,-`;

  expect((await previewInNewBusiness(content)).rowErrors).toEqual([]);
});

test('does not skip a bad row because its name has the word Total', async () => {
  const content = buildLoanCsv({Name: 'Total Gas', 'Start date': '31/02/2026'});

  expect((await previewInNewBusiness(content)).rowErrors).toMatchObject([
    {cause: 'date_invalid'},
  ]);
});

test('counts the loans that start after today', async () => {
  const content = buildLoanCsv(
    {'Start date': '8/1/2027'},
    {'Start date': '9/1/2027'},
  );

  expect((await previewInNewBusiness(content)).futureStartCount).toBe(1);
});

test('refuses the second use of an account number in a line', async () => {
  const content = buildLoanCsv(
    {'Account number': '7'},
    {'Account number': '7', Line: 'Temple'},
    {'Account number': '007'},
  );

  expect((await previewInNewBusiness(content)).rowErrors).toMatchObject([
    {row: 4, cause: 'duplicate_account'},
  ]);
});

test('names the sheet of a row error', async () => {
  const content = await buildWorkbook({
    Market: buildLoanRows(),
    Temple: buildLoanRows([{Paid: 'half'}]),
  });

  expect((await previewInNewBusiness(content)).rowErrors).toMatchObject([
    {sheetName: 'Temple', row: 2},
  ]);
});

test('reads the cached value of a formula without its floating-point noise', async () => {
  const content = await buildWorkbookWithPaidCell(
    '<c r="J2"><f>H2-4949.5</f><v>1050.4999999999998</v></c>',
  );

  expect(await listImportedLoans(content)).toMatchObject([
    {openingPaidAmount: 105_050},
  ]);
});

test.each([
  ['formula_error', '<c r="J2" t="e"><f>H2-#REF!</f><v>#REF!</v></c>'],
  ['amount_invalid', '<c r="J2"><f>H2-1000</f><v/></c>'],
])('reports %s, not a paid amount of 0, for %s', async (cause, cellXml) => {
  const {rowErrors} = await previewInNewBusiness(
    await buildWorkbookWithPaidCell(cellXml),
  );

  expect(rowErrors).toMatchObject([{column: 'Paid', cause}]);
});
