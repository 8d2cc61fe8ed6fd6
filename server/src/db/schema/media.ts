import {index, primaryKey, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {stampedColumns} from './columns';

/** `id` is the key that records store as `proofKey` or `photoKey`. */
export const media = sqliteTable(
  'media',
  {...stampedColumns, sha256: text().notNull(), uploadedBy: text().notNull()},
  table => [
    primaryKey({columns: [table.businessId, table.id]}),
    index('media_content').on(table.businessId, table.sha256),
  ],
);
