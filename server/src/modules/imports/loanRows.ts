import {type FilledRow, isInherited} from '../../spreadsheets/mergedCells';
import {parseDateCell} from '../../spreadsheets/parseDateCell';
import {getCell} from '../../spreadsheets/sheet';
import {findShiftedRows} from '../../spreadsheets/shiftedRows';
import {isTotalLabel, toKeyword} from '../../spreadsheets/text';
import {isPlaceholder} from './cellParsers';
import type {ImportField} from './schemas';
import type {LoanTable} from './tables';

const DITTO_PATTERN = /^(["”“〃]|''|,,|-? ?do ?-?|ditto)$/i;
/** The keywords of labels that are never a customer's whole name. */
const SUM_KEYWORD_PATTERN =
  /^((sub|grand|page|line)?totals?(ason\d*)?|[bc]f|(brought|carried)forward|மொத்தம்|கூட்டுத்தொகை)$/;
/** A loan that was pasted into one cell, or written with another delimiter, has its amounts in a row. */
const AMOUNT_SEQUENCE_PATTERN = /\d{3}[,;| ]+\d{3,8}[,;| ]+\d/;
const AMOUNT_FIELDS: ImportField[] = [
  'principal',
  'totalPayable',
  'instalmentAmount',
  'openingPaidAmount',
  'balance',
];

function resolveDittoMarks(rows: FilledRow[]): FilledRow[] {
  let previousCells: string[] = [];
  return rows.map(row => {
    previousCells = row.cells.map((cell, index) =>
      DITTO_PATTERN.test(cell) ? (previousCells[index] ?? '') : cell,
    );
    return {...row, cells: previousCells};
  });
}

/** False for a total, a heading, a note and a numbered but unused row. A customer may be called Total Gas. */
function isLoanRow({columnsByField}: LoanTable, row: FilledRow): boolean {
  const getOwnText = (field: ImportField): string => {
    const index = columnsByField.get(field)?.index;
    return isInherited(row, index) ? '' : getCell(row, index);
  };
  const hasValue = (field: ImportField): boolean =>
    !isPlaceholder(getOwnText(field));
  if (
    SUM_KEYWORD_PATTERN.test(toKeyword(getOwnText('name'))) &&
    !hasValue('phone')
  ) {
    return false;
  }
  const hasDetails = hasValue('phone') || hasValue('startDate');
  if (row.cells.some(isTotalLabel) && !parseDateCell(getOwnText('startDate'))) {
    return hasValue('name') && hasDetails && hasValue('instalmentAmount');
  }
  // Under a merged name, a row with only a second phone or address line is not another loan.
  if (isInherited(row, columnsByField.get('name')?.index)) {
    return (
      hasValue('accountNumber') ||
      hasValue('startDate') ||
      AMOUNT_FIELDS.some(hasValue)
    );
  }
  const [firstText = '', ...otherTexts] = row.cells.filter(Boolean);
  if (otherTexts.length === 0) {
    return AMOUNT_SEQUENCE_PATTERN.test(firstText);
  }
  return (
    hasValue('name') ||
    hasDetails ||
    (hasValue('accountNumber') && hasValue('principal'))
  );
}

export function listLoanRows(table: LoanTable): FilledRow[] {
  return resolveDittoMarks(table.rows.filter(row => isLoanRow(table, row)));
}

/** A split principal, total or instalment fails the checks of the amounts, but any paid amount or balance is plausible. */
export function findShiftedLoanRows(
  {isCsv, headers, columnsByField}: LoanTable,
  rows: FilledRow[],
): Set<FilledRow> {
  if (!isCsv) {
    return new Set();
  }
  const listIndexes = (fields: ImportField[]): number[] =>
    fields.flatMap(field => columnsByField.get(field)?.index ?? []);
  const numberIndexes = listIndexes([...AMOUNT_FIELDS, 'accountNumber']);
  return findShiftedRows(
    {headers, rows},
    listIndexes(['openingPaidAmount', 'balance']).filter(
      index => !numberIndexes.includes(index + 1),
    ),
  );
}

/** Finds an amount that `row` shares with a neighbouring loan. It may be that of each loan or their sum. */
export function findMergedAmountField(
  {columnsByField}: LoanTable,
  row: FilledRow,
  nextRow?: FilledRow,
): ImportField | undefined {
  return AMOUNT_FIELDS.find(field => {
    const index = columnsByField.get(field)?.index;
    return (
      (isInherited(row, index) || isInherited(nextRow, index)) &&
      !isPlaceholder(getCell(row, index))
    );
  });
}
