import {z} from 'zod';
import {assignmentSchema} from '../assignments/schemas';
import {businessSchema} from '../businesses/schemas';
import {cashMovementSchema, expenseSchema} from '../cashRecords/schemas';
import {customerSchema} from '../customers/schemas';
import {daySessionSchema} from '../daySessions/schemas';
import {entrySchema} from '../entries/schemas';
import {lineSchema} from '../lines/schemas';
import {loanAccountSchema} from '../loanAccounts/schemas';
import {staffSchema} from '../staff/schemas';

const collectionsSchema = z.object({
  staff: z.array(staffSchema),
  lines: z.array(lineSchema),
  assignments: z.array(assignmentSchema),
  customers: z.array(customerSchema),
  loanAccounts: z.array(loanAccountSchema),
  daySessions: z.array(daySessionSchema),
  entries: z.array(entrySchema),
  expenses: z.array(expenseSchema),
  cashMovements: z.array(cashMovementSchema),
});

export const pullSchema = z
  .object({
    cursor: z.string(),
    serverEpoch: z.string(),
    serverTime: z.string(),
    isFullSnapshot: z.boolean(),
    lastReceiptSequence: z.int().optional(),
    business: businessSchema.optional(),
    ...collectionsSchema.partial().shape,
  })
  .meta({
    id: 'Pull',
    description: 'An incremental pull omits what has not changed.',
  });

export type Collections = z.infer<typeof collectionsSchema>;
export type Pull = z.infer<typeof pullSchema>;
