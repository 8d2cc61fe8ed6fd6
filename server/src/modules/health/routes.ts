import {z} from 'zod';
import {serverState} from '../../db/schema';
import {defineRoute} from '../../http/defineRoute';

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the server can read its database',
    access: 'public',
    response: z.object({status: z.literal('ok')}),
    handleRequest({context}) {
      context.db.select().from(serverState).get();
      return {status: 'ok' as const};
    },
  }),
];
