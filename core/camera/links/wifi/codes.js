// The parts of Fujifilm's Wi-Fi remote mode that the app uses. docs/wifi.md names the sources.
import { OPERATION as STANDARD } from '../../ptp/codes.js';

export const CAMERA_ADDRESS = '192.168.0.1';
export const TCP_PORT = { commands: 55740, events: 55741, liveView: 55742 };

/** Every operation that may be sent. 9040 to 9042 may carry firmware, and must never be added. */
export const OPERATION = {
  openSession: STANDARD.openSession,
  closeSession: STANDARD.closeSession,
  initiateCapture: STANDARD.initiateCapture,
  getProperty: STANDARD.getProperty,
  setProperty: STANDARD.setProperty,
  endRemote: 0x1018,
  startRemote: 0x101c,
  getPreview: 0x9022,
  listProperties: 0x902b,
  stepAperture: 0x902d,
  stepCompensation: 0x902e,
};

export const PROPERTY = {
  aperture: 0x5007,
  compensation: 0x5010,
  iso: 0xd02a,
  status: 0xd212,
  statusText: 0xd22f,
  access: 0xdf00,
  mode: 0xdf01,
  olderVersion: 0xdf24,
  xappVersion: 0xdf2a,
};

export const REMOTE_ACCESS = 6;
/** The only values of `PROPERTY.mode` that may be written. Mode 19 may start a firmware transfer. */
export const MODE = { older: 5, xapp: 22 };
export const WRITABLE = [PROPERTY.iso, PROPERTY.access, PROPERTY.mode, PROPERTY.olderVersion, PROPERTY.xappVersion];

export const EVENT = { previewReady: 0xc001 };
