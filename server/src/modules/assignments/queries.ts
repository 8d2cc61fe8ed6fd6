import {
  buildAssignmentId,
  groupBy,
  resolveLineAgentId,
} from '@dinavaravu/domain';
import {isNull} from 'drizzle-orm';
import {assignmentRepository, lineRepository} from '../../db/repositories';
import {assignments, type LineRow, lines} from '../../db/schema';
import type {BusinessContext} from '../../db/transaction';

export const listDateAssignments = assignmentRepository.prepareLookup(
  assignments.date,
);

export const listUndeletedLines = lineRepository.prepareFilter(
  isNull(lines.deletedAt),
);

/** Returns who collects on `line` on `date`, by assignment or by default. */
export function findLineAgentId(
  context: BusinessContext,
  line: LineRow,
  date: string,
): string | null {
  return resolveLineAgentId(
    line,
    assignmentRepository.findById(context, buildAssignmentId(date, line.id)),
    date,
  );
}

/** Groups `businessLines` by who collects on them on `date`. */
export function groupLinesByAgentId(
  context: BusinessContext,
  businessLines: LineRow[],
  date: string,
): Map<string | null, LineRow[]> {
  const assignmentsByLineId = new Map(
    listDateAssignments(context, date).map(row => [row.lineId, row]),
  );
  return groupBy(businessLines, line =>
    resolveLineAgentId(line, assignmentsByLineId.get(line.id), date),
  );
}

/** Lists the lines on which `agentId` collects on any of `dates`. */
export function listAgentLines(
  context: BusinessContext,
  agentId: string,
  dates: string[],
): LineRow[] {
  const businessLines = listUndeletedLines(context);
  const agentLines = dates.flatMap(
    date =>
      groupLinesByAgentId(context, businessLines, date).get(agentId) ?? [],
  );
  return [...new Set(agentLines)];
}
