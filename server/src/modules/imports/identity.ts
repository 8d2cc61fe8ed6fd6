import {hash} from 'node:crypto';
import {groupBy} from '@dinavaravu/domain';

/** What identifies a loan, in a file and in the database alike. */
export type LoanIdentity = {
  id: string;
  lineId: string;
  accountNumber: string | null;
  name: string;
  phone: string | null;
  startDate: string;
  totalPayable: number;
  openingPaidAmount: number;
};

/** Ignores case, spacing and the dots after initials. */
export function toNameKey(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s|(?<!\d)\./g, '');
}

/** Excel drops the leading zeros of a number. */
export function toAccountKey(accountNumber: string): string {
  return toNameKey(accountNumber).replace(/^0+/, '');
}

export function getAccountKey({
  lineId,
  accountNumber,
}: Pick<LoanIdentity, 'lineId' | 'accountNumber'>): string | null {
  return accountNumber && `${lineId}\n${toAccountKey(accountNumber)}`;
}

export function getTermsKey(
  loan: Pick<LoanIdentity, 'lineId' | 'name' | 'startDate' | 'totalPayable'>,
): string {
  return `${loan.lineId}\n${toNameKey(loan.name)}\n${loan.startDate}\n${loan.totalPayable}`;
}

/** Null without a phone: two such rows are two customers. */
export function getCustomerKey({
  lineId,
  name,
  phone,
}: Pick<LoanIdentity, 'lineId' | 'name' | 'phone'>): string | null {
  return phone && `${lineId}\n${toNameKey(name)}\n${phone}`;
}

/**
 * Returns a version 8 UUID. An imported record's id is derived from its key in the file, so that a
 * later import recognizes the record after it has been renamed, moved or edited in the app.
 */
export function deriveId(key: string): string {
  return hash('sha256', key).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    '$1-$2-8$3-8$4-$5',
  );
}

/** Pairs each file loan with the stored loan that it describes. A stored loan is paired at most once. */
export function pairLoans<
  Incoming extends LoanIdentity,
  Stored extends LoanIdentity,
>(fileLoans: Incoming[], storedLoans: Stored[]): Map<Incoming, Stored> {
  const pairs = new Map<Incoming, Stored>();
  const pairedIds = new Set<string>();

  function pairByKey(
    incoming: Incoming[],
    stored: Stored[],
    getKey: (loan: LoanIdentity) => string | null,
  ): void {
    const candidatesByKey = groupBy(
      stored.filter(({id}) => !pairedIds.has(id)),
      getKey,
    );
    candidatesByKey.delete(null);
    if (candidatesByKey.size === 0) {
      return;
    }
    for (const loan of incoming) {
      const match =
        !pairs.has(loan) && candidatesByKey.get(getKey(loan))?.pop();
      if (match) {
        pairs.set(loan, match);
        pairedIds.add(match.id);
      }
    }
  }

  const hasNoNumber = (loan: LoanIdentity): boolean => !loan.accountNumber;
  // Among rows with the same terms, the one that was imported earlier is the one whose details agree.
  const getDetailsKey = (loan: LoanIdentity): string =>
    `${getTermsKey(loan)}\n${loan.phone}\n${loan.openingPaidAmount}`;

  pairByKey(fileLoans, storedLoans, getAccountKey);
  for (const getKey of [getDetailsKey, getTermsKey]) {
    // Two different account numbers are two loans, whatever their terms.
    pairByKey(fileLoans.filter(hasNoNumber), storedLoans, getKey);
    pairByKey(fileLoans, storedLoans.filter(hasNoNumber), getKey);
  }
  pairByKey(fileLoans, storedLoans, loan => loan.id);
  return pairs;
}
