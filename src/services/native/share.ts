import {Linking, Platform} from 'react-native';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import type {ShareService} from '../share';
import {deleteIfExists, toFileUri} from './files';

/** Of the app's private directories, react-native-share's FileProvider exposes only the cache. */
const EXPORT_DIRECTORY = `${RNFS.CachesDirectoryPath}/exports`;
/** Characters that are reserved in a file name or a URI. */
const RESERVED_CHARACTERS = /[\\/:*?"<>|#%]/g;

async function openLink(url: string): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch (error) {
    // iOS also rejects when the user cancels its confirmation dialog, which is not a failure.
    if (!(await Linking.canOpenURL(url))) {
      throw error;
    }
  }
}

export const nativeShare: ShareService = {
  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },

  async shareFile({fileName, mimeType, base64}) {
    // The receiving app reads the file after Share.open resolves, so the next call deletes it.
    await deleteIfExists(EXPORT_DIRECTORY);
    await RNFS.mkdir(EXPORT_DIRECTORY);
    const path = `${EXPORT_DIRECTORY}/${fileName.replace(RESERVED_CHARACTERS, '_')}`;
    await RNFS.writeFile(path, base64, 'base64');
    await Share.open({
      url: toFileUri(path),
      type: mimeType,
      failOnCancel: false,
    });
  },

  openDialer: phone => openLink(`tel:${phone}`),

  composeSms(phone, message) {
    const separator = Platform.OS === 'ios' ? '&' : '?';
    return openLink(
      `sms:${phone}${separator}body=${encodeURIComponent(message)}`,
    );
  },

  composeWhatsApp(phone, message) {
    const digits = phone.replace('+', '');
    return openLink(
      `whatsapp://send?phone=${digits}&text=${encodeURIComponent(message)}`,
    );
  },
};
