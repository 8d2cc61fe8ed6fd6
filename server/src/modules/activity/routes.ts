import {defineRoute} from '../../http/defineRoute';
import {createPageSchema} from '../../http/paging';
import {activityQuerySchema, activitySchema} from './schemas';
import {listActivity} from './service';

export const activityRoutes = [
  defineRoute({
    method: 'get',
    path: '/activity',
    summary: 'List who changed what, newest first, with names in place of ids',
    access: 'owner',
    query: activityQuerySchema,
    response: createPageSchema(activitySchema),
    handleRequest: ({context, query}) => listActivity(context, query),
  }),
];
