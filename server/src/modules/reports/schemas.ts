import {
  ADJUSTMENT_KINDS,
  CASH_MOVEMENT_KINDS,
  CASH_MOVEMENT_REASONS,
  ENTRY_KINDS,
  EXPENSE_CATEGORIES,
  LANGUAGES,
  MONEY_RECORD_TYPES,
  OVERDUE_AGES,
  PAYMENT_METHODS,
  SCHEDULE_TYPES,
  SKIP_REASONS,
} from '@dinavaravu/domain';
import {z} from 'zod';
import {dateSchema, idSchema} from '../../http/fields';

export const reportFilterSchema = z.object({
  from: dateSchema,
  to: dateSchema.describe(
    'Included. Balances are those at the end of this date.',
  ),
  lineId: idSchema
    .optional()
    .describe('Leaves out the records that belong to no line.'),
  agentId: idSchema.optional(),
});

export const openRangeSchema = z.object({
  from: dateSchema.optional(),
  to: dateSchema.optional(),
});

export const statementFilterSchema = openRangeSchema.extend({
  customerId: idSchema,
  loanAccountId: idSchema.optional(),
});

export const languageSchema = z
  .enum(LANGUAGES)
  .optional()
  .describe("Defaults to the caller's language.");

const collectionFiguresSchema = z.object({
  targetAmount: z.int(),
  collectedAmount: z.int(),
  cashCollected: z.int(),
  upiCollected: z.int(),
  expenseTotal: z.int(),
  cashIn: z.int(),
  cashOut: z.int(),
  shortAmount: z
    .int()
    .describe('The sum of the negative variances, as a positive amount.'),
  excessAmount: z.int(),
  visitedCount: z.int(),
  skippedCount: z.int(),
});

const balanceFiguresSchema = z.object({
  outstanding: z.int(),
  overdueAmount: z.int(),
  overdueCount: z.int(),
});

export const reportSummarySchema = z
  .object({
    totals: z.object({
      ...collectionFiguresSchema.shape,
      ...balanceFiguresSchema.shape,
    }),
    days: z.array(
      z
        .object({date: z.string(), ...collectionFiguresSchema.shape})
        .meta({id: 'DayReport'}),
    ),
    lines: z.array(
      z
        .object({
          lineId: z
            .string()
            .nullable()
            .describe('Null for the entries that failed to sync.'),
          name: z.string().nullable(),
          ...collectionFiguresSchema.shape,
          ...balanceFiguresSchema.shape,
        })
        .meta({id: 'LineReport'}),
    ),
    agents: z.array(
      z
        .object({
          agentId: z.string(),
          name: z.string(),
          dayCount: z.int(),
          ...collectionFiguresSchema.shape,
        })
        .meta({id: 'AgentReport'}),
    ),
    overdueAges: z.array(
      balanceFiguresSchema.extend({age: z.enum(OVERDUE_AGES)}),
    ),
  })
  .meta({id: 'ReportSummary'});

export const dayBookRecordSchema = z
  .object({
    id: z.string(),
    type: z.enum(MONEY_RECORD_TYPES),
    daySessionId: z.string(),
    date: z.string(),
    agentName: z.string(),
    amount: z.int(),
    isVoided: z.boolean(),
    isFailed: z
      .boolean()
      .describe('The record failed to sync, and only its submission lists it.'),
    recordedAt: z.string().optional(),
    voidReason: z.string().nullish(),
    note: z.string().nullish(),
    entryKind: z.enum(ENTRY_KINDS).optional(),
    method: z.enum(PAYMENT_METHODS).nullish(),
    skipReason: z.enum(SKIP_REASONS).nullish(),
    upiRef: z.string().nullish(),
    receiptNo: z.string().nullish(),
    loanAccountId: z.string().optional(),
    accountNumber: z.string().nullish(),
    customerName: z.string().nullish(),
    lineName: z.string().nullish(),
    category: z.enum(EXPENSE_CATEGORIES).optional(),
    kind: z.enum(CASH_MOVEMENT_KINDS).nullish(),
    reason: z.enum(CASH_MOVEMENT_REASONS).optional(),
  })
  .meta({id: 'DayBookRecord'});

export const overdueAccountSchema = z
  .object({
    id: z.string(),
    accountNumber: z.string().nullable(),
    customerName: z.string(),
    phone: z.string().nullable(),
    lineId: z.string(),
    lineName: z.string(),
    instalmentAmount: z.int(),
    outstanding: z.int(),
    overdueAmount: z.int(),
    daysPastDue: z.int(),
  })
  .meta({id: 'OverdueAccount'});

const statementRowSchema = z
  .object({
    id: z.string(),
    kind: z.enum([
      'loan_start',
      'opening_paid',
      'brought_forward',
      'payment',
      ...ADJUSTMENT_KINDS,
    ]),
    date: z.string(),
    amount: z
      .int()
      .nullable()
      .describe('What the row takes off the balance, unless it is voided.'),
    balance: z.int().describe('Negative for an overpaid loan.'),
    isVoided: z.boolean(),
    method: z.enum(PAYMENT_METHODS).nullish(),
    receiptNo: z.string().nullish(),
    reason: z.string().nullish().describe('Of the adjustment or the void.'),
  })
  .meta({id: 'StatementRow'});

const loanStatementSchema = z
  .object({
    id: z.string(),
    accountNumber: z.string().nullable(),
    startDate: z.string(),
    scheduleType: z.enum(SCHEDULE_TYPES),
    intervalDays: z.int().nullable(),
    instalmentAmount: z.int(),
    totalPayable: z.int(),
    repaidAmount: z.int().describe('The opening paid amount and the payments.'),
    adjustedAmount: z.int(),
    outstanding: z.int(),
    rows: z.array(statementRowSchema).describe('Oldest first.'),
  })
  .meta({id: 'LoanStatement'});

export const statementSchema = z
  .object({
    customerName: z.string(),
    phone: z.string().nullable(),
    address: z.string().nullable(),
    date: z
      .string()
      .describe('The balances are those at the end of this date.'),
    loans: z.array(loanStatementSchema),
  })
  .meta({id: 'Statement'});

export type ReportFilter = z.infer<typeof reportFilterSchema>;
export type OpenRange = z.infer<typeof openRangeSchema>;
export type StatementFilter = z.infer<typeof statementFilterSchema>;
export type CollectionFigures = z.infer<typeof collectionFiguresSchema>;
export type BalanceFigures = z.infer<typeof balanceFiguresSchema>;
export type ReportSummary = z.infer<typeof reportSummarySchema>;
export type DayBookRecord = z.infer<typeof dayBookRecordSchema>;
export type OverdueAccount = z.infer<typeof overdueAccountSchema>;
export type StatementRow = z.infer<typeof statementRowSchema>;
export type LoanStatement = z.infer<typeof loanStatementSchema>;
export type Statement = z.infer<typeof statementSchema>;
