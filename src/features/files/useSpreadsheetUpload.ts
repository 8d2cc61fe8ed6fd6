import {LIMITS} from '@dinavaravu/domain';
import {useMutation} from '@tanstack/react-query';
import {AppError} from '../../api/errors';
import {useServices} from '../../hooks/useServices';
import type {PickedDocument} from '../../services/documents';

export type SpreadsheetUpload = {
  /** The name of the last picked file. */
  fileName: string | undefined;
  isUploading: boolean;
  error: unknown;
  pickFile(): void;
  /** Sends the last picked file again. */
  retryUpload(): void;
};

/** Picks an .xlsx or CSV file and passes it to `sendFile`. A file that is too large is refused before it is sent. */
export const useSpreadsheetUpload = <Result>(
  sendFile: (file: PickedDocument) => Promise<Result>,
  onSuccess: (result: Result) => void,
): SpreadsheetUpload => {
  const {documents} = useServices();
  const upload = useMutation({
    async mutationFn(file: PickedDocument) {
      if ((file.sizeBytes ?? 0) > LIMITS.spreadsheetBytes) {
        throw new AppError(
          'spreadsheet_too_large',
          `sizeBytes ${file.sizeBytes} exceeds ${LIMITS.spreadsheetBytes}.`,
        );
      }
      return sendFile(file);
    },
  });
  // Passed to `mutate`, so that `onSuccess` does not navigate after the user has left the screen.
  const startUpload = (file?: PickedDocument | null) =>
    file && upload.mutate(file, {onSuccess});
  const picker = useMutation({
    mutationFn: () => documents.pickSpreadsheet(),
    onSuccess: startUpload,
  });
  return {
    fileName: upload.variables?.fileName,
    isUploading: upload.isPending,
    error: picker.error ?? upload.error,
    pickFile: () => picker.mutate(),
    retryUpload: () => startUpload(upload.variables),
  };
};
