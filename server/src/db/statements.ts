import {type Column, eq, type SQL, sql} from 'drizzle-orm';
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

/** Matches each column to the placeholder that has the column's property name. */
export function matchPlaceholders(...columns: Column[]): SQL {
  return sql.join(
    columns.map(column => eq(column, sql.placeholder(column.name))),
    sql` and `,
  );
}

/** `inArray` as one JSON parameter, because SQLite limits the number of parameters. */
export function matchAny(column: Column, values: Iterable<string>): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify([...values])}))`;
}
