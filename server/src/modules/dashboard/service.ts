import {buildDaySessionId, sumBy} from '@dinavaravu/domain';
import type {StaffContext} from '../../context';
import {daySessionRepository, staffRepository} from '../../db/repositories';
import {groupLinesByAgentId, listUndeletedLines} from '../assignments/queries';
import type {Collector} from './agentDay';
import {loadCollectorDays} from './agentDayCache';
import {summarizeFlags, summarizeUnapprovedDays} from './pendingWork';
import {sumProgress} from './routeProgress';
import type {Dashboard} from './schemas';

const listStaff = staffRepository.prepareFilter();

/** A deactivated staff member holds no line, but a day that they opened still counts. */
function listCollectors(context: StaffContext): Collector[] {
  const {today} = context;
  const linesByAgentId = groupLinesByAgentId(
    context,
    listUndeletedLines(context),
    today,
  );
  return listStaff(context)
    .map(member => {
      const heldLines = member.active ? linesByAgentId.get(member.id) : [];
      return {
        member,
        lineIds: heldLines?.map(({id}) => id) ?? [],
        session: daySessionRepository.findById(
          context,
          buildDaySessionId(member.id, today),
        ),
      };
    })
    .filter(({lineIds, session}) => lineIds.length > 0 || session)
    .sort((first, second) =>
      first.member.name.localeCompare(second.member.name),
    );
}

export function readDashboard(context: StaffContext): Dashboard {
  const collectors = loadCollectorDays(context, listCollectors(context));
  const agents = collectors.map(({member, day}) => ({
    ...day,
    ...sumProgress(day.lines),
    agentId: member.id,
    name: member.name,
    lastSyncedAt: context.syncActivity.getLastSyncedAt(member),
  }));
  // The visited customers of a reassigned line are on two routes. The total counts them once.
  const assignedLineIds = new Set(collectors.flatMap(({lineIds}) => lineIds));
  const countedLines = collectors.flatMap(({day, lineIds}) =>
    day.lines.filter(
      ({lineId}) => lineIds.includes(lineId) || !assignedLineIds.has(lineId),
    ),
  );
  return {
    date: context.today,
    serverTime: context.now,
    agents,
    cashCollected: sumBy(agents, agent => agent.cashCollected),
    upiCollected: sumBy(agents, agent => agent.upiCollected),
    ...sumProgress(countedLines),
    ...summarizeFlags(context),
    ...summarizeUnapprovedDays(context),
  };
}
