import type {CameraService} from '../../src/services/camera';
import type {FileService} from '../../src/services/files';
import {colors, fonts, tones} from '../../src/theme';
import {formatDateTime} from '../../src/utils/formatDate';
import type {FakeDevice} from './fakeDevice';

const PHOTO_WIDTH = 720;
const PHOTO_HEIGHT = 1280;

/** Returns a JPEG `data:` URI. Its random transaction id makes every photo different. */
function drawPaymentScreen(): string {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: PHOTO_WIDTH,
    height: PHOTO_HEIGHT,
  });
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('The canvas has no 2d context.');
  }
  const drawBox = (
    color: string,
    y: number,
    width: number,
    height: number,
    radius = 0,
  ) => {
    context.fillStyle = color;
    context.beginPath();
    context.roundRect((PHOTO_WIDTH - width) / 2, y, width, height, radius);
    context.fill();
  };
  const drawText = (
    text: string,
    y: number,
    fontSize: number,
    color: string,
  ) => {
    context.fillStyle = color;
    context.font = `${fontSize}px ${fonts.latin.medium}, sans-serif`;
    context.textAlign = 'center';
    context.fillText(text, PHOTO_WIDTH / 2, y);
  };

  drawBox(colors.background, 0, PHOTO_WIDTH, PHOTO_HEIGHT);
  drawBox(tones.success.text, 0, PHOTO_WIDTH, 800);
  drawBox(colors.surface, 330, 180, 180, 90);
  Object.assign(context, {
    strokeStyle: tones.success.text,
    lineWidth: 18,
    lineCap: 'round',
    lineJoin: 'round',
  });
  context.stroke(new Path2D('M318 422l30 30 56-62'));
  drawText('Payment successful', 600, 48, colors.textInverse);
  drawText(formatDateTime(Date.now(), 'en'), 656, 30, colors.textInverse);
  drawBox(colors.surface, 720, 620, 360, 32);
  drawText('UPI transaction ID', 810, 28, colors.textSecondary);
  drawText(
    String(7e11 + Math.floor(Math.random() * 1e11)),
    866,
    44,
    colors.text,
  );
  drawText('Debited from', 960, 28, colors.textSecondary);
  drawText('Savings account •••• 4821', 1012, 36, colors.text);
  return canvas.toDataURL('image/jpeg', 0.7);
}

export function createFakeCamera(
  device: FakeDevice,
  files: FileService,
): CameraService {
  return {
    async takePhoto(destinationPath) {
      const {cameraOutcome, permissionStatuses} = device;
      if (
        cameraOutcome === 'failed' ||
        permissionStatuses.camera !== 'granted'
      ) {
        throw new Error(
          `The camera did not open: cameraOutcome is ${cameraOutcome}, permission is ${permissionStatuses.camera}.`,
        );
      }
      if (cameraOutcome === 'unresponsive') {
        return new Promise<never>(() => {});
      }
      if (cameraOutcome === 'captured') {
        await files.writeText(destinationPath, drawPaymentScreen());
      }
      return cameraOutcome;
    },
  };
}
