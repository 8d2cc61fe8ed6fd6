import {z} from 'zod';
import {defineResourceRoutes} from '../../http/defineResourceRoutes';
import {defineRoute} from '../../http/defineRoute';
import {idParamsSchema} from '../../http/fields';
import {
  loanAccountInputSchema,
  loanAccountPatchSchema,
  loanAccountSchema,
} from './schemas';
import {
  deleteLoanAccount,
  patchLoanAccount,
  putLoanAccount,
  readCustomerLoans,
  readLoanAccount,
} from './service';

export const loanAccountRoutes = [
  ...defineResourceRoutes({
    path: '/loan-accounts/{id}',
    description: 'a loan account',
    inputSchema: loanAccountInputSchema,
    patchSchema: loanAccountPatchSchema,
    responseSchema: loanAccountSchema,
    readResource: readLoanAccount,
    putResource: putLoanAccount,
    patchResource: patchLoanAccount,
    deleteResource: deleteLoanAccount,
  }),
  defineRoute({
    method: 'get',
    path: '/customers/{id}/loan-accounts',
    summary:
      "List a customer's loan accounts, with the closed ones that a pull omits",
    access: 'manager',
    params: idParamsSchema,
    response: z.object({loanAccounts: z.array(loanAccountSchema)}),
    handleRequest: ({context, params}) => ({
      loanAccounts: readCustomerLoans(context, params.id),
    }),
  }),
];
