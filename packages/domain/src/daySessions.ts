import type {Role, SessionStatus} from './enums';

export type DayStatus = 'not_opened' | 'rejected' | SessionStatus;

/** The id is derived, so a day opens offline and two phones of one agent share it. */
export function buildDaySessionId(staffId: string, date: string): string {
  return `${staffId}_${date}`;
}

export function parseDaySessionId(daySessionId: string): {
  staffId: string;
  date: string;
} {
  const [staffId = '', date = ''] = daySessionId.split('_');
  return {staffId, date};
}

/** Returns the status that people see. A rejected session is open for correction. */
export function getDayStatus(
  session:
    {status: SessionStatus; rejectReason?: string | null} | null | undefined,
): DayStatus {
  if (!session) {
    return 'not_opened';
  }
  return session.status === 'open' && session.rejectReason
    ? 'rejected'
    : session.status;
}

/** A head never reviews their own day. The owner may, because a business can have no other manager. */
export function canReviewDay(
  reviewer: {id: string; role: Role},
  agentId: string,
): boolean {
  return (
    reviewer.role === 'owner' ||
    (reviewer.role === 'head' && reviewer.id !== agentId)
  );
}
