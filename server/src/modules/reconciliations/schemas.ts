import {UPI_MATCH_STATUSES} from '@dinavaravu/domain';
import {z} from 'zod';
import {RECONCILIATION_STATUSES} from '../../db/schema';

export const reconciliationStatusSchema = z
  .enum(RECONCILIATION_STATUSES)
  .meta({id: 'ReconciliationStatus'});

const totalSchema = z
  .object({count: z.int(), amount: z.int()})
  .meta({id: 'ReconciliationTotal'});

export const reconciliationSchema = z
  .object({
    id: z.string(),
    createdAt: z.string(),
    fileName: z.string(),
    fromDate: z.string(),
    toDate: z.string(),
    totals: z.object({
      matched: totalSchema,
      amount_differs: totalSchema,
      not_in_statement: totalSchema,
      no_entry: totalSchema,
    }),
    foundEarlierCount: z
      .int()
      .describe(
        'The entries of the period that only an earlier statement has.',
      ),
  })
  .meta({id: 'Reconciliation'});

export const reconciliationItemSchema = z
  .object({
    id: z.int().describe('Unique within the result.'),
    status: reconciliationStatusSchema,
    date: z.string(),
    amount: z
      .int()
      .describe("The entry's amount, or the credit's when there is no entry."),
    reference: z.string().nullable(),
    creditAmount: z.int().nullable(),
    recordedAmount: z
      .int()
      .nullable()
      .describe('The sum of the entries that refer to the same credit.'),
    entryCount: z.int().nullable(),
    narration: z.string().nullable(),
    entryId: z.string().nullable(),
    daySessionId: z.string().nullable(),
    customerName: z.string().nullable(),
    agentName: z.string().nullable(),
    voidedAt: z.string().nullable(),
    currentStatus: z
      .enum(UPI_MATCH_STATUSES)
      .nullable()
      .describe("The entry's status after all statements so far."),
  })
  .meta({id: 'ReconciliationItem'});

export type Reconciliation = z.infer<typeof reconciliationSchema>;
export type ReconciliationItem = z.infer<typeof reconciliationItemSchema>;
