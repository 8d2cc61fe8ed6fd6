import {buildAssignmentId, resolveLineAgentId} from '@dinavaravu/domain';
import {and, eq} from 'drizzle-orm';
import type {StaffContext} from '../../context';
import {assignmentRepository, lineRepository} from '../../db/repositories';
import {type CustomerRow, lineHolders, type LineRow} from '../../db/schema';
import {listEarlierVersions} from '../audit/history';
import {findLineAgentId} from './queries';

/** Remembers the line's current agent for `date`, so that a later change does not flag their entries. */
export function recordLineHolder(
  context: StaffContext,
  line: LineRow,
  date: string,
): void {
  const agentId = findLineAgentId(context, line, date);
  if (agentId && date <= context.today) {
    context.db
      .insert(lineHolders)
      .values({businessId: line.businessId, date, lineId: line.id, agentId})
      .onConflictDoNothing()
      .run();
  }
}

/** Covers defaults that changed on a later date, while the caller's day was still on their phone. */
function wasDefaultAgent(
  context: StaffContext,
  line: LineRow,
  date: string,
): boolean {
  const assignment = assignmentRepository.findById(
    context,
    buildAssignmentId(date, line.id),
  );
  return listEarlierVersions(context, 'line', line, date).some(
    version =>
      resolveLineAgentId(version, assignment, date) === context.staff.id,
  );
}

/** Tests whether `line` was the caller's at some time on `date`. */
function hasHeldLine(
  context: StaffContext,
  line: LineRow,
  date: string,
): boolean {
  if (findLineAgentId(context, line, date) === context.staff.id) {
    return true;
  }
  const holder = context.db
    .select()
    .from(lineHolders)
    .where(
      and(
        eq(lineHolders.businessId, line.businessId),
        eq(lineHolders.date, date),
        eq(lineHolders.lineId, line.id),
        eq(lineHolders.agentId, context.staff.id),
      ),
    )
    .get();
  return holder !== undefined || wasDefaultAgent(context, line, date);
}

/** Tests whether `customer` was on the caller's route at some time on `date`, also if moved since. */
export function wasOnRoute(
  context: StaffContext,
  customer: CustomerRow,
  date: string,
): boolean {
  const isOnHeldLine = ({lineId}: CustomerRow): boolean =>
    hasHeldLine(context, lineRepository.getById(context, lineId), date);
  return (
    isOnHeldLine(customer) ||
    listEarlierVersions(context, 'customer', customer, date).some(isOnHeldLine)
  );
}
