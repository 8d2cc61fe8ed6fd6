import {randomUUID} from 'node:crypto';
import readWorkbook from 'read-excel-file/node';
import {SKIP, UPI_PAYMENT} from '../support/entryValues';
import {createOpenDay} from '../support/openDay';
import {getBody} from '../support/responses';
import {TODAY} from '../support/testServer';

export function requestReport(client, path, query) {
  return client
    .get(`/reports/${path}`)
    .query({from: TODAY, to: TODAY, ...query});
}

export function getReport(client, path, query) {
  return getBody(requestReport(client, path, query));
}

export function downloadFile(client, path, query) {
  return getBody(requestReport(client, path, query).responseType('blob'));
}

/** Returns the rows of each sheet, by the sheet's name. */
export async function downloadSheets(client, path, query) {
  const sheets = await readWorkbook(await downloadFile(client, path, query));
  return Object.fromEntries(sheets.map(({sheet, data}) => [sheet, data]));
}

/** Keys each row by the titles in the first row. */
export function toObjects([titles, ...rows]) {
  return rows.map(row =>
    Object.fromEntries(titles.map((title, index) => [title, row[index]])),
  );
}

export function addDiscount({owner, loan}, amount) {
  return getBody(
    owner.put(`/adjustments/${randomUUID()}`, {
      loanAccountId: loan.id,
      kind: 'discount',
      amount,
      reason: 'Festival',
    }),
  );
}

/** The totals of `createMixedDay`. */
export const MIXED_DAY_TOTALS = {
  cashCollected: 50_000 + 20_000 + 7_000 + 1_000,
  upiCollected: 100_000,
  expenseTotal: 20_000 + 4_000,
  cashIn: 60_000,
  cashOut: 30_000,
};

/** Creates an approved day with every kind of record, failed items, and changes after approval. */
export async function createMixedDay(existingServer) {
  const fixture = await createOpenDay(existingServer);
  const {
    addEntry,
    addExpense,
    addCashMovement,
    voidEntry,
    agent,
    owner,
    server,
  } = fixture;
  await addEntry();
  await addEntry({kind: 'partial', amount: 20_000});
  await addEntry({...UPI_PAYMENT, kind: 'above_due', amount: 100_000});
  await addEntry(SKIP);
  await voidEntry((await addEntry({kind: 'partial', amount: 11_000})).id);
  const entryWithFailedVoid = await addEntry({kind: 'partial', amount: 12_000});
  const entryVoidedLater = await addEntry({kind: 'partial', amount: 13_000});
  await addExpense();
  const voidedExpense = await addExpense({amount: 9_000});
  await getBody(
    agent.put(`/expenses/${voidedExpense.id}/void`, {
      voidReason: 'Typed twice',
      voidedAt: server.getTimestamp(),
    }),
  );
  await addCashMovement();
  await addCashMovement({
    kind: 'cash_in',
    reason: 'office_top_up',
    amount: 60_000,
  });
  await fixture.submitDay({
    countedCash: 180_000,
    failedItems: [
      {
        entityType: 'entry',
        id: randomUUID(),
        amount: 7_000,
        method: 'cash',
        description: 'Latha Fancy',
      },
      {entityType: 'expense', id: randomUUID(), amount: 4_000},
      {entityType: 'void', id: entryWithFailedVoid.id, amount: 12_000},
    ],
  });
  await fixture.reviewDay();
  await voidEntry(entryVoidedLater.id, owner);
  await addEntry({kind: 'partial', amount: 1_000});
  return fixture;
}
