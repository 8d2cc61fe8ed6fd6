import {useMutation} from '@tanstack/react-query';
import type {ApiClient} from '../../api/createApiClient';
import {readResponse} from '../../api/readResponse';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useServices} from '../../hooks/useServices';
import {readDataUrl} from '../../utils/readDataUrl';
import {useWorkspace} from '../workspace/useWorkspace';

export type FileRequest = {
  fileName: string;
  /** An `ApiClient` call with `parseAs: 'blob'`. */
  requestFile(api: ApiClient): Parameters<typeof readResponse<Blob>>[0];
};

type FileSharing = {
  shareFile(request: FileRequest): void;
  /** The `fileName` of the download in progress, or null. */
  pendingFileName: string | null;
};

/** Downloads a file from the API and opens the share sheet with it. `onError` receives a translated message. */
export const useShareFile = (
  onError: (message: string) => void,
): FileSharing => {
  const {transferApi} = useWorkspace();
  const {share} = useServices();
  const getErrorMessage = useErrorMessage();
  const {mutate, isPending, variables} = useMutation({
    async mutationFn({fileName, requestFile}: FileRequest) {
      const request = requestFile(transferApi);
      const dataUrl = await readDataUrl(await readResponse(request));
      const {headers} = (await request).response;
      await share.shareFile({
        fileName,
        // On Android a downloaded Blob has no type, and no app accepts a share without one.
        mimeType: headers.get('Content-Type') ?? 'application/octet-stream',
        base64: dataUrl.slice(dataUrl.indexOf(',') + 1),
      });
    },
    onError: error => onError(getErrorMessage(error)),
  });
  return {
    shareFile: mutate,
    pendingFileName: isPending ? variables.fileName : null,
  };
};
