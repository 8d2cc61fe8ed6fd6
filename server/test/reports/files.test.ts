import {REPORT_LIMITS} from '@dinavaravu/domain';
import PDFDocument from 'pdfkit';
import {describe, expect, onTestFinished, test, vi} from 'vitest';
import tamilLabels from '../../src/modules/reports/locales/ta.json';
import {lapseSubscription} from '../support/businessEvents';
import {createOpenDay} from '../support/openDay';
import {expectError} from '../support/responses';
import {TODAY} from '../support/testServer';
import {
  addDiscount,
  createMixedDay,
  downloadFile,
  downloadSheets,
  requestReport,
  toObjects,
} from './fixtures';

const ALL_DATES = {from: undefined, to: undefined};

async function exportEntry(customerName) {
  const {owner, customer, addEntry} = await createOpenDay();
  await owner
    .patch(`/customers/${customer.id}`, {name: customerName})
    .expect(200);
  await addEntry({
    kind: 'partial',
    amount: 20_050,
    method: 'upi',
    upiRef: '001234567890',
  });
  const sheets = await downloadSheets(owner, 'files/day-book.xlsx');
  return toObjects(sheets['Day book'].slice(1))[0];
}

/** Returns the strings drawn in the PDF. Its own text is encoded by glyph, so it cannot be searched. */
async function listPdfTexts(client, path, query) {
  const textSpy = vi.spyOn(PDFDocument.prototype, 'text');
  onTestFinished(() => textSpy.mockRestore());
  expect((await downloadFile(client, path, query)).toString('latin1')).toMatch(
    /^%PDF-.*HindMadurai.*%%EOF\n$/s,
  );
  return textSpy.mock.calls.map(([text]) => text);
}

function insertExpenses({server, business, getSessionId}, expenseCount) {
  server.db.$client
    .prepare(
      `with recursive ids(id) as (select 1 union all select id + 1 from ids limit @expenseCount)
       insert into expenses (business_id, id, day_session_id, category, amount, change_sequence, received_sequence, updated_at, recorded_at, received_at)
       select @businessId, id, @sessionId, 'fuel', 100, 1, 1, @now, @now, @now from ids`,
    )
    .run({
      expenseCount,
      businessId: business.id,
      sessionId: getSessionId(),
      now: server.getTimestamp(),
    });
}

describe('a workbook', () => {
  test.each(['=SUM(A1:A9)', '+91 Stores', 'A & B <"Traders">', 'மீனா ஸ்டோர்ஸ் 🙏'])(
    'keeps the name %s as text',
    async name => {
      expect((await exportEntry(name)).Customer).toBe(name);
    },
  );

  test('drops a control character that XML cannot hold', async () => {
    expect((await exportEntry('Meena\u0008 Stores')).Customer).toBe(
      'Meena Stores',
    );
  });

  test('has amounts as numbers, dates and Indian times as dates, and references as text', async () => {
    expect(await exportEntry('Meena')).toMatchObject({
      UPI: 200.5,
      Date: new Date(TODAY),
      Time: new Date(`${TODAY}T09:30:00Z`),
      'UPI reference': '001234567890',
    });
  });

  test('of overdue accounts has a row for each', async () => {
    const {owner, addLoan} = await createOpenDay();
    await addLoan({startDate: '2027-01-05', accountNumber: '0042'});

    const sheets = await downloadSheets(owner, 'files/overdue.xlsx');

    expect(toObjects(sheets['Overdue accounts'].slice(1))[0]).toMatchObject({
      'Account number': '0042',
      Age: '1–7 days',
      Overdue: 1000,
    });
  });

  test('names its business, dates and filter', async () => {
    const {owner, line} = await createOpenDay();

    const {Lines: rows} = await downloadSheets(owner, 'files/lines.xlsx', {
      lineId: line.id,
    });

    expect(rows[0][0]).toBe('Sri Lakshmi Finance · 08/01/2027 · Market line');
  });

  test('is in the requested language', async () => {
    const {owner, customer} = await createOpenDay();

    const sheets = await downloadSheets(owner, 'statement/xlsx', {
      ...ALL_DATES,
      customerId: customer.id,
      language: 'ta',
    });

    expect(toObjects(sheets['கணக்கு விவரம்'].slice(1))[0]).toMatchObject({
      விவரம்: 'கடன் தொடக்கம்',
      பாக்கி: 5000,
    });
  });
});

test('the Tamil labels have no English word', () => {
  const text = JSON.stringify(tamilLabels).replace(
    /"\w+":|\{\{\w+\}\}|UPI|UTR/g,
    '',
  );

  expect(text.match(/[a-z]+/gi)).toBeNull();
});

describe('a PDF', () => {
  test("of the day book ends with the close's totals", async () => {
    const texts = await listPdfTexts(
      (await createMixedDay()).owner,
      'files/day-book.pdf',
    );

    expect(texts.slice(-5)).toEqual([
      'Total',
      '₹780.00',
      '₹1,000.00',
      '₹240.00',
      '₹300.00',
    ]);
  });

  test('of the day book shows a voided amount', async () => {
    const texts = await listPdfTexts(
      (await createMixedDay()).owner,
      'files/day-book.pdf',
    );

    expect(texts).toEqual(
      expect.arrayContaining(['Voided · Meena Stores', '₹110.00']),
    );
  });

  test('separates a Latin initial from a Tamil name', async () => {
    const {owner, addCustomer} = await createOpenDay();
    const {id: customerId} = await addCustomer({name: 'K.செல்வி'});

    expect(await listPdfTexts(owner, 'statement/pdf', {customerId})).toContain(
      'K. செல்வி',
    );
  });

  test('of a statement ends with the outstanding balance', async () => {
    const {owner, customer, addEntry} = await createOpenDay();
    await addEntry();

    const texts = await listPdfTexts(owner, 'statement/pdf', {
      customerId: customer.id,
      language: 'ta',
    });

    expect(texts.slice(-2)).toEqual(['மொத்த பாக்கி', '₹4,500.00']);
  });

  test('past the record limit is refused', async () => {
    const fixture = await createOpenDay();
    insertExpenses(fixture, REPORT_LIMITS.pdfRecordCount + 1);

    await expectError(
      requestReport(fixture.owner, 'files/day-book.pdf'),
      422,
      'pdf_too_large',
    );
  });
});

describe('the export of everything', () => {
  test('has a row for each record, also while the subscription is lapsed', async () => {
    const fixture = await createMixedDay();
    await addDiscount(fixture, 10_000);
    lapseSubscription(fixture);

    const sheets = await downloadSheets(fixture.owner, 'export', ALL_DATES);

    expect(
      Object.entries(sheets).map(([name, rows]) => [
        name,
        toObjects(rows).length,
      ]),
    ).toEqual([
      ['Loan accounts', 1],
      ['Customers', 1],
      ['Day book', 14],
      ['Day closes', 1],
      ['Adjustments', 1],
      ['Lines', 1],
      ['Assignments', 1],
      ['Staff', 3],
    ]);
  });

  test('is for the owner only', async () => {
    const {head} = await createOpenDay();

    await expectError(requestReport(head, 'export'), 403, 'owner_required');
  });

  test('past the record limit is refused', async () => {
    const limitSpy = vi
      .spyOn(REPORT_LIMITS, 'workbookRecordCount', 'get')
      .mockReturnValue(2);
    onTestFinished(() => limitSpy.mockRestore());
    const fixture = await createOpenDay();
    insertExpenses(fixture, 3);

    await expectError(
      requestReport(fixture.owner, 'export', ALL_DATES),
      422,
      'report_too_large',
    );
  });
});
