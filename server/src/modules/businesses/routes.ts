import type {StaffContext} from '../../context';
import {runInTransaction} from '../../db/transaction';
import {ApiError} from '../../errors';
import {defineRoute} from '../../http/defineRoute';
import {idParamsSchema} from '../../http/fields';
import {bindingSchema} from '../auth/schemas';
import {
  businessInputSchema,
  businessPatchSchema,
  businessSchema,
} from './schemas';
import {createBusiness, describeBusiness, patchBusiness} from './service';

const resource = {
  path: '/businesses/{id}',
  params: idParamsSchema,
  response: businessSchema,
};

function assertOwnBusiness({business}: StaffContext, id: string): void {
  if (id !== business.id) {
    throw new ApiError('not_found', `No business has id ${id}.`);
  }
}

export const businessRoutes = [
  defineRoute({
    method: 'post',
    path: '/businesses',
    summary: 'Create a business and bind the token to its owner',
    access: 'account',
    body: businessInputSchema,
    response: bindingSchema.extend({business: businessSchema}),
    handleRequest: ({context, body}) =>
      runInTransaction(context.db, () => createBusiness(context, body)),
  }),
  defineRoute({
    ...resource,
    method: 'get',
    summary: 'Read the business',
    access: 'staff',
    handleRequest({context, params}) {
      assertOwnBusiness(context, params.id);
      return describeBusiness(context.business, context.today);
    },
  }),
  defineRoute({
    ...resource,
    method: 'patch',
    summary: 'Edit the details, calendar and receipt settings of the business',
    access: 'owner',
    isCommand: true,
    body: businessPatchSchema,
    handleRequest({context, params, body}) {
      assertOwnBusiness(context, params.id);
      return patchBusiness(context, body);
    },
  }),
];
