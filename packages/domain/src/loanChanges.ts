type Amounts = {totalPayable: number; openingPaidAmount: number};

/** Returns the loan's `paidAmount` once its opening paid amount is that of `terms`. */
export function calculateEditedPaidAmount(
  loan: Amounts & {paidAmount: number},
  terms: Amounts,
): number {
  return loan.paidAmount - loan.openingPaidAmount + terms.openingPaidAmount;
}

/** Returns why `loan` may not take `terms`, or null. `isLoweringAllowed` comes from `canLowerBalance`. */
export function findLoanEditError(
  loan: Amounts & {paidAmount: number},
  terms: Amounts,
  isLoweringAllowed: boolean,
): 'owner_required' | 'total_below_paid' | null {
  const balance = terms.totalPayable - calculateEditedPaidAmount(loan, terms);
  if (balance >= loan.totalPayable - loan.paidAmount) {
    return null;
  }
  if (!isLoweringAllowed) {
    return 'owner_required';
  }
  return balance < 0 ? 'total_below_paid' : null;
}
