import {defineRoute} from '../../http/defineRoute';
import {idParamsSchema} from '../../http/fields';
import {createPageSchema} from '../../http/paging';
import {flaggedEntriesQuerySchema, reviewEntrySchema} from './schemas';
import {
  checkEntryFlags,
  describeReviewEntry,
  listFlaggedEntries,
} from './service';

export const flagRoutes = [
  defineRoute({
    method: 'get',
    path: '/flagged-entries',
    summary: 'List the flagged entries that are unchecked or checked',
    access: 'manager',
    query: flaggedEntriesQuerySchema,
    response: createPageSchema(reviewEntrySchema),
    handleRequest: ({context, query}) => listFlaggedEntries(context, query),
  }),
  defineRoute({
    method: 'put',
    path: '/entries/{id}/check',
    summary: "Mark an entry's flags as checked",
    access: 'manager',
    isCommand: true,
    params: idParamsSchema,
    response: reviewEntrySchema,
    handleRequest: ({context, params}) =>
      describeReviewEntry(context, checkEntryFlags(context, params.id)),
  }),
];
