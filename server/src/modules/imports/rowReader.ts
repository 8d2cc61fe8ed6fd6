import {LIMITS} from '@dinavaravu/domain';
import {getCell, type SheetRow} from '../../spreadsheets/sheet';
import {isPlaceholder, type ParseResult} from './cellParsers';
import type {ImportField, RowError} from './schemas';
import type {LoanTable} from './tables';

const FORMULA_ERROR_PATTERN =
  /^#(REF!|VALUE!|DIV\/0!|NAME\?|N\/A|NUM!|NULL!|ERROR!|#+)$/;

/** Ends the reading of a row at its first fault. */
export class InvalidRowError extends Error {
  constructor(readonly rowError: RowError) {
    super(`Row ${rowError.row}, column ${rowError.column}: ${rowError.cause}.`);
  }
}

type CellParser<Value> = (text: string) => ParseResult<Value>;

export type RowReader = {
  getText(field: ImportField): string;
  createError(field: ImportField, cause: RowError['cause']): InvalidRowError;
  readRequired<Value>(field: ImportField, parseCell: CellParser<Value>): Value;
  /** Returns null for an empty cell and for a placeholder such as `nil`. */
  readOptional<Value>(
    field: ImportField,
    parseCell: CellParser<Value>,
  ): Value | null;
};

export function createRowReader(
  {sheetName, columnsByField}: LoanTable,
  row: SheetRow,
): RowReader {
  const getText: RowReader['getText'] = field =>
    getCell(row, columnsByField.get(field)?.index);

  const createError: RowReader['createError'] = (field, cause) =>
    new InvalidRowError({
      sheetName,
      row: row.rowNumber,
      column: columnsByField.get(field)?.header ?? '',
      value: getText(field).slice(0, LIMITS.nameLength),
      customerName: getText('name').slice(0, LIMITS.nameLength),
      cause,
    });

  const readRequired: RowReader['readRequired'] = (field, parseCell) => {
    const text = getText(field);
    if (text === '') {
      throw createError(field, 'empty');
    }
    if (FORMULA_ERROR_PATTERN.test(text)) {
      throw createError(field, 'formula_error');
    }
    const result = parseCell(text);
    if ('cause' in result) {
      throw createError(field, result.cause);
    }
    return result.value;
  };

  return {
    getText,
    createError,
    readRequired,
    readOptional: (field, parseCell) =>
      isPlaceholder(getText(field)) ? null : readRequired(field, parseCell),
  };
}
