import {sumBy} from '@dinavaravu/domain';
import {and, between, count, eq} from 'drizzle-orm';
import {
  cashMovements,
  customers,
  type DaySessionRow,
  daySessions,
  entries,
  expenses,
  lines,
  loanAccounts,
} from '../../db/schema';
import {
  matchPlaceholders,
  prepareOnce,
  prepareSelect,
} from '../../db/statements';
import type {BusinessContext} from '../../db/transaction';
import type {ReportFilter} from './schemas';

/** Lists the sessions of the filter's dates and agent, oldest first. */
export function listSessions(
  {db, business}: BusinessContext,
  {from, to, agentId}: ReportFilter,
): DaySessionRow[] {
  return db
    .select()
    .from(daySessions)
    .where(
      and(
        eq(daySessions.businessId, business.id),
        between(daySessions.date, from, to),
        agentId ? eq(daySessions.agentId, agentId) : undefined,
      ),
    )
    .orderBy(daySessions.date, daySessions.id)
    .all();
}

const isSessionEntry = matchPlaceholders(
  entries.businessId,
  entries.daySessionId,
);

const visitColumns = {
  id: entries.id,
  lineId: entries.lineId,
  customerId: entries.customerId,
  entryKind: entries.kind,
  amount: entries.amount,
  method: entries.method,
  voidedAt: entries.voidedAt,
};

const selectVisits = prepareSelect(visitColumns, select =>
  select.from(entries).where(isSessionEntry),
);

export type VisitEntry = ReturnType<typeof selectVisits>[number];

/** Reads only the columns that totals and visit counts depend on. */
export function listVisitEntries(
  {db, business}: BusinessContext,
  daySessionId: string,
): VisitEntry[] {
  return selectVisits(db, {businessId: business.id, daySessionId});
}

const getNamedEntriesQuery = prepareOnce(db =>
  db
    .select({
      ...visitColumns,
      recordedAt: entries.recordedAt,
      voidReason: entries.voidReason,
      skipReason: entries.skipReason,
      note: entries.skipNote,
      upiRef: entries.upiRef,
      receiptNo: entries.receiptNo,
      loanAccountId: entries.loanAccountId,
      accountNumber: loanAccounts.accountNumber,
      customerName: customers.name,
      lineName: lines.name,
    })
    .from(entries)
    .leftJoin(
      loanAccounts,
      and(
        matchPlaceholders(loanAccounts.businessId),
        eq(loanAccounts.id, entries.loanAccountId),
      ),
    )
    .leftJoin(
      customers,
      and(
        matchPlaceholders(customers.businessId),
        eq(customers.id, entries.customerId),
      ),
    )
    .leftJoin(
      lines,
      and(matchPlaceholders(lines.businessId), eq(lines.id, entries.lineId)),
    )
    .where(isSessionEntry)
    .prepare(),
);

type NamedEntry = ReturnType<
  ReturnType<typeof getNamedEntriesQuery>['all']
>[number];

export function listNamedEntries(
  {db, business}: BusinessContext,
  daySessionId: string,
): NamedEntry[] {
  return getNamedEntriesQuery(db).all({businessId: business.id, daySessionId});
}

const getCountQueries = prepareOnce(db =>
  [entries, expenses, cashMovements].map(table =>
    db
      .select({recordCount: count()})
      .from(table)
      .where(matchPlaceholders(table.businessId, table.daySessionId))
      .prepare(),
  ),
);

const getLineCountQuery = prepareOnce(db =>
  db
    .select({recordCount: count()})
    .from(entries)
    .where(and(isSessionEntry, matchPlaceholders(entries.lineId)))
    .prepare(),
);

/** Counts a session's stored money records or, with `lineId`, its entries on that line. */
export function countSessionRecords(
  {db, business}: BusinessContext,
  daySessionId: string,
  lineId: string | undefined,
): number {
  const values = {businessId: business.id, daySessionId, lineId};
  return sumBy(
    lineId ? [getLineCountQuery(db)] : getCountQueries(db),
    query => query.get(values)?.recordCount ?? 0,
  );
}
