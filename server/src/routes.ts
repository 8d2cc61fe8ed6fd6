import type {Route} from './http/defineRoute';
import {accountRoutes} from './modules/account/routes';
import {activityRoutes} from './modules/activity/routes';
import {adjustmentRoutes} from './modules/adjustments/routes';
import {assignmentRoutes} from './modules/assignments/routes';
import {auditRoutes} from './modules/audit/routes';
import {authRoutes} from './modules/auth/routes';
import {businessRoutes} from './modules/businesses/routes';
import {cashRecordRoutes} from './modules/cashRecords/routes';
import {closeRoutes} from './modules/closes/routes';
import {customerRoutes} from './modules/customers/routes';
import {dashboardRoutes} from './modules/dashboard/routes';
import {daySessionRoutes} from './modules/daySessions/routes';
import {entryRoutes} from './modules/entries/routes';
import {flagRoutes} from './modules/flags/routes';
import {healthRoutes} from './modules/health/routes';
import {importRoutes} from './modules/imports/routes';
import {lineRoutes} from './modules/lines/routes';
import {loanAccountRoutes} from './modules/loanAccounts/routes';
import {loanHistoryRoutes} from './modules/loanHistory/routes';
import {mediaRoutes} from './modules/media/routes';
import {reconciliationRoutes} from './modules/reconciliations/routes';
import {reportRoutes} from './modules/reports/routes';
import {staffRoutes} from './modules/staff/routes';
import {submissionRoutes} from './modules/submissions/routes';
import {subscriptionRoutes} from './modules/subscription/routes';
import {syncRoutes} from './modules/sync/routes';
import {voidRoutes} from './modules/voids/routes';

/** Express tries routes in order, so the two that phones call all day come first. */
export const routes: Route[] = [
  ...syncRoutes,
  ...entryRoutes,
  ...accountRoutes,
  ...activityRoutes,
  ...adjustmentRoutes,
  ...assignmentRoutes,
  ...auditRoutes,
  ...authRoutes,
  ...businessRoutes,
  ...cashRecordRoutes,
  ...closeRoutes,
  ...customerRoutes,
  ...dashboardRoutes,
  ...daySessionRoutes,
  ...flagRoutes,
  ...healthRoutes,
  ...importRoutes,
  ...lineRoutes,
  ...loanAccountRoutes,
  ...loanHistoryRoutes,
  ...mediaRoutes,
  ...reconciliationRoutes,
  ...reportRoutes,
  ...staffRoutes,
  ...submissionRoutes,
  ...subscriptionRoutes,
  ...voidRoutes,
];
