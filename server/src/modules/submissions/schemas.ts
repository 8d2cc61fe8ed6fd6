import {
  BANKNOTE_RUPEES,
  CASH_MOVEMENT_KINDS,
  LIMITS,
  MONEY_RECORD_TYPES,
  PAYMENT_METHODS,
  REVIEW_DECISIONS,
} from '@dinavaravu/domain';
import {z} from 'zod';
import {
  daySessionIdSchema,
  idSchema,
  noteSchema,
  paiseSchema,
  reasonSchema,
} from '../../http/fields';

const failedItemSchema = z
  .object({
    entityType: z.enum([...MONEY_RECORD_TYPES, 'void']),
    id: idSchema,
    amount: paiseSchema,
    method: z.enum(PAYMENT_METHODS).nullish(),
    kind: z.enum(CASH_MOVEMENT_KINDS).nullish(),
    description: noteSchema.nullish(),
    errorCode: z.string().max(50).nullish(),
  })
  .meta({id: 'FailedItem'});

const denominationsSchema = z.object({
  notes: z
    .array(
      z.object({
        rupees: z
          .int()
          .min(1)
          .max(Math.max(...BANKNOTE_RUPEES)),
        count: z.int().min(0).max(LIMITS.banknoteCount),
      }),
    )
    .max(BANKNOTE_RUPEES.length),
  coinsAmount: paiseSchema,
});

export const submissionInputSchema = z
  .object({
    daySessionId: daySessionIdSchema,
    countedCash: paiseSchema,
    varianceNote: noteSchema.nullish(),
    openingCash: paiseSchema.nullish().describe('Restates the opening cash.'),
    expectedCash: z
      .int()
      .nullish()
      .describe('The figure that the submitter saw.'),
    unvisitedCount: z
      .int()
      .min(0)
      .nullish()
      .describe('The count that the submitter saw.'),
    denominations: denominationsSchema.nullish(),
    failedItems: z
      .array(failedItemSchema)
      .max(LIMITS.failedItemCount)
      .default([]),
  })
  .meta({id: 'SubmissionInput'});

export const submissionSchema = z
  .object({
    id: z.string(),
    daySessionId: z.string(),
    submittedBy: z.string(),
    receivedAt: z.string(),
    countedCash: z.int(),
    varianceNote: z.string().nullable(),
    openingCash: z.int().nullable(),
    expectedCash: z.int().nullable(),
    unvisitedCount: z.int().nullable(),
    denominations: denominationsSchema.nullable(),
    failedItems: z.array(failedItemSchema),
    decision: z.enum(REVIEW_DECISIONS).nullable(),
    rejectReason: z.string().nullable(),
    reviewedBy: z.string().nullable(),
    reviewedAt: z.string().nullable(),
  })
  .meta({id: 'Submission'});

export const reviewInputSchema = z
  .object({
    decision: z.enum(REVIEW_DECISIONS),
    rejectReason: reasonSchema.nullish(),
    expectedCash: z.int().describe('The figure that the reviewer saw.'),
    expectedUpi: z.int().describe('The figure that the reviewer saw.'),
  })
  .refine(review => review.decision === 'approved' || review.rejectReason, {
    path: ['rejectReason'],
    error: 'Required when decision is "rejected"',
  });

export type SubmissionInput = z.infer<typeof submissionInputSchema>;
export type ReviewInput = z.infer<typeof reviewInputSchema>;
