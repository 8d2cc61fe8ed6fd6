import {
  CASH_MOVEMENT_KINDS,
  CASH_MOVEMENT_REASONS,
  type DayTotals,
  type Denominations,
  ENTRY_KINDS,
  type EntryFlag,
  EXPENSE_CATEGORIES,
  type FailedItem,
  PAYMENT_METHODS,
  REVIEW_DECISIONS,
  SESSION_STATUSES,
  SKIP_REASONS,
  UPI_MATCH_STATUSES,
} from '@dinavaravu/domain';
import {sql} from 'drizzle-orm';
import {
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
import {stampedColumns} from './columns';

export const daySessions = sqliteTable(
  'day_sessions',
  {
    ...stampedColumns,
    agentId: text().notNull(),
    date: text().notNull(),
    /** As first recorded. A submission may restate it. */
    openingCash: integer().notNull(),
    openedAt: text().notNull(),
    status: text({enum: SESSION_STATUSES}).notNull(),
  },
  table => [
    primaryKey({columns: [table.businessId, table.id]}),
    index('day_sessions_agent').on(table.businessId, table.agentId, table.date),
    index('day_sessions_status').on(table.businessId, table.status, table.date),
    index('day_sessions_date').on(table.businessId, table.date),
  ],
);

const moneyRecordColumns = {
  ...stampedColumns,
  daySessionId: text().notNull(),
  amount: integer().notNull(),
  recordedAt: text().notNull(),
  receivedAt: text().notNull(),
  /** The stamp of the insert. Only a void stamps the row again. */
  receivedSequence: integer().notNull(),
  voidedAt: text(),
  voidReason: text(),
  voidedBy: text(),
};

export const entries = sqliteTable(
  'entries',
  {
    ...moneyRecordColumns,
    loanAccountId: text().notNull(),
    customerId: text().notNull(),
    /** The customer's line when the entry arrived. */
    lineId: text().notNull(),
    agentId: text().notNull(),
    /** The date of the session. */
    date: text().notNull(),
    kind: text({enum: ENTRY_KINDS}).notNull(),
    dueAmount: integer().notNull(),
    outstandingBefore: integer().notNull(),
    method: text({enum: PAYMENT_METHODS}),
    upiRef: text(),
    skipReason: text({enum: SKIP_REASONS}),
    skipNote: text(),
    proofKey: text(),
    lat: real(),
    lng: real(),
    accuracyMeters: real(),
    isMockLocation: integer({mode: 'boolean'}).notNull(),
    receiptNo: text(),
    /** This and `receiptSequence` are the parts of `receiptNo`. */
    agentCode: text(),
    receiptSequence: integer(),
    flags: text({mode: 'json'}).$type<EntryFlag[]>().notNull(),
    flagsCheckedAt: text(),
    flagsCheckedBy: text(),
    upiMatchStatus: text({enum: UPI_MATCH_STATUSES}),
  },
  table => [
    primaryKey({columns: [table.businessId, table.id]}),
    index('entries_session').on(table.businessId, table.daySessionId),
    index('entries_loan').on(
      table.businessId,
      table.loanAccountId,
      table.date,
      table.recordedAt,
      table.voidedAt,
      table.amount,
    ),
    index('entries_receipt').on(
      table.businessId,
      table.agentCode,
      table.receiptSequence,
    ),
    index('entries_upi_reference')
      .on(table.businessId, table.upiRef)
      .where(sql`upi_ref is not null`),
    index('entries_proof')
      .on(table.businessId, table.proofKey)
      .where(sql`proof_key is not null`),
    index('entries_flagged')
      .on(table.businessId, table.flagsCheckedAt, table.date)
      .where(sql`flags not in ('[]', '["no_location"]')`),
  ],
);

export const expenses = sqliteTable(
  'expenses',
  {
    ...moneyRecordColumns,
    category: text({enum: EXPENSE_CATEGORIES}).notNull(),
    note: text(),
    proofKey: text(),
  },
  table => [
    primaryKey({columns: [table.businessId, table.id]}),
    index('expenses_session').on(table.businessId, table.daySessionId),
  ],
);

export const cashMovements = sqliteTable(
  'cash_movements',
  {
    ...moneyRecordColumns,
    kind: text({enum: CASH_MOVEMENT_KINDS}).notNull(),
    reason: text({enum: CASH_MOVEMENT_REASONS}).notNull(),
    note: text(),
  },
  table => [
    primaryKey({columns: [table.businessId, table.id]}),
    index('cash_movements_session').on(table.businessId, table.daySessionId),
  ],
);

export const submissions = sqliteTable(
  'submissions',
  {
    ...stampedColumns,
    daySessionId: text().notNull(),
    submittedBy: text().notNull(),
    receivedAt: text().notNull(),
    receivedSequence: integer().notNull(),
    countedCash: integer().notNull(),
    varianceNote: text(),
    openingCash: integer(),
    /** The figure that the submitter saw. */
    expectedCash: integer(),
    unvisitedCount: integer(),
    denominations: text({mode: 'json'}).$type<Denominations>(),
    failedItems: text({mode: 'json'}).$type<FailedItem[]>().notNull(),
    decision: text({enum: REVIEW_DECISIONS}),
    rejectReason: text(),
    reviewedBy: text(),
    reviewedAt: text(),
    /** Frozen by the approval. The row's `changeSequence` is then the stamp of the approval. */
    approvedTotals: text({mode: 'json'}).$type<DayTotals>(),
  },
  table => [
    primaryKey({columns: [table.businessId, table.id]}),
    index('submissions_session').on(table.businessId, table.daySessionId),
  ],
);

export type DaySessionRow = typeof daySessions.$inferSelect;
export type EntryRow = typeof entries.$inferSelect;
export type ExpenseRow = typeof expenses.$inferSelect;
export type CashMovementRow = typeof cashMovements.$inferSelect;
export type SubmissionRow = typeof submissions.$inferSelect;
export type MoneyRecordRow = Pick<EntryRow, keyof typeof moneyRecordColumns>;
