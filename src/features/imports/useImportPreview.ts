import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {createUploadOptions} from '../../api/createUploadOptions';
import {AppError} from '../../api/errors';
import {readResponse} from '../../api/readResponse';
import type {Schemas} from '../../api/types';
import {
  type SpreadsheetUpload,
  useSpreadsheetUpload,
} from '../files/useSpreadsheetUpload';
import {selectPendingItems} from '../outbox/selectors';
import {useWorkspace} from '../workspace/useWorkspace';

export type ImportPreview = Schemas['ImportPreview'];

/** `uploadId` is the id of a file's first preview. Each rematch replaces the preview under that key. */
const getPreviewKey = (uploadId: string) => ['importPreview', uploadId];

export const useImportUpload = (
  onPreview: (uploadId: string) => void,
): SpreadsheetUpload => {
  const {transferApi, requestSync, store} = useWorkspace();
  const queryClient = useQueryClient();
  return useSpreadsheetUpload(
    async file => {
      // A loan that is still in the outbox would not be recognized, and would be imported again.
      await requestSync();
      const pendingItems = selectPendingItems(store.getState());
      if (pendingItems.some(item => item.entityType === 'loanAccount')) {
        throw new AppError(
          'network_error',
          'The outbox has a pending loanAccount.',
        );
      }
      return readResponse(
        transferApi.POST('/imports', createUploadOptions(file, {})),
      );
    },
    preview => {
      queryClient.setQueryData(getPreviewKey(preview.id), preview);
      onPreview(preview.id);
    },
  );
};

export const useImportPreview = (uploadId: string): ImportPreview => {
  const {data} = useQuery<ImportPreview>({
    queryKey: getPreviewKey(uploadId),
    queryFn: skipToken,
  });
  if (!data) {
    throw new Error(`No preview is cached for uploadId ${uploadId}.`);
  }
  return data;
};

export const useColumnRematch = (
  uploadId: string,
): UseMutationResult<ImportPreview, Error, Schemas['ImportMapping']> => {
  const {transferApi} = useWorkspace();
  const queryClient = useQueryClient();
  const {id} = useImportPreview(uploadId);
  return useMutation({
    mutationFn: body =>
      readResponse(
        transferApi.POST('/imports/{id}/columns', {params: {path: {id}}, body}),
      ),
    onSuccess: preview =>
      queryClient.setQueryData(getPreviewKey(uploadId), preview),
  });
};
