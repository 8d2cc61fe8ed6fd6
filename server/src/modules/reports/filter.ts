import {countDaysBetween, REPORT_LIMITS} from '@dinavaravu/domain';
import {lineRepository, staffRepository} from '../../db/repositories';
import type {BusinessContext} from '../../db/transaction';
import {ApiError} from '../../errors';
import type {OpenRange, ReportFilter} from './schemas';

const MIN_DATE = '2000-01-01';
const MAX_DATE = '2099-12-31';

/** Replaces an omitted end of `range` with the first or last valid date. */
export function resolveRange({
  from = MIN_DATE,
  to = MAX_DATE,
}: OpenRange): Required<OpenRange> {
  if (from > to) {
    throw new ApiError('invalid_request', `from ${from} is after to ${to}.`);
  }
  return {from, to};
}

export function assertValidFilter(
  context: BusinessContext,
  filter: ReportFilter,
): void {
  const {from, to} = resolveRange(filter);
  if (countDaysBetween(from, to) >= REPORT_LIMITS.dayCount) {
    throw new ApiError(
      'invalid_request',
      `The range from ${from} to ${to} exceeds ${REPORT_LIMITS.dayCount} days.`,
    );
  }
  listFilterNames(context, filter);
}

/** Lists the names of the filter's line and agent. Throws for an unknown id. */
export function listFilterNames(
  context: BusinessContext,
  {lineId, agentId}: ReportFilter,
): string[] {
  return [
    ...(lineId ? [lineRepository.getById(context, lineId).name] : []),
    ...(agentId ? [staffRepository.getById(context, agentId).name] : []),
  ];
}
