import {sumBy} from '@dinavaravu/domain';
import {
  breakPageIfNeeded,
  COLORS,
  CONTENT_WIDTH,
  MARGIN,
  type Pdf,
  separateScripts,
  setFont,
  setTextStyle,
  type TextStyle,
} from './pdfDocument';

const HORIZONTAL_PADDING = 6;
const VERTICAL_PADDING = 4;
const DETAIL_STYLE = {size: 7.5, color: COLORS.textSecondary};

/** `width` is in points. The widths of a table add up to `CONTENT_WIDTH`. */
export type TableColumn = {title: string; width: number; align?: 'right'};

export type TableCell = {
  text: string;
  /** Smaller text under `text`. */
  detail?: string;
  color?: string;
  isStruckThrough?: boolean;
  columnSpan?: number;
};

type RowStyle = TextStyle & {
  fillColor?: string;
  /** The space that must remain under the row, so that a heading is not the last row of a page. */
  reservedHeight?: number;
};

type RowDrawer = (cells: (TableCell | string)[], style?: RowStyle) => void;

type PositionedCell = TableCell & {
  left: number;
  options: PDFKit.Mixins.TextOptions;
};

function positionCells(
  columns: TableColumn[],
  cells: (TableCell | string)[],
): PositionedCell[] {
  const getOffset = (index: number): number =>
    sumBy(columns.slice(0, index), column => column.width);
  let columnIndex = 0;
  return cells.map(content => {
    const cell = typeof content === 'string' ? {text: content} : content;
    const offset = getOffset(columnIndex);
    const align = columns[columnIndex]?.align;
    columnIndex += cell.columnSpan ?? 1;
    const width = getOffset(columnIndex) - offset - 2 * HORIZONTAL_PADDING;
    return {
      ...cell,
      text: separateScripts(cell.text),
      detail: cell.detail && separateScripts(cell.detail),
      left: MARGIN + offset + HORIZONTAL_PADDING,
      options: {width, align},
    };
  });
}

function measureCell(
  pdf: Pdf,
  {text, detail, options}: PositionedCell,
  style: TextStyle,
): number {
  const measureText = (
    content: string | undefined,
    textStyle: TextStyle,
  ): number =>
    content ? setFont(pdf, textStyle).heightOfString(content, options) : 0;
  return measureText(text, style) + measureText(detail, DETAIL_STYLE);
}

function drawCell(
  pdf: Pdf,
  cell: PositionedCell,
  top: number,
  style: TextStyle,
): void {
  const {text, detail, color = style.color, left, options} = cell;
  if (text) {
    setTextStyle(pdf, {...style, color}).text(text, left, top, {
      ...options,
      strike: cell.isStruckThrough,
    });
  }
  if (detail) {
    setTextStyle(pdf, DETAIL_STYLE).text(
      detail,
      left,
      text ? pdf.y : top,
      options,
    );
  }
}

/** Draws the column titles and returns a function that draws a row. Each new page repeats the titles. */
export function startTable(pdf: Pdf, columns: TableColumn[]): RowDrawer {
  const drawTitles = (): void =>
    drawRow(
      columns.map(({title}) => title),
      {
        size: 8.5,
        isBold: true,
        color: COLORS.textInverse,
        fillColor: COLORS.summary,
      },
    );
  const drawRow: RowDrawer = (contents, style = {}) => {
    const cells = positionCells(columns, contents);
    const height =
      Math.max(...cells.map(cell => measureCell(pdf, cell, style))) +
      2 * VERTICAL_PADDING;
    if (breakPageIfNeeded(pdf, height + (style.reservedHeight ?? 0))) {
      drawTitles();
    }
    const top = pdf.y;
    if (style.fillColor) {
      pdf.rect(MARGIN, top, CONTENT_WIDTH, height).fill(style.fillColor);
    } else {
      pdf
        .rect(MARGIN, top + height - 0.5, CONTENT_WIDTH, 0.5)
        .fill(COLORS.border);
    }
    cells.forEach(cell => drawCell(pdf, cell, top + VERTICAL_PADDING, style));
    pdf.y = top + height;
  };
  drawTitles();
  return drawRow;
}
