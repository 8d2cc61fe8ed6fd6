import {parseReceiptNumber, validateEntry} from '@dinavaravu/domain';
import type {StaffContext} from '../../context';
import {assertSameContent} from '../../db/changes';
import {
  customerRepository,
  entryRepository,
  loanAccountRepository,
} from '../../db/repositories';
import type {EntryRow} from '../../db/schema';
import {createStamp, getArrival, runInTransaction} from '../../db/transaction';
import {ApiError, assertNoViolations} from '../../errors';
import {auditRefusal} from '../audit/service';
import {getOwnDaySession} from '../daySessions/service';
import {recomputeLoanBalance} from '../loanAccounts/balance';
import {listEntryFlags} from './flags';
import {
  type BulkEntriesInput,
  type BulkEntriesResult,
  type EntryInput,
  entryInputSchema,
} from './schemas';

/**
 * Stores an entry. The cash has already changed hands, so whatever changed on the server since
 * the phone recorded it becomes a flag, never a refusal.
 */
export function putEntry(
  context: StaffContext,
  id: string,
  input: EntryInput,
): EntryRow {
  const session = getOwnDaySession(context, input.daySessionId);
  const storedEntry = entryRepository.findById(context, id);
  if (storedEntry) {
    assertSameContent(entryInputSchema, storedEntry, input);
    return storedEntry;
  }
  assertNoViolations(validateEntry(input));
  const loan = loanAccountRepository.getById(context, input.loanAccountId);
  const customer = customerRepository.getById(context, loan.customerId);
  const receiptNumber = parseReceiptNumber(input.receiptNo ?? '');
  const stamp = createStamp(context);
  const entry = entryRepository.insertRow(
    context,
    {
      ...input,
      ...getArrival(stamp),
      id,
      agentId: session.agentId,
      date: session.date,
      customerId: customer.id,
      lineId: customer.lineId,
      agentCode: receiptNumber?.agentCode ?? null,
      receiptSequence: receiptNumber?.sequence ?? null,
      flags: listEntryFlags(context, {...input, id}, {session, loan, customer}),
    },
    stamp,
  );
  recomputeLoanBalance(context, loan.id, stamp);
  return entry;
}

/** Stores the entries in one transaction. A refused entry does not affect the others. */
export function putEntries(
  context: StaffContext,
  {entries}: BulkEntriesInput,
): BulkEntriesResult {
  const results = runInTransaction(context.db, () =>
    entries.map(({id, ...input}) => {
      try {
        auditRefusal(
          context,
          {entityType: 'entry', entityId: id, action: 'refuse', after: input},
          () => putEntry(context, id, input),
        );
        return {id};
      } catch (error) {
        if (error instanceof ApiError) {
          return {id, error: error.toJSON()};
        }
        throw error;
      }
    }),
  );
  return {results};
}
