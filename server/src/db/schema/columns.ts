import {integer, text} from 'drizzle-orm/sqlite-core';

/** The columns of every row that belongs to a business and carries a change stamp. */
export const stampedColumns = {
  businessId: text().notNull(),
  id: text().notNull(),
  changeSequence: integer().notNull(),
  updatedAt: text().notNull(),
};
