import {
  buildDaySessionId,
  calculateVariance,
  parseDaySessionId,
} from '@dinavaravu/domain';
import type {StaffContext} from '../../context';
import {daySessionRepository} from '../../db/repositories';
import type {DaySessionRow} from '../../db/schema';
import {ApiError} from '../../errors';
import {recordLineHolder} from '../assignments/lineHolders';
import {listAgentLines} from '../assignments/queries';
import {
  calculateCloseTotals,
  describeDaySession,
  loadDayClose,
} from './dayClose';
import {
  listSessionCashMovements,
  listSessionEntries,
  listSessionExpenses,
} from './records';
import type {DaySessionDetail, DaySessionInput} from './schemas';

function assertOwnDaySessionId({staff}: StaffContext, id: string): void {
  if (parseDaySessionId(id).staffId !== staff.id) {
    throw new ApiError(
      'forbidden',
      `Day session ${id} does not belong to staff member ${staff.id}.`,
    );
  }
}

export function getOwnDaySession(
  context: StaffContext,
  id: string,
): DaySessionRow {
  assertOwnDaySessionId(context, id);
  return daySessionRepository.getById(context, id);
}

/** The first opening cash stands: a second phone's request succeeds and changes nothing. */
export function openDaySession(
  context: StaffContext,
  id: string,
  input: DaySessionInput,
): DaySessionRow {
  assertOwnDaySessionId(context, id);
  const agentId = context.staff.id;
  if (id !== buildDaySessionId(agentId, input.date)) {
    throw new ApiError(
      'invalid_request',
      `date ${input.date} does not match id ${id}.`,
    );
  }
  const storedSession = daySessionRepository.findById(context, id);
  if (storedSession) {
    return storedSession;
  }
  for (const line of listAgentLines(context, agentId, [input.date])) {
    recordLineHolder(context, line, input.date);
  }
  return daySessionRepository.insertRow(context, {
    ...input,
    id,
    agentId,
    status: 'open',
  });
}

export function describeDaySessionDetail(
  context: StaffContext,
  session: DaySessionRow,
): DaySessionDetail {
  const dayClose = loadDayClose(context, session);
  const totals = calculateCloseTotals(context, dayClose);
  return {
    ...describeDaySession(dayClose),
    ...totals,
    originalOpeningCash: session.openingCash,
    variance: dayClose.submission
      ? calculateVariance(dayClose.submission.countedCash, totals.expectedCash)
      : null,
    entries: listSessionEntries(context, session.id),
    expenses: listSessionExpenses(context, session.id),
    cashMovements: listSessionCashMovements(context, session.id),
    submissions: dayClose.submissions,
  };
}
