import {z} from 'zod';
import {pageQuerySchema} from '../../http/paging';

const kindSchema = z.enum([
  'business_created',
  'business_updated',
  'deletion_requested',
  'deletion_cancelled',
  'renewal_requested',
  'staff_invited',
  'staff_updated',
  'staff_deactivated',
  'staff_reactivated',
  'account_deleted',
  'line_created',
  'line_updated',
  'line_deleted',
  'line_assigned',
  'line_unassigned',
  'customer_created',
  'customer_updated',
  'customer_deleted',
  'loan_created',
  'loan_updated',
  'loan_deleted',
  'loan_discounted',
  'loan_written_off',
  'book_imported',
  'entry_voided',
  'entry_checked',
  'expense_voided',
  'cash_movement_voided',
  'close_submitted',
  'close_approved',
  'close_rejected',
  'record_refused',
  'void_refused',
  'other',
]);

const fieldSchema = z.enum([
  'name',
  'defaultLang',
  'receiptPrefix',
  'hasBilingualReceipts',
  'closedWeekdays',
  'addedHolidays',
  'removedHolidays',
  'isAppliedToRunningLoans',
  'phone',
  'role',
  'area',
  'defaultAgent',
  'collectionWeekdays',
  'order',
  'address',
  'line',
  'pin',
  'photo',
  'accountNumber',
  'principal',
  'totalPayable',
  'instalmentAmount',
  'openingPaidAmount',
  'scheduleType',
  'intervalDays',
  'startDate',
  'date',
  'agent',
  'amount',
  'receiptNo',
  'reason',
  'countedCash',
  'customerCount',
  'loanAccountCount',
  'totalOutstanding',
  'recordType',
  'errorCode',
  'isResolved',
]);

const valueSchema = z
  .union([
    z.string(),
    z.number(),
    z.boolean(),
    z.array(z.number()),
    z.array(z.string()),
  ])
  .nullable();

const detailSchema = z
  .object({
    field: fieldSchema,
    before: valueSchema.optional(),
    after: valueSchema,
  })
  .meta({
    id: 'ActivityDetail',
    description: '`before` is present only if the event changed the field.',
  });

export const activitySchema = z
  .object({
    id: z.int(),
    createdAt: z.string(),
    kind: kindSchema,
    staffName: z.string(),
    subjectName: z.string().nullable(),
    details: z.array(detailSchema),
  })
  .meta({id: 'Activity'});

const categorySchema = z
  .enum(['money', 'customers', 'office'])
  .meta({id: 'ActivityCategory'});

export const activityQuerySchema = pageQuerySchema.extend({
  category: categorySchema.optional(),
});

export type Activity = z.infer<typeof activitySchema>;
export type ActivityCategory = z.infer<typeof categorySchema>;
export type ActivityDetail = z.infer<typeof detailSchema>;
export type ActivityQuery = z.infer<typeof activityQuerySchema>;
