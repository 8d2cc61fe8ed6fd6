import {useAppSelector} from '../../store/hooks';
import {selectReadOnlyCause} from './selectors';

/** Tests whether `StatusBanners` renders anything, so that a list can omit an empty header's padding. */
export const useHasStatusBanner = (): boolean =>
  useAppSelector(
    state => selectReadOnlyCause(state) !== null || !state.sync.isClockValid,
  );
