import type {Role} from '@dinavaravu/domain';
import type {InitialState} from '@react-navigation/native';
import {useMemo} from 'react';
import {useVisitDraft} from '../features/visit/useVisitDraft';

/** Reopens the visit that was open when the app was killed. `role` is null before the first pull. */
export const useInitialState = (
  role: Role | null,
): InitialState | undefined => {
  const visitDraft = useVisitDraft();
  return useMemo(() => {
    const draft = role && visitDraft.read();
    if (!draft) {
      return undefined;
    }
    const {customerId, daySessionId} = draft;
    return {
      routes: [
        ...(role === 'agent' ? [] : [{name: 'ManagerTabs'}]),
        {name: 'AgentTabs'},
        {name: 'Visit', params: {customerId, daySessionId}},
      ],
    };
  }, [role, visitDraft]);
};
