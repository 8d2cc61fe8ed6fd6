import {randomUUID} from 'node:crypto';
import {addDays, sumAmounts, UPI_MATCH_STATUSES} from '@dinavaravu/domain';
import type {StaffContext} from '../../context';
import {reconciliations, type ReconciliationStatus} from '../../db/schema';
import {runInTransaction} from '../../db/transaction';
import type {UploadedFile} from '../../http/defineRoute';
import {readSpreadsheet} from '../../spreadsheets/readSpreadsheet';
import {runExclusively} from '../../runExclusively';
import {yieldToRequests} from '../../yieldToRequests';
import {assertWritable} from '../subscription/service';
import {
  matchEntries,
  type MatchItem,
  type MatchResult,
  type UpiEntry,
} from './matchEntries';
import {insertItem, listUpiEntries, setUpiMatchStatus} from './queries';
import {readStatement, type Statement} from './readStatement';
import type {Reconciliation} from './schemas';
import type {Period} from './statementPeriod';

const ENTRIES_PER_BATCH = 5000;

/** A customer may pay some days before the visit at which the agent records it. */
const SEARCH_MARGIN_DAYS = 7;

function listNearbyEntries(
  context: StaffContext,
  {fromDate, toDate}: Period,
): UpiEntry[] {
  return listUpiEntries(context, {
    fromDate: addDays(fromDate, -SEARCH_MARGIN_DAYS),
    toDate: addDays(toDate, SEARCH_MARGIN_DAYS),
  });
}

function calculateTotals(items: MatchItem[]): Reconciliation['totals'] {
  const getTotal = (
    status: ReconciliationStatus,
  ): {count: number; amount: number} => {
    const statusItems = items.filter(item => item.status === status);
    return {count: statusItems.length, amount: sumAmounts(statusItems)};
  };
  return {
    matched: getTotal('matched'),
    amount_differs: getTotal('amount_differs'),
    not_in_statement: getTotal('not_in_statement'),
    no_entry: getTotal('no_entry'),
  };
}

function storeResult(
  context: StaffContext,
  fileName: string,
  {fromDate, toDate}: Statement,
  {items, foundEarlierCount}: MatchResult,
): Reconciliation {
  const reconciliation = {
    id: randomUUID(),
    createdAt: context.now,
    fileName,
    fromDate,
    toDate,
    totals: calculateTotals(items),
    foundEarlierCount,
  };
  context.db
    .insert(reconciliations)
    .values({...reconciliation, businessId: context.business.id})
    .run();

  items.forEach((item, position) =>
    insertItem(context, {
      reconciliationId: reconciliation.id,
      position,
      ...item,
    }),
  );
  return reconciliation;
}

/** Each status is correct on its own, so the batches need no common transaction. */
async function storeEntryStatuses(
  context: StaffContext,
  items: MatchItem[],
): Promise<void> {
  for (const status of UPI_MATCH_STATUSES) {
    const entryIds = items
      .filter(item => item.status === status)
      .flatMap(item => item.entryId ?? []);
    while (entryIds.length > 0) {
      setUpiMatchStatus(context, entryIds.splice(0, ENTRIES_PER_BATCH), status);
      await yieldToRequests();
    }
  }
}

/** Compares a bank statement with the UPI entries and stores the result. The statement is not stored. */
export async function reconcileStatement(
  context: StaffContext,
  {fileName, content}: UploadedFile,
): Promise<Reconciliation> {
  assertWritable(context);
  return runExclusively(async () => {
    const statement = readStatement(await readSpreadsheet(content), {
      today: context.today,
      listNearbyEntries: period => listNearbyEntries(context, period),
    });
    await yieldToRequests();
    const result = matchEntries(
      statement,
      listNearbyEntries(context, statement),
    );
    await storeEntryStatuses(context, result.items);
    return runInTransaction(context.db, () =>
      storeResult(context, fileName, statement, result),
    );
  });
}
