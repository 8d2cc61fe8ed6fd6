import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

const AUDIT_ENTITY_TYPES = [
  'business',
  'staff',
  'line',
  'customer',
  'loanAccount',
  'adjustment',
  'assignment',
  'daySession',
  'entry',
  'expense',
  'cashMovement',
  'submission',
  'subscription',
  'import',
] as const;

/** `refuse` and `refuse_void` record a field record that the server did not store. */
const AUDIT_ACTIONS = [
  'create',
  'update',
  'delete',
  'void',
  'approve',
  'reject',
  'check',
  'refuse',
  'refuse_void',
] as const;

export const auditLog = sqliteTable(
  'audit_log',
  {
    id: integer().primaryKey({autoIncrement: true}),
    businessId: text().notNull(),
    staffId: text().notNull(),
    entityType: text({enum: AUDIT_ENTITY_TYPES}).notNull(),
    entityId: text().notNull(),
    action: text({enum: AUDIT_ACTIONS}).notNull(),
    before: text({mode: 'json'}),
    after: text({mode: 'json'}),
    errorCode: text(),
    createdAt: text().notNull(),
  },
  table => [
    index('audit_log_business').on(table.businessId),
    index('audit_log_entity').on(table.businessId, table.entityId),
  ],
);

/**
 * Never pruned: a phone that missed a response retries after any time offline, and a command that
 * ran again would overwrite later edits.
 */
export const idempotencyKeys = sqliteTable(
  'idempotency_keys',
  {
    businessId: text().notNull(),
    staffId: text().notNull(),
    /** The method, the path and the `Idempotency-Key` header. */
    requestKey: text().notNull(),
    response: text({mode: 'json'}).notNull(),
    createdAt: text().notNull(),
  },
  table => [
    primaryKey({columns: [table.businessId, table.staffId, table.requestKey]}),
  ],
);

export type AuditLogRow = typeof auditLog.$inferSelect;
