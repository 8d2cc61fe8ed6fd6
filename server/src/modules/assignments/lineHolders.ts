import {and, eq} from 'drizzle-orm';
import type {StaffContext} from '../../context';
import {lineHolders, type LineRow} from '../../db/schema';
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

/** Tests whether `line` was the caller's at some time on `date`. */
export function hasHeldLine(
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
  return holder !== undefined;
}
