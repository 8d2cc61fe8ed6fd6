import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import uuid from 'react-native-uuid';
import type {FileService} from '../files';

const ROOT_DIRECTORY = `${RNFS.DocumentDirectoryPath}/data`;
/** On the same volume as ROOT_DIRECTORY, so that a move between them is an atomic rename. */
const STAGING_DIRECTORY = `${RNFS.DocumentDirectoryPath}/staging`;

const toAbsolutePath = (path: string): string => `${ROOT_DIRECTORY}/${path}`;

export const toFileUri = (absolutePath: string): string =>
  `file://${encodeURI(absolutePath)}`;

/** Deletes a file, or a directory with its contents. */
export async function deleteIfExists(absolutePath: string): Promise<void> {
  if (await RNFS.exists(absolutePath)) {
    await RNFS.unlink(absolutePath);
  }
}

/** Both paths are absolute. */
async function replaceFile(source: string, destination: string): Promise<void> {
  await RNFS.mkdir(destination.slice(0, destination.lastIndexOf('/')));
  // Android replaces the destination, whereas iOS rejects when it exists.
  if (Platform.OS === 'ios' && (await RNFS.exists(source))) {
    await deleteIfExists(destination);
  }
  await RNFS.moveFile(source, destination);
}

/** Creates the file at `path`, a `FileService` path, only after `writeContent` has completed. */
export async function writeAtomically(
  path: string,
  writeContent: (stagingPath: string) => Promise<void>,
): Promise<void> {
  const stagingPath = `${STAGING_DIRECTORY}/${uuid.v4()}`;
  await RNFS.mkdir(STAGING_DIRECTORY);
  try {
    await writeContent(stagingPath);
    await replaceFile(stagingPath, toAbsolutePath(path));
  } catch (error) {
    await deleteIfExists(stagingPath);
    throw error;
  }
}

export const nativeFiles: FileService = {
  hasFile: path => RNFS.exists(toAbsolutePath(path)),

  async listFileNames(directory) {
    const directoryPath = toAbsolutePath(directory);
    if (!(await RNFS.exists(directoryPath))) {
      return [];
    }
    const entries = await RNFS.readDir(directoryPath);
    return entries.filter(entry => entry.isFile()).map(entry => entry.name);
  },

  readText: path => RNFS.readFile(toAbsolutePath(path), 'utf8'),

  writeText: (path, content) =>
    writeAtomically(path, stagingPath =>
      RNFS.writeFile(stagingPath, content, 'utf8'),
    ),

  deleteFile: path => deleteIfExists(toAbsolutePath(path)),

  getImageUri: async path => toFileUri(toAbsolutePath(path)),

  getJpegUploadSource: async path => ({
    appendToForm: (form, fieldName) =>
      form.append(fieldName, {
        uri: toFileUri(toAbsolutePath(path)),
        name: 'photo.jpg',
        type: 'image/jpeg',
      }),
  }),
};
