import {randomUUID} from 'node:crypto';
import {yieldToRequests} from '../../yieldToRequests';
import {findConflicts} from './conflicts';
import {
  deriveId,
  getAccountKey,
  getCustomerKey,
  getTermsKey,
  pairLoans,
  toNameKey,
} from './identity';
import type {FileLoan} from './readLoans';
import type {RowError} from './schemas';
import type {StoredBook} from './storedBook';

type IdentifiedLoan = FileLoan & {id: string; lineId: string};

export type NewLoan = IdentifiedLoan & {customerId: string};

export type ImportPlan = {
  newLoans: NewLoan[];
  existingLoans: FileLoan[];
  rowErrors: RowError[];
};

function getUnusedId(book: StoredBook, derivedId: string): string {
  return book.usedIds.has(derivedId) ? randomUUID() : derivedId;
}

function identifyLoans(
  businessId: string,
  book: StoredBook,
  loans: FileLoan[],
): IdentifiedLoan[] {
  const lineIdsByKey = new Map(
    book.lines.map(line => [toNameKey(line.name), line.id]),
  );
  const createLineId = (lineKey: string): string => {
    const id = deriveId(`${businessId}\n${lineKey}`);
    const isRenamedLine = book.lines.some(line => line.id === id);
    return isRenamedLine ? id : getUnusedId(book, id);
  };
  const occurrenceCounts = new Map<string, number>();

  return loans.map(loan => {
    const lineKey = toNameKey(loan.lineName);
    const lineId = lineIdsByKey.get(lineKey) ?? createLineId(lineKey);
    lineIdsByKey.set(lineKey, lineId);
    // The id depends on the file alone, so its key has the line's name in place of the line's id.
    const fileIdentity = {lineId: lineKey, ...loan};
    const key = getAccountKey(fileIdentity) ?? getTermsKey(fileIdentity);
    const occurrence = (occurrenceCounts.get(key) ?? 0) + 1;
    occurrenceCounts.set(key, occurrence);
    return {
      id: deriveId(`${businessId}\n${key}\n${occurrence}`),
      lineId,
      ...loan,
    };
  });
}

function createConflictError(
  loan: FileLoan,
  cause: RowError['cause'],
): RowError {
  return {
    sheetName: loan.sheetName,
    row: loan.row,
    column: loan.accountColumn,
    value: loan.accountNumber ?? '',
    customerName: loan.name,
    cause,
  };
}

/** Decides which of a file's loans the business lacks, and the line and customer of each. Writes nothing. */
export async function planImport(
  businessId: string,
  book: StoredBook,
  fileLoans: FileLoan[],
): Promise<ImportPlan> {
  const loans = identifyLoans(businessId, book, fileLoans);
  await yieldToRequests();
  const storedLoans = pairLoans(loans, book.loans);
  await yieldToRequests();
  const customerIdsByKey = new Map(
    book.customers.map(customer => [getCustomerKey(customer), customer.id]),
  );
  const conflicts = findConflicts(loans, book.loans, storedLoans);
  const missingLoans: IdentifiedLoan[] = [];
  const existingLoans: FileLoan[] = [];
  const rowErrors: RowError[] = [];

  for (const loan of loans) {
    const stored = storedLoans.get(loan);
    const cause = conflicts.get(loan);
    if (cause) {
      rowErrors.push(createConflictError(loan, cause));
    } else if (!stored) {
      missingLoans.push(loan);
    } else {
      existingLoans.push(loan);
      // The customer's other rows follow, also when the name has been changed in the app.
      customerIdsByKey.set(getCustomerKey(loan), stored.customerId);
    }
  }

  const newLoans = missingLoans.map(loan => {
    const customerKey = getCustomerKey(loan);
    const customerId =
      (customerKey && customerIdsByKey.get(customerKey)) ?? randomUUID();
    customerIdsByKey.set(customerKey, customerId);
    return {customerId, ...loan, id: getUnusedId(book, loan.id)};
  });
  return {newLoans, existingLoans, rowErrors};
}
