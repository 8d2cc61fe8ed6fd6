import type {MoneyRecordType} from '@dinavaravu/domain';
import type {StaffContext} from '../../context';
import {assertSameContent} from '../../db/changes';
import type {Repository} from '../../db/createRepository';
import {daySessionRepository, entryRepository} from '../../db/repositories';
import type {DaySessionRow, EntryRow, MoneyRecordRow} from '../../db/schema';
import {ApiError} from '../../errors';
import {recordAuditEvent} from '../audit/service';
import {listCountedFailedItems, loadDayClose} from '../daySessions/dayClose';
import {recomputeLoanBalance} from '../loanAccounts/balance';
import {assertActive, assertOwner} from '../staff/permissions';
import {assertWritable} from '../subscription/service';
import {createReplayToken, isValidReplayToken} from './replayToken';
import {voidContentSchema, type VoidInput} from './schemas';

type VoidedRow<Row> = Row & {replayToken: string};

/** An agent voids their own records while the day is open. The owner voids any after approval. */
function assertVoidable(context: StaffContext, session: DaySessionRow): void {
  const {staff} = context;
  if (session.status === 'approved' && staff.role === 'owner') {
    assertActive(staff);
    assertWritable(context);
  } else if (session.status !== 'open' || session.agentId !== staff.id) {
    throw new ApiError(
      'day_not_open',
      `Day session ${session.id} is ${session.status}, so the caller cannot void its records.`,
    );
  }
}

/** A void that the agent's close lists as failed is not new: the close's totals already reflect it. */
function isListedInClose(
  context: StaffContext,
  session: DaySessionRow,
  recordId: string,
): boolean {
  return (
    session.agentId === context.staff.id &&
    listCountedFailedItems(loadDayClose(context, session)).some(
      ({entityType, id}) => entityType === 'void' && id === recordId,
    )
  );
}

export function voidRecord<Row extends MoneyRecordRow>(
  context: StaffContext,
  target: {
    repository: Repository<Row>;
    entityType: MoneyRecordType;
    id: string;
  },
  input: VoidInput,
): VoidedRow<Row> {
  const {repository, entityType, id} = target;
  const before = repository.getById(context, id);
  const session = daySessionRepository.getById(context, before.daySessionId);
  if (session.agentId !== context.staff.id) {
    assertActive(context.staff);
    assertOwner(context.staff);
  }
  const replayToken = createReplayToken(context, id);
  if (before.voidedAt) {
    assertSameContent(voidContentSchema, before, input);
    return {...before, replayToken};
  }
  if (
    !isValidReplayToken(input.replayToken, replayToken) &&
    !isListedInClose(context, session, id)
  ) {
    assertVoidable(context, session);
  }
  const after = repository.updateRow(context, id, {
    ...before,
    ...voidContentSchema.parse(input),
    voidedBy: context.staff.id,
  });
  recordAuditEvent(context, {
    entityType,
    entityId: id,
    action: 'void',
    before,
    after,
  });
  return {...after, replayToken};
}

export function voidEntry(
  context: StaffContext,
  id: string,
  input: VoidInput,
): VoidedRow<EntryRow> {
  const isRepeated = entryRepository.getById(context, id).voidedAt !== null;
  const entry = voidRecord(
    context,
    {repository: entryRepository, entityType: 'entry', id},
    input,
  );
  if (!isRepeated) {
    recomputeLoanBalance(context, entry.loanAccountId);
  }
  return entry;
}
