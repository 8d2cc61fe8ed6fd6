import {z} from 'zod';
import {runInTransaction} from '../../db/transaction';
import {defineRoute} from '../../http/defineRoute';
import {failedRecordSchema} from './schemas';
import {logFailedRecord} from './service';

export const auditRoutes = [
  defineRoute({
    method: 'post',
    path: '/failed-records',
    summary: 'Log a record that the phone can no longer retry',
    access: 'field',
    body: failedRecordSchema,
    response: z.object({id: z.string()}),
    handleRequest({context, body}) {
      runInTransaction(context.db, () => logFailedRecord(context, body));
      return {id: body.entityId};
    },
  }),
];
