import {useState} from 'react';
import {useServices} from '../../hooks/useServices';
import {createId} from '../../utils/createId';
import {useWorkspace} from '../workspace/useWorkspace';

type CaptureStatus = 'idle' | 'capturing' | 'denied' | 'failed';

type PhotoCapture = {
  status: CaptureStatus;
  takePhoto(): Promise<void>;
  resetStatus(): void;
};

/** Takes a photo into the workspace under a new key. It is uploaded once a saved change names that key. */
export const usePhotoCapture = (
  onCaptured: (photoKey: string) => void,
): PhotoCapture => {
  const {camera, permissions} = useServices();
  const {journal} = useWorkspace();
  const [status, setStatus] = useState<CaptureStatus>('idle');

  async function takePhoto(): Promise<void> {
    setStatus('capturing');
    try {
      if ((await permissions.requestPermission('camera')) !== 'granted') {
        setStatus('denied');
        return;
      }
      const photoKey = createId();
      if (
        (await camera.takePhoto(journal.getPhotoPath(photoKey))) === 'captured'
      ) {
        onCaptured(photoKey);
      }
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return {status, takePhoto, resetStatus: () => setStatus('idle')};
};
