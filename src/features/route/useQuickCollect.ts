import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectTodaySessionId} from '../daySessions/selectors';
import {voidRecord} from '../daySessions/thunks';
import {useDraft} from '../forms/useDraft';
import {type Receipt, selectReceipt} from '../receipts/selectReceipt';
import {selectIsDayEditable} from '../visit/selectors';
import {collectFullCash} from '../visit/thunks';

type QuickCollect = {
  isAvailable: boolean;
  isOn: boolean;
  setIsOn(isOn: boolean): void;
  collectStop(customerId: string): void;
  /** The collection that `undoLast` voids. */
  lastReceipt: Receipt | null;
  undoLast(): void;
};

/** `onError` must have a stable identity, because each route row receives `collectStop`. */
export const useQuickCollect = (
  onError: (error: unknown) => void,
): QuickCollect => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const preference = useDraft<boolean>('isQuickCollectOn');
  const [isPreferred, setIsPreferred] = useState(
    () => preference.read() ?? false,
  );
  const [lastEntryId, setLastEntryId] = useState<string | null>(null);
  const daySessionId = useAppSelector(selectTodaySessionId);
  const isAvailable = useAppSelector(state =>
    selectIsDayEditable(state, daySessionId),
  );
  const receipt = useAppSelector(state =>
    lastEntryId ? selectReceipt(state, lastEntryId) : null,
  );
  const isOn = isAvailable && isPreferred;
  const isUndoable =
    receipt?.entry.daySessionId === daySessionId && !receipt.entry.voidedAt;

  const collectStop = useCallback(
    (customerId: string) => {
      try {
        const entryId = dispatch(collectFullCash(daySessionId, customerId));
        setLastEntryId(previousId => entryId ?? previousId);
      } catch (error) {
        onError(error);
      }
    },
    [daySessionId, dispatch, onError],
  );

  return {
    isAvailable,
    isOn,
    collectStop,
    lastReceipt: isOn && isUndoable ? receipt : null,
    setIsOn(isNowOn) {
      preference.save(isNowOn);
      setIsPreferred(isNowOn);
      setLastEntryId(null);
    },
    undoLast() {
      try {
        if (lastEntryId) {
          const reason = t('presetReason.quickCollect');
          dispatch(voidRecord('entry', lastEntryId, reason));
        }
      } catch (error) {
        onError(error);
      }
    },
  };
};
