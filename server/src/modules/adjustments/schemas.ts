import {ADJUSTMENT_KINDS} from '@dinavaravu/domain';
import {z} from 'zod';
import {idSchema, positivePaiseSchema, reasonSchema} from '../../http/fields';

export const adjustmentInputSchema = z.object({
  loanAccountId: idSchema,
  kind: z.enum(ADJUSTMENT_KINDS),
  amount: positivePaiseSchema,
  reason: reasonSchema,
});

export const adjustmentSchema = adjustmentInputSchema
  .extend({id: z.string(), date: z.string(), createdBy: z.string()})
  .meta({id: 'Adjustment'});

export type AdjustmentInput = z.infer<typeof adjustmentInputSchema>;
