import {useEffect} from 'react';
import {useLanguage} from '../../hooks/useLanguage';
import {useAppSelector} from '../../store/hooks';
import {selectCurrentStaff} from '../records/cacheSelectors';
import {selectHasCache, selectIsOffline} from '../sync/selectors';
import {useWorkspace} from '../workspace/useWorkspace';

/**
 * Reports the interface language at launch, after a switch and on reconnect, as best effort.
 * A pulled `lang` triggers nothing, or two phones of one person would overwrite each other forever.
 */
export const useStaffLanguageSync = (): void => {
  const {api, store, requestSync} = useWorkspace();
  const lang = useLanguage();
  const isReady = useAppSelector(
    state => selectHasCache(state) && !selectIsOffline(state),
  );
  useEffect(() => {
    if (isReady && selectCurrentStaff(store.getState()).lang !== lang) {
      api
        .PUT('/account/language', {body: {lang}})
        .then(requestSync, () => undefined);
    }
  }, [api, store, requestSync, lang, isReady]);
};
