import {addDays, addMonths, getWeekday} from '@dinavaravu/domain';

export type ReportRange = {from: string; to: string};

export type ReportFilter = ReportRange & {lineId?: string; agentId?: string};

export const RANGE_PRESETS = [
  'today',
  'thisWeek',
  'thisMonth',
  'yesterday',
  'lastMonth',
  'twelveMonths',
] as const;

type RangePreset = (typeof RANGE_PRESETS)[number];

/** `preset` is kept because two presets can name the same dates, such as today and this week on a Monday. */
export type ReportSelection = {
  preset: RangePreset | 'picked';
  filter: ReportFilter;
};

/** No range goes past `today`, so dues to come do not count as uncollected. A week starts on Monday. */
export function getPresetRange(
  preset: RangePreset,
  today: string,
): ReportRange {
  const monthStart = `${today.slice(0, 8)}01`;
  switch (preset) {
    case 'today':
      return {from: today, to: today};
    case 'yesterday':
      return {from: addDays(today, -1), to: addDays(today, -1)};
    case 'thisWeek':
      return {from: addDays(today, -((getWeekday(today) + 6) % 7)), to: today};
    case 'thisMonth':
      return {from: monthStart, to: today};
    case 'lastMonth':
      return {from: addMonths(monthStart, -1), to: addDays(monthStart, -1)};
    case 'twelveMonths':
      return {from: addMonths(monthStart, -11), to: today};
  }
}
