import RNFS from 'react-native-fs';
import {nativeFiles} from './files';

jest.mock('react-native-fs', () =>
  jest.requireActual('../../../dev/mocks/reactNativeFs'),
);

afterEach(() => {
  jest.restoreAllMocks();
  RNFS.contentsByPath.clear();
});

const simulateFullDisk = () =>
  jest.spyOn(RNFS, 'writeFile').mockImplementation(async (path, content) => {
    RNFS.contentsByPath.set(path, content.slice(0, 1));
    throw new Error('ENOSPC');
  });

test('writeText replaces an existing file', async () => {
  await nativeFiles.writeText('pending/1', 'old');
  await nativeFiles.writeText('pending/1', 'new');
  expect(await nativeFiles.readText('pending/1')).toBe('new');
});

test('a failed writeText preserves the previous content', async () => {
  await nativeFiles.writeText('pending/1', 'old');
  simulateFullDisk();
  await expect(nativeFiles.writeText('pending/1', 'new')).rejects.toThrow(
    'ENOSPC',
  );
  expect(await nativeFiles.readText('pending/1')).toBe('old');
});

test('a failed writeText leaves no partial file', async () => {
  simulateFullDisk();
  await expect(nativeFiles.writeText('pending/1', 'new')).rejects.toThrow(
    'ENOSPC',
  );
  expect(RNFS.contentsByPath.size).toBe(0);
});

test('listFileNames returns an empty list for a missing directory', async () => {
  expect(await nativeFiles.listFileNames('pending')).toEqual([]);
});

test('listFileNames omits subdirectories', async () => {
  await nativeFiles.writeText('journal/1', '');
  await nativeFiles.writeText('journal/synced/2', '');
  expect(await nativeFiles.listFileNames('journal')).toEqual(['1']);
});

test('deleteFile succeeds for a missing file', async () => {
  await expect(nativeFiles.deleteFile('missing')).resolves.toBeUndefined();
});

test('an upload part refers to the file by absolute URI', async () => {
  const form = {append: jest.fn()};
  const source = await nativeFiles.getJpegUploadSource('photos/a.jpg');
  source.appendToForm(form, 'file');
  expect(form.append).toHaveBeenCalledWith('file', {
    uri: 'file:///documents/data/photos/a.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});
