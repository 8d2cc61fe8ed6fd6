import {
  addDays,
  addMonths,
  type CardDay,
  getWeekday,
  listDates,
  splitIntoChunks,
} from '@dinavaravu/domain';

type CardPage = {
  firstDate: string;
  lastDate: string;
  /** The dates of the grid, row by row. Null is an empty cell. */
  rows: (string | null)[][];
};

const DAYS_PER_WEEK = 7;
const DUE_COLUMN_COUNT = 4;
const DUES_PER_PAGE = 20;

function buildPage(
  dates: string[],
  columnCount: number,
  leadingCellCount = 0,
): CardPage {
  const cells = [...Array<null>(leadingCellCount).fill(null), ...dates];
  return {
    firstDate: dates[0] ?? '',
    lastDate: dates[dates.length - 1] ?? '',
    rows: splitIntoChunks(cells, columnCount).map(row =>
      Array.from({length: columnCount}, (_, index) => row[index] ?? null),
    ),
  };
}

/** One page for each month that has a marked day. Weeks start on Monday. */
export function listMonthPages(days: readonly CardDay[]): CardPage[] {
  const firstDates = new Set(days.map(day => `${day.date.slice(0, 7)}-01`));
  return [...firstDates].map(firstDate =>
    buildPage(
      listDates(firstDate, addDays(addMonths(firstDate, 1), -1)),
      DAYS_PER_WEEK,
      (getWeekday(firstDate) + 6) % DAYS_PER_WEEK,
    ),
  );
}

/** Holds only the marked days, because a weekly or monthly loan would leave a calendar nearly empty. */
export function listDuePages(days: readonly CardDay[]): CardPage[] {
  return splitIntoChunks(
    days.map(day => day.date),
    DUES_PER_PAGE,
  ).map(dates => buildPage(dates, DUE_COLUMN_COUNT));
}

/** Returns the index of the page that holds `date`, or of the nearest one. */
export function findPageIndex(
  pages: readonly CardPage[],
  date: string,
): number {
  const index = pages.findIndex(page => page.lastDate >= date);
  return index === -1 ? pages.length - 1 : index;
}
