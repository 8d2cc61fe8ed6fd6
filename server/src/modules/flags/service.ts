import {and, desc, eq, isNotNull} from 'drizzle-orm';
import type {StaffContext} from '../../context';
import {
  customerRepository,
  entryRepository,
  staffRepository,
} from '../../db/repositories';
import {entries, type EntryRow} from '../../db/schema';
import {ApiError} from '../../errors';
import {type Page, readPage} from '../../http/paging';
import {recordAuditEvent} from '../audit/service';
import {annotateEntry} from '../entries/proofFlags';
import {assertReviewer} from '../submissions/review';
import {
  hasAlertFlag,
  isPhotoUploading,
  listVisibleFlags,
  matchUncheckedEntries,
} from './alerts';
import type {FlaggedEntriesQuery, ReviewEntry} from './schemas';

export function describeReviewEntry(
  context: StaffContext,
  entry: EntryRow,
): ReviewEntry {
  return {
    ...entry,
    flags: listVisibleFlags(entry, context.now),
    isPhotoUploading: isPhotoUploading(entry, context.now),
    customerName: customerRepository.getById(context, entry.customerId).name,
    agentName: staffRepository.getById(context, entry.agentId).name,
    checkedByName:
      entry.flagsCheckedAt && entry.flagsCheckedBy
        ? staffRepository.getById(context, entry.flagsCheckedBy).name
        : null,
  };
}

/** Unchecked entries are ordered by their date and checked ones by their check, newest first. */
export function listFlaggedEntries(
  context: StaffContext,
  query: FlaggedEntriesQuery,
): Page<ReviewEntry> {
  const condition =
    query.status === 'unchecked'
      ? matchUncheckedEntries(context)
      : and(
          eq(entries.businessId, context.business.id),
          hasAlertFlag,
          isNotNull(entries.flagsCheckedAt),
        );
  return readPage(query, ({offset, limit}) =>
    context.db
      .select()
      .from(entries)
      .where(condition)
      .orderBy(
        desc(entries.flagsCheckedAt),
        desc(entries.date),
        desc(entries.receivedSequence),
      )
      .limit(limit)
      .offset(offset)
      .all()
      .map(entry => describeReviewEntry(context, entry)),
  );
}

/** The first check stands: a repeated one succeeds and changes nothing. */
export function checkEntryFlags(context: StaffContext, id: string): EntryRow {
  const before = entryRepository.getById(context, id);
  assertReviewer(context, before.agentId);
  if (before.flagsCheckedAt) {
    return before;
  }
  if (before.flags.length === 0) {
    throw new ApiError('invalid_request', `Entry ${id} has no flags.`);
  }
  const check = {flagsCheckedAt: context.now, flagsCheckedBy: context.staff.id};
  const after = {...before, ...check};
  annotateEntry(context, id, check);
  recordAuditEvent(context, {
    entityType: 'entry',
    entityId: id,
    action: 'check',
    before,
    after,
  });
  return after;
}
