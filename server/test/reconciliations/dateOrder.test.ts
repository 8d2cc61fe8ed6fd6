import {expect, test} from 'vitest';
import {setSubscription} from '../../src/modules/subscription/service';
import {expectError} from '../support/responses';
import {buildCsv, buildWorkbook} from '../support/spreadsheets';
import {DAY_MS} from '../support/testServer';
import {
  buildCreditRow,
  buildStatement,
  createReconciliationFixture,
  HEADER,
  UTR,
} from './reconciliationFixture';

// Today, and the date of the fixture's entry, is 8 January 2027.

function buildCashRows(...dates) {
  return dates.map(date => buildCreditRow('CASH', '900', date));
}

test.each([
  [
    'month',
    'a day above 12',
    ['12/05/2026', '12/13/2026'],
    '2026-12-05',
    '2026-12-13',
  ],
  [
    'month',
    'a future date',
    ['01/01/2027', '01/07/2027'],
    '2027-01-01',
    '2027-01-07',
  ],
  [
    'month',
    'ascending rows',
    ['11/10/2026', '11/12/2026', '12/01/2026'],
    '2026-11-10',
    '2026-12-01',
  ],
  [
    'month',
    'descending rows',
    ['12/01/2026', '11/12/2026', '11/10/2026'],
    '2026-11-10',
    '2026-12-01',
  ],
  [
    'day',
    'a day above 12',
    ['05/11/2026', '13/12/2026'],
    '2026-11-05',
    '2026-12-13',
  ],
  ['day', 'a future date', ['07/01/2027'], '2027-01-07', '2027-01-07'],
  [
    'day',
    'several days of one month',
    ['05/12/2026', '07/12/2026'],
    '2026-12-05',
    '2026-12-07',
  ],
])(
  'reads the %s first on the evidence of %s',
  async (_order, _evidence, dates, fromDate, toDate) => {
    const {reconcileStatement} = await createReconciliationFixture();

    const result = await reconcileStatement(
      buildStatement(...buildCashRows(...dates)),
    );

    expect(result).toMatchObject({fromDate, toDate});
  },
);

test.each([
  'Period: 01 Dec 2026 to 31 Dec 2026',
  'Period: 12/01/2026 to 12/31/2026',
])('reads the month first under the title "%s"', async title => {
  const {reconcileStatement} = await createReconciliationFixture();

  const result = await reconcileStatement(
    buildCsv([[title], HEADER, ...buildCashRows('12/05/2026')]),
  );

  expect(result).toMatchObject({fromDate: '2026-12-01', toDate: '2026-12-31'});
});

test.each(['01/08/2027', '08/01/2027'])(
  'reads %s as the date of the entry with its reference, when both readings are past',
  async date => {
    const {server, business, reconcileStatement} =
      await createReconciliationFixture();
    setSubscription(
      {db: server.db, business, now: server.getTimestamp()},
      'active',
      '2027-12-31',
    );
    server.advanceTime(250 * DAY_MS);

    const result = await reconcileStatement(
      buildStatement(buildCreditRow(`UPI/${UTR}`, '500', date)),
    );

    expect(result).toMatchObject({
      fromDate: '2027-01-08',
      totals: {matched: {count: 1}},
    });
  },
);

test('restores the date cells that Excel made of month-first dates', async () => {
  const {reconcileStatement} = await createReconciliationFixture();
  const rows = [HEADER, buildCreditRow(`UPI/${UTR}`, '500', '2027-08-01')];

  const result = await reconcileStatement(await buildWorkbook({Sheet1: rows}));

  expect(result).toMatchObject({
    fromDate: '2027-01-08',
    totals: {matched: {count: 1}},
  });
});

test('keeps the date cells that an entry confirms in both orders', async () => {
  const {reconcileStatement} = await createReconciliationFixture();
  const rows = ['2027-01-02', '2027-01-08', '2027-08-01'].map(date =>
    buildCreditRow(`UPI/${UTR}`, '500', date),
  );

  const result = await reconcileStatement(
    await buildWorkbook({Sheet1: [HEADER, ...rows]}),
  );

  expect(result.fromDate).toBe('2027-01-02');
});

test('keeps a date cell that no entry contradicts', async () => {
  const {reconcileStatement} = await createReconciliationFixture();
  const rows = [HEADER, ...buildCashRows('2026-12-05')];

  const result = await reconcileStatement(await buildWorkbook({Sheet1: rows}));

  expect(result.fromDate).toBe('2026-12-05');
});

test.each([[['12/05/2026']], [['12/05/2026', '12/07/2026']]])(
  'refuses the dates %j, which nothing decides',
  async dates => {
    const {uploadStatement} = await createReconciliationFixture();

    await expectError(
      uploadStatement(buildStatement(...buildCashRows(...dates))),
      400,
      'statement_dates_ambiguous',
    );
  },
);

test.each(['13/12/2026', '2026-05-12'])(
  'names the row of a month-first date that follows %s',
  async firstDate => {
    const {uploadStatement} = await createReconciliationFixture();

    const error = await expectError(
      uploadStatement(
        buildStatement(...buildCashRows(firstDate, '12/14/2026')),
      ),
      400,
      'statement_row_invalid',
    );

    expect(error.rowNumber).toBe(3);
  },
);
