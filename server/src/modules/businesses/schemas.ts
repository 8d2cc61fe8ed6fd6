import {
  hasOpenWeekday,
  LANGUAGES,
  LIMITS,
  RECEIPT_PREFIX_PATTERN,
  SUBSCRIPTION_STATUSES,
} from '@dinavaravu/domain';
import {z} from 'zod';
import {dateSchema, nameSchema, weekdaysSchema} from '../../http/fields';

export const businessSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    defaultLang: z.enum(LANGUAGES),
    currency: z.literal('INR'),
    receiptPrefix: z.string(),
    subscriptionStatus: z.enum(SUBSCRIPTION_STATUSES),
    subscriptionEndDate: z.string().nullable(),
    closedWeekdays: z.array(z.int()),
    holidayDates: z.array(z.string()),
    hasBilingualReceipts: z.boolean(),
    deletionRequestedAt: z.string().nullable(),
    createdAt: z.string(),
  })
  .meta({id: 'Business'});

const detailFields = {
  name: nameSchema,
  defaultLang: z.enum(LANGUAGES),
  receiptPrefix: z
    .string()
    .trim()
    .toUpperCase()
    .regex(RECEIPT_PREFIX_PATTERN)
    .optional(),
};

export const businessInputSchema = z.object({
  ...detailFields,
  ownerName: nameSchema.optional(),
});

export const businessPatchSchema = z
  .object({
    ...detailFields,
    closedWeekdays: weekdaysSchema.refine(
      hasOpenWeekday,
      'Expected at least one open weekday',
    ),
    holidayDates: z.array(dateSchema).max(LIMITS.holidayCount),
    hasBilingualReceipts: z.boolean(),
    isAppliedToRunningLoans: z
      .boolean()
      .describe('Also gives running loans the closedWeekdays.'),
  })
  .partial();

export type Business = z.infer<typeof businessSchema>;
export type BusinessInput = z.infer<typeof businessInputSchema>;
export type BusinessPatch = z.infer<typeof businessPatchSchema>;
