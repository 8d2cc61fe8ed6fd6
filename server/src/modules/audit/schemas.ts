import {MONEY_RECORD_TYPES} from '@dinavaravu/domain';
import {z} from 'zod';
import {daySessionIdSchema, idSchema} from '../../http/fields';

export const failedRecordSchema = z
  .object({
    entityType: z.enum(['daySession', ...MONEY_RECORD_TYPES]),
    entityId: z.union([idSchema, daySessionIdSchema]),
    isVoid: z.boolean(),
    content: z
      .record(
        z.string(),
        z.union([z.string(), z.number(), z.boolean(), z.null()]),
      )
      .describe('The body that was not stored. It need not be valid.'),
  })
  .meta({id: 'FailedRecord'});

export type FailedRecord = z.infer<typeof failedRecordSchema>;
