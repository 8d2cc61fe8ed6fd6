import {SUBSCRIPTION_STATUSES} from '@dinavaravu/domain';
import {z} from 'zod';

export const subscriptionSchema = z
  .object({
    status: z.enum(SUBSCRIPTION_STATUSES),
    endDate: z.string().nullable(),
    renewalRequestedAt: z.string().nullable(),
    supportContact: z.string().nullable(),
  })
  .meta({id: 'Subscription'});

export type Subscription = z.infer<typeof subscriptionSchema>;
