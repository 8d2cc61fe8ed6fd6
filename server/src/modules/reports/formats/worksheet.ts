import {INDIA_OFFSET_MINUTES, toDayNumber, toRupees} from '@dinavaravu/domain';
import type {CellType, CellValue, Sheet} from './sheet';
import {
  CELL_STYLE_NAMES,
  type CellStyle,
  escapeXml,
  MAIN_NAMESPACE,
} from './workbookParts';

/** The serial number of 1970-01-01 in a spreadsheet. */
const UNIX_EPOCH_SERIAL = 25_569;
const MINUTES_PER_DAY = 24 * 60;
const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

type Cell = {type: CellType; value: CellValue; style?: CellStyle};

function toCellNumber(type: CellType, value: string | number): number {
  if (typeof value === 'number') {
    return type === 'amount' ? toRupees(value) : value;
  }
  const offsetDays =
    type === 'time' ? INDIA_OFFSET_MINUTES / MINUTES_PER_DAY : 0;
  return UNIX_EPOCH_SERIAL + toDayNumber(value) + offsetDays;
}

/** Text is an inline string, which a spreadsheet never evaluates, even if it starts with `=`. */
function renderCell(
  {type, value, style = type}: Cell,
  reference: string,
): string {
  if (value === null || value === undefined || value === '') {
    return '';
  }
  const attributes = `r="${reference}" s="${CELL_STYLE_NAMES.indexOf(style)}"`;
  return type === 'text'
    ? `<c ${attributes} t="inlineStr"><is><t>${escapeXml(String(value))}</t></is></c>`
    : `<c ${attributes}><v>${toCellNumber(type, value)}</v></c>`;
}

function renderRow(rowNumber: number, cells: Cell[]): string {
  const elements = cells.map((cell, index) =>
    renderCell(cell, `${COLUMN_LETTERS[index]}${rowNumber}`),
  );
  return `<row r="${rowNumber}">${elements.join('')}</row>`;
}

/** Yields the XML of `sheet` row by row. The column titles stay in view and have filter buttons. */
export async function* renderWorksheet({
  caption,
  totalLabel,
  columns,
  rows,
}: Sheet): AsyncGenerator<string> {
  const titleRowNumber = caption ? 2 : 1;
  const widths = columns.map(
    ({width}, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  yield `<worksheet xmlns="${MAIN_NAMESPACE}"><sheetViews><sheetView workbookViewId="0">`;
  yield `<pane ySplit="${titleRowNumber}" topLeftCell="A${titleRowNumber + 1}" activePane="bottomLeft" state="frozen"/>`;
  yield `</sheetView></sheetViews><cols>${widths.join('')}</cols><sheetData>`;
  if (caption) {
    yield renderRow(1, [{type: 'text', value: caption, style: 'boldText'}]);
  }
  yield renderRow(
    titleRowNumber,
    columns.map(({title}) => ({type: 'text', value: title, style: 'title'})),
  );

  let rowNumber = titleRowNumber;
  let totals: (number | null)[] = columns.map(({hasTotal}) =>
    hasTotal ? 0 : null,
  );
  for await (const row of rows) {
    const cells = columns.map(({type, getValue}) => ({
      type,
      value: getValue(row),
    }));
    totals = totals.map((total, index) =>
      total === null ? null : total + Number(cells[index]?.value ?? 0),
    );
    rowNumber += 1;
    yield renderRow(rowNumber, cells);
  }
  if (totalLabel) {
    const totalCells = columns.map(({type}, index): Cell => ({
      type,
      value: totals[index],
      style: type === 'amount' ? 'boldAmount' : 'boldCount',
    }));
    // The empty row keeps the totals out of the range that a filter or a sort affects.
    yield renderRow(
      rowNumber + 2,
      totalCells.with(0, {type: 'text', value: totalLabel, style: 'boldText'}),
    );
  }
  yield `</sheetData><autoFilter ref="A${titleRowNumber}:${COLUMN_LETTERS[columns.length - 1]}${rowNumber}"/></worksheet>`;
}
