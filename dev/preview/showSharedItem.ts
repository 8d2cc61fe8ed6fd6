import type {SharedItem} from '../fakes/fakeDevice';

const TITLES = {
  text: 'Share sheet',
  file: 'Share sheet',
  dialer: 'Phone call',
  sms: 'SMS',
  whatsApp: 'WhatsApp',
};

/** Shows, beside the phone frame, what a phone would hand to another app. */
export function showSharedItem(item: SharedItem): void {
  const heading = document.createElement('strong');
  heading.textContent =
    'phone' in item
      ? `${TITLES[item.kind]} to ${item.phone}`
      : TITLES[item.kind];
  const content = document.createElement('a');
  if (item.kind === 'file') {
    content.href = `data:${item.mimeType};base64,${item.base64}`;
    content.download = item.fileName;
    content.textContent = item.fileName;
  } else if (item.kind !== 'dialer') {
    content.textContent = item.message;
  }
  const panel = document.getElementById('shared-item');
  if (panel?.checkVisibility()) {
    panel.replaceChildren(heading, content);
  }
}
