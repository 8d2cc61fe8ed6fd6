import {LANGUAGES, ROLES, SUBSCRIPTION_STATUSES} from '@dinavaravu/domain';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import {stampedColumns} from './columns';

/** One row. A restore replaces the epoch, which tells each phone to resend its journal. */
export const serverState = sqliteTable('server_state', {
  epoch: text().notNull(),
});

export const authUsers = sqliteTable('auth_users', {
  id: text().primaryKey(),
  phone: text().notNull().unique(),
});

export const authCodes = sqliteTable('auth_codes', {
  phone: text().primaryKey(),
  /** Null once the code has been used. */
  codeHash: text(),
  sentAt: text().notNull(),
  attemptCount: integer().notNull(),
  /** The number of codes sent on the business date of `sentAt`. */
  sendCount: integer().notNull(),
});

export const tokens = sqliteTable(
  'tokens',
  {
    tokenHash: text().primaryKey(),
    authUserId: text().notNull(),
    businessId: text(),
    staffId: text(),
    agentCode: text(),
    createdAt: text().notNull(),
  },
  table => [index('tokens_staff').on(table.businessId, table.staffId)],
);

export const businesses = sqliteTable('businesses', {
  id: text().primaryKey(),
  name: text().notNull(),
  defaultLang: text({enum: LANGUAGES}).notNull(),
  currency: text({enum: ['INR']})
    .notNull()
    .default('INR'),
  receiptPrefix: text().notNull(),
  /** The number of agent codes issued. */
  receiptSeq: integer().notNull().default(0),
  /** As last set. `getSubscriptionStatus` applies the end date. */
  subscriptionStatus: text({enum: SUBSCRIPTION_STATUSES}).notNull(),
  subscriptionEndDate: text(),
  renewalRequestedAt: text(),
  closedWeekdays: text({mode: 'json'}).$type<number[]>().notNull().default([]),
  holidayDates: text({mode: 'json'}).$type<string[]>().notNull().default([]),
  hasBilingualReceipts: integer({mode: 'boolean'}).notNull().default(true),
  deletionRequestedAt: text(),
  createdAt: text().notNull(),
  /** The latest stamp issued to any row of this business. */
  changeSequence: integer().notNull().default(0),
  /** The stamp of the last change to this row's synced fields. */
  settingsSequence: integer().notNull().default(0),
});

export const staff = sqliteTable(
  'staff',
  {
    ...stampedColumns,
    /** This and `phone` are null after the person has deleted their account. */
    authUserId: text(),
    phone: text(),
    name: text().notNull(),
    role: text({enum: ROLES}).notNull(),
    active: integer({mode: 'boolean'}).notNull(),
    lang: text({enum: LANGUAGES}).notNull(),
    deactivatedAt: text(),
    lastSyncedAt: text(),
  },
  table => [
    primaryKey({columns: [table.businessId, table.id]}),
    uniqueIndex('staff_auth_user').on(table.authUserId, table.businessId),
  ],
);

export type TokenRow = typeof tokens.$inferSelect;
export type BusinessRow = typeof businesses.$inferSelect;
export type StaffRow = typeof staff.$inferSelect;
