import {lineRepository} from '../../db/repositories';
import type {LineRow} from '../../db/schema';
import type {BusinessContext} from '../../db/transaction';
import {findLineAgentId} from '../assignments/queries';
import {createVersionFinder} from '../audit/history';

type LineHistory = {
  name: string;
  /** Returns who collected on the line on `date`, by the defaults that it had then. */
  findAgentId(date: string): string | null;
  /** Falls back to the default agent, because a weekly line has no agent on most dates. */
  findResponsibleAgentId(date: string): string | null;
};

function createLineHistory(
  context: BusinessContext,
  line: LineRow,
  from: string,
): LineHistory {
  const findVersion = createVersionFinder(context, 'line', line, from);
  const agentIdsByDate = new Map<string, string | null>();
  const findAgentId = (date: string): string | null => {
    if (!agentIdsByDate.has(date)) {
      agentIdsByDate.set(
        date,
        findLineAgentId(context, findVersion(date), date),
      );
    }
    return agentIdsByDate.get(date) ?? null;
  };
  return {
    name: line.name,
    findAgentId,
    findResponsibleAgentId: date =>
      findAgentId(date) ?? findVersion(date).defaultAgentId,
  };
}

/** Returns a memoized getter of each line's history since `from`. */
export function createLineHistoryGetter(
  context: BusinessContext,
  from: string,
): (lineId: string) => LineHistory {
  const histories = new Map<string, LineHistory>();
  return lineId => {
    const history =
      histories.get(lineId) ??
      createLineHistory(context, lineRepository.getById(context, lineId), from);
    histories.set(lineId, history);
    return history;
  };
}
