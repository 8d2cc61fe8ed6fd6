import {defineRoute} from '../../http/defineRoute';
import {idParamsSchema} from '../../http/fields';
import {defineResourceRoutes} from '../../http/defineResourceRoutes';
import {
  customerInputSchema,
  customerPatchSchema,
  customerSchema,
  pinSchema,
} from './schemas';
import {
  deleteCustomer,
  patchCustomer,
  putCustomer,
  readCustomer,
  setMissingPin,
} from './service';

export const customerRoutes = [
  ...defineResourceRoutes({
    path: '/customers/{id}',
    description: 'a customer',
    inputSchema: customerInputSchema,
    patchSchema: customerPatchSchema,
    responseSchema: customerSchema,
    readResource: readCustomer,
    putResource: putCustomer,
    patchResource: patchCustomer,
    deleteResource: deleteCustomer,
  }),
  defineRoute({
    method: 'put',
    path: '/customers/{id}/pin',
    summary: 'Set the pin of a customer who has none',
    access: 'staff',
    isCommand: true,
    params: idParamsSchema,
    body: pinSchema,
    response: customerSchema,
    handleRequest: ({context, params, body}) =>
      setMissingPin(context, params.id, body),
  }),
];
