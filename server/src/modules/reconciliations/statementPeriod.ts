import {parseDateCell} from '../../spreadsheets/parseDateCell';
import type {Sheet} from '../../spreadsheets/sheet';

export type Period = {fromDate: string; toDate: string};

const MAX_TITLE_ROW_COUNT = 30;
const DATE_TEXT_PATTERN = /\b\d{1,4}[-/. ](\d\d?|[a-z]{3,9})[-/. ]\d{2,4}\b/gi;

/**
 * Returns the period that a title row states, such as "From 01/01/2027 To 07/01/2027", or else the
 * dates of the first and the last transaction. Returns null when there is no transaction.
 */
export function findPeriod(
  sheets: Sheet[],
  transactionDates: string[],
): Period | null {
  const dates = transactionDates.toSorted();
  const firstDate = dates[0];
  const lastDate = dates.at(-1);
  if (!firstDate || !lastDate) {
    return null;
  }
  const statedPeriod = sheets
    .flatMap(sheet => sheet.rows.slice(0, MAX_TITLE_ROW_COUNT))
    .map(row => row.cells.join(' '))
    .filter(text => /period|statement|^from/i.test(text))
    .map(text => {
      const [fromDate, toDate] = (text.match(DATE_TEXT_PATTERN) ?? []).map(
        parseDateCell,
      );
      return fromDate && toDate ? {fromDate, toDate} : null;
    })
    .find(
      period =>
        period && period.fromDate <= firstDate && period.toDate >= lastDate,
    );
  return statedPeriod ?? {fromDate: firstDate, toDate: lastDate};
}
