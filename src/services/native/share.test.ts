import {Linking, Platform} from 'react-native';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import {nativeShare} from './share';

jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-fs', () =>
  jest.requireActual('../../../dev/mocks/reactNativeFs'),
);

const PHONE = '+919840012345';
const shareCsv = fileName =>
  nativeShare.shareFile({fileName, mimeType: 'text/csv', base64: 'YQ=='});

afterEach(() => {
  jest.clearAllMocks();
  RNFS.contentsByPath.clear();
});

test('shareText disables the rejection of a dismissed share sheet', async () => {
  await nativeShare.shareText('Receipt');
  expect(Share.open).toHaveBeenCalledWith({
    message: 'Receipt',
    failOnCancel: false,
  });
});

test('shareFile builds a valid URI from a name with reserved characters', async () => {
  await shareCsv('Mani S/O Raja #2.csv');
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/exports/Mani%20S_O%20Raja%20_2.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('shareFile retains only the latest export', async () => {
  await shareCsv('first.csv');
  await shareCsv('second.csv');
  expect([...RNFS.contentsByPath.keys()]).toEqual([
    '/cache/exports/second.csv',
  ]);
});

test.each([
  ['android', 'sms:+919840012345?body=A%20%26%20B'],
  ['ios', 'sms:+919840012345&body=A%20%26%20B'],
])('composeSms uses the %s URL format', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await nativeShare.composeSms(PHONE, 'A & B');
  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test('composeWhatsApp omits the plus sign', async () => {
  await nativeShare.composeWhatsApp(PHONE, 'A & B');
  expect(Linking.openURL).toHaveBeenCalledWith(
    'whatsapp://send?phone=919840012345&text=A%20%26%20B',
  );
});

test('rejects when no app handles the link', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  Linking.canOpenURL.mockResolvedValueOnce(false);
  await expect(nativeShare.composeWhatsApp(PHONE, '')).rejects.toThrow(
    'Unable to open URL',
  );
});

test('resolves when the user cancels the call confirmation', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  Linking.canOpenURL.mockResolvedValueOnce(true);
  await expect(nativeShare.openDialer(PHONE)).resolves.toBeUndefined();
});
