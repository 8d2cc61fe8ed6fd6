import {
  and,
  eq,
  getTableColumns,
  getTableName,
  type SQL,
  sql,
} from 'drizzle-orm';
import type {SQLiteColumn, SQLiteTable} from 'drizzle-orm/sqlite-core';
import {ApiError, type ErrorCode} from '../errors';
import {
  matchPlaceholders,
  type PlaceholderValues,
  prepareOnce,
  prepareSelect,
} from './statements';
import {type BusinessContext, createStamp, type Stamp} from './transaction';

type StampedTable = SQLiteTable & {businessId: SQLiteColumn; id: SQLiteColumn};

type NullableKey<Row> = {
  [Key in keyof Row]: null extends Row[Key] ? Key : never;
}[keyof Row];

/** The values of a new row. A nullable column may be omitted. */
export type NewRow<Row> = Omit<
  Row,
  'businessId' | keyof Stamp | NullableKey<Row>
> &
  Partial<Pick<Row, NullableKey<Row>>>;

/** Access to one table that is confined to the context's business and stamps every write. */
export type Repository<Row> = {
  findById(context: BusinessContext, id: string): Row | undefined;
  /** Throws the table's not-found error for an unknown id. */
  getById(context: BusinessContext, id: string): Row;
  /** Like `getById`, but treats a soft-deleted row as unknown. */
  getUndeletedById(context: BusinessContext, id: string): Row;
  listRows(context: BusinessContext, ...conditions: (SQL | undefined)[]): Row[];
  /** Prepares a query for the rows that match `conditions`, which may have placeholders. */
  prepareFilter(
    ...conditions: (SQL | undefined)[]
  ): (context: BusinessContext, values?: PlaceholderValues) => Row[];
  /** Prepares a query for the rows whose `column` has a given value. */
  prepareLookup(
    column: SQLiteColumn,
  ): (context: BusinessContext, value: string) => Row[];
  insertRow(context: BusinessContext, values: NewRow<Row>, stamp?: Stamp): Row;
  updateRow(context: BusinessContext, id: string, changes: Partial<Row>): Row;
};

export function createRepository<Row extends object>(
  typedTable: StampedTable & {$inferSelect: Row},
  notFoundCode: ErrorCode = 'not_found',
): Repository<Row> {
  // Drizzle cannot infer result types from a generic table, so the results below are cast to Row.
  const table: StampedTable = typedTable;
  const columnNames = Object.keys(getTableColumns(table));
  const nullValues = Object.fromEntries(columnNames.map(name => [name, null]));
  const placeholders = Object.fromEntries(
    columnNames.map(name => [name, sql.placeholder(name)]),
  );
  const getInsert = prepareOnce(db =>
    db.insert(table).values(placeholders).prepare(),
  );

  const prepareFilter: Repository<Row>['prepareFilter'] = (...conditions) => {
    const selectRows = prepareSelect(getTableColumns(table), select =>
      select
        .from(table)
        .where(and(matchPlaceholders(table.businessId), ...conditions)),
    );
    return ({db, business}, values) =>
      selectRows(db, {...values, businessId: business.id}) as Row[];
  };
  const prepareLookup: Repository<Row>['prepareLookup'] = column => {
    const listMatches = prepareFilter(eq(column, sql.placeholder('value')));
    return (context, value) => listMatches(context, {value});
  };
  const listById = prepareLookup(table.id);
  const throwNotFound = (id: string): never => {
    throw new ApiError(
      notFoundCode,
      `No row of ${getTableName(table)} has id ${id}.`,
    );
  };

  return {
    prepareFilter,
    prepareLookup,
    findById: (context, id) => listById(context, id)[0],
    getById: (context, id) => listById(context, id)[0] ?? throwNotFound(id),
    getUndeletedById: (context, id) =>
      listById(context, id).find(
        row => !('deletedAt' in row && row.deletedAt),
      ) ?? throwNotFound(id),
    listRows: (context, ...conditions) => prepareFilter(...conditions)(context),
    insertRow(context, values, stamp = createStamp(context)) {
      const row = {
        ...nullValues,
        ...values,
        ...stamp,
        businessId: context.business.id,
      };
      getInsert(context.db).run(row);
      return row as Row;
    },
    updateRow: (context, id, changes) =>
      context.db
        .update(table)
        .set({...changes, ...createStamp(context)})
        .where(and(eq(table.businessId, context.business.id), eq(table.id, id)))
        .returning()
        .get() as Row,
  };
}
