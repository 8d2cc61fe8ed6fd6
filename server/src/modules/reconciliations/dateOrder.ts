import {addDays, groupBy} from '@dinavaravu/domain';
import {ApiError} from '../../errors';
import {
  type DateParser,
  parseDateCell,
  parseMonthFirstDate,
  parseSwappedDateCell,
} from '../../spreadsheets/parseDateCell';
import type {Sheet} from '../../spreadsheets/sheet';
import type {UpiEntry} from './matchEntries';
import type {Statement, Transfer} from './readStatement';
import {toReferenceKey} from './references';
import {findStatedPeriod, type Period} from './statementPeriod';
import {createRowError, type Transaction} from './statementRows';

/** A bank may date a payment to its next working day. */
const POSTING_MARGIN_DAYS = 7;

type UndatedStatement = {
  sheets: Sheet[];
  transactions: Transaction[];
  credits: Transfer[];
};

/** A statement with its dates read in one order of day and month. */
type DateReading = Statement & {
  /** In the order of the rows. */
  transactionDates: string[];
  isPeriodStated: boolean;
};

export type DateEvidence = {
  today: string;
  /** Lists the UPI entries in and around a period. */
  listNearbyEntries(period: Period): UpiEntry[];
};

function readDates(
  {sheets, transactions, credits}: UndatedStatement,
  parseDate: DateParser,
): DateReading {
  const datesByText = new Map<string, string>();
  const readDate = ({dateText, rows}: Transaction): string => {
    const date = datesByText.get(dateText) ?? parseDate(dateText);
    if (!date) {
      throw createRowError(rows[0], 'date', dateText);
    }
    datesByText.set(dateText, date);
    return date;
  };
  const transactionDates = transactions.map(readDate);
  const span = {
    fromDate: transactionDates.reduce((min, date) => (date < min ? date : min)),
    toDate: transactionDates.reduce((max, date) => (date > max ? date : max)),
  };
  const statedPeriod = findStatedPeriod(sheets, span, parseDate);
  return {
    ...(statedPeriod ?? span),
    isPeriodStated: statedPeriod !== undefined,
    transactionDates,
    credits: credits.map(({transaction, ...credit}) => ({
      ...credit,
      date: readDate(transaction),
    })),
  };
}

/** Tests whether some credit has the reference of an entry near its date. A date such as 01/01 proves nothing. */
function isConfirmedByEntry(
  {credits}: DateReading,
  {listNearbyEntries}: DateEvidence,
): boolean {
  const creditsByDate = groupBy(
    credits.filter(({date}) => date.slice(5, 7) !== date.slice(8)),
    credit => credit.date,
  );
  return [...creditsByDate].some(([date, dateCredits]) => {
    const keys = new Set(
      dateCredits.flatMap(credit => credit.references.map(toReferenceKey)),
    );
    return listNearbyEntries({fromDate: date, toDate: date}).some(entry =>
      keys.has(toReferenceKey(entry.upiRef ?? '')),
    );
  });
}

function isChronological({transactionDates}: DateReading): boolean {
  const sortedDates = transactionDates.toSorted();
  return [sortedDates, sortedDates.toReversed()].some(dates =>
    dates.every((date, index) => date === transactionDates[index]),
  );
}

function spansDaysOfOneMonth({fromDate, toDate}: Period): boolean {
  return fromDate !== toDate && fromDate.slice(0, 7) === toDate.slice(0, 7);
}

/** Chooses between two valid readings by the strongest test that only one of them passes. */
function chooseDateReading(
  dayFirst: DateReading,
  monthFirst: DateReading,
  evidence: DateEvidence,
): DateReading {
  const latestDate = addDays(evidence.today, POSTING_MARGIN_DAYS);
  const readings = [dayFirst, monthFirst];
  const findOnly = (
    isPlausible: (reading: DateReading) => boolean,
  ): DateReading | undefined =>
    readings.every(isPlausible) ? undefined : readings.find(isPlausible);

  const chosenReading =
    readings.find(reading => isConfirmedByEntry(reading, evidence)) ??
    findOnly(reading => reading.isPeriodStated) ??
    findOnly(reading =>
      reading.transactionDates.every(date => date <= latestDate),
    ) ??
    findOnly(isChronological);
  if (chosenReading) {
    return chosenReading;
  }
  // Enough for the customary order, but not for the other: a quiet account may have one payment a month.
  if (spansDaysOfOneMonth(dayFirst)) {
    return dayFirst;
  }
  throw new ApiError(
    'statement_dates_ambiguous',
    `file starts on ${dayFirst.fromDate} if its dates are day first, and on ${monthFirst.fromDate} if they are month first.`,
  );
}

/** Reads all dates in one order of day and month. `statement` has at least one transaction. */
export function resolveDates(
  statement: UndatedStatement,
  evidence: DateEvidence,
): Statement {
  const dateTexts = [
    ...new Set(statement.transactions.map(({dateText}) => dateText)),
  ];
  const isAlternative = (parseDate: DateParser): boolean =>
    dateTexts.every(parseDate) &&
    dateTexts.some(text => parseDate(text) !== parseDateCell(text));

  if (isAlternative(parseMonthFirstDate)) {
    const monthFirst = readDates(statement, parseMonthFirstDate);
    return dateTexts.every(parseDateCell)
      ? chooseDateReading(
          readDates(statement, parseDateCell),
          monthFirst,
          evidence,
        )
      : monthFirst;
  }
  const dayFirst = readDates(statement, parseDateCell);
  if (!isAlternative(parseSwappedDateCell)) {
    return dayFirst;
  }
  // A date cell is not ambiguous, so only an entry can overrule it.
  const readings = [dayFirst, readDates(statement, parseSwappedDateCell)];
  return (
    readings.find(reading => isConfirmedByEntry(reading, evidence)) ?? dayFirst
  );
}
