import {saveChange} from '../../../features/outbox/thunks';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {useAppDispatch} from '../../../store/hooks';
import type {Change} from '../../../store/outboxItem';
import {showToast} from '../../ui';

type SaveChange = (
  change: Change,
  successMessage: string,
  photoKey?: string | null,
) => boolean;

/** Returns a function that queues a change, shows the outcome in a toast and returns whether it was stored. */
export const useSaveChange = (): SaveChange => {
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  return (change, successMessage, photoKey) => {
    try {
      dispatch(saveChange(change, photoKey));
    } catch (error) {
      showToast(getErrorMessage(error), 'danger');
      return false;
    }
    showToast(successMessage);
    return true;
  };
};
