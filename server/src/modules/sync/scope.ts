import {createHash} from 'node:crypto';
import {addDays, getNextOpenDate} from '@dinavaravu/domain';
import type {StaffContext} from '../../context';
import {ApiError} from '../../errors';
import {listAgentLines} from '../assignments/queries';
import {isManager} from '../staff/permissions';
import {
  findLatestSessionId,
  listLineCustomerIds,
  listUnapprovedSessionIds,
  listVisitedCustomers,
} from './scopeQueries';

type ScopeIds = {
  staffIds: ReadonlySet<string>;
  lineIds: ReadonlySet<string>;
  customerIds: ReadonlySet<string>;
  /** The caller's own unapproved and latest sessions. */
  daySessionIds: ReadonlySet<string>;
};

/** What the caller's phone holds. A manager's is the whole business, with their own sessions. */
export type Scope =
  | ({isWholeBusiness: false} & ScopeIds)
  | ({isWholeBusiness: true} & Pick<ScopeIds, 'daySessionIds'>);

/** A phone also holds the next routes, for a morning with no signal. */
export function listRouteDates({today, business}: StaffContext): string[] {
  return [
    ...new Set([today, addDays(today, 1), getNextOpenDate(today, business)]),
  ];
}

export function getScope(context: StaffContext): Scope {
  const {staff} = context;
  const unapprovedSessionIds = listUnapprovedSessionIds(context);
  const daySessionIds = new Set(
    unapprovedSessionIds.concat(findLatestSessionId(context) ?? []),
  );
  if (isManager(staff)) {
    return {isWholeBusiness: true, daySessionIds};
  }
  const assignedLineIds = listAgentLines(
    context,
    staff.id,
    listRouteDates(context),
  ).map(line => line.id);
  const visitedCustomers = unapprovedSessionIds.flatMap(id =>
    listVisitedCustomers(context, id, assignedLineIds),
  );
  return {
    isWholeBusiness: false,
    daySessionIds,
    staffIds: new Set([staff.id]),
    lineIds: new Set([
      ...assignedLineIds,
      ...visitedCustomers.map(({lineId}) => lineId),
    ]),
    customerIds: new Set([
      ...assignedLineIds.flatMap(lineId =>
        listLineCustomerIds(context, lineId),
      ),
      ...visitedCustomers.map(({id}) => id),
    ]),
  };
}

function hashKeys(keys: string[], length: number): string {
  return createHash('sha256')
    .update(keys.join())
    .digest('base64url')
    .slice(0, length);
}

export function hashStaff({staff}: StaffContext): string {
  return hashKeys([staff.businessId, staff.id], 6);
}

export function hashScope(context: StaffContext, scope: Scope): string {
  const agentKeys = scope.isWholeBusiness
    ? []
    : [...listRouteDates(context), ...scope.lineIds, ...scope.customerIds];
  const keys = [...scope.daySessionIds, ...agentKeys].sort();
  return hashKeys([context.staff.role, ...keys], 11);
}

/** Guards a read: a record outside the caller's scope is reported as unknown. */
export function assertInScope(
  context: StaffContext,
  idType: keyof ScopeIds,
  id: string | undefined,
): void {
  const scope = getScope(context);
  if (!scope.isWholeBusiness && !(id && scope[idType].has(id))) {
    throw new ApiError(
      'not_found',
      "The record does not exist in the caller's scope.",
    );
  }
}
