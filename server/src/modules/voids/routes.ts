import {cashMovementRepository, expenseRepository} from '../../db/repositories';
import {defineRoute} from '../../http/defineRoute';
import {idParamsSchema} from '../../http/fields';
import {voidInputSchema, voidResultSchema} from './schemas';
import {voidEntry, voidRecord} from './service';

const voidRoute = {
  method: 'put',
  access: 'field',
  params: idParamsSchema,
  body: voidInputSchema,
  response: voidResultSchema,
} as const;

export const voidRoutes = [
  defineRoute({
    ...voidRoute,
    path: '/entries/{id}/void',
    summary: 'Void an entry',
    refusalAudit: {entityType: 'entry', action: 'refuse_void'},
    handleRequest: ({context, params, body}) =>
      voidEntry(context, params.id, body),
  }),
  defineRoute({
    ...voidRoute,
    path: '/expenses/{id}/void',
    summary: 'Void an expense',
    refusalAudit: {entityType: 'expense', action: 'refuse_void'},
    handleRequest: ({context, params: {id}, body}) =>
      voidRecord(
        context,
        {repository: expenseRepository, entityType: 'expense', id},
        body,
      ),
  }),
  defineRoute({
    ...voidRoute,
    path: '/cash-movements/{id}/void',
    summary: 'Void a cash movement',
    refusalAudit: {entityType: 'cashMovement', action: 'refuse_void'},
    handleRequest: ({context, params: {id}, body}) =>
      voidRecord(
        context,
        {repository: cashMovementRepository, entityType: 'cashMovement', id},
        body,
      ),
  }),
];
