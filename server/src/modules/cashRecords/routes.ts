import {defineRoute} from '../../http/defineRoute';
import {idParamsSchema} from '../../http/fields';
import {
  cashMovementInputSchema,
  cashMovementSchema,
  expenseInputSchema,
  expenseSchema,
} from './schemas';
import {putCashMovement, putExpense} from './service';

export const cashRecordRoutes = [
  defineRoute({
    method: 'put',
    path: '/expenses/{id}',
    summary: 'Store an expense',
    access: 'field',
    refusalAudit: {entityType: 'expense', action: 'refuse'},
    params: idParamsSchema,
    body: expenseInputSchema,
    response: expenseSchema,
    handleRequest: ({context, params, body}) =>
      putExpense(context, params.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/cash-movements/{id}',
    summary: 'Store a cash movement',
    access: 'field',
    refusalAudit: {entityType: 'cashMovement', action: 'refuse'},
    params: idParamsSchema,
    body: cashMovementInputSchema,
    response: cashMovementSchema,
    handleRequest: ({context, params, body}) =>
      putCashMovement(context, params.id, body),
  }),
];
