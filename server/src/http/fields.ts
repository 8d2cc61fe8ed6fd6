import {isValidDate, LIMITS} from '@dinavaravu/domain';
import {z} from 'zod';

export const idSchema = z.guid();
export const idParamsSchema = z.object({id: idSchema});
export const daySessionIdSchema = z
  .string()
  .regex(/^[\da-fA-F-]{36}_\d{4}-\d\d-\d\d$/);

export const dateSchema = z.iso
  .date()
  .refine(isValidDate, 'Expected a date in the years 2000 to 2099');

/** Normalized to UTC, so stored timestamps compare correctly as strings. */
export const timestampSchema = z.iso
  .datetime({offset: true, abort: true})
  .overwrite(text => new Date(text).toISOString());

export const paiseSchema = z.int().min(0).max(LIMITS.amountPaise);
export const positivePaiseSchema = z.int().min(1).max(LIMITS.amountPaise);

export const nameSchema = z.string().trim().min(1).max(LIMITS.nameLength);
export const noteSchema = z.string().trim().max(LIMITS.noteLength);
export const reasonSchema = noteSchema.min(1);
export const phoneSchema = z.e164();
export const orderSchema = z.int().min(0).max(1_000_000_000);
export const weekdaysSchema = z.array(z.int().min(0).max(6)).max(7);

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const emptyResponseSchema = z.object({});

/** The response fields that entries, expenses and cash movements share. */
export const moneyRecordSchema = z.object({
  id: z.string(),
  daySessionId: z.string(),
  amount: z.int(),
  recordedAt: z.string(),
  voidedAt: z.string().nullable(),
  voidReason: z.string().nullable(),
});
