import {groupBy} from '@dinavaravu/domain';
import type {Schemas} from '../../api/types';
import type {LinePlan} from './plan';

type HeadingRow =
  | {type: 'unassigned' | 'unscheduled'; key: string; linePlans: LinePlan[]}
  | {
      type: 'agent';
      key: string;
      linePlans: LinePlan[];
      agent: Schemas['Staff'];
    };

export type AssignRow =
  HeadingRow | {type: 'line'; key: string; linePlan: LinePlan};

/** Lists each heading followed by its lines: the unassigned, each agent's, and those not collected that day. */
export function buildAssignRows(
  plan: LinePlan[],
  staff: Schemas['Staff'][],
): AssignRow[] {
  const plansByAgentId = groupBy(plan, linePlan => linePlan.agentId);
  const unassignedPlans = plansByAgentId.get(null) ?? [];
  const unscheduledPlans = unassignedPlans.filter(
    ({isScheduled}) => !isScheduled,
  );
  const headings: HeadingRow[] = [
    {
      type: 'unassigned',
      key: 'unassigned',
      linePlans: unassignedPlans.filter(({isScheduled}) => isScheduled),
    },
  ];
  for (const agent of staff) {
    const linePlans = plansByAgentId.get(agent.id) ?? [];
    if (agent.active || linePlans.length > 0) {
      headings.push({type: 'agent', key: agent.id, agent, linePlans});
    }
  }
  if (unscheduledPlans.length > 0) {
    headings.push({
      type: 'unscheduled',
      key: 'unscheduled',
      linePlans: unscheduledPlans,
    });
  }
  return headings.flatMap(heading => [
    heading,
    ...heading.linePlans.map((linePlan): AssignRow => ({
      type: 'line',
      key: linePlan.line.id,
      linePlan,
    })),
  ]);
}

/** Returns the agent under whose heading the row at `index` lies, or null. */
export function findAgentIdAtIndex(
  rows: AssignRow[],
  index: number,
): string | null {
  const heading = rows
    .slice(0, index)
    .filter(row => row.type !== 'line')
    .pop();
  return heading?.type === 'agent' ? heading.agent.id : null;
}
