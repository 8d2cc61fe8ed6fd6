import {LIMITS} from '@dinavaravu/domain';
import {defineRoute} from '../../http/defineRoute';
import {idParamsSchema} from '../../http/fields';
import {createPageSchema, pageQuerySchema} from '../../http/paging';
import {getReconciliation, listItems, listReconciliations} from './queries';
import {
  reconciliationItemSchema,
  reconciliationSchema,
  reconciliationStatusSchema,
} from './schemas';
import {reconcileStatement} from './service';

export const reconciliationRoutes = [
  defineRoute({
    method: 'post',
    path: '/reconciliations',
    summary: 'Compare the UPI entries with a bank statement',
    access: 'owner',
    maxUploadBytes: LIMITS.spreadsheetBytes,
    response: reconciliationSchema,
    handleRequest: ({context, getFile}) =>
      reconcileStatement(context, getFile()),
  }),
  defineRoute({
    method: 'get',
    path: '/reconciliations',
    summary: 'List the results of past statements, newest first',
    access: 'owner',
    query: pageQuerySchema,
    response: createPageSchema(reconciliationSchema),
    handleRequest: ({context, query}) => listReconciliations(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/reconciliations/{id}',
    summary: 'Read the totals of one result',
    access: 'owner',
    params: idParamsSchema,
    response: reconciliationSchema,
    handleRequest: ({context, params}) => getReconciliation(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/reconciliations/{id}/items',
    summary: 'List the entries or credits of a result that have one status',
    access: 'owner',
    params: idParamsSchema,
    query: pageQuerySchema.extend({status: reconciliationStatusSchema}),
    response: createPageSchema(reconciliationItemSchema),
    handleRequest: ({context, params, query}) =>
      listItems(context, params.id, query),
  }),
];
