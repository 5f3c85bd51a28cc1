// The settings file over the cable. A camera refuses a restore that shares its session with anything else.
import { CameraError } from '../../errors.js';
import { createFileRoute } from '../../routes/settings-file/route.js';
import { download, readObjectInfo } from './objects.js';
import { FORMAT, OPERATION, RESPONSE } from '../../ptp/codes.js';
import { decodeObjectInfo, encodeObjectInfo } from '../../ptp/datasets.js';

const HANDLE = 0;
// Exactly this: the X-T5 refuses the 1,088 bytes that some tools send.
const RESTORE_INFO_SIZE = 1076;

export async function offersSettingsFile(session) {
  const { code, data } = await session.ask(OPERATION.getObjectInfo, { params: [HANDLE] });
  return code === RESPONSE.ok && decodeObjectInfo(data).format === FORMAT.settings;
}

export function createSettingsRoute(attachment, profile) {
  async function fetchFile({ signal, onFraction }) {
    // An X-M5 once needed its battery pulled after this.
    if (attachment.camera().model === 'X-M5' && attachment.sincePluggedIn().slotSelected) {
      throw new CameraError('restartFirst');
    }
    const session = await attachment.renew(signal);
    const { format, size } = await readObjectInfo(session, HANDLE);
    if (format !== FORMAT.settings) throw new CameraError('garbled');
    return download(session, { handle: HANDLE, size }, { onProgress: onFraction });
  }

  async function sendFile(file, { signal, onFraction }) {
    const session = await attachment.renew(signal);
    const info = new Uint8Array(RESTORE_INFO_SIZE);
    info.set(encodeObjectInfo({ format: FORMAT.settings, size: file.length }));
    await session.run(OPERATION.sendObjectInfo, { params: [0, 0], send: info });
    await session.run(OPERATION.sendObject, { send: file, onProgress: onFraction });
  }

  return createFileRoute({
    transport: 'usb',
    camera: attachment.camera,
    profile,
    download: fetchFile,
    upload: sendFile,
  });
}
