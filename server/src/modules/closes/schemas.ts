import {SESSION_STATUSES} from '@dinavaravu/domain';
import {z} from 'zod';
import {pageQuerySchema} from '../../http/paging';
import {cashMovementSchema, expenseSchema} from '../cashRecords/schemas';
import {daySessionSchema, dayTotalsSchema} from '../daySessions/schemas';
import {reviewEntrySchema} from '../flags/schemas';
import {submissionSchema} from '../submissions/schemas';

export const closesQuerySchema = pageQuerySchema.extend({
  status: z.enum(SESSION_STATUSES).default('submitted'),
});

export const closeSummarySchema = z
  .object({
    ...daySessionSchema.shape,
    agentName: z.string(),
    totals: dayTotalsSchema.describe('Frozen once the session is approved.'),
    currentTotals: dayTotalsSchema.describe('With the changes after approval.'),
    variance: z.int().nullable().describe('Null while the session is open.'),
    isSelfApproved: z.boolean(),
    hasChangedTotals: z.boolean(),
  })
  .meta({id: 'CloseSummary'});

const recordHistorySchema = z.object({
  changeAfterApproval: z.enum(['added', 'voided']).nullable(),
  refusedVoidReason: z
    .string()
    .nullable()
    .describe('The reason given for a void that the server refused.'),
});

export const closeDetailSchema = z
  .object({
    ...closeSummarySchema.shape,
    originalOpeningCash: z.int(),
    unvisitedCount: z.int().nullable(),
    failedItems: submissionSchema.shape.failedItems.describe(
      'Those of the current submission that the server still lacks.',
    ),
    entries: z.array(
      z
        .object({...reviewEntrySchema.shape, ...recordHistorySchema.shape})
        .meta({id: 'CloseEntry'}),
    ),
    expenses: z.array(
      z
        .object({...expenseSchema.shape, ...recordHistorySchema.shape})
        .meta({id: 'CloseExpense'}),
    ),
    cashMovements: z.array(
      z
        .object({...cashMovementSchema.shape, ...recordHistorySchema.shape})
        .meta({id: 'CloseCashMovement'}),
    ),
    submissions: z
      .array(
        z
          .object({
            ...submissionSchema.shape,
            submittedByName: z.string(),
            reviewedByName: z.string().nullable(),
          })
          .meta({id: 'CloseSubmission'}),
      )
      .describe('Oldest first.'),
  })
  .meta({id: 'CloseDetail'});

export type ClosesQuery = z.infer<typeof closesQuerySchema>;
export type CloseSummary = z.infer<typeof closeSummarySchema>;
export type CloseDetail = z.infer<typeof closeDetailSchema>;
export type RecordHistory = z.infer<typeof recordHistorySchema>;
