import {type DateParser, parseDateCell} from '../../spreadsheets/parseDateCell';
import type {Sheet} from '../../spreadsheets/sheet';

export type Period = {fromDate: string; toDate: string};

const MAX_TITLE_ROW_COUNT = 30;
const DATE_TEXT_PATTERN = /\b\d{1,4}[-/. ](\d\d?|[a-z]{3,9})[-/. ]\d{2,4}\b/gi;

/** Returns the period around `span` that a title row states, such as "From 01/01/2027 To 07/01/2027". */
export function findStatedPeriod(
  sheets: Sheet[],
  span: Period,
  parseDate: DateParser,
): Period | undefined {
  return sheets
    .flatMap(sheet => sheet.rows.slice(0, MAX_TITLE_ROW_COUNT))
    .map(row => row.cells.join(' '))
    .filter(text => /period|statement|^from/i.test(text))
    .flatMap(text => {
      const dateTexts = text.match(DATE_TEXT_PATTERN) ?? [];
      // A title may spell its dates in another way than the rows do.
      return [dateTexts.map(parseDate), dateTexts.map(parseDateCell)];
    })
    .flatMap(([fromDate, toDate]) =>
      fromDate && toDate ? [{fromDate, toDate}] : [],
    )
    .find(
      ({fromDate, toDate}) =>
        fromDate <= span.fromDate && toDate >= span.toDate,
    );
}
