import {validateEntry} from '@dinavaravu/domain';
import {AppError} from '../../api/errors';
import type {Schemas} from '../../api/types';
import type {Position} from '../../services/location';
import type {AppThunk, StoreServices} from '../../store/createStore';
import {holdItem, releaseItem} from '../../store/outboxSlice';
import {assertDayOpen} from '../daySessions/thunks';
import {selectOutboxItem} from '../outbox/selectors';
import {appendItem, copyToJournal, storeItems} from '../outbox/thunks';
import {selectEntryGetter} from '../records/moneyRecordSelectors';
import {createTimestamp} from '../sync/time';
import {getNextReceiptNumber} from './receiptNumber';

const POSITION_TIMEOUT_MS = 10_000;

export type EntryValues = Omit<
  Schemas['EntryInput'],
  'recordedAt' | 'receiptNo' | keyof Position
>;

type PositionListener = (position: Position | null) => void;

/** Resolves within the timeout even if the location service never answers. */
function waitForPosition({
  location,
  clock,
}: StoreServices): Promise<Position | null> {
  return new Promise(resolve => {
    const cancelTimer = clock.startTimer(
      () => resolve(null),
      POSITION_TIMEOUT_MS,
    );
    location
      .getPosition(POSITION_TIMEOUT_MS)
      .then(resolve)
      .finally(cancelTimer);
  });
}

/** Five decimals are about one metre. Further digits are noise that does not compress. */
function roundPosition(position: Position): Position {
  return {
    ...position,
    lat: Number(position.lat.toFixed(5)),
    lng: Number(position.lng.toFixed(5)),
    accuracyMeters: Math.round(position.accuracyMeters),
  };
}

/** Milliseconds do not compress either. */
function truncateToSeconds(timestamp: string): string {
  return timestamp.replace(/\.\d+Z$/, '.000Z');
}

/** Holds the entry back from its first send, because a payload never changes once it is sent. */
const attachPosition =
  (sequence: number, onPosition?: PositionListener): AppThunk<Promise<void>> =>
  async (dispatch, getState, {services, requestSync}) => {
    dispatch(holdItem(sequence));
    const position = await waitForPosition(services);
    const item = selectOutboxItem(getState(), sequence);
    if (position && item?.entityType === 'entry') {
      const locatedItem = {
        ...item,
        payload: {...item.payload, ...roundPosition(position)},
      };
      try {
        dispatch(storeItems([locatedItem]));
        dispatch(copyToJournal(locatedItem));
      } catch {
        // The disk is full or the user has signed out. The entry is already stored, without a position.
      }
    }
    dispatch(releaseItem(sequence));
    onPosition?.(position && roundPosition(position));
    await requestSync();
  };

/**
 * Stores an entry before it returns, with no wait for GPS or the network, or throws an `AppError`.
 * A form creates `id` when it opens, so a double tap saves once.
 */
export const recordEntry =
  (id: string, values: EntryValues, onPosition?: PositionListener): AppThunk =>
  (dispatch, getState, {credentials}) => {
    const state = getState();
    if (selectEntryGetter(state)(id)) {
      return;
    }
    assertDayOpen(state, values.daySessionId);
    const [violation] = validateEntry(values);
    if (violation) {
      throw new AppError(
        'invalid_request',
        `${violation.field}: ${violation.code}`,
      );
    }
    const payload = {
      ...values,
      recordedAt: truncateToSeconds(dispatch(createTimestamp())),
      receiptNo:
        values.kind === 'skip'
          ? null
          : getNextReceiptNumber(
              state,
              credentials.agentCode,
              values.daySessionId,
            ),
    };
    const item = dispatch(
      appendItem({entityType: 'entry', entityId: id, payload}, values.proofKey),
    );
    dispatch(attachPosition(item.sequence, onPosition));
  };
