import type {Repository} from '../../db/createRepository';
import {
  customerRepository,
  daySessionRepository,
  entryRepository,
  lineRepository,
  loanAccountRepository,
  staffRepository,
} from '../../db/repositories';
import type {BusinessContext} from '../../db/transaction';
import type {LoggedEvent} from './loggedEvent';

/** Follows a reference in a snapshot, which may be null or absent. */
export function findReferencedRow<Row>(
  context: BusinessContext,
  repository: Repository<Row>,
  id: unknown,
): Row | undefined {
  return typeof id === 'string' ? repository.findById(context, id) : undefined;
}

/** Returns the name of the customer, line, staff member or business that the event concerns. */
export function findSubjectName(
  context: BusinessContext,
  {entityType, entityId, after}: LoggedEvent,
): string | undefined {
  const findRow = <Row>(repository: Repository<Row>, id: unknown) =>
    findReferencedRow(context, repository, id);
  const findBorrowerName = (loanAccountId: unknown) => {
    const loan = findRow(loanAccountRepository, loanAccountId);
    return findRow(customerRepository, loan?.customerId)?.name;
  };

  switch (entityType) {
    case 'loanAccount':
      return findBorrowerName(entityId);
    case 'adjustment':
      return findBorrowerName(after.loanAccountId);
    case 'entry':
      return findBorrowerName(
        (findRow(entryRepository, entityId) ?? after).loanAccountId,
      );
    case 'assignment':
      return findRow(lineRepository, after.lineId)?.name;
    case 'expense':
    case 'cashMovement':
    case 'submission': {
      const session = findRow(daySessionRepository, after.daySessionId);
      return findRow(staffRepository, session?.agentId)?.name;
    }
    default:
      return after.name?.toString();
  }
}
