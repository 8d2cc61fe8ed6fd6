import {LANGUAGES, ROLES} from '@dinavaravu/domain';
import {z} from 'zod';
import {nameSchema, phoneSchema} from '../../http/fields';

export const staffSchema = z
  .object({
    id: z.string(),
    businessId: z.string(),
    name: z.string(),
    phone: z.string().nullable(),
    role: z.enum(ROLES),
    active: z.boolean(),
    lang: z.enum(LANGUAGES),
  })
  .meta({id: 'Staff'});

export const staffInputSchema = z.object({
  name: nameSchema,
  phone: phoneSchema,
  role: z.enum(ROLES),
});

export const staffPatchSchema = staffInputSchema
  .extend({active: z.boolean()})
  .partial();

export type StaffInput = z.infer<typeof staffInputSchema>;
export type StaffPatch = z.infer<typeof staffPatchSchema>;
