import {
  ENTRY_FLAGS,
  ENTRY_KINDS,
  LIMITS,
  normalizeUpiReference,
  parseReceiptNumber,
  PAYMENT_METHODS,
  SKIP_REASONS,
  UPI_MATCH_STATUSES,
} from '@dinavaravu/domain';
import {z} from 'zod';
import {errorSchema} from '../../http/errorSchema';
import {
  daySessionIdSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  moneyRecordSchema,
  noteSchema,
  paiseSchema,
  timestampSchema,
} from '../../http/fields';

/** An entry as its agent's phone holds it. */
export const entrySchema = moneyRecordSchema
  .extend({
    loanAccountId: z.string(),
    kind: z.enum(ENTRY_KINDS),
    dueAmount: z.int(),
    outstandingBefore: z.int(),
    method: z.enum(PAYMENT_METHODS).nullable(),
    upiRef: z.string().nullable(),
    skipReason: z.enum(SKIP_REASONS).nullable(),
    skipNote: z.string().nullable(),
    proofKey: z.string().nullable(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    receiptNo: z.string().nullable(),
  })
  .meta({id: 'Entry'});

/** An entry with what the server adds to it. */
export const storedEntrySchema = z
  .object({
    ...entrySchema.shape,
    agentId: z.string(),
    date: z.string(),
    receivedAt: z.string(),
    voidedBy: z.string().nullable(),
    flags: z.array(z.enum(ENTRY_FLAGS)),
    flagsCheckedAt: z.string().nullable(),
    upiMatchStatus: z.enum(UPI_MATCH_STATUSES).nullable(),
  })
  .meta({id: 'StoredEntry'});

export const entryInputSchema = z
  .object({
    daySessionId: daySessionIdSchema,
    loanAccountId: idSchema,
    kind: z.enum(ENTRY_KINDS),
    amount: paiseSchema,
    dueAmount: paiseSchema,
    outstandingBefore: paiseSchema,
    method: z.enum(PAYMENT_METHODS).nullish(),
    upiRef: z.string().max(50).overwrite(normalizeUpiReference).nullish(),
    skipReason: z.enum(SKIP_REASONS).nullish(),
    skipNote: noteSchema.nullish(),
    proofKey: idSchema.nullish(),
    lat: latitudeSchema.nullish(),
    lng: longitudeSchema.nullish(),
    accuracyMeters: z.number().nullish(),
    isMockLocation: z.boolean().default(false),
    recordedAt: timestampSchema,
    receiptNo: z
      .string()
      .max(40)
      .refine(parseReceiptNumber, 'Expected the form PREFIX-A01-000001')
      .nullish(),
  })
  .meta({id: 'EntryInput'});

export const bulkEntriesInputSchema = z.object({
  entries: z
    .array(z.object({id: idSchema, ...entryInputSchema.shape}))
    .max(LIMITS.bulkEntryCount),
});

export const bulkEntriesResultSchema = z.object({
  results: z.array(z.object({id: z.string(), error: errorSchema.optional()})),
});

export type EntryInput = z.infer<typeof entryInputSchema>;
export type BulkEntriesInput = z.infer<typeof bulkEntriesInputSchema>;
export type BulkEntriesResult = z.infer<typeof bulkEntriesResultSchema>;
