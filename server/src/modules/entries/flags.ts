import {
  ENTRY_FLAGS,
  type EntryFlag,
  getCoordinates,
  hasClockSkew,
  isFarFromCustomer,
  parseReceiptNumber,
} from '@dinavaravu/domain';
import type {StaffContext} from '../../context';
import {entryRepository} from '../../db/repositories';
import {
  type CustomerRow,
  type DaySessionRow,
  entries,
  type LoanAccountRow,
} from '../../db/schema';
import {wasOnRoute} from '../assignments/lineHolders';
import {evaluateProofFlags} from './proofFlags';
import {isReceiptNumberUsed} from './receiptQueries';
import type {EntryInput} from './schemas';

type EntryParents = {
  session: DaySessionRow;
  loan: LoanAccountRow;
  customer: CustomerRow;
};

const listByUpiReference = entryRepository.prepareLookup(entries.upiRef);

/** Lists what a reviewer should know about an entry that is about to be stored. */
export function listEntryFlags(
  context: StaffContext,
  entry: EntryInput & {id: string},
  {session, loan, customer}: EntryParents,
): EntryFlag[] {
  const position = getCoordinates(entry);
  const pin = getCoordinates(customer);
  const receiptNumber = parseReceiptNumber(entry.receiptNo ?? '');
  const sameReferenceEntries = entry.upiRef
    ? listByUpiReference(context, entry.upiRef)
    : [];

  const conditions: Record<EntryFlag, boolean> = {
    no_location: position === null,
    overpaid:
      entry.amount > 0 && loan.paidAmount + entry.amount > loan.totalPayable,
    not_assigned: !wasOnRoute(context, customer, session.date),
    deleted_loan: loan.deletedAt !== null,
    after_submission: session.status !== 'open',
    after_deactivation: !context.staff.active,
    duplicate_upi_reference: sameReferenceEntries.some(
      other => !other.voidedAt,
    ),
    duplicate_receipt:
      receiptNumber !== null && isReceiptNumberUsed(context, receiptNumber),
    clock_skew: hasClockSkew({
      recordedAt: entry.recordedAt,
      receivedAt: context.now,
      date: session.date,
    }),
    far_from_customer:
      position !== null &&
      pin !== null &&
      isFarFromCustomer(position, pin, entry.accuracyMeters ?? 0),
    mock_location: entry.isMockLocation,
    ...evaluateProofFlags(context, entry),
  };
  return ENTRY_FLAGS.filter(flag => conditions[flag]);
}
