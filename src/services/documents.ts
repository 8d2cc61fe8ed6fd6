import type {UploadSource} from './files';

export interface PickedDocument extends UploadSource {
  fileName: string;
  /** Null when the document provider does not report a size. */
  sizeBytes: number | null;
}

export interface DocumentService {
  /** Resolves to null when the user cancels. */
  pickSpreadsheet(): Promise<PickedDocument | null>;
}
