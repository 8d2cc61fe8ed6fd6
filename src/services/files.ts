/** A file that can be sent as one part of a multipart request. */
export interface UploadSource {
  appendToForm(form: FormData, fieldName: string): void;
}

/**
 * The app's private, persistent files. Every path is relative, because iOS moves the
 * container on update. Writing a file creates its parent directories.
 */
export interface FileService {
  hasFile(path: string): Promise<boolean>;
  /** Returns an empty list when `directory` does not exist. */
  listFileNames(directory: string): Promise<string[]>;
  readText(path: string): Promise<string>;
  writeText(path: string, content: string): Promise<void>;
  /** Succeeds when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Returns a URI that `Image` can display. */
  getImageUri(path: string): Promise<string>;
  getJpegUploadSource(path: string): Promise<UploadSource>;
}
