import type {StaffContext} from '../../src/context';
import {storePhoto} from '../../src/modules/media/service';
import type {Demo} from './types';

/** Returns the key at once and stores the photo after its record, as a phone does. */
export function queuePhoto(
  demo: Demo,
  context: StaffContext,
  rendering: Promise<Buffer>,
): {proofKey: string; upload: Promise<Buffer>} {
  const proofKey = demo.random.createUuid();
  const upload = rendering.then(async jpeg => {
    await storePhoto(context, proofKey, jpeg);
    return jpeg;
  });
  demo.uploads.push(upload);
  return {proofKey, upload};
}
