import {z} from 'zod';
import {reasonSchema, timestampSchema} from '../../http/fields';

export const voidInputSchema = z
  .object({voidReason: reasonSchema, voidedAt: timestampSchema})
  .meta({id: 'VoidInput'});

export type VoidInput = z.infer<typeof voidInputSchema>;
