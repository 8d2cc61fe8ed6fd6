import ImageResizer from '@bam.tech/react-native-image-resizer';
import RNFS from 'react-native-fs';
import {launchCamera} from 'react-native-image-picker';
import type {CameraService} from '../camera';
import {deleteIfExists, writeAtomically} from './files';

const MAX_SIDE_PIXELS = 1280;
const JPEG_QUALITY_PERCENT = 70;

/** Returns the URI of a temporary file, or null when the user cancels. */
async function captureOriginal(): Promise<string | null> {
  // launchCamera reports a failure in its response and does not reject.
  const response = await launchCamera({
    mediaType: 'photo',
    cameraType: 'back',
    saveToPhotos: false,
  });
  if (response.didCancel) {
    return null;
  }
  const uri = response.assets?.[0]?.uri;
  if (!uri) {
    throw new Error(
      `launchCamera returned no photo: errorCode=${response.errorCode}, errorMessage=${response.errorMessage}`,
    );
  }
  return uri;
}

/** Returns the path of a JPEG in the cache directory. */
async function compressPhoto(uri: string): Promise<string> {
  const rotationDegrees = 0;
  const outputDirectory = null;
  const isExifPreserved = false;
  const {path} = await ImageResizer.createResizedImage(
    uri,
    MAX_SIDE_PIXELS,
    MAX_SIDE_PIXELS,
    'JPEG',
    JPEG_QUALITY_PERCENT,
    rotationDegrees,
    outputDirectory,
    isExifPreserved,
    {mode: 'contain', onlyScaleDown: true},
  );
  return path;
}

export const nativeCamera: CameraService = {
  async takePhoto(destinationPath) {
    const originalUri = await captureOriginal();
    if (originalUri === null) {
      return 'cancelled';
    }
    const temporaryFiles = [originalUri];
    try {
      const compressedPath = await compressPhoto(originalUri);
      temporaryFiles.push(compressedPath);
      await writeAtomically(destinationPath, stagingPath =>
        RNFS.moveFile(compressedPath, stagingPath),
      );
      return 'captured';
    } finally {
      // A failed deletion must not fail the capture: the OS eventually clears these directories.
      await Promise.allSettled(temporaryFiles.map(deleteIfExists));
    }
  },
};
