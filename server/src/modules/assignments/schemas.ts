import {LIMITS} from '@dinavaravu/domain';
import {z} from 'zod';
import {idSchema} from '../../http/fields';

export const assignmentSchema = z
  .object({
    id: z.string(),
    date: z.string(),
    lineId: z.string(),
    agentId: z.string().nullable(),
    assignedBy: z.string(),
  })
  .meta({id: 'Assignment'});

export const assignmentsInputSchema = z
  .object({
    assignments: z
      .array(z.object({lineId: idSchema, agentId: idSchema.nullable()}))
      .max(LIMITS.assignmentCount),
  })
  .meta({id: 'AssignmentsInput'});

export const dateAssignmentsSchema = z.object({
  id: z.string().describe('The date.'),
  assignments: z.array(assignmentSchema),
});

export type AssignmentsInput = z.infer<typeof assignmentsInputSchema>;
