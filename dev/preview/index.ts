import {AppRegistry} from 'react-native';
import {App} from '../../App';
import {createFakeDevice} from '../fakes/fakeDevice';
import {createPreviewServices} from './createPreviewServices';

async function startPreview(): Promise<void> {
  const rootTag = document.getElementById('root');
  const apiBaseUrl =
    window.fakeDevice?.apiBaseUrl ??
    `http://localhost:${rootTag?.dataset.apiPort}`;
  window.fakeDevice = createFakeDevice(window.fakeDevice);
  const services = await createPreviewServices(window.fakeDevice, apiBaseUrl);
  // A phone has its fonts before the first frame, and keeps them when it goes offline.
  await Promise.all(Array.from(document.fonts, font => font.load()));

  AppRegistry.registerComponent('Preview', () => App);
  AppRegistry.runApplication('Preview', {rootTag, initialProps: {services}});
}

startPreview();
