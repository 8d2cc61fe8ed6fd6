export type CellType = 'text' | 'count' | 'amount' | 'date' | 'time';

/** Paise for `amount`, `YYYY-MM-DD` for `date` and an ISO timestamp for `time`. */
export type CellValue = string | number | null | undefined;

export type Column<Row> = {
  title: string;
  type: CellType;
  /** In characters. */
  width: number;
  /** Sums the column in a last row. */
  hasTotal?: boolean;
  getValue(row: Row): CellValue;
};

export type Sheet<Row = unknown> = {
  name: string;
  /** A line above the column titles. */
  caption?: string;
  totalLabel?: string;
  columns: Column<Row>[];
  rows: Iterable<Row> | AsyncIterable<Row>;
};

type ValueGetter<Row, Value> = (row: Row) => Value | null | undefined;

export function defineTextColumn<Row>(
  title: string,
  getValue: ValueGetter<Row, string>,
  width = 22,
): Column<Row> {
  return {title, type: 'text', width, getValue};
}

export function defineDateColumn<Row>(
  title: string,
  getValue: ValueGetter<Row, string>,
): Column<Row> {
  return {title, type: 'date', width: 14, getValue};
}

export function defineAmountColumn<Row>(
  title: string,
  getValue: ValueGetter<Row, number>,
  {hasTotal = true} = {},
): Column<Row> {
  return {title, type: 'amount', width: 17, hasTotal, getValue};
}

export function defineCountColumn<Row>(
  title: string,
  getValue: ValueGetter<Row, number>,
  {hasTotal = true} = {},
): Column<Row> {
  return {title, type: 'count', width: 14, hasTotal, getValue};
}
