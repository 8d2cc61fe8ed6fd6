import {
  ADJUSTMENT_KINDS,
  ENTRY_KINDS,
  PAYMENT_METHODS,
  SKIP_REASONS,
} from '@dinavaravu/domain';
import {z} from 'zod';
import {createPageSchema} from '../../http/paging';

const managerOnlySchema = z.string().nullable().describe('Null for an agent.');

const loanHistoryItemSchema = z
  .object({
    id: z.string(),
    date: z.string(),
    kind: z.enum([...ENTRY_KINDS, ...ADJUSTMENT_KINDS]),
    amount: z.int(),
    staffName: z.string(),
    method: z.enum(PAYMENT_METHODS).nullable(),
    skipReason: z.enum(SKIP_REASONS).nullable(),
    note: z
      .string()
      .nullable()
      .describe("A skip's note or an adjustment's reason."),
    receiptNo: z.string().nullable(),
    voidReason: z.string().nullable().describe('Set for a voided entry.'),
    daySessionId: managerOnlySchema,
    proofKey: managerOnlySchema,
  })
  .meta({id: 'LoanHistoryItem'});

export const loanHistoryPageSchema = createPageSchema(loanHistoryItemSchema)
  .extend({
    paidAmount: z
      .int()
      .describe("The loan's paid amount when the page was read."),
  })
  .meta({id: 'LoanHistoryPage'});

export type LoanHistoryItem = z.infer<typeof loanHistoryItemSchema>;
export type LoanHistoryPage = z.infer<typeof loanHistoryPageSchema>;
