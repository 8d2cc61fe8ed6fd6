import {z} from 'zod';
import {defineRoute} from '../../http/defineRoute';
import {daySessionIdSchema} from '../../http/fields';
import {createPageSchema} from '../../http/paging';
import {readCloseDetail} from './detail';
import {
  closeDetailSchema,
  closesQuerySchema,
  closeSummarySchema,
} from './schemas';
import {listCloses} from './service';

export const closeRoutes = [
  defineRoute({
    method: 'get',
    path: '/closes',
    summary: 'List the day sessions that have a status, with their totals',
    access: 'manager',
    query: closesQuerySchema,
    response: createPageSchema(closeSummarySchema),
    handleRequest: ({context, query}) => listCloses(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/closes/{id}',
    summary: 'Read a day session with everything that its reviewer needs',
    access: 'manager',
    params: z.object({id: daySessionIdSchema}),
    response: closeDetailSchema,
    handleRequest: ({context, params}) => readCloseDetail(context, params.id),
  }),
];
