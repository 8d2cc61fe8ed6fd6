import {and, desc, eq, sql} from 'drizzle-orm';
import type {StaffContext} from '../../context';
import {loanAccountRepository, staffRepository} from '../../db/repositories';
import {adjustments, entries} from '../../db/schema';
import {type PageQuery, readPage} from '../../http/paging';
import {isManager} from '../staff/permissions';
import {assertInScope} from '../sync/scope';
import type {LoanHistoryItem, LoanHistoryPage} from './schemas';

type HistoryRow = Omit<LoanHistoryItem, 'staffName'> & {staffId: string};

function listHistoryRows(
  {db, business}: StaffContext,
  loanAccountId: string,
  {offset, limit}: PageQuery,
): HistoryRow[] {
  const matchLoan = (table: typeof entries | typeof adjustments) =>
    and(
      eq(table.businessId, business.id),
      eq(table.loanAccountId, loanAccountId),
    );
  const entryRows = db
    .select({
      id: entries.id,
      date: entries.date,
      recordedAt: entries.recordedAt,
      kind: sql<HistoryRow['kind']>`${entries.kind}`,
      amount: entries.amount,
      staffId: entries.agentId,
      note: entries.skipNote,
      method: entries.method,
      skipReason: entries.skipReason,
      receiptNo: entries.receiptNo,
      voidReason: entries.voidReason,
      daySessionId: sql<string | null>`${entries.daySessionId}`,
      proofKey: entries.proofKey,
    })
    .from(entries)
    .where(matchLoan(entries));
  const adjustmentRows = db
    .select({
      id: adjustments.id,
      date: adjustments.date,
      recordedAt: adjustments.updatedAt,
      kind: adjustments.kind,
      amount: adjustments.amount,
      staffId: adjustments.createdBy,
      note: adjustments.reason,
      method: sql<null>`null`,
      skipReason: sql<null>`null`,
      receiptNo: sql<null>`null`,
      voidReason: sql<null>`null`,
      daySessionId: sql<null>`null`,
      proofKey: sql<null>`null`,
    })
    .from(adjustments)
    .where(matchLoan(adjustments));
  return entryRows
    .unionAll(adjustmentRows)
    .orderBy(desc(entries.date), sql`recorded_at desc`, desc(entries.id))
    .limit(limit)
    .offset(offset)
    .all();
}

export function readLoanHistory(
  context: StaffContext,
  id: string,
  query: PageQuery,
): LoanHistoryPage {
  const loan = loanAccountRepository.getById(context, id);
  assertInScope(context, 'customerIds', loan.customerId);
  const {items, nextOffset} = readPage(query, range =>
    listHistoryRows(context, id, range),
  );
  const hiddenFields = isManager(context.staff)
    ? {}
    : {daySessionId: null, proofKey: null};
  return {
    items: items.map(row => ({
      ...row,
      ...hiddenFields,
      staffName: staffRepository.getById(context, row.staffId).name,
    })),
    nextOffset,
    paidAmount: loan.paidAmount,
  };
}
