import {
  cashMovementRepository,
  daySessionRepository,
  entryRepository,
  expenseRepository,
  submissionRepository,
} from '../../db/repositories';
import type {BusinessContext} from '../../db/transaction';
import type {LoggedEvent} from './loggedEvent';

type RecordFinder = {
  findById(
    context: BusinessContext,
    id: string,
  ): {id: string; voidedAt?: string | null} | undefined;
};

const REPOSITORIES: Partial<Record<LoggedEvent['entityType'], RecordFinder>> = {
  daySession: daySessionRepository,
  entry: entryRepository,
  expense: expenseRepository,
  cashMovement: cashMovementRepository,
  submission: submissionRepository,
};

/** A retry may have stored a refused record or void. An owner who did not know would enter it twice. */
export function isRefusalResolved(
  context: BusinessContext,
  {entityType, entityId, action}: LoggedEvent,
): boolean {
  const record = REPOSITORIES[entityType]?.findById(context, entityId);
  return Boolean(action === 'refuse_void' ? record?.voidedAt : record);
}
