import {
  addDays,
  buildAssignmentId,
  type BusinessCalendar,
  getNextOpenDate,
  isCollectionDay,
  resolveLineAgentId,
} from '@dinavaravu/domain';
import type {Schemas} from '../../api/types';

/** Unpublished choices of one date: the agent's id, or null for nobody, by line id. */
export type AgentChoices = Record<string, string | null>;

export type PlanSources = {
  lines: Schemas['Line'][];
  staffById: Map<string, Schemas['Staff']>;
  assignmentsById: Map<string, Schemas['Assignment']>;
  calendar: BusinessCalendar;
  today: string;
};

export type LinePlan = {
  line: Schemas['Line'];
  /** Who has the line once the choices are published. */
  agentId: string | null;
  /** Who has it now. */
  publishedAgentId: string | null;
  /** The deactivated staff member who would otherwise have it. */
  deactivatedAgent: Schemas['Staff'] | null;
  isDefault: boolean;
  isChanged: boolean;
  /** False on a closed day and on a weekday on which the line is not collected. */
  isScheduled: boolean;
};

export function buildPlan(
  sources: PlanSources,
  date: string,
  choices: AgentChoices = {},
): LinePlan[] {
  const {lines, staffById, assignmentsById, calendar, today} = sources;
  const isOpenDate = getNextOpenDate(addDays(date, -1), calendar) === date;
  // A past date keeps the agents that it had.
  const findDeactivated = (staffId: string | null): Schemas['Staff'] | null => {
    const member = staffById.get(staffId ?? '');
    return member && !member.active && date >= today ? member : null;
  };

  return lines.map(line => {
    const assignment = assignmentsById.get(buildAssignmentId(date, line.id));
    const resolvedAgentId = resolveLineAgentId(line, assignment, date);
    const deactivatedAgent = findDeactivated(resolvedAgentId);
    const publishedAgentId = deactivatedAgent ? null : resolvedAgentId;
    const choice = choices[line.id];
    const agentId =
      choice === undefined || findDeactivated(choice)
        ? publishedAgentId
        : choice;
    const isChanged = agentId !== publishedAgentId;
    return {
      line,
      agentId,
      publishedAgentId,
      deactivatedAgent,
      isChanged,
      isDefault: !assignment && !isChanged && agentId !== null,
      isScheduled: isOpenDate && isCollectionDay(line, date),
    };
  });
}

/** Applies `newChoices` and keeps only the choices that differ from what is published. */
export function mergeChoices(
  plan: LinePlan[],
  newChoices: AgentChoices,
): AgentChoices {
  const choices: AgentChoices = {};
  for (const {line, agentId, publishedAgentId} of plan) {
    const newChoice = newChoices[line.id];
    const choice = newChoice === undefined ? agentId : newChoice;
    if (choice !== publishedAgentId) {
      choices[line.id] = choice;
    }
  }
  return choices;
}

/** Copies the active agents of `sourcePlan` to the scheduled lines of `plan`. It never unassigns a line. */
export function copyChoices(
  plan: LinePlan[],
  sourcePlan: LinePlan[],
  staffById: PlanSources['staffById'],
): AgentChoices {
  const sourceAgentIds = new Map(
    sourcePlan.map(({line, agentId}) => [line.id, agentId]),
  );
  const choices: AgentChoices = {};
  for (const {line, agentId, isScheduled} of plan) {
    const sourceAgent = staffById.get(sourceAgentIds.get(line.id) ?? '');
    if (isScheduled && sourceAgent?.active && sourceAgent.id !== agentId) {
      choices[line.id] = sourceAgent.id;
    }
  }
  return choices;
}
