import {SESSION_STATUSES} from '@dinavaravu/domain';
import {z} from 'zod';
import {dateSchema, paiseSchema, timestampSchema} from '../../http/fields';
import {cashMovementSchema, expenseSchema} from '../cashRecords/schemas';
import {storedEntrySchema} from '../entries/schemas';
import {submissionSchema} from '../submissions/schemas';

export const dayTotalsSchema = z.object({
  openingCash: z.int(),
  cashCollected: z.int(),
  expenseTotal: z.int(),
  cashIn: z.int(),
  cashOut: z.int(),
  expectedCash: z.int(),
  expectedUpi: z.int(),
});

/** A session as its agent's phone holds it. The phone computes the current totals from the records. */
export const daySessionSchema = z
  .object({
    id: z.string(),
    agentId: z.string(),
    date: z.string(),
    openingCash: z.int().describe('As last restated.'),
    openedAt: z.string(),
    status: z.enum(SESSION_STATUSES),
    submissionId: z.string().nullable(),
    submittedAt: z.string().nullable(),
    countedCash: z.int().nullable(),
    varianceNote: z.string().nullable(),
    reviewedBy: z.string().nullable(),
    rejectReason: z.string().nullable(),
    approvedTotals: dayTotalsSchema.nullable(),
  })
  .meta({id: 'DaySession'});

/** The totals are frozen once the session is approved. */
export const daySessionDetailSchema = z
  .object({
    ...daySessionSchema.shape,
    ...dayTotalsSchema.shape,
    originalOpeningCash: z.int(),
    variance: z.int().nullable(),
    entries: z.array(storedEntrySchema),
    expenses: z.array(expenseSchema),
    cashMovements: z.array(cashMovementSchema),
    submissions: z.array(submissionSchema),
  })
  .meta({id: 'DaySessionDetail'});

export const daySessionInputSchema = z
  .object({
    date: dateSchema,
    openingCash: paiseSchema,
    openedAt: timestampSchema,
  })
  .meta({id: 'DaySessionInput'});

export type DaySession = z.infer<typeof daySessionSchema>;
export type DaySessionDetail = z.infer<typeof daySessionDetailSchema>;
export type DaySessionInput = z.infer<typeof daySessionInputSchema>;
