import type {Schemas} from '../../api/types';
import type {RootState} from '../../store/createStore';
import {selectCustomersById} from '../records/customerSelectors';
import {selectLoanAccountGetter} from '../records/loanSelectors';

/** Returns undefined when the loan has left this phone's scope. */
export function selectLoanCustomer(
  state: RootState,
  loanAccountId: string,
): Schemas['Customer'] | undefined {
  const loan = selectLoanAccountGetter(state)(loanAccountId);
  return loan && selectCustomersById(state).get(loan.customerId);
}
