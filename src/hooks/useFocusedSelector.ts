import {useIsFocused} from '@react-navigation/native';
import {useMemo} from 'react';
import {useStore} from 'react-redux';
import type {RootState} from '../store/createStore';
import {useAppSelector} from '../store/hooks';

/**
 * Keeps its last value while the screen is covered, so that a hidden screen adds no work to a save.
 * `selector` must have a stable identity.
 */
export const useFocusedSelector = <Value>(
  selector: (state: RootState) => Value,
): Value => {
  const store = useStore<RootState>();
  const isFocused = useIsFocused();
  const activeSelector = useMemo(() => {
    if (isFocused) {
      return selector;
    }
    const lastValue = selector(store.getState());
    return () => lastValue;
  }, [isFocused, selector, store]);
  return useAppSelector(activeSelector);
};
