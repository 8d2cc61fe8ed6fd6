import type {LoanStatus, Role} from './enums';
import {LIMITS} from './limits';
import {countInstalments} from './schedule';
import type {RuleViolation} from './ruleViolation';

type LoanBalance = {
  outstanding: number;
  overpaidAmount: number;
  status: LoanStatus;
};

/** `paidAmount` includes the opening paid amount, payments and adjustments. */
export function calculateLoanBalance(loan: {
  totalPayable: number;
  paidAmount: number;
}): LoanBalance {
  const balance = loan.totalPayable - loan.paidAmount;
  return {
    outstanding: Math.max(balance, 0),
    overpaidAmount: Math.max(-balance, 0),
    status: balance > 0 ? 'active' : 'closed',
  };
}

/** The amount of a full payment. */
export function calculateDueAmount(loan: {
  instalmentAmount: number;
  outstanding: number;
}): number {
  return Math.min(loan.instalmentAmount, loan.outstanding);
}

type LoanAmounts = {
  principal: number;
  totalPayable: number;
  instalmentAmount: number;
  openingPaidAmount: number;
};

type LoanViolation = RuleViolation<
  keyof LoanAmounts,
  | 'total_below_principal'
  | 'instalment_above_total'
  | 'too_many_instalments'
  | 'paid_above_total'
>;

/** Checks the amounts of a loan against each other. Each amount is already a valid one. */
export function validateLoanAmounts(loan: LoanAmounts): LoanViolation[] {
  const violations: LoanViolation[] = [];
  if (loan.totalPayable < loan.principal) {
    violations.push({field: 'totalPayable', code: 'total_below_principal'});
  }
  if (loan.instalmentAmount > loan.totalPayable) {
    violations.push({
      field: 'instalmentAmount',
      code: 'instalment_above_total',
    });
  }
  if (countInstalments(loan) > LIMITS.instalmentCount) {
    violations.push({field: 'instalmentAmount', code: 'too_many_instalments'});
  }
  if (loan.openingPaidAmount > loan.totalPayable) {
    violations.push({field: 'openingPaidAmount', code: 'paid_above_total'});
  }
  return violations;
}

/** Only the owner lowers or deletes the balance of a loan that has entries. */
export function canLowerBalance(role: Role, hasEntries: boolean): boolean {
  return role === 'owner' || !hasEntries;
}
