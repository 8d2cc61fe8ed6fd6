import type {ShareService} from '../../src/services/share';
import type {FakeDevice, SharedItem} from './fakeDevice';

/** Appends each item to `device.sharedItems`, then passes it to `onShare`. */
export function createFakeShare(
  device: FakeDevice,
  onShare?: (item: SharedItem) => void,
): ShareService {
  const recordItem = async (item: SharedItem) => {
    if (item.kind === 'whatsApp' && !device.hasWhatsApp) {
      throw new Error('No installed app handles the whatsapp: scheme.');
    }
    device.sharedItems.push(item);
    onShare?.(item);
  };
  return {
    shareText: message => recordItem({kind: 'text', message}),
    shareFile: file => recordItem({kind: 'file', ...file}),
    openDialer: phone => recordItem({kind: 'dialer', phone}),
    composeSms: (phone, message) => recordItem({kind: 'sms', phone, message}),
    composeWhatsApp: (phone, message) =>
      recordItem({kind: 'whatsApp', phone, message}),
  };
}
