/** What a workbook stores once for all its cells. */
export type CellContext = {
  sharedStrings: string[];
  dateStyleIndexes: Set<number>;
  isDate1904: boolean;
};

export type WorkbookCell = {
  /** The `t` attribute: `n` for a number, `s` for a shared string, `e` for an error, and so on. */
  type: string;
  styleIndex: number;
  value?: string;
  formula?: string;
};

function formatDate(serial: number, isDate1904: boolean): string {
  const date = new Date(isDate1904 ? '1904-01-01' : '1899-12-30');
  date.setUTCDate(date.getUTCDate() + Math.floor(serial));
  // `toJSON` returns null for a date that is out of range.
  return date.toJSON()?.slice(0, 10) ?? '#####';
}

/** An error such as `#REF!` and a formula without a cached value stay text: an empty cell would pass for "nothing paid". */
export function formatCell(
  {type, styleIndex, value, formula}: WorkbookCell,
  {sharedStrings, dateStyleIndexes, isDate1904}: CellContext,
): string {
  if (!value) {
    const isEmptyResult = type === 'str' && value === '';
    return formula === undefined || isEmptyResult ? '' : `=${formula}`;
  }
  if (type === 'n') {
    // A formula's result carries floating-point noise, such as 1050.4999999999998.
    const number = Number(Number(value).toFixed(6));
    return dateStyleIndexes.has(styleIndex)
      ? formatDate(number, isDate1904)
      : String(number);
  }
  if (type === 'b') {
    return value === '1' ? 'TRUE' : 'FALSE';
  }
  const text = type === 's' ? sharedStrings[Number(value)] : value;
  if (text === undefined) {
    throw new Error(`The workbook has no shared string ${value}.`);
  }
  return text;
}
