import {z} from 'zod';
import {pageQuerySchema} from '../../http/paging';
import {storedEntrySchema} from '../entries/schemas';

/** An entry as a manager sees it. `flags` omits `proof_missing` while `isPhotoUploading`. */
export const reviewEntrySchema = z
  .object({
    ...storedEntrySchema.shape,
    customerName: z.string(),
    agentName: z.string(),
    checkedByName: z.string().nullable(),
    isPhotoUploading: z.boolean(),
  })
  .meta({id: 'ReviewEntry'});

export const flaggedEntriesQuerySchema = pageQuerySchema.extend({
  status: z.enum(['unchecked', 'checked']).default('unchecked'),
});

export type ReviewEntry = z.infer<typeof reviewEntrySchema>;
export type FlaggedEntriesQuery = z.infer<typeof flaggedEntriesQuerySchema>;
