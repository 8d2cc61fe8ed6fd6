import {ADJUSTMENT_KINDS, SCHEDULE_TYPES} from '@dinavaravu/domain';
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

export const lines = sqliteTable(
  'lines',
  {
    ...stampedColumns,
    name: text().notNull(),
    area: text().notNull(),
    sortOrder: integer().notNull(),
    defaultAgentId: text(),
    collectionWeekdays: text({mode: 'json'}).$type<number[]>().notNull(),
    deletedAt: text(),
  },
  table => [primaryKey({columns: [table.businessId, table.id]})],
);

export const customers = sqliteTable(
  'customers',
  {
    ...stampedColumns,
    lineId: text().notNull(),
    name: text().notNull(),
    phone: text(),
    address: text(),
    lat: real(),
    lng: real(),
    routeOrder: integer().notNull(),
    photoKey: text(),
    deletedAt: text(),
  },
  table => [
    primaryKey({columns: [table.businessId, table.id]}),
    index('customers_line').on(
      table.businessId,
      table.lineId,
      table.deletedAt,
      table.id,
    ),
    index('customers_photo')
      .on(table.businessId, table.photoKey)
      .where(sql`photo_key is not null`),
    index('customers_change').on(table.businessId, table.changeSequence),
  ],
);

export const loanAccounts = sqliteTable(
  'loan_accounts',
  {
    ...stampedColumns,
    customerId: text().notNull(),
    accountNumber: text(),
    principal: integer().notNull(),
    scheduleType: text({enum: SCHEDULE_TYPES}).notNull(),
    intervalDays: integer(),
    instalmentAmount: integer().notNull(),
    startDate: text().notNull(),
    totalPayable: integer().notNull(),
    openingPaidAmount: integer().notNull(),
    closedWeekdays: text({mode: 'json'}).$type<number[]>().notNull(),
    /** Recomputed from the records on each change, never incremented. */
    paidAmount: integer().notNull(),
    /** The business date on which the loan entered the app. */
    createdDate: text().notNull(),
    deletedAt: text(),
  },
  table => [
    primaryKey({columns: [table.businessId, table.id]}),
    index('loan_accounts_customer').on(table.businessId, table.customerId),
    index('loan_accounts_change').on(table.businessId, table.changeSequence),
  ],
);

export const adjustments = sqliteTable(
  'adjustments',
  {
    ...stampedColumns,
    loanAccountId: text().notNull(),
    kind: text({enum: ADJUSTMENT_KINDS}).notNull(),
    amount: integer().notNull(),
    reason: text().notNull(),
    date: text().notNull(),
    createdBy: text().notNull(),
  },
  table => [
    primaryKey({columns: [table.businessId, table.id]}),
    index('adjustments_loan').on(table.businessId, table.loanAccountId),
  ],
);

export const assignments = sqliteTable(
  'assignments',
  {
    ...stampedColumns,
    date: text().notNull(),
    lineId: text().notNull(),
    /** Null overrides the line's default agent with nobody. */
    agentId: text(),
    assignedBy: text().notNull(),
  },
  table => [
    primaryKey({columns: [table.businessId, table.id]}),
    index('assignments_date').on(table.businessId, table.date),
  ],
);

/** Who held a line at some time on a date, whatever its assignment and defaults are now. */
export const lineHolders = sqliteTable(
  'line_holders',
  {
    businessId: text().notNull(),
    date: text().notNull(),
    lineId: text().notNull(),
    agentId: text().notNull(),
  },
  table => [
    primaryKey({
      columns: [table.businessId, table.date, table.lineId, table.agentId],
    }),
  ],
);

export type LineRow = typeof lines.$inferSelect;
export type CustomerRow = typeof customers.$inferSelect;
export type LoanAccountRow = typeof loanAccounts.$inferSelect;
export type AdjustmentRow = typeof adjustments.$inferSelect;
export type AssignmentRow = typeof assignments.$inferSelect;
