import {getWeekday} from './dates';

type LineDefaults = {
  defaultAgentId?: string | null;
  /** 0 is Sunday. An empty list means every day. */
  collectionWeekdays: readonly number[];
};

export function buildAssignmentId(date: string, lineId: string): string {
  return `${date}_${lineId}`;
}

export function isCollectionDay(line: LineDefaults, date: string): boolean {
  return (
    line.collectionWeekdays.length === 0 ||
    line.collectionWeekdays.includes(getWeekday(date))
  );
}

/** An assignment for `date` overrides the line's defaults, also when its `agentId` is null. */
export function resolveLineAgentId(
  line: LineDefaults,
  assignment: {agentId?: string | null} | null | undefined,
  date: string,
): string | null {
  if (assignment) {
    return assignment.agentId ?? null;
  }
  return isCollectionDay(line, date) ? (line.defaultAgentId ?? null) : null;
}
