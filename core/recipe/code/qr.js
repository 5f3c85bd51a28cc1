import jsQR from 'jsqr';
import { findShareCode } from './index.js';

/** The code in a card's QR, from RGBA pixels, or null. */
export function findShareCodeInPixels({ data, width, height }) {
  const qr = jsQR(data, width, height, { inversionAttempts: 'dontInvert' });
  return qr && findShareCode(qr.data);
}
