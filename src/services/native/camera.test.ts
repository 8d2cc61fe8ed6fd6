import ImageResizer from '@bam.tech/react-native-image-resizer';
import RNFS from 'react-native-fs';
import {launchCamera} from 'react-native-image-picker';
import {nativeCamera} from './camera';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({launchCamera: jest.fn()}));
jest.mock('react-native-fs', () =>
  jest.requireActual('../../../dev/mocks/reactNativeFs'),
);

beforeEach(() => {
  jest.restoreAllMocks();
  RNFS.contentsByPath.clear();
  launchCamera.mockImplementation(async () => {
    RNFS.contentsByPath.set('/cache/original.jpg', 'original');
    return {assets: [{uri: 'file:///cache/original.jpg'}]};
  });
  ImageResizer.createResizedImage.mockImplementation(async () => {
    RNFS.contentsByPath.set('/cache/compressed.jpg', 'compressed');
    return {path: '/cache/compressed.jpg'};
  });
});

test('leaves only the compressed photo, outside the cache directory', async () => {
  expect(await nativeCamera.takePhoto('a.jpg')).toBe('captured');
  expect([...RNFS.contentsByPath]).toEqual([
    ['/documents/data/a.jpg', 'compressed'],
  ]);
});

test('scales down to 1280 px at JPEG quality 70', async () => {
  await nativeCamera.takePhoto('a.jpg');
  expect(ImageResizer.createResizedImage).toHaveBeenLastCalledWith(
    'file:///cache/original.jpg',
    1280,
    1280,
    'JPEG',
    70,
    0,
    null,
    false,
    {mode: 'contain', onlyScaleDown: true},
  );
});

test('reports a cancellation', async () => {
  launchCamera.mockResolvedValue({didCancel: true});
  expect(await nativeCamera.takePhoto('a.jpg')).toBe('cancelled');
});

test('rejects with the error code of the camera', async () => {
  launchCamera.mockResolvedValue({errorCode: 'camera_unavailable'});
  await expect(nativeCamera.takePhoto('a.jpg')).rejects.toThrow(
    'camera_unavailable',
  );
});

test('deletes the temporary files when the photo cannot be stored', async () => {
  jest.spyOn(RNFS, 'moveFile').mockRejectedValue(new Error('ENOSPC'));
  await expect(nativeCamera.takePhoto('a.jpg')).rejects.toThrow('ENOSPC');
  expect(RNFS.contentsByPath.size).toBe(0);
});

test('succeeds when a temporary file cannot be deleted', async () => {
  jest.spyOn(RNFS, 'unlink').mockRejectedValue(new Error('EPERM'));
  expect(await nativeCamera.takePhoto('a.jpg')).toBe('captured');
});
