import {z} from 'zod';
import {defineRoute} from '../../http/defineRoute';
import {pullSchema} from './schemas';
import {pullChanges} from './service';

export const syncRoutes = [
  defineRoute({
    method: 'get',
    path: '/sync',
    summary: "Pull the changes in the caller's scope since a cursor",
    access: 'staff',
    query: z.object({since: z.string().max(200).optional()}),
    response: pullSchema,
    handleRequest: ({context, query}) => pullChanges(context, query.since),
  }),
];
