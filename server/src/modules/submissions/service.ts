import {validateSubmission} from '@dinavaravu/domain';
import type {StaffContext} from '../../context';
import {assertSameContent} from '../../db/changes';
import {
  daySessionRepository,
  submissionRepository,
} from '../../db/repositories';
import type {SubmissionRow} from '../../db/schema';
import {createStamp, getArrival} from '../../db/transaction';
import {ApiError, assertNoViolations} from '../../errors';
import {recordAuditEvent} from '../audit/service';
import {calculateCloseTotals, loadDayClose} from '../daySessions/dayClose';
import {assertActive, assertManager} from '../staff/permissions';
import {assertWritable} from '../subscription/service';
import {type SubmissionInput, submissionInputSchema} from './schemas';

/**
 * Stores a submission. An agent's own is a field record: it supersedes an unreviewed one, and after
 * an approval it is stored without effect. A manager's for an absent agent is a management command.
 */
export function putSubmission(
  context: StaffContext,
  id: string,
  input: SubmissionInput,
): SubmissionRow {
  const session = daySessionRepository.getById(context, input.daySessionId);
  const isForAbsentAgent = session.agentId !== context.staff.id;
  if (isForAbsentAgent) {
    assertActive(context.staff);
    assertManager(context.staff);
  }
  const storedSubmission = submissionRepository.findById(context, id);
  if (storedSubmission) {
    assertSameContent(submissionInputSchema, storedSubmission, input);
    return storedSubmission;
  }
  if (isForAbsentAgent) {
    assertWritable(context);
  }
  if (isForAbsentAgent && session.status !== 'open') {
    throw new ApiError(
      'day_not_open',
      `Day session ${session.id} is ${session.status}.`,
    );
  }

  const stamp = createStamp(context);
  const submission = submissionRepository.insertRow(
    context,
    {...input, ...getArrival(stamp), id, submittedBy: context.staff.id},
    stamp,
  );
  const expectedCash =
    input.expectedCash ??
    calculateCloseTotals(context, loadDayClose(context, session)).expectedCash;
  assertNoViolations(validateSubmission({...input, expectedCash}));
  if (session.status !== 'approved') {
    daySessionRepository.updateRow(context, session.id, {status: 'submitted'});
  }
  if (isForAbsentAgent) {
    recordAuditEvent(context, {
      entityType: 'submission',
      entityId: id,
      action: 'create',
      after: submission,
    });
  }
  return submission;
}
