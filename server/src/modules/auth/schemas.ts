import {ROLES} from '@dinavaravu/domain';
import {z} from 'zod';
import {staffSchema} from '../staff/schemas';

const membershipSchema = z
  .object({
    staffId: z.string(),
    businessId: z.string(),
    businessName: z.string(),
    role: z.enum(ROLES),
  })
  .meta({id: 'Membership'});

const deactivatedMembershipSchema = z
  .object({
    staffId: z.string(),
    businessId: z.string(),
    serverEpoch: z.string().describe('The token cannot pull it.'),
    token: z
      .string()
      .nullable()
      .describe(
        'Writes field records only. Null from 30 days after the deactivation.',
      ),
  })
  .meta({id: 'DeactivatedMembership'});

export const bindingSchema = z.object({
  staff: staffSchema,
  agentCode: z.string(),
});

export const signInSchema = z
  .object({
    token: z.string(),
    staff: z.union([staffSchema, z.null()]),
    agentCode: z.string().nullable(),
    memberships: z.array(membershipSchema),
    deactivatedMemberships: z.array(deactivatedMembershipSchema),
  })
  .meta({id: 'SignIn'});

export type Binding = z.infer<typeof bindingSchema>;
export type SignIn = z.infer<typeof signInSchema>;
