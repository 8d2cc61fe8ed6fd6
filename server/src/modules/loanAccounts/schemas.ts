import {
  ENTRY_KINDS,
  LIMITS,
  LOAN_STATUSES,
  PAYMENT_METHODS,
  SCHEDULE_TYPES,
  SKIP_REASONS,
} from '@dinavaravu/domain';
import {z} from 'zod';
import {
  dateSchema,
  idSchema,
  paiseSchema,
  positivePaiseSchema,
} from '../../http/fields';

const recentEntrySchema = z
  .object({
    id: z
      .string()
      .optional()
      .describe(
        "Present for an entry of the caller's own synced sessions. UUIDs do not compress.",
      ),
    date: z.string(),
    kind: z.enum(ENTRY_KINDS),
    method: z.enum(PAYMENT_METHODS).optional(),
    skipReason: z.enum(SKIP_REASONS).optional(),
    amount: z.int(),
    isVoided: z.boolean().optional(),
  })
  .meta({id: 'RecentEntry'});

export const loanAccountSchema = z
  .object({
    id: z.string(),
    customerId: z.string(),
    accountNumber: z.string().nullable(),
    principal: z.int(),
    totalPayable: z.int(),
    instalmentAmount: z.int(),
    scheduleType: z.enum(SCHEDULE_TYPES),
    intervalDays: z.int().nullable(),
    closedWeekdays: z.array(z.int()),
    startDate: z.string(),
    createdDate: z
      .string()
      .describe('The date on which the loan entered the app.'),
    openingPaidAmount: z.int(),
    paidAmount: z
      .int()
      .describe('The opening paid amount, payments and adjustments.'),
    outstanding: z.int(),
    overpaidAmount: z.int(),
    status: z.enum(LOAN_STATUSES),
    deletedAt: z.string().nullable(),
    recentEntries: z
      .array(recentEntrySchema)
      .describe('The last 5 entries, newest first.'),
  })
  .meta({id: 'LoanAccount'});

const termFields = {
  accountNumber: z
    .string()
    .trim()
    .min(1)
    .max(LIMITS.accountNumberLength)
    .nullish(),
  principal: positivePaiseSchema,
  totalPayable: positivePaiseSchema,
  instalmentAmount: positivePaiseSchema,
  scheduleType: z.enum(SCHEDULE_TYPES),
  intervalDays: z.int().min(1).max(LIMITS.intervalDays).nullish(),
  startDate: dateSchema,
  openingPaidAmount: paiseSchema.optional(),
};

export const loanAccountInputSchema = z
  .object({customerId: idSchema, ...termFields})
  .meta({id: 'LoanAccountInput'});

export const loanAccountPatchSchema = z
  .object(termFields)
  .partial()
  .meta({id: 'LoanAccountPatch'});

export type RecentEntry = z.infer<typeof recentEntrySchema>;
export type LoanAccount = z.infer<typeof loanAccountSchema>;
export type LoanAccountInput = z.infer<typeof loanAccountInputSchema>;
export type LoanAccountPatch = z.infer<typeof loanAccountPatchSchema>;
