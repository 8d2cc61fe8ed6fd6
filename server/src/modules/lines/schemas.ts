import {LIMITS} from '@dinavaravu/domain';
import {z} from 'zod';
import {
  idSchema,
  nameSchema,
  orderSchema,
  weekdaysSchema,
} from '../../http/fields';

export const lineSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    area: z.string(),
    sortOrder: z.int(),
    defaultAgentId: z.string().nullable(),
    collectionWeekdays: z.array(z.int()),
    deletedAt: z.string().nullable(),
  })
  .meta({id: 'Line'});

export const lineInputSchema = z
  .object({
    name: nameSchema,
    area: z.string().trim().max(LIMITS.nameLength).optional(),
    sortOrder: orderSchema.optional(),
    defaultAgentId: idSchema.nullish(),
    collectionWeekdays: weekdaysSchema.optional(),
  })
  .meta({id: 'LineInput'});

export const linePatchSchema = lineInputSchema
  .partial()
  .meta({id: 'LinePatch'});

export type LineInput = z.infer<typeof lineInputSchema>;
