import {IMPORT_FIELDS, type Language} from '@dinavaravu/domain';
import writeExcelFile from 'write-excel-file/node';
import {FIELD_HEADERS} from './headers';
import type {ImportField} from './schemas';

const FORMATTED_ROW_COUNT = 1000;
/** A text cell keeps the digits of a phone, and stops Excel from reading 5/12 as May 12. */
const TEXT_FIELDS: ImportField[] = ['accountNumber', 'phone', 'startDate'];
const WIDE_FIELDS: ImportField[] = ['name', 'address'];

export function buildTemplate(language: Language): Promise<Buffer> {
  const headerRow = IMPORT_FIELDS.map(field => ({
    value: FIELD_HEADERS[field][language][0],
    fontWeight: 'bold' as const,
  }));
  const emptyRow = IMPORT_FIELDS.map(field =>
    TEXT_FIELDS.includes(field) ? {type: String, format: '@'} : null,
  );
  return writeExcelFile(
    [headerRow, ...Array.from({length: FORMATTED_ROW_COUNT}, () => emptyRow)],
    {
      columns: IMPORT_FIELDS.map(field => ({
        width: WIDE_FIELDS.includes(field) ? 28 : 16,
      })),
      stickyRowsCount: 1,
    },
  ).toBuffer();
}
