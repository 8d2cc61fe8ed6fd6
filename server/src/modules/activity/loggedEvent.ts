import {parseDaySessionId} from '@dinavaravu/domain';
import {z} from 'zod';
import type {AuditLogRow} from '../../db/schema';
import {
  dateSchema,
  daySessionIdSchema,
  idSchema,
  nameSchema,
  paiseSchema,
} from '../../http/fields';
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
    openingCash: paiseSchema.nullable().catch(null),
    date: dateSchema.nullable().catch(null),
    daySessionId: daySessionIdSchema.catch(''),
    loanAccountId: idSchema.nullable().catch(null),
    receiptNo: nameSchema.nullable().catch(null),
  })
  .transform(({openingCash, daySessionId, ...body}): Snapshot =>
    // Only a day's opening has `date`.
    body.date
      ? {date: body.date, amount: openingCash}
      : {
          ...body,
          date: dateSchema.safeParse(parseDaySessionId(daySessionId).date).data,
        },
  )
  .catch({});

export function parseLoggedEvent(row: AuditLogRow): LoggedEvent {
  return {
    ...row,
    before: (row.before ?? {}) as Snapshot,
    after: row.errorCode
      ? refusedBodySchema.parse(row.after)
      : ((row.after ?? {}) as Snapshot),
  };
}
