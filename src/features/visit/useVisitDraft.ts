import type {RootState} from '../../store/createStore';
import type {Draft} from '../forms/useDraft';
import {useResumableDraft} from '../forms/useResumableDraft';
import {selectEntryGetter} from '../records/moneyRecordSelectors';
import {selectRouteStop} from '../route/stopSelectors';
import {selectBusinessDate} from '../sync/selectors';
import {selectIsDayEditable} from './selectors';
import type {VisitValues} from './visitForm';

type VisitDraft = {
  entryId: string;
  daySessionId: string;
  customerId: string;
  loanAccountId: string;
  values: VisitValues;
  /** The draft expires with this date, so that a morning's first payment is not put in yesterday's session. */
  savedDate: string;
};

function isDraftResumable(state: RootState, draft: VisitDraft): boolean {
  const stop = selectRouteStop(state, draft.daySessionId, draft.customerId);
  return (
    draft.savedDate === selectBusinessDate(state) &&
    selectIsDayEditable(state, draft.daySessionId) &&
    !selectEntryGetter(state)(draft.entryId) &&
    Boolean(stop?.loans.some(({account}) => account.id === draft.loanAccountId))
  );
}

/** The one unsaved visit. `read` ignores a draft that was saved or can no longer be. */
export const useVisitDraft = (): Draft<VisitDraft> =>
  useResumableDraft('visitDraft', isDraftResumable);
