import {defineRoute} from '../../http/defineRoute';
import {idParamsSchema} from '../../http/fields';
import {reviewSubmission} from './review';
import {
  reviewInputSchema,
  submissionInputSchema,
  submissionSchema,
} from './schemas';
import {putSubmission} from './service';

export const submissionRoutes = [
  defineRoute({
    method: 'put',
    path: '/submissions/{id}',
    summary: 'Submit a day close, as its agent or for an absent agent',
    access: 'field',
    refusalAudit: {entityType: 'submission', action: 'refuse'},
    params: idParamsSchema,
    body: submissionInputSchema,
    response: submissionSchema,
    handleRequest: ({context, params, body}) =>
      putSubmission(context, params.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/submissions/{id}/review',
    summary: 'Approve or reject a submission',
    access: 'manager',
    isCommand: true,
    params: idParamsSchema,
    body: reviewInputSchema,
    response: submissionSchema,
    handleRequest: ({context, params, body}) =>
      reviewSubmission(context, params.id, body),
  }),
];
