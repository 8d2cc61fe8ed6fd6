import {createHash} from 'node:crypto';

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export function hashPhoto(jpeg: Buffer): string {
  return createHash('sha256').update(jpeg).digest('hex');
}

/** Files are named by content, so no upload can overwrite a different photo. */
export function getPhotoFileName(sha256: string, size: PhotoSize): string {
  return `${sha256}.${size}.jpg`;
}
