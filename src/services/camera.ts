export interface CameraService {
  /**
   * Opens the camera and stores a compressed JPEG at `destinationPath`, a `FileService` path.
   * The caller obtains the camera permission first. Rejects when the camera or the disk fails.
   */
  takePhoto(destinationPath: string): Promise<'captured' | 'cancelled'>;
}
