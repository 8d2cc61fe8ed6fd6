import type {AppThunk} from '../../store/createStore';
import {selectOutboxItems} from '../outbox/selectors';
import {discardItem} from '../outbox/thunks';

/**
 * Discards each failed submission whose day has a later one. The server orders submissions by
 * arrival, so a retry that succeeded would put the older count in force.
 */
export const discardReplacedSubmissions =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const submissions = selectOutboxItems(getState()).filter(
      item => item.entityType === 'submission',
    );
    for (const item of submissions) {
      const isReplaced = submissions.some(
        ({sequence, payload}) =>
          sequence > item.sequence &&
          payload.daySessionId === item.payload.daySessionId,
      );
      if (item.syncState === 'failed' && isReplaced) {
        await dispatch(discardItem(item));
      }
    }
  };
