import {and, eq} from 'drizzle-orm';
import {
  auditLog,
  type MoneyRecordRow,
  type SubmissionRow,
} from '../../db/schema';
import {matchPlaceholders, prepareOnce} from '../../db/statements';
import type {BusinessContext} from '../../db/transaction';
import {voidInputSchema} from '../voids/schemas';
import type {RecordHistory} from './schemas';

const getRefusedVoidQuery = prepareOnce(db =>
  db
    .select({body: auditLog.after})
    .from(auditLog)
    .where(
      and(
        matchPlaceholders(auditLog.businessId, auditLog.entityId),
        eq(auditLog.action, 'refuse_void'),
        eq(auditLog.errorCode, 'day_not_open'),
      ),
    )
    .prepare(),
);

function findRefusedVoidReason(
  {db, business}: BusinessContext,
  record: MoneyRecordRow,
): string | null {
  const refusal = getRefusedVoidQuery(db).get({
    businessId: business.id,
    entityId: record.id,
  });
  return refusal && !record.voidedAt
    ? voidInputSchema.parse(refusal.body).voidReason
    : null;
}

/** A failed item is already in the approved totals, so its late arrival is no change. */
function findChangeAfterApproval(
  record: MoneyRecordRow,
  approval: SubmissionRow,
): RecordHistory['changeAfterApproval'] {
  const isVoided = record.voidedAt !== null;
  const isAlreadyCounted = approval.failedItems.some(
    item => item.id === record.id && (item.entityType === 'void') === isVoided,
  );
  if (record.changeSequence < approval.changeSequence || isAlreadyCounted) {
    return null;
  }
  return isVoided ? 'voided' : 'added';
}

export function describeRecordHistory(
  context: BusinessContext,
  record: MoneyRecordRow,
  submission: SubmissionRow | undefined,
): RecordHistory {
  return {
    refusedVoidReason: findRefusedVoidReason(context, record),
    changeAfterApproval:
      submission?.decision === 'approved'
        ? findChangeAfterApproval(record, submission)
        : null,
  };
}
