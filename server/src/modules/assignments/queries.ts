import {buildAssignmentId, resolveLineAgentId} from '@dinavaravu/domain';
import {assignmentRepository, lineRepository} from '../../db/repositories';
import {assignments, type LineRow} from '../../db/schema';
import type {BusinessContext} from '../../db/transaction';

export const listDateAssignments = assignmentRepository.prepareLookup(
  assignments.date,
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

/** Lists the lines on which `agentId` collects on any of `dates`. */
export function listAgentLines(
  context: BusinessContext,
  agentId: string,
  dates: string[],
): LineRow[] {
  return lineRepository
    .listRows(context)
    .filter(
      line =>
        !line.deletedAt &&
        dates.some(date => findLineAgentId(context, line, date) === agentId),
    );
}
