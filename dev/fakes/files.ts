import type {FileService} from '../../src/services/files';
import {
  assertDiskSpace,
  listKeySuffixes,
  type BackingMap,
  type FakeDevice,
} from './fakeDevice';

const getFileKey = (path: string) => `file/${path}`;

/** A photo is stored as the text of its `data:` URI. */
export function createFakeFiles(
  backingMap: BackingMap,
  device: FakeDevice,
): FileService {
  const readText = async (path: string) => {
    const content = backingMap.get(getFileKey(path));
    if (content === undefined) {
      throw new Error(`ENOENT: no file at path ${path}.`);
    }
    return content;
  };

  return {
    readText,
    getImageUri: readText,
    hasFile: async path => backingMap.get(getFileKey(path)) !== undefined,
    listFileNames: async directory =>
      listKeySuffixes(
        backingMap,
        getFileKey(directory.replace(/\/?$/, '/')),
      ).filter(name => !name.includes('/')),
    async writeText(path, content) {
      assertDiskSpace(device);
      backingMap.set(getFileKey(path), content);
    },
    async deleteFile(path) {
      backingMap.delete(getFileKey(path));
    },
    async getJpegUploadSource(path) {
      const response = await fetch(await readText(path));
      const file = new File([await response.blob()], 'photo.jpg', {
        type: 'image/jpeg',
      });
      return {appendToForm: (form, fieldName) => form.append(fieldName, file)};
    },
  };
}
