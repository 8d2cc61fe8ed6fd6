import type {AdjustmentKind} from '@dinavaravu/domain';
import {useRef} from 'react';
import {getErrorCode} from '../../api/errors';
import {readResponse} from '../../api/readResponse';
import {createId} from '../../utils/createId';
import {useWorkspace} from '../workspace/useWorkspace';

export type Adjustment = {kind: AdjustmentKind; amount: number; reason: string};

/** Returns a function that saves a discount or a write-off. It works online only. */
export const useAdjustment = (
  loanAccountId: string,
): ((adjustment: Adjustment) => Promise<void>) => {
  const {api, requestSync} = useWorkspace();
  // The id lasts until the server is known to have it, so a retry after a lost response saves once.
  const pendingId = useRef<string | null>(null);

  return async adjustment => {
    pendingId.current ??= createId();
    try {
      await readResponse(
        api.PUT('/adjustments/{id}', {
          params: {path: {id: pendingId.current}},
          body: {...adjustment, loanAccountId},
        }),
      );
    } catch (error) {
      if (getErrorCode(error) === 'immutable_conflict') {
        pendingId.current = null;
      }
      requestSync();
      throw error;
    }
    pendingId.current = null;
    await requestSync();
  };
};
