import {count, eq, max} from 'drizzle-orm';
import {customers, lines, loanAccounts} from '../../db/schema';
import type {BusinessContext} from '../../db/transaction';

/**
 * Returns a value that changes with each write of a line or a customer and with each new loan.
 * Loans are counted, because every entry stamps its loan.
 */
export function readBookVersion({db, business}: BusinessContext): string {
  const lastChanges = [lines, customers].map(table =>
    db
      .select({changeSequence: max(table.changeSequence)})
      .from(table)
      .where(eq(table.businessId, business.id))
      .get(),
  );
  const loanCount = db
    .select({rowCount: count()})
    .from(loanAccounts)
    .where(eq(loanAccounts.businessId, business.id))
    .get();
  return JSON.stringify([lastChanges, loanCount]);
}
