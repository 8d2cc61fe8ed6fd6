import type {UpiMatchStatus} from '@dinavaravu/domain';
import {
  and,
  between,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNull,
  sql,
} from 'drizzle-orm';
import {
  customers,
  daySessions,
  entries,
  type ReconciliationItemRow,
  reconciliationItems,
  reconciliations,
  type ReconciliationStatus,
  staff,
} from '../../db/schema';
import {matchAny, prepareOnce} from '../../db/statements';
import type {BusinessContext} from '../../db/transaction';
import {ApiError} from '../../errors';
import {type Page, type PageQuery, readPage} from '../../http/paging';
import type {UpiEntry} from './matchEntries';
import type {Reconciliation, ReconciliationItem} from './schemas';
import type {Period} from './statementPeriod';

/** Goes through the sessions, which are indexed by date. */
export function listUpiEntries(
  {db, business}: BusinessContext,
  {fromDate, toDate}: Period,
): UpiEntry[] {
  const {id, date, amount, upiRef, upiMatchStatus} = entries;
  const sessionIds = db
    .select({id: daySessions.id})
    .from(daySessions)
    .where(
      and(
        eq(daySessions.businessId, business.id),
        between(daySessions.date, fromDate, toDate),
      ),
    );
  return db
    .select({id, date, amount, upiRef, upiMatchStatus})
    .from(entries)
    .where(
      and(
        eq(entries.businessId, business.id),
        inArray(entries.daySessionId, sessionIds),
        eq(entries.method, 'upi'),
        isNull(entries.voidedAt),
      ),
    )
    .all();
}

const getItemInsert = prepareOnce(db =>
  db
    .insert(reconciliationItems)
    .values({
      businessId: sql.placeholder('businessId'),
      reconciliationId: sql.placeholder('reconciliationId'),
      status: sql.placeholder('status'),
      position: sql.placeholder('position'),
      entryId: sql.placeholder('entryId'),
      date: sql.placeholder('date'),
      amount: sql.placeholder('amount'),
      reference: sql.placeholder('reference'),
      creditAmount: sql.placeholder('creditAmount'),
      recordedAmount: sql.placeholder('recordedAmount'),
      entryCount: sql.placeholder('entryCount'),
      narration: sql.placeholder('narration'),
    })
    .prepare(),
);

export function insertItem(
  {db, business}: BusinessContext,
  item: Omit<ReconciliationItemRow, 'businessId'>,
): void {
  getItemInsert(db).run({businessId: business.id, ...item});
}

/** The status is not synced, so it does not stamp the entries. */
export function setUpiMatchStatus(
  {db, business}: BusinessContext,
  entryIds: string[],
  status: UpiMatchStatus,
): void {
  db.update(entries)
    .set({upiMatchStatus: status})
    .where(
      and(
        eq(entries.businessId, business.id),
        matchAny(entries.id, entryIds),
        sql`${entries.upiMatchStatus} is not ${status}`,
      ),
    )
    .run();
}

export function listReconciliations(
  {db, business}: BusinessContext,
  page: PageQuery,
): Page<Reconciliation> {
  return readPage(page, ({offset, limit}) =>
    db
      .select()
      .from(reconciliations)
      .where(eq(reconciliations.businessId, business.id))
      .orderBy(desc(sql`rowid`))
      .limit(limit)
      .offset(offset)
      .all(),
  );
}

export function getReconciliation(
  {db, business}: BusinessContext,
  id: string,
): Reconciliation {
  const reconciliation = db
    .select()
    .from(reconciliations)
    .where(
      and(
        eq(reconciliations.businessId, business.id),
        eq(reconciliations.id, id),
      ),
    )
    .get();
  if (!reconciliation) {
    throw new ApiError('not_found', `No reconciliation has id ${id}.`);
  }
  return reconciliation;
}

export function listItems(
  context: BusinessContext,
  id: string,
  {status, ...page}: PageQuery & {status: ReconciliationStatus},
): Page<ReconciliationItem> {
  const {db, business} = context;
  const reconciliation = getReconciliation(context, id);
  return readPage(page, ({offset, limit}) =>
    db
      .select({
        ...getTableColumns(reconciliationItems),
        id: reconciliationItems.position,
        daySessionId: entries.daySessionId,
        voidedAt: entries.voidedAt,
        currentStatus: entries.upiMatchStatus,
        customerName: customers.name,
        agentName: staff.name,
      })
      .from(reconciliationItems)
      .leftJoin(
        entries,
        and(
          eq(entries.businessId, business.id),
          eq(entries.id, reconciliationItems.entryId),
        ),
      )
      .leftJoin(
        customers,
        and(
          eq(customers.businessId, business.id),
          eq(customers.id, entries.customerId),
        ),
      )
      .leftJoin(
        staff,
        and(eq(staff.businessId, business.id), eq(staff.id, entries.agentId)),
      )
      .where(
        and(
          eq(reconciliationItems.businessId, business.id),
          eq(reconciliationItems.reconciliationId, reconciliation.id),
          eq(reconciliationItems.status, status),
        ),
      )
      .orderBy(reconciliationItems.position)
      .limit(limit)
      .offset(offset)
      .all(),
  );
}
