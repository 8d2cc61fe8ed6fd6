import {useMemo} from 'react';
import type {RootState} from '../../store/createStore';
import {useWorkspace} from '../workspace/useWorkspace';
import {type Draft, useDraft} from './useDraft';

/** A draft that reads as null once `isResumable` is false. `isResumable` must have a stable identity. */
export const useResumableDraft = <Values>(
  name: string,
  isResumable: (state: RootState, values: Values) => boolean,
): Draft<Values> => {
  const {store} = useWorkspace();
  const draft = useDraft<Values>(name);
  return useMemo(
    () => ({
      ...draft,
      read() {
        const values = draft.read();
        return values && isResumable(store.getState(), values) ? values : null;
      },
    }),
    [draft, store, isResumable],
  );
};
