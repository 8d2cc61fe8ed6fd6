import type {Role} from '@dinavaravu/domain';
import type {InitialState} from '@react-navigation/native';
import {useMemo} from 'react';
import {useExpenseDraft} from '../features/day/expenseForm';
import {useVisitDraft} from '../features/visit/useVisitDraft';

/** Reopens the visit or expense that was open when the app was killed. `role` is null before the first pull. */
export const useInitialState = (
  role: Role | null,
): InitialState | undefined => {
  const visitDraft = useVisitDraft();
  const expenseDraft = useExpenseDraft();
  return useMemo(() => {
    const buildState = (
      tabName: string,
      name: string,
      params: object,
    ): InitialState => ({
      routes: [
        ...(role === 'agent' ? [] : [{name: 'ManagerTabs'}]),
        {name: 'AgentTabs', params: {screen: tabName}},
        {name, params},
      ],
    });
    const visit = role && visitDraft.read();
    if (visit) {
      const {customerId, daySessionId} = visit;
      return buildState('Today', 'Visit', {customerId, daySessionId});
    }
    const expense = role && expenseDraft.read();
    return expense
      ? buildState('Day', 'Expense', {daySessionId: expense.daySessionId})
      : undefined;
  }, [role, visitDraft, expenseDraft]);
};
