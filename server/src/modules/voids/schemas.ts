import {z} from 'zod';
import {
  moneyRecordSchema,
  reasonSchema,
  timestampSchema,
} from '../../http/fields';

export const voidContentSchema = z.object({
  voidReason: reasonSchema,
  voidedAt: timestampSchema,
});

export const voidResultSchema = moneyRecordSchema.extend({
  replayToken: z.string(),
});

export const voidInputSchema = voidContentSchema
  .extend({
    replayToken: z
      .string()
      .max(64)
      .optional()
      .describe('From the response to an earlier send of this void.'),
  })
  .meta({id: 'VoidInput'});

export type VoidInput = z.infer<typeof voidInputSchema>;
