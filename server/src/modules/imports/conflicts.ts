import {calculateLoanBalance, groupBy} from '@dinavaravu/domain';
import {
  getAccountKey,
  toAccountKey,
  toNameKey,
  type LoanIdentity,
} from './identity';
import {findRenumberedLoans} from './renumberedLoans';
import type {RowError} from './schemas';
import type {StoredLoan} from './storedBook';

type Cause = RowError['cause'];
type RowIdentity = LoanIdentity & {sheetName: string | null};

/** One of these keys is unchanged when a row's line, name or total is corrected in the file. */
function listSimilarityKeys(loan: LoanIdentity): string[] {
  const {lineId, phone, startDate, totalPayable} = loan;
  const name = toNameKey(loan.name);
  const prefix = `${toAccountKey(loan.accountNumber ?? '')}\n${startDate}`;
  return [
    `${prefix}\n${phone ?? name}\n${totalPayable}`,
    `${prefix}\n${phone}\n${name}\n${lineId}`,
  ];
}

/** Without a phone, the same name on two lines may be two people. */
function getCopyKey(loan: LoanIdentity): string {
  return [
    toAccountKey(loan.accountNumber ?? ''),
    toNameKey(loan.name),
    loan.phone ?? loan.lineId,
    loan.startDate,
    loan.totalPayable,
  ].join('\n');
}

/** A book gives an old number to a new loan. Treating that row as imported would lose the loan. */
function findAccountConflict(
  loan: LoanIdentity,
  stored: StoredLoan,
): Cause | null {
  const hasOtherName = toNameKey(loan.name) !== toNameKey(stored.name);
  if (loan.startDate !== stored.startDate) {
    // For a running loan of the same customer, the row may be a renewal or a corrected date.
    return hasOtherName || calculateLoanBalance(stored).status === 'closed'
      ? 'account_in_use'
      : 'similar_loan';
  }
  return hasOtherName &&
    loan.phone !== stored.phone &&
    loan.totalPayable !== stored.totalPayable
    ? 'account_in_use'
    : null;
}

/**
 * Finds the rows that would double a loan if they were added, or lose one if they were skipped.
 * `pairs` is the result of `pairLoans`.
 */
export function findConflicts<Incoming extends RowIdentity>(
  fileLoans: Incoming[],
  storedLoans: StoredLoan[],
  pairs: Map<Incoming, StoredLoan>,
): Map<Incoming, Cause> {
  const pairedLoans = new Set(pairs.values());
  const unpairedKeys = new Set(
    storedLoans
      .filter(loan => !pairedLoans.has(loan))
      .flatMap(listSimilarityKeys),
  );
  const renumberedLoans = findRenumberedLoans(fileLoans, storedLoans, pairs);
  const earlierAccountKeys = new Set<string | null>();
  // Of equal rows in several sheets, the original is the imported one, or else the first.
  const copiesByKey = groupBy(
    [...pairs.keys(), ...fileLoans].filter(loan => loan.sheetName !== null),
    getCopyKey,
  );

  function findCause(loan: Incoming): Cause | null {
    const accountKey = getAccountKey(loan);
    if (accountKey && earlierAccountKeys.has(accountKey)) {
      return 'duplicate_account';
    }
    earlierAccountKeys.add(accountKey);

    const stored = pairs.get(loan);
    const renumberingCause = renumberedLoans.get(loan) ?? null;
    if (stored) {
      return accountKey
        ? (renumberingCause ?? findAccountConflict(loan, stored))
        : null;
    }
    const [original = loan] = copiesByKey.get(getCopyKey(loan)) ?? [];
    if (original.sheetName !== loan.sheetName) {
      return 'duplicate_row';
    }
    return listSimilarityKeys(loan).some(key => unpairedKeys.has(key))
      ? 'similar_loan'
      : renumberingCause;
  }

  return new Map(
    fileLoans.flatMap(loan => {
      const cause = findCause(loan);
      return cause ? [[loan, cause] as const] : [];
    }),
  );
}
