import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {ApiClient} from '../../api/createApiClient';
import {useWorkspace} from '../workspace/useWorkspace';

/** Sends a command that needs the server's answer, then syncs, so that the cache shows its effect. */
export const useOnlineCommand = <Result, Input = void>(
  sendCommand: (api: ApiClient, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> => {
  const {api, requestSync} = useWorkspace();
  return useMutation({
    mutationFn: input => sendCommand(api, input),
    onSuccess: () => requestSync(),
    // The failure may be the lost response of a success. The error does not wait for this sync.
    onError() {
      requestSync();
    },
  });
};
