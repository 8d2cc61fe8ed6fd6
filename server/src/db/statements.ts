import type {RunResult} from 'better-sqlite3';
import {
  type Column,
  eq,
  type InferColumnsDataTypes,
  Placeholder,
  type SQL,
  sql,
} from 'drizzle-orm';
import type {SQLiteColumn, SQLiteSelectBuilder} from 'drizzle-orm/sqlite-core';
import type {Database} from './openDatabase';

/** Returns a getter that runs `prepareStatement` once per database. */
export function prepareOnce<Statement>(
  prepareStatement: (db: Database) => Statement,
): (db: Database) => Statement {
  const statements = new WeakMap<Database, Statement>();
  return db => {
    const statement = statements.get(db) ?? prepareStatement(db);
    statements.set(db, statement);
    return statement;
  };
}

export type PlaceholderValues = Record<string, unknown>;

type SelectQuery = {
  prepare(): {values(values: PlaceholderValues): unknown[][]};
};

/**
 * Prepares a select of `columns` for many rows. Drizzle's `all` looks up the decoder of every cell,
 * which takes about as long as the query; this looks up each column's once.
 */
export function prepareSelect<Columns extends Record<string, SQLiteColumn>>(
  columns: Columns,
  buildQuery: (
    select: SQLiteSelectBuilder<Columns, 'sync', RunResult>,
  ) => SelectQuery,
): (
  db: Database,
  values: PlaceholderValues,
) => InferColumnsDataTypes<Columns>[] {
  const fields = Object.entries(columns).map(([name, column]) => ({
    name,
    column,
  }));
  const nullRow = Object.fromEntries(fields.map(({name}) => [name, null]));
  const getQuery = prepareOnce(db => buildQuery(db.select(columns)).prepare());

  function decodeRow(cells: unknown[]): InferColumnsDataTypes<Columns> {
    const row: Record<string, unknown> = {...nullRow};
    fields.forEach(({name, column}, index) => {
      if (cells[index] !== null) {
        row[name] = column.mapFromDriverValue(cells[index]);
      }
    });
    return row as InferColumnsDataTypes<Columns>;
  }
  return (db, values) => getQuery(db).values(values).map(decodeRow);
}

/** Matches each column to the placeholder that has the column's property name. */
export function matchPlaceholders(...columns: Column[]): SQL {
  return sql.join(
    columns.map(column => eq(column, sql.placeholder(column.name))),
    sql` and `,
  );
}

export function encodeList(values: Iterable<string>): string {
  return JSON.stringify([...values]);
}

/**
 * `inArray` as one JSON parameter, because SQLite limits the number of parameters. A placeholder
 * takes the result of `encodeList`.
 */
export function matchAny(
  column: Column,
  values: Iterable<string> | Placeholder,
): SQL {
  const list = values instanceof Placeholder ? values : encodeList(values);
  return sql`${column} in (select value from json_each(${list}))`;
}

/** Keeps SQLite from choosing an index for `condition`. */
export function excludeFromIndexes(
  condition: SQL | undefined,
): SQL | undefined {
  return condition && sql`+(${condition})`;
}
