import {defineRoute} from '../../http/defineRoute';
import {idParamsSchema} from '../../http/fields';
import {
  bulkEntriesInputSchema,
  bulkEntriesResultSchema,
  entryInputSchema,
  storedEntrySchema,
} from './schemas';
import {putEntries, putEntry} from './service';

export const entryRoutes = [
  defineRoute({
    method: 'put',
    path: '/entries/{id}',
    summary: 'Store an entry',
    access: 'field',
    refusalAudit: {entityType: 'entry', action: 'refuse'},
    params: idParamsSchema,
    body: entryInputSchema,
    response: storedEntrySchema,
    handleRequest: ({context, params, body}) =>
      putEntry(context, params.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/entries',
    summary: 'Store up to 200 entries, with a result for each',
    access: 'field',
    body: bulkEntriesInputSchema,
    response: bulkEntriesResultSchema,
    handleRequest: ({context, body}) => putEntries(context, body),
  }),
];
