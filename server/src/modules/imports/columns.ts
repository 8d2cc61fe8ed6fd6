import {IMPORT_FIELDS} from '@dinavaravu/domain';
import {getCell, type SheetRow} from '../../spreadsheets/sheet';
import {toKeyword} from '../../spreadsheets/text';
import {matchHeader} from './headers';
import type {ImportColumn, ImportField, ImportMapping} from './schemas';

/** Further columns are the day-by-day grid of a collection book. */
export const MAX_COLUMN_COUNT = 400;
const MAX_KEYWORD_LENGTH = 100;

/** `index` is the position in a row's cells. */
export type TableColumn = ImportColumn & {index: number};

function toColumnLetters(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26
    ? letter
    : toColumnLetters(Math.floor(index / 26) - 1) + letter;
}

/** A `key` comes from the header, not the position, so that one choice applies to every sheet. */
function listColumns(headers: string[], rows: SheetRow[]): TableColumn[] {
  const width = rows.reduce(
    (max, row) => Math.max(max, row.cells.length),
    headers.length,
  );
  const occurrenceCounts = new Map<string, number>();
  return Array.from(
    {length: Math.min(width, MAX_COLUMN_COUNT)},
    (_, index): TableColumn => {
      const header = headers[index] || toColumnLetters(index);
      const keyword = toKeyword(header).slice(0, MAX_KEYWORD_LENGTH);
      const occurrence = (occurrenceCounts.get(keyword) ?? 0) + 1;
      occurrenceCounts.set(keyword, occurrence);
      const sampleRow = rows.find(row => getCell(row, index));
      return {
        index,
        key: `${keyword}:${occurrence}`,
        header,
        sampleValue: sampleRow ? getCell(sampleRow, index) : '',
        field: 'unused',
      };
    },
  ).filter(column => headers[column.index] || column.sampleValue);
}

/** Matches each column to a field, by the user's `choices` or else by its header. */
export function matchColumns(
  headers: string[],
  rows: SheetRow[],
  choices: ImportMapping['columns'],
): TableColumn[] {
  const columns = listColumns(headers, rows);
  const candidates = columns
    .filter(column => !choices.some(choice => choice.key === column.key))
    .flatMap(column => {
      const match = matchHeader(headers[column.index] ?? '');
      return match ? [{column, ...match}] : [];
    })
    .sort((first, second) => first.rank - second.rank);

  function findColumn(field: ImportField): TableColumn | undefined {
    const chosenColumn = choices
      .filter(choice => choice.field === field)
      .flatMap(choice => columns.filter(column => column.key === choice.key))
      .at(-1);
    const [best, second] = candidates.filter(
      candidate => candidate.field === field,
    );
    // Two equally good headers are ambiguous, so the user has to choose.
    return (
      chosenColumn ?? (best?.rank === second?.rank ? undefined : best?.column)
    );
  }

  const fieldsByColumn = new Map(
    IMPORT_FIELDS.map(field => [findColumn(field), field]),
  );
  return columns.map(column => ({
    ...column,
    field: fieldsByColumn.get(column) ?? 'unused',
  }));
}
