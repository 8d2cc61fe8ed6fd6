import {
  applyFailedItems,
  calculateDayTotals,
  type DayTotals,
  type FailedItem,
} from '@dinavaravu/domain';
import type {DaySessionRow, SubmissionRow} from '../../db/schema';
import type {BusinessContext} from '../../db/transaction';
import {
  type EntryAmount,
  listSessionCashMovements,
  listSessionEntryAmounts,
  listSessionExpenses,
  listSessionSubmissions,
} from './records';
import type {DaySession} from './schemas';

/** A session with the state that its submissions give it. */
export type DayClose = {
  session: DaySessionRow;
  /** Oldest first, up to the approved one. */
  submissions: SubmissionRow[];
  /** The last of `submissions`. */
  submission: SubmissionRow | undefined;
  /** As last restated. */
  openingCash: number;
};

export function loadDayClose(
  context: BusinessContext,
  session: DaySessionRow,
): DayClose {
  const received = listSessionSubmissions(context, session.id).sort(
    (first, second) => first.receivedSequence - second.receivedSequence,
  );
  const approvedIndex = received.findIndex(
    ({decision}) => decision === 'approved',
  );
  const submissions =
    approvedIndex === -1 ? received : received.slice(0, approvedIndex + 1);
  const restatement = submissions.findLast(
    ({openingCash}) => openingCash !== null,
  );
  return {
    session,
    submissions,
    submission: submissions.at(-1),
    openingCash: restatement?.openingCash ?? session.openingCash,
  };
}

/** A rejected submission's failed items are out of date: the next submission lists its own. */
export function listCountedFailedItems({
  session,
  submission,
}: DayClose): FailedItem[] {
  return submission && session.status !== 'open' ? submission.failedItems : [];
}

/** Totals the records as they are now, with changes after approval and the submission's failed items. */
export function calculateCurrentTotals(
  context: BusinessContext,
  dayClose: DayClose,
  storedEntries: EntryAmount[] = listSessionEntryAmounts(
    context,
    dayClose.session.id,
  ),
): DayTotals {
  const {session, openingCash} = dayClose;
  const storedRecords = {
    entries: storedEntries,
    expenses: listSessionExpenses(context, session.id),
    cashMovements: listSessionCashMovements(context, session.id),
  };
  return calculateDayTotals(
    openingCash,
    applyFailedItems(storedRecords, listCountedFailedItems(dayClose)),
  );
}

/** Returns the totals that the approval froze or, before it, the current ones. */
export function calculateCloseTotals(
  context: BusinessContext,
  dayClose: DayClose,
): DayTotals {
  return (
    dayClose.submission?.approvedTotals ??
    calculateCurrentTotals(context, dayClose)
  );
}

export function describeDaySession({
  session,
  submission,
  openingCash,
}: DayClose): DaySession {
  return {
    ...session,
    openingCash,
    submissionId: submission?.id ?? null,
    submittedAt: submission?.receivedAt ?? null,
    countedCash: submission?.countedCash ?? null,
    varianceNote: submission?.varianceNote ?? null,
    reviewedBy: submission?.reviewedBy ?? null,
    rejectReason: submission?.rejectReason ?? null,
    approvedTotals: submission?.approvedTotals ?? null,
  };
}
