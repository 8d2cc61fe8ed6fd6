import {useMutation} from '@tanstack/react-query';
import type {ApiClient} from '../../api/createApiClient';
import {readResponse} from '../../api/readResponse';
import {showToast} from '../../components/ui';
import {useErrorMessage} from '../../hooks/useErrorMessage';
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

/** Downloads a file from the API and opens the share sheet with it. A failure shows as a toast. */
export const useShareFile = (): FileSharing => {
  const {services, transferApi} = useWorkspace();
  const getErrorMessage = useErrorMessage();
  const {mutate, isPending, variables} = useMutation({
    async mutationFn({fileName, requestFile}: FileRequest) {
      const blob = await readResponse(requestFile(transferApi));
      const dataUrl = await readDataUrl(blob);
      await services.share.shareFile({
        fileName,
        mimeType: blob.type,
        base64: dataUrl.slice(dataUrl.indexOf(',') + 1),
      });
    },
    onError: error => showToast(getErrorMessage(error), 'danger'),
  });
  return {
    shareFile: mutate,
    pendingFileName: isPending ? variables.fileName : null,
  };
};
