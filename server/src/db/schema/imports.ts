import {sql} from 'drizzle-orm';
import {index, primaryKey, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import type {FileLoan} from '../../modules/imports/readLoans';
import type {ImportMapping, ImportResult} from '../../modules/imports/schemas';
import type {Sheet} from '../../spreadsheets/sheet';

/** A previewed file. The commit sets `result` and empties `loans` and `sheets`. */
export const imports = sqliteTable(
  'imports',
  {
    businessId: text().notNull(),
    id: text().notNull(),
    createdAt: text().notNull(),
    fileName: text().notNull(),
    result: text({mode: 'json'}).$type<ImportResult>(),
    mapping: text({mode: 'json'}).$type<ImportMapping>().notNull(),
    loans: text({mode: 'json'}).$type<FileLoan[]>().notNull(),
    sheets: text({mode: 'json'}).$type<Sheet[]>().notNull(),
  },
  table => [
    primaryKey({columns: [table.businessId, table.id]}),
    index('imports_draft')
      .on(table.createdAt)
      .where(sql`result is null`),
  ],
);

export type ImportRow = typeof imports.$inferSelect;
