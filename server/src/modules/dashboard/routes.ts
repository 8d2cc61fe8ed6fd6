import {defineRoute} from '../../http/defineRoute';
import {dashboardSchema} from './schemas';
import {readDashboard} from './service';

export const dashboardRoutes = [
  defineRoute({
    method: 'get',
    path: '/dashboard',
    summary: "Read today's progress and what awaits a manager",
    access: 'manager',
    response: dashboardSchema,
    handleRequest: ({context}) => readDashboard(context),
  }),
];
