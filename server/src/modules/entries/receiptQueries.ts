import type {ReceiptNumberParts} from '@dinavaravu/domain';
import {max} from 'drizzle-orm';
import type {StaffContext} from '../../context';
import {entries} from '../../db/schema';
import {matchPlaceholders, prepareOnce} from '../../db/statements';

const getReceiptQuery = prepareOnce(db =>
  db
    .select({receiptSequence: entries.receiptSequence})
    .from(entries)
    .where(
      matchPlaceholders(
        entries.businessId,
        entries.agentCode,
        entries.receiptSequence,
      ),
    )
    .prepare(),
);

const getLastSequenceQuery = prepareOnce(db =>
  db
    .select({lastSequence: max(entries.receiptSequence)})
    .from(entries)
    .where(
      matchPlaceholders(entries.businessId, entries.agentCode, entries.agentId),
    )
    .prepare(),
);

export function isReceiptNumberUsed(
  {db, business}: StaffContext,
  {agentCode, sequence}: ReceiptNumberParts,
): boolean {
  return (
    getReceiptQuery(db).get({
      businessId: business.id,
      agentCode,
      receiptSequence: sequence,
    }) !== undefined
  );
}

/** Returns the highest receipt sequence that the caller stored under their agent code, or 0. */
export function getLastReceiptSequence({
  db,
  business,
  staff,
  token,
}: StaffContext): number {
  return (
    getLastSequenceQuery(db).get({
      businessId: business.id,
      agentCode: token.agentCode,
      agentId: staff.id,
    })?.lastSequence ?? 0
  );
}
