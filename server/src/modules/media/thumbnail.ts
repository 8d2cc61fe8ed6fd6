import sharp from 'sharp';
import {ApiError} from '../../errors';

const MAX_PIXEL_COUNT = 4096 * 4096;
const THUMBNAIL_SIZE_PIXELS = 240;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

/** Decoding is also the only way to detect a truncated JPEG. */
export async function createThumbnail(jpeg: Buffer): Promise<Buffer> {
  if (!JPEG_SIGNATURE.equals(jpeg.subarray(0, JPEG_SIGNATURE.length))) {
    throw new ApiError('invalid_image', 'file is not a JPEG.');
  }
  try {
    return await sharp(jpeg, {
      limitInputPixels: MAX_PIXEL_COUNT,
      failOn: 'truncated',
      autoOrient: true,
    })
      .resize(THUMBNAIL_SIZE_PIXELS, THUMBNAIL_SIZE_PIXELS, {fit: 'inside'})
      .jpeg({quality: 70})
      .toBuffer();
  } catch {
    throw new ApiError(
      'invalid_image',
      `file is corrupt or exceeds ${MAX_PIXEL_COUNT} pixels.`,
    );
  }
}
