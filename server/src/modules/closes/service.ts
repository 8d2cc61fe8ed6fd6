import {isDeepStrictEqual} from 'node:util';
import {calculateVariance} from '@dinavaravu/domain';
import {and, asc, desc, eq} from 'drizzle-orm';
import type {StaffContext} from '../../context';
import {staffRepository} from '../../db/repositories';
import {daySessions} from '../../db/schema';
import {type Page, readPage} from '../../http/paging';
import {
  calculateCurrentTotals,
  type DayClose,
  describeDaySession,
  loadDayClose,
} from '../daySessions/dayClose';
import type {ClosesQuery, CloseSummary} from './schemas';

export function summarizeClose(
  context: StaffContext,
  dayClose: DayClose,
): CloseSummary {
  const session = describeDaySession(dayClose);
  const currentTotals = calculateCurrentTotals(context, dayClose);
  const totals = session.approvedTotals ?? currentTotals;
  return {
    ...session,
    agentName: staffRepository.getById(context, session.agentId).name,
    totals,
    currentTotals,
    variance:
      session.status === 'open' || session.countedCash === null
        ? null
        : calculateVariance(session.countedCash, totals.expectedCash),
    isSelfApproved:
      session.status === 'approved' && session.reviewedBy === session.agentId,
    hasChangedTotals: !isDeepStrictEqual(totals, currentTotals),
  };
}

/** Approved closes are listed newest first. The others need action, so the oldest comes first. */
export function listCloses(
  context: StaffContext,
  query: ClosesQuery,
): Page<CloseSummary> {
  const sortColumn = query.status === 'approved' ? desc : asc;
  return readPage(query, ({offset, limit}) =>
    context.db
      .select()
      .from(daySessions)
      .where(
        and(
          eq(daySessions.businessId, context.business.id),
          eq(daySessions.status, query.status),
        ),
      )
      .orderBy(
        sortColumn(daySessions.date),
        daySessions.openedAt,
        daySessions.id,
      )
      .limit(limit)
      .offset(offset)
      .all()
      .map(session => summarizeClose(context, loadDayClose(context, session))),
  );
}
