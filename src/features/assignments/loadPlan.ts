import type {ApiClient} from '../../api/createApiClient';
import {readResponse} from '../../api/readResponse';
import {indexById} from '../../utils/records';
import {buildPlan, type LinePlan, type PlanSources} from './plan';

/** Returns the published plan of any date. The phone holds no past assignments, so those need the server. */
export async function loadPlan(
  api: ApiClient,
  sources: PlanSources,
  date: string,
): Promise<LinePlan[]> {
  if (date >= sources.today) {
    return buildPlan(sources, date);
  }
  const {assignments} = await readResponse(
    api.GET('/assignments/{date}', {params: {path: {date}}}),
  );
  return buildPlan({...sources, assignmentsById: indexById(assignments)}, date);
}
