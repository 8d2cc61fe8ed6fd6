import {randomUUID} from 'node:crypto';
import sharp from 'sharp';

/** Images of different `width` have different content. */
export function createJpeg(width = 640, height = 480) {
  return sharp({create: {width, height, channels: 3, background: 'orange'}})
    .jpeg()
    .toBuffer();
}

export function uploadPhoto(client, content, key = randomUUID()) {
  return client
    .post('/media')
    .field('key', key)
    .attach('file', content, 'proof.jpg');
}

/** Uploads a photo and returns its key. */
export async function addPhoto(client, key = randomUUID()) {
  await uploadPhoto(client, await createJpeg(), key).expect(200);
  return key;
}
