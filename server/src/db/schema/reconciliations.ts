import {UPI_MATCH_STATUSES} from '@dinavaravu/domain';
import {
  integer,
  primaryKey,
  sqliteTable,
  text,
  index,
} from 'drizzle-orm/sqlite-core';

/** `no_entry` is a UPI credit that no entry refers to. */
export const RECONCILIATION_STATUSES = [
  ...UPI_MATCH_STATUSES,
  'no_entry',
] as const;
export type ReconciliationStatus = (typeof RECONCILIATION_STATUSES)[number];

export const reconciliations = sqliteTable(
  'reconciliations',
  {
    businessId: text().notNull(),
    id: text().notNull(),
    createdAt: text().notNull(),
    fileName: text().notNull(),
    fromDate: text().notNull(),
    toDate: text().notNull(),
    totals: text({mode: 'json'})
      .$type<Record<ReconciliationStatus, {count: number; amount: number}>>()
      .notNull(),
    /** The entries of the period that only an earlier statement has. */
    foundEarlierCount: integer().notNull(),
  },
  table => [
    primaryKey({columns: [table.businessId, table.id]}),
    index('reconciliations_business').on(table.businessId),
  ],
);

export const reconciliationItems = sqliteTable(
  'reconciliation_items',
  {
    businessId: text().notNull(),
    reconciliationId: text().notNull(),
    status: text({enum: RECONCILIATION_STATUSES}).notNull(),
    position: integer().notNull(),
    entryId: text(),
    /** This, `amount` and `reference` are the entry's, or the credit's when there is no entry. */
    date: text().notNull(),
    amount: integer().notNull(),
    reference: text(),
    creditAmount: integer(),
    /** The sum and the number of the entries that refer to the same credit. */
    recordedAmount: integer(),
    entryCount: integer(),
    /** Stored only for a credit that has no entry, to identify its payer. */
    narration: text(),
  },
  table => [
    primaryKey({
      columns: [
        table.businessId,
        table.reconciliationId,
        table.status,
        table.position,
      ],
    }),
  ],
);

export type ReconciliationItemRow = typeof reconciliationItems.$inferSelect;
