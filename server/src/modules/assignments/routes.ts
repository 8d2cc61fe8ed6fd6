import {z} from 'zod';
import {defineRoute} from '../../http/defineRoute';
import {dateSchema} from '../../http/fields';
import {listDateAssignments} from './queries';
import {assignmentsInputSchema, dateAssignmentsSchema} from './schemas';
import {putAssignments} from './service';

const resource = {
  path: '/assignments/{date}',
  params: z.object({date: dateSchema}),
  response: dateAssignmentsSchema,
};

export const assignmentRoutes = [
  defineRoute({
    ...resource,
    method: 'get',
    summary: 'Read the assignments of a date',
    access: 'manager',
    handleRequest: ({context, params: {date}}) => ({
      id: date,
      assignments: listDateAssignments(context, date),
    }),
  }),
  defineRoute({
    ...resource,
    method: 'put',
    summary: 'Assign or unassign the named lines for a date',
    access: 'manager',
    isCommand: true,
    body: assignmentsInputSchema,
    handleRequest({context, params: {date}, body}) {
      putAssignments(context, date, body);
      return {id: date, assignments: listDateAssignments(context, date)};
    },
  }),
];
