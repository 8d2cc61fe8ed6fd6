import {useMemo} from 'react';
import {useWorkspace} from '../workspace/useWorkspace';

export type Draft<Values> = {
  read(): Values | null;
  save(values: Values): void;
  clear(): void;
};

/** Keeps a form's values on disk, because Android may kill the app while the camera is open. */
export const useDraft = <Values>(name: string): Draft<Values> => {
  const {storage} = useWorkspace();
  return useMemo(() => {
    const slot = storage.getUiSlot<Values>(name);
    return {
      read: slot.read,
      save: values => ignoreFailure(() => slot.write(values)),
      clear: () => ignoreFailure(slot.remove),
    };
  }, [storage, name]);
};

function ignoreFailure(operation: () => void): void {
  try {
    operation();
  } catch {
    // A full disk must not stop typing. The save itself reports it.
  }
}
