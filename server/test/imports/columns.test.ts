import {IMPORT_FIELDS} from '@dinavaravu/domain';
import {readSheet} from 'read-excel-file/node';
import {expect, test} from 'vitest';
import {FIELD_HEADERS, matchHeader} from '../../src/modules/imports/headers';
import {buildLoanCsv, buildLoanRows} from '../support/loanFiles';
import {buildCsv, buildWorkbook} from '../support/spreadsheets';
import {createImportFixture, previewInNewBusiness} from './importFixture';

function chooseField(preview, header, field) {
  const {key} = preview.columns.find(column => column.header === header);
  return {columns: [{key, field}]};
}

test.each([
  ['Paid Amt. (Rs)', 'openingPaidAmount'],
  ['Amount paid', 'openingPaidAmount'],
  ['MOBILE_NO', 'phone'],
  ['A/c #', 'accountNumber'],
  ['தவணைத் தொகை', 'instalmentAmount'],
  ['பெயர் / Name', 'name'],
  ['S.No', undefined],
  ['Amount', undefined],
  ['Due date', undefined],
])('matches the header "%s" to %s', (header, field) => {
  expect(matchHeader(header)?.field).toBe(field);
});

test.each(IMPORT_FIELDS)('no header of %s belongs to another field', field => {
  const headers = Object.values(FIELD_HEADERS[field]).flat();

  expect(headers.filter(header => matchHeader(header).field !== field)).toEqual(
    [],
  );
});

test.each([
  ['Line', 'line'],
  ['Instalment', 'instalmentAmount'],
  ['Paid', 'openingPaidAmount'],
])('reports a missing %s column', async (header, field) => {
  expect(
    await previewInNewBusiness(buildLoanCsv({[header]: undefined})),
  ).toMatchObject({
    loanAccountCount: 0,
    incompleteTables: [{missingFields: [field]}],
  });
});

test('does not take "Sheet1" as the name of a line', async () => {
  const content = await buildWorkbook({
    Sheet1: buildLoanRows([{Line: undefined}]),
  });

  expect((await previewInNewBusiness(content)).incompleteTables).toMatchObject([
    {missingFields: ['line']},
  ]);
});

test('reports the sheet that it leaves out', async () => {
  const content = await buildWorkbook({
    Market: buildLoanRows(),
    Temple: buildLoanRows([{Principal: undefined}]),
  });

  expect(await previewInNewBusiness(content)).toMatchObject({
    loanAccountCount: 1,
    incompleteTables: [
      {sheetName: 'Temple', rowCount: 1, missingFields: ['principal']},
    ],
  });
});

test('does not report a sheet of notes', async () => {
  const content = await buildWorkbook({
    Notes: [['Call the auditor']],
    Market: buildLoanRows(),
  });

  expect((await previewInNewBusiness(content)).incompleteTables).toEqual([]);
});

test('prefers the more specific of two headers', async () => {
  const {sampleRows} = await previewInNewBusiness(
    buildLoanCsv({Date: '01/01/2027'}),
  );

  expect(sampleRows).toMatchObject([{startDate: '2026-12-05'}]);
});

test('matches neither of two equal headers', async () => {
  const {incompleteTables} = await previewInNewBusiness(
    buildLoanCsv({PAID: '2000'}),
  );

  expect(incompleteTables).toMatchObject([
    {missingFields: ['openingPaidAmount']},
  ]);
});

test('a chosen column replaces the matched one', async () => {
  const {previewFile, rematchColumns} = await createImportFixture();
  const preview = await previewFile(buildLoanCsv({Varavu: '2500'}));

  const rematched = await rematchColumns(
    preview,
    chooseField(preview, 'Varavu', 'openingPaidAmount'),
  );

  expect(rematched.totalOutstanding).toBe(350_000);
});

test('a second choice keeps the first', async () => {
  const {previewFile, rematchColumns} = await createImportFixture();
  const preview = await previewFile(
    buildLoanCsv({
      Name: undefined,
      Paid: undefined,
      Peyar: 'Arul',
      Meedhi: '700',
    }),
  );

  const first = await rematchColumns(
    preview,
    chooseField(preview, 'Peyar', 'name'),
  );
  const second = await rematchColumns(
    first,
    chooseField(first, 'Meedhi', 'balance'),
  );

  expect(second.sampleRows).toMatchObject([
    {name: 'Arul', outstanding: 70_000},
  ]);
});

test('an unused column is not read', async () => {
  const {previewFile, rematchColumns} = await createImportFixture();
  const preview = await previewFile(buildLoanCsv({Phone: '9.19E+11'}));

  expect(
    await rematchColumns(preview, chooseField(preview, 'Phone', 'unused')),
  ).toMatchObject({loanAccountCount: 1, rowErrors: []});
});

test('a default schedule stands in for the column', async () => {
  const {previewFile, rematchColumns} = await createImportFixture();
  const preview = await previewFile(buildLoanCsv({Schedule: undefined}));

  const {sampleRows} = await rematchColumns(preview, {
    defaultScheduleType: 'weekly',
  });

  expect(sampleRows).toMatchObject([{scheduleType: 'weekly'}]);
});

test('a file without a header keeps its first row', async () => {
  const {columns} = await previewInNewBusiness(
    buildCsv(buildLoanRows().slice(1)),
  );

  expect(columns).toContainEqual({
    key: 'c:1',
    header: 'C',
    sampleValue: 'Arul Fruits',
    field: 'unused',
  });
});

test.each([
  ['en', 'Line'],
  ['ta', 'லைன்'],
])(
  'the %s template has a header for each field and no loan',
  async (lang, firstHeader) => {
    const {owner} = await createImportFixture();

    const {body} = await owner
      .get('/imports/template')
      .query({lang})
      .responseType('blob');

    const rows = await readSheet(body);
    expect(rows[0][0]).toBe(firstHeader);
    expect(
      rows.map(row => row.map(header => matchHeader(header).field)),
    ).toEqual([IMPORT_FIELDS]);
  },
);
