import {getBusinessDate, isClockPlausible} from '@dinavaravu/domain';
import {AppError} from '../../api/errors';
import type {AppThunk} from '../../store/createStore';
import {updateSyncStatus} from '../../store/syncSlice';

/** Reads the device clock, corrected by the last known server offset. */
const getCorrectedTimeMs =
  (): AppThunk<number> =>
  (_dispatch, getState, {services}) =>
    services.clock.getTimeMs() + (getState().sync.contact?.clockOffsetMs ?? 0);

/** Updates the business date. While the clock is invalid, it is the date of the last pull. */
export const refreshClockStatus = (): AppThunk => (dispatch, getState) => {
  const timeMs = dispatch(getCorrectedTimeMs());
  const lastServerTimeMs = getState().sync.contact?.serverTimeMs ?? 0;
  const isClockValid = isClockPlausible(timeMs, lastServerTimeMs);
  dispatch(
    updateSyncStatus({
      isClockValid,
      businessDate: getBusinessDate(isClockValid ? timeMs : lastServerTimeMs),
    }),
  );
};

/** Returns the timestamp for a new record. Throws `clock_invalid` when the device clock has been reset. */
export const createTimestamp = (): AppThunk<string> => (dispatch, getState) => {
  dispatch(refreshClockStatus());
  const timestamp = new Date(dispatch(getCorrectedTimeMs())).toISOString();
  if (!getState().sync.isClockValid) {
    throw new AppError(
      'clock_invalid',
      `The corrected time ${timestamp} precedes the last pull.`,
    );
  }
  return timestamp;
};
