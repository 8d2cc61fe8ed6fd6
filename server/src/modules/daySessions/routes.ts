import {z} from 'zod';
import {daySessionRepository} from '../../db/repositories';
import {defineRoute} from '../../http/defineRoute';
import {daySessionIdSchema} from '../../http/fields';
import {assertInScope} from '../sync/scope';
import {daySessionDetailSchema, daySessionInputSchema} from './schemas';
import {describeDaySessionDetail, openDaySession} from './service';

const resource = {
  path: '/day-sessions/{id}',
  params: z.object({id: daySessionIdSchema}),
  response: daySessionDetailSchema,
};

export const daySessionRoutes = [
  defineRoute({
    ...resource,
    method: 'put',
    summary: 'Open a day',
    access: 'field',
    refusalAudit: {entityType: 'daySession', action: 'refuse'},
    body: daySessionInputSchema,
    handleRequest: ({context, params, body}) =>
      describeDaySessionDetail(
        context,
        openDaySession(context, params.id, body),
      ),
  }),
  defineRoute({
    ...resource,
    method: 'get',
    summary: 'Read a day with its totals and records',
    access: 'staff',
    handleRequest({context, params}) {
      assertInScope(context, 'daySessionIds', params.id);
      return describeDaySessionDetail(
        context,
        daySessionRepository.getById(context, params.id),
      );
    },
  }),
];
