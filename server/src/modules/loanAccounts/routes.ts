import {defineResourceRoutes} from '../../http/defineResourceRoutes';
import {
  loanAccountInputSchema,
  loanAccountPatchSchema,
  loanAccountSchema,
} from './schemas';
import {
  deleteLoanAccount,
  patchLoanAccount,
  putLoanAccount,
  readLoanAccount,
} from './service';

export const loanAccountRoutes = defineResourceRoutes({
  path: '/loan-accounts/{id}',
  description: 'a loan account',
  inputSchema: loanAccountInputSchema,
  patchSchema: loanAccountPatchSchema,
  responseSchema: loanAccountSchema,
  readResource: readLoanAccount,
  putResource: putLoanAccount,
  patchResource: patchLoanAccount,
  deleteResource: deleteLoanAccount,
});
