import {
  calculateEditedPaidAmount,
  calculateLoanBalance,
  canLowerBalance,
  findLoanEditError,
  validateLoanAmounts,
} from '@dinavaravu/domain';
import type {StaffContext} from '../../context';
import {customerRepository, loanAccountRepository} from '../../db/repositories';
import {ApiError, assertNoViolations} from '../../errors';
import {createAuditedWriter} from '../audit/auditedWriter';
import {assertInScope} from '../sync/scope';
import {
  describeLoanAccount,
  listCustomerLoans,
  listRecentEntries,
} from './queries';
import type {LoanAccount, LoanAccountInput, LoanAccountPatch} from './schemas';

const loanWriter = createAuditedWriter(loanAccountRepository, 'loanAccount');

function isLoweringAllowed(context: StaffContext, id: string): boolean {
  return canLowerBalance(
    context.staff.role,
    listRecentEntries(context, id).length > 0,
  );
}

export function readLoanAccount(
  context: StaffContext,
  id: string,
): LoanAccount {
  const loan = loanAccountRepository.getById(context, id);
  assertInScope(context, 'customerIds', loan.customerId);
  return describeLoanAccount(context, loan);
}

export function readCustomerLoans(
  context: StaffContext,
  customerId: string,
): LoanAccount[] {
  const customer = customerRepository.getById(context, customerId);
  return listCustomerLoans(context, customer.id)
    .filter(loan => !loan.deletedAt)
    .map(loan => describeLoanAccount(context, loan));
}

export function patchLoanAccount(
  context: StaffContext,
  id: string,
  patch: LoanAccountPatch,
): LoanAccount {
  const loan = loanAccountRepository.getUndeletedById(context, id);
  const terms = {...loan, ...patch};
  const paidAmount = calculateEditedPaidAmount(loan, terms);
  assertNoViolations(validateLoanAmounts(terms));
  const errorCode = findLoanEditError(
    loan,
    terms,
    isLoweringAllowed(context, id),
  );
  if (errorCode) {
    throw new ApiError(
      errorCode,
      `The balance of loan account ${id} cannot drop to totalPayable ${terms.totalPayable} less paidAmount ${paidAmount}.`,
    );
  }
  return describeLoanAccount(
    context,
    loanWriter.changeRow(context, loan, {...patch, paidAmount}),
  );
}

export function putLoanAccount(
  context: StaffContext,
  id: string,
  input: LoanAccountInput,
): LoanAccount {
  const customer = customerRepository.getUndeletedById(
    context,
    input.customerId,
  );
  const existingLoan = loanAccountRepository.findById(context, id);
  if (existingLoan && existingLoan.customerId !== customer.id) {
    throw new ApiError(
      'invalid_request',
      `customerId of loan account ${id} cannot change.`,
    );
  }
  if (existingLoan) {
    return patchLoanAccount(context, id, input);
  }
  const terms = {openingPaidAmount: 0, ...input};
  assertNoViolations(validateLoanAmounts(terms));
  const loan = loanWriter.createRow(context, {
    ...terms,
    id,
    paidAmount: terms.openingPaidAmount,
    closedWeekdays: context.business.closedWeekdays,
    createdDate: context.today,
  });
  return describeLoanAccount(context, loan);
}

export function deleteLoanAccount(
  context: StaffContext,
  id: string,
): LoanAccount {
  const loan = loanAccountRepository.getById(context, id);
  if (
    !loan.deletedAt &&
    calculateLoanBalance(loan).outstanding > 0 &&
    !isLoweringAllowed(context, id)
  ) {
    throw new ApiError(
      'owner_required',
      `Loan account ${id} has entries, so only the owner may delete its balance.`,
    );
  }
  return describeLoanAccount(
    context,
    loanWriter.changeRow(context, loan, {
      deletedAt: loan.deletedAt ?? context.now,
    }),
  );
}
