import {useCallback} from 'react';
import {useFocusedSelector} from '../../hooks/useFocusedSelector';
import {selectWorkloadsByLineId, type Workload} from './selectors';

/** Returns the workload of each line by its id. The selector reads every loan, so a covered screen skips it. */
export const useWorkloads = (date: string): Map<string, Workload> =>
  useFocusedSelector(
    useCallback(state => selectWorkloadsByLineId(state, date), [date]),
  );
