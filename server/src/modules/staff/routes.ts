import {isDeepStrictEqual} from 'node:util';
import {staffRepository} from '../../db/repositories';
import {defineRoute} from '../../http/defineRoute';
import {idParamsSchema} from '../../http/fields';
import {assertWritable} from '../subscription/service';
import {assertInScope} from '../sync/scope';
import {staffInputSchema, staffPatchSchema, staffSchema} from './schemas';
import {patchStaff, putStaff} from './service';

const resource = {
  path: '/staff/{id}',
  params: idParamsSchema,
  response: staffSchema,
};

export const staffRoutes = [
  defineRoute({
    ...resource,
    method: 'get',
    summary: 'Read a staff member',
    access: 'staff',
    handleRequest({context, params}) {
      assertInScope(context, 'staffIds', params.id);
      return staffRepository.getById(context, params.id);
    },
  }),
  defineRoute({
    ...resource,
    method: 'put',
    summary: 'Invite a staff member',
    access: 'owner',
    isCommand: true,
    body: staffInputSchema,
    handleRequest: ({context, params, body}) =>
      putStaff(context, params.id, body),
  }),
  defineRoute({
    ...resource,
    method: 'patch',
    summary:
      'Edit, deactivate or reactivate a staff member. Deactivation also works while lapsed.',
    access: 'owner',
    isCommand: true,
    isAllowedWhileReadOnly: true,
    body: staffPatchSchema,
    handleRequest({context, params, body}) {
      if (!isDeepStrictEqual(body, {active: false})) {
        assertWritable(context);
      }
      return patchStaff(context, params.id, body);
    },
  }),
];
