import {countDaysBetween, groupBy, sumBy} from '@dinavaravu/domain';
import {getPresetRange} from './reportFilter';

export type ChartPoint = {
  date: string;
  collectedAmount: number;
  targetAmount: number;
};

export type ChartSeries = {
  interval: 'day' | 'week' | 'month';
  spanDays: number;
  points: ChartPoint[];
};

const MAX_DAILY_SPAN_DAYS = 31;
const MAX_WEEKLY_SPAN_DAYS = 140;
const PRESETS_BY_INTERVAL = {
  day: 'today',
  week: 'thisWeek',
  month: 'thisMonth',
} as const;

/** Leaves out closed days and the time before the first loan, which would read as a fall to zero. */
export function listActiveDays<Day extends ChartPoint>(days: Day[]): Day[] {
  return days.filter(day => day.collectedAmount > 0 || day.targetAmount > 0);
}

function chooseInterval(spanDays: number): ChartSeries['interval'] {
  if (spanDays <= MAX_DAILY_SPAN_DAYS) {
    return 'day';
  }
  return spanDays <= MAX_WEEKLY_SPAN_DAYS ? 'week' : 'month';
}

/** Sums `days` by day, week or month, so that a chart has at most 31 points. */
export function buildChartSeries(days: ChartPoint[]): ChartSeries {
  const activeDays = listActiveDays(days);
  const firstDay = activeDays[0];
  const lastDay = activeDays.at(-1);
  const spanDays =
    firstDay && lastDay ? countDaysBetween(firstDay.date, lastDay.date) + 1 : 0;
  const interval = chooseInterval(spanDays);
  const groups = groupBy(
    activeDays,
    ({date}) => getPresetRange(PRESETS_BY_INTERVAL[interval], date).from,
  );
  return {
    interval,
    spanDays,
    points: [...groups].map(([startDate, groupDays]) => ({
      date: groupDays[0]?.date ?? startDate,
      collectedAmount: sumBy(groupDays, day => day.collectedAmount),
      targetAmount: sumBy(groupDays, day => day.targetAmount),
    })),
  };
}
