import {
  CASH_MOVEMENT_KINDS,
  CASH_MOVEMENT_REASONS,
  EXPENSE_CATEGORIES,
} from '@dinavaravu/domain';
import {z} from 'zod';
import {
  daySessionIdSchema,
  idSchema,
  moneyRecordSchema,
  noteSchema,
  positivePaiseSchema,
  timestampSchema,
} from '../../http/fields';

const cashRecordInputSchema = z.object({
  daySessionId: daySessionIdSchema,
  amount: positivePaiseSchema,
  note: noteSchema.nullish(),
  recordedAt: timestampSchema,
});

const movementFields = {
  kind: z.enum(CASH_MOVEMENT_KINDS),
  reason: z.enum(CASH_MOVEMENT_REASONS),
};

export const expenseInputSchema = cashRecordInputSchema
  .extend({category: z.enum(EXPENSE_CATEGORIES), proofKey: idSchema.nullish()})
  .meta({id: 'ExpenseInput'});

export const expenseSchema = moneyRecordSchema
  .extend({
    category: z.enum(EXPENSE_CATEGORIES),
    note: z.string().nullable(),
    proofKey: z.string().nullable(),
  })
  .meta({id: 'Expense'});

export const cashMovementInputSchema = cashRecordInputSchema
  .extend(movementFields)
  .meta({id: 'CashMovementInput'});

export const cashMovementSchema = moneyRecordSchema
  .extend({...movementFields, note: z.string().nullable()})
  .meta({id: 'CashMovement'});

export type ExpenseInput = z.infer<typeof expenseInputSchema>;
export type CashMovementInput = z.infer<typeof cashMovementInputSchema>;
