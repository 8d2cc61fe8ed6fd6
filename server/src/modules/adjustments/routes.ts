import {defineRoute} from '../../http/defineRoute';
import {idParamsSchema} from '../../http/fields';
import {adjustmentInputSchema, adjustmentSchema} from './schemas';
import {putAdjustment} from './service';

export const adjustmentRoutes = [
  defineRoute({
    method: 'put',
    path: '/adjustments/{id}',
    summary: 'Lower a balance by a discount or a write-off',
    access: 'owner',
    isCommand: true,
    params: idParamsSchema,
    body: adjustmentInputSchema,
    response: adjustmentSchema,
    handleRequest: ({context, params, body}) =>
      putAdjustment(context, params.id, body),
  }),
];
