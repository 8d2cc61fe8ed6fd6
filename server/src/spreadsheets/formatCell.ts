import type {FormatKind} from './readFormatKinds';

/** What a workbook stores once for all its cells. */
export type CellContext = {
  sharedStrings: string[];
  /** By style index. */
  formatKinds: FormatKind[];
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

/** A formula's result carries floating-point noise, such as 1050.4999999999998. */
function removeNoise(number: number): number {
  return Number(number.toFixed(6));
}

function formatNumber(
  number: number,
  kind: FormatKind,
  isDate1904: boolean,
): string {
  switch (kind) {
    case 'number':
      return String(removeNoise(number));
    case 'percent':
      return `${removeNoise(number * 100)}%`;
    case 'date':
      return formatDate(number, isDate1904);
    case 'month':
      // Excel completes a typed month with the 1st, which is not the day of the loan.
      return formatDate(number, isDate1904).replace(/-01$/, '');
  }
}

/** An error such as `#REF!` and a formula without a cached value stay text: an empty cell would pass for "nothing paid". */
export function formatCell(
  {type, styleIndex, value, formula}: WorkbookCell,
  {sharedStrings, formatKinds, isDate1904}: CellContext,
): string {
  if (!value) {
    const isEmptyResult = type === 'str' && value === '';
    return formula === undefined || isEmptyResult ? '' : `=${formula}`;
  }
  if (type === 'n') {
    return formatNumber(
      Number(value),
      formatKinds[styleIndex] ?? 'number',
      isDate1904,
    );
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
