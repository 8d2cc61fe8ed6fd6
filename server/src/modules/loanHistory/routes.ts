import {defineRoute} from '../../http/defineRoute';
import {idParamsSchema} from '../../http/fields';
import {pageQuerySchema} from '../../http/paging';
import {loanHistoryPageSchema} from './schemas';
import {readLoanHistory} from './service';

export const loanHistoryRoutes = [
  defineRoute({
    method: 'get',
    path: '/loan-accounts/{id}/history',
    summary: "List a loan account's entries and adjustments, newest first",
    access: 'staff',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: loanHistoryPageSchema,
    handleRequest: ({context, params, query}) =>
      readLoanHistory(context, params.id, query),
  }),
];
