import {z} from 'zod';
import type {AuditLogRow} from '../../db/schema';
import {idSchema, paiseSchema} from '../../http/fields';
import type {ActivityDetail} from './schemas';

/** The columns of a row at the time of an event. */
export type Snapshot = Partial<Record<string, ActivityDetail['after']>>;

export type LoggedEvent = Omit<AuditLogRow, 'before' | 'after'> & {
  before: Snapshot;
  after: Snapshot;
};

/** A refused body can be any JSON value, so only its valid fields are read. */
const refusedBodySchema = z
  .object({
    amount: paiseSchema.nullable().catch(null),
    loanAccountId: idSchema.nullable().catch(null),
  })
  .catch({amount: null, loanAccountId: null});

export function parseLoggedEvent(row: AuditLogRow): LoggedEvent {
  return {
    ...row,
    before: (row.before ?? {}) as Snapshot,
    after: row.errorCode
      ? refusedBodySchema.parse(row.after)
      : ((row.after ?? {}) as Snapshot),
  };
}
