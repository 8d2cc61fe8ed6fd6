import {
  customerRepository,
  lineRepository,
  loanAccountRepository,
} from '../../db/repositories';
import type {CustomerRow, LineRow} from '../../db/schema';
import type {BusinessContext} from '../../db/transaction';
import type {LoanIdentity} from './identity';

export type StoredLoan = LoanIdentity & {
  customerId: string;
  paidAmount: number;
};

/** The undeleted records of a business. */
export type StoredBook = {
  lines: LineRow[];
  customers: CustomerRow[];
  /** Oldest first, so that a reused account number is paired with its latest loan. */
  loans: StoredLoan[];
  /** The ids of all lines and loans, deleted ones included. */
  usedIds: Set<string>;
};

export function readStoredBook(context: BusinessContext): StoredBook {
  const lines = lineRepository.listRows(context);
  const customers = customerRepository
    .listRows(context)
    .filter(customer => !customer.deletedAt);
  const loans = loanAccountRepository.listRows(context);
  const customersById = new Map(
    customers.map(customer => [customer.id, customer]),
  );
  return {
    lines: lines.filter(line => !line.deletedAt),
    customers,
    loans: loans
      .flatMap(loan => {
        const customer = !loan.deletedAt && customersById.get(loan.customerId);
        return customer
          ? [
              {
                lineId: customer.lineId,
                name: customer.name,
                phone: customer.phone,
                ...loan,
              },
            ]
          : [];
      })
      .sort((first, second) => first.startDate.localeCompare(second.startDate)),
    usedIds: new Set([...lines, ...loans].map(row => row.id)),
  };
}
