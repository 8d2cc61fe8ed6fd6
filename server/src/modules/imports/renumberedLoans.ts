import {toNameKey, type LoanIdentity} from './identity';
import type {RowError} from './schemas';
import type {StoredLoan} from './storedBook';

/** One of these keys is unchanged when a row gets another account number, even with another name, phone or line. */
function listCustomerLoanKeys(loan: LoanIdentity): string[] {
  const {lineId, phone, startDate, totalPayable} = loan;
  return [`${lineId}\n${toNameKey(loan.name)}`, phone]
    .filter(Boolean)
    .map(customerKey => `${customerKey}\n${startDate}\n${totalPayable}`);
}

function isSameCustomerLoan(loan: LoanIdentity, stored: StoredLoan): boolean {
  const storedKeys = listCustomerLoanKeys(stored);
  return listCustomerLoanKeys(loan).some(key => storedKeys.includes(key));
}

/**
 * Finds the rows that describe a stored loan under another account number, and the rows that have
 * taken such a loan's number. A twin loan is neither, because the file also has the stored one.
 */
export function findRenumberedLoans<Incoming extends LoanIdentity>(
  fileLoans: Incoming[],
  storedLoans: StoredLoan[],
  pairs: Map<Incoming, StoredLoan>,
): Map<Incoming, RowError['cause']> {
  const agreeingLoans = new Set<LoanIdentity>(
    [...pairs].filter(pair => isSameCustomerLoan(...pair)).flat(),
  );
  const otherFileLoans = fileLoans.filter(loan => !agreeingLoans.has(loan));
  const otherStoredLoans = storedLoans.filter(loan => !agreeingLoans.has(loan));
  const causes = new Map<Incoming, RowError['cause']>();
  if (otherStoredLoans.length === 0) {
    return causes;
  }
  const fileKeys = new Set(otherFileLoans.flatMap(listCustomerLoanKeys));
  const storedKeys = new Set(otherStoredLoans.flatMap(listCustomerLoanKeys));
  for (const loan of otherFileLoans) {
    const stored = pairs.get(loan);
    if (listCustomerLoanKeys(loan).some(key => storedKeys.has(key))) {
      causes.set(loan, loan.accountNumber ? 'account_changed' : 'similar_loan');
    } else if (
      loan.accountNumber &&
      stored &&
      listCustomerLoanKeys(stored).some(key => fileKeys.has(key))
    ) {
      causes.set(loan, 'account_in_use');
    }
  }
  return causes;
}
