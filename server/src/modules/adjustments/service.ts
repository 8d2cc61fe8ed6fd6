import {calculateLoanBalance} from '@dinavaravu/domain';
import type {StaffContext} from '../../context';
import {assertSameContent} from '../../db/changes';
import {
  adjustmentRepository,
  loanAccountRepository,
} from '../../db/repositories';
import type {AdjustmentRow} from '../../db/schema';
import {ApiError} from '../../errors';
import {createAuditedWriter} from '../audit/auditedWriter';
import {recomputeLoanBalance} from '../loanAccounts/balance';
import {type AdjustmentInput, adjustmentInputSchema} from './schemas';

const adjustmentWriter = createAuditedWriter(
  adjustmentRepository,
  'adjustment',
);

export function putAdjustment(
  context: StaffContext,
  id: string,
  input: AdjustmentInput,
): AdjustmentRow {
  const storedAdjustment = adjustmentRepository.findById(context, id);
  if (storedAdjustment) {
    assertSameContent(adjustmentInputSchema, storedAdjustment, input);
    return storedAdjustment;
  }
  const loan = loanAccountRepository.getUndeletedById(
    context,
    input.loanAccountId,
  );
  const {outstanding} = calculateLoanBalance(loan);
  if (input.amount > outstanding) {
    throw new ApiError(
      'amount_above_outstanding',
      `amount ${input.amount} exceeds outstanding ${outstanding}.`,
    );
  }
  const adjustment = adjustmentWriter.createRow(context, {
    ...input,
    id,
    date: context.today,
    createdBy: context.staff.id,
  });
  recomputeLoanBalance(context, loan.id);
  return adjustment;
}
