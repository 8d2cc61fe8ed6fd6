import {LIMITS} from '@dinavaravu/domain';
import {z} from 'zod';
import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  orderSchema,
  phoneSchema,
} from '../../http/fields';

export const customerSchema = z
  .object({
    id: z.string(),
    lineId: z.string(),
    name: z.string(),
    phone: z.string().nullable(),
    address: z.string().nullable(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    routeOrder: z.int(),
    photoKey: z.string().nullable(),
    deletedAt: z.string().nullable(),
  })
  .meta({id: 'Customer'});

export const customerInputSchema = z
  .object({
    lineId: idSchema,
    name: nameSchema,
    phone: phoneSchema.nullish(),
    address: z.string().trim().max(LIMITS.addressLength).nullish(),
    lat: latitudeSchema.nullish(),
    lng: longitudeSchema.nullish(),
    routeOrder: orderSchema
      .optional()
      .describe(
        'Moves down the customer who has it. Defaults to the end of the line.',
      ),
    photoKey: idSchema.nullish(),
  })
  .meta({id: 'CustomerInput'});

export const customerPatchSchema = customerInputSchema
  .partial()
  .meta({id: 'CustomerPatch'});

export const pinSchema = z
  .object({lat: latitudeSchema, lng: longitudeSchema})
  .meta({id: 'Pin'});

export type CustomerInput = z.infer<typeof customerInputSchema>;
