import {sumBy} from '@dinavaravu/domain';
import {useMemo, useState} from 'react';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {useDraft} from '../forms/useDraft';
import {saveChange} from '../outbox/thunks';
import {
  type AgentChoices,
  buildPlan,
  type LinePlan,
  mergeChoices,
} from './plan';
import {selectPlanSources} from './selectors';

export type PlanEditor = {
  date: string;
  plan: LinePlan[];
  changedPlans: LinePlan[];
  /** Every date that has unpublished changes. */
  changedDates: string[];
  /** The number of changed lines over all of those dates. */
  unpublishedCount: number;
  chooseAgents(choices: AgentChoices): void;
  discardChanges(date: string): void;
  /** Stores the changed lines in the outbox, or throws an `AppError` and keeps them unpublished. */
  publishChanges(): void;
};

/** Edits the plan of `date`. Unpublished changes of all dates are kept on disk. */
export const usePlanEditor = (date: string): PlanEditor => {
  const dispatch = useAppDispatch();
  const sources = useAppSelector(selectPlanSources);
  const draft = useDraft<Record<string, AgentChoices>>('assignmentDraft');
  const [choicesByDate, setChoicesByDate] = useState(() => draft.read() ?? {});
  const plan = useMemo(
    () => buildPlan(sources, date, choicesByDate[date]),
    [sources, date, choicesByDate],
  );
  const changedPlans = plan.filter(({isChanged}) => isChanged);
  const countChanges = (choiceDate: string): number =>
    buildPlan(sources, choiceDate, choicesByDate[choiceDate]).filter(
      ({isChanged}) => isChanged,
    ).length;
  const changedDates = Object.keys(choicesByDate)
    .filter(choiceDate => countChanges(choiceDate) > 0)
    .sort();

  function storeChoices(choiceDate: string, choices: AgentChoices): void {
    const nextChoicesByDate = {...choicesByDate, [choiceDate]: choices};
    if (Object.keys(choices).length === 0) {
      delete nextChoicesByDate[choiceDate];
    }
    draft.save(nextChoicesByDate);
    setChoicesByDate(nextChoicesByDate);
  }

  return {
    date,
    plan,
    changedPlans,
    changedDates,
    unpublishedCount: sumBy(changedDates, countChanges),
    chooseAgents: choices => storeChoices(date, mergeChoices(plan, choices)),
    discardChanges: choiceDate => storeChoices(choiceDate, {}),
    publishChanges() {
      const assignments = changedPlans.map(({line, agentId}) => ({
        lineId: line.id,
        agentId,
      }));
      dispatch(
        saveChange({
          entityType: 'assignments',
          entityId: date,
          payload: {assignments},
        }),
      );
      storeChoices(date, {});
    },
  };
};
