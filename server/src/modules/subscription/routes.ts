import {defineRoute} from '../../http/defineRoute';
import {subscriptionSchema} from './schemas';
import {describeSubscription, requestRenewal} from './service';

export const subscriptionRoutes = [
  defineRoute({
    method: 'get',
    path: '/subscription',
    summary: 'Read the subscription',
    access: 'staff',
    response: subscriptionSchema,
    handleRequest: ({context}) => describeSubscription(context),
  }),
  defineRoute({
    method: 'post',
    path: '/subscription/renewal-request',
    summary: 'Ask the operator to renew the subscription',
    access: 'owner',
    response: subscriptionSchema,
    handleRequest: ({context}) => requestRenewal(context),
  }),
];
