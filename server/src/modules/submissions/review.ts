import {canReviewDay, type DayTotals} from '@dinavaravu/domain';
import type {StaffContext} from '../../context';
import {
  daySessionRepository,
  submissionRepository,
} from '../../db/repositories';
import type {SubmissionRow} from '../../db/schema';
import {ApiError} from '../../errors';
import {recordAuditEvent} from '../audit/service';
import {calculateCloseTotals, loadDayClose} from '../daySessions/dayClose';
import type {ReviewInput} from './schemas';

function assertTotalsUnchanged(
  {expectedCash, expectedUpi}: DayTotals,
  review: ReviewInput,
): void {
  if (
    review.expectedCash !== expectedCash ||
    review.expectedUpi !== expectedUpi
  ) {
    throw new ApiError(
      'totals_changed',
      `expectedCash is now ${expectedCash} and expectedUpi is ${expectedUpi}.`,
    );
  }
}

export function assertReviewer({staff}: StaffContext, agentId: string): void {
  if (!canReviewDay(staff, agentId)) {
    throw new ApiError(
      'own_close',
      `Head ${staff.id} cannot review their own day session.`,
    );
  }
}

export function reviewSubmission(
  context: StaffContext,
  id: string,
  review: ReviewInput,
): SubmissionRow {
  const before = submissionRepository.getById(context, id);
  const session = daySessionRepository.getById(context, before.daySessionId);
  assertReviewer(context, session.agentId);
  const isApproval = review.decision === 'approved';
  const rejectReason = isApproval ? null : review.rejectReason;
  if (
    before.decision === review.decision &&
    before.rejectReason === rejectReason
  ) {
    return before;
  }
  if (before.decision) {
    throw new ApiError(
      'already_reviewed',
      `Submission ${id} is already ${before.decision}.`,
    );
  }
  const dayClose = loadDayClose(context, session);
  if (dayClose.submission?.id !== id) {
    throw new ApiError(
      'totals_changed',
      `Submission ${id} is not the current one of its day session.`,
    );
  }
  const approvedTotals = isApproval
    ? calculateCloseTotals(context, dayClose)
    : null;
  if (approvedTotals) {
    assertTotalsUnchanged(approvedTotals, review);
  }

  const after = submissionRepository.updateRow(context, id, {
    decision: review.decision,
    rejectReason,
    approvedTotals,
    reviewedBy: context.staff.id,
    reviewedAt: context.now,
  });
  daySessionRepository.updateRow(context, session.id, {
    status: isApproval ? 'approved' : 'open',
  });
  recordAuditEvent(context, {
    entityType: 'submission',
    entityId: id,
    action: isApproval ? 'approve' : 'reject',
    before,
    after,
  });
  return after;
}
