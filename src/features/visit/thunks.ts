import type {Position} from '../../services/location';
import type {AppThunk} from '../../store/createStore';
import {createId} from '../../utils/createId';
import {recordEntry} from '../entries/recordEntry';
import {saveChange} from '../outbox/thunks';
import type {RouteStop} from '../route/routeStop';
import {selectRouteStop} from '../route/stopSelectors';
import {buildEntryValues, FULL_CASH_VALUES} from './visitForm';

/** A pin from an approximate position would flag later visits as far from the customer. */
const MAX_PIN_ACCURACY_METERS = 100;

export const isQuickCollectable = (stop: RouteStop): boolean =>
  stop.status === 'pending' && stop.loans.length === 1;

/** Returns the new entry's id, or null if the stop is no longer pending, as on a second tap. */
export const collectFullCash =
  (daySessionId: string, customerId: string): AppThunk<string | null> =>
  (dispatch, getState) => {
    const stop = selectRouteStop(getState(), daySessionId, customerId);
    if (!stop || !isQuickCollectable(stop)) {
      return null;
    }
    const entryId = createId();
    const values = buildEntryValues(FULL_CASH_VALUES, stop.defaultLoan);
    dispatch(recordEntry(entryId, {...values, daySessionId}));
    return entryId;
  };

/** Returns whether the pin was stored. It runs after the visit has closed, so it never throws. */
export const savePin =
  (customerId: string, position: Position | null): AppThunk<boolean> =>
  dispatch => {
    if (!position || position.accuracyMeters > MAX_PIN_ACCURACY_METERS) {
      return false;
    }
    const payload = {lat: position.lat, lng: position.lng};
    try {
      dispatch(
        saveChange({entityType: 'customerPin', entityId: customerId, payload}),
      );
      return true;
    } catch {
      return false;
    }
  };
