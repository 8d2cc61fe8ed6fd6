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
};

export const daySessionRoutes = [
  defineRoute({
    ...resource,
    method: 'put',
    summary: 'Open a day',
    access: 'field',
    refusalAudit: {entityType: 'daySession', action: 'refuse'},
    body: daySessionInputSchema,
    response: z.union([daySessionDetailSchema, z.object({id: z.string()})]),
    handleRequest({context, params, body}) {
      const session = openDaySession(context, params.id, body);
      // Repeating this request must not let a deactivated caller read a day.
      return context.staff.active
        ? describeDaySessionDetail(context, session)
        : {id: session.id};
    },
  }),
  defineRoute({
    ...resource,
    method: 'get',
    summary: 'Read a day with its totals and records',
    access: 'staff',
    response: daySessionDetailSchema,
    handleRequest({context, params}) {
      assertInScope(context, 'daySessionIds', params.id);
      return describeDaySessionDetail(
        context,
        daySessionRepository.getById(context, params.id),
      );
    },
  }),
];
