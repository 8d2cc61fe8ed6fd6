import {isAlertFlag, type SessionStatus} from '@dinavaravu/domain';
import {and, count, desc, eq, lt, type SQL} from 'drizzle-orm';
import type {StaffContext} from '../../context';
import {staffRepository} from '../../db/repositories';
import {daySessions, entries} from '../../db/schema';
import {listVisibleFlags, matchUncheckedEntries} from '../flags/alerts';
import type {Dashboard} from './schemas';

/** Bounds the cost of a poll in a business that never checks its flags. */
const MAX_FLAGGED_COUNT = 100;
const LISTED_UNCLOSED_DAY_COUNT = 3;

export function summarizeFlags(
  context: StaffContext,
): Pick<Dashboard, 'flaggedCount' | 'latestFlag'> {
  const {flags, proofKey, receivedAt} = entries;
  const flaggedEntries = context.db
    .select({flags, proofKey, receivedAt})
    .from(entries)
    .where(matchUncheckedEntries(context))
    .orderBy(desc(entries.date))
    .limit(MAX_FLAGGED_COUNT)
    .all();
  const [latestEntry] = flaggedEntries;
  const latestFlags = latestEntry
    ? listVisibleFlags(latestEntry, context.now)
    : [];
  return {
    flaggedCount: flaggedEntries.length,
    latestFlag: latestFlags.find(isAlertFlag) ?? null,
  };
}

export function summarizeUnapprovedDays(
  context: StaffContext,
): Pick<
  Dashboard,
  'awaitingReviewCount' | 'unclosedDayCount' | 'unclosedDays'
> {
  const {db, business, today} = context;
  const matchStatus = (status: SessionStatus): SQL | undefined =>
    and(
      eq(daySessions.businessId, business.id),
      eq(daySessions.status, status),
    );
  const countSessions = (condition: SQL | undefined): number =>
    db.select({rowCount: count()}).from(daySessions).where(condition).get()
      ?.rowCount ?? 0;
  const isUnclosed = and(matchStatus('open'), lt(daySessions.date, today));

  return {
    awaitingReviewCount: countSessions(matchStatus('submitted')),
    unclosedDayCount: countSessions(isUnclosed),
    unclosedDays: db
      .select()
      .from(daySessions)
      .where(isUnclosed)
      .orderBy(daySessions.date)
      .limit(LISTED_UNCLOSED_DAY_COUNT)
      .all()
      .map(({id, date, agentId}) => ({
        id,
        date,
        agentName: staffRepository.getById(context, agentId).name,
      })),
  };
}
