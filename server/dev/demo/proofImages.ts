import {formatPaise} from '@dinavaravu/domain';
import sharp from 'sharp';

type Payment = {amount: number; recordedAt: string};

const PETROL_PAISE_PER_LITRE = 10_140;

const timeFormat = new Intl.DateTimeFormat('en-IN', {
  dateStyle: 'medium',
  timeStyle: 'short',
  timeZone: 'Asia/Kolkata',
});

function renderJpeg(elements: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="360" height="520"
    font-family="sans-serif" font-size="16" text-anchor="middle">${elements}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({quality: 70}).toBuffer();
}

export function renderUpiScreenshot(
  {amount, recordedAt}: Payment,
  upiRef: string,
): Promise<Buffer> {
  return renderJpeg(`
    <rect width="360" height="520" fill="white"/>
    <rect width="360" height="200" fill="seagreen"/>
    <circle cx="180" cy="84" r="40" fill="white"/>
    <path d="M161 85l13 13 26-28" fill="none" stroke="seagreen" stroke-width="8"/>
    <text x="180" y="164" font-size="20" fill="white">Payment successful</text>
    <text x="180" y="272" font-size="40" font-weight="bold">${formatPaise(amount)}</text>
    <text x="180" y="310">Paid to Sri Lakshmi Finance</text>
    <text x="180" y="338" fill="dimgray">${timeFormat.format(new Date(recordedAt))}</text>
    <rect x="30" y="384" width="300" height="92" rx="14" fill="whitesmoke"/>
    <text x="180" y="420" fill="dimgray">UPI transaction ID (UTR)</text>
    <text x="180" y="452" font-size="22">${upiRef}</text>`);
}

export function renderFuelBill(
  {amount, recordedAt}: Payment,
  billNumber: number,
): Promise<Buffer> {
  return renderJpeg(`
    <rect width="360" height="520" fill="dimgray"/>
    <g transform="rotate(-2 180 260)" font-family="monospace">
      <rect x="36" y="36" width="288" height="448" fill="floralwhite"/>
      <text x="180" y="92" font-size="24" font-weight="bold">VAIGAI FUELS</text>
      <text x="180" y="120">Bypass Road, Madurai</text>
      <path d="M56 146h248M56 334h248" stroke="black" stroke-dasharray="6"/>
      <text x="180" y="186">Bill no. ${billNumber}</text>
      <text x="180" y="216">${timeFormat.format(new Date(recordedAt))}</text>
      <text x="180" y="272">Petrol ${(amount / PETROL_PAISE_PER_LITRE).toFixed(2)} L</text>
      <text x="180" y="302">Rate ${formatPaise(PETROL_PAISE_PER_LITRE)}</text>
      <text x="180" y="384" font-size="24" font-weight="bold">TOTAL ${formatPaise(amount)}</text>
      <text x="180" y="446">Thank you. Visit again.</text>
    </g>`);
}
