// Asking the camera for its remote mode, in the style of XApp or of the app before it.
import { CameraError } from '../../errors.js';
import { RESPONSE } from '../../ptp/codes.js';
import { decode, encode } from '../../ptp/wire.js';
import { MODE, OPERATION, PROPERTY, REMOTE_ACCESS } from './codes.js';
import { CONFIRM_MS } from './connection.js';

const VERSION_SIZE = 4;
const XAPP = { name: 'xapp', mode: MODE.xapp, version: PROPERTY.xappVersion, claimsAccess: true };
const OLDER = { name: 'older', mode: MODE.older, version: PROPERTY.olderVersion, claimsAccess: false };

/** Null where the camera lacks the property, which some say with an empty answer. */
async function readVersion(ask, property) {
  const { code, data } = await ask(OPERATION.getProperty, { params: [property] });
  return code === RESPONSE.ok && data.length >= VERSION_SIZE ? decode('u32', data) : null;
}

async function tryStyle(ask, style) {
  // Newer bodies answer these only once the owner has pressed OK.
  const write = async (property, type, value) =>
    (await ask(OPERATION.setProperty, { params: [property], send: encode(type, value), limitMs: CONFIRM_MS })).code ===
    RESPONSE.ok;

  // A refusal of this one does no harm.
  if (style.claimsAccess) await write(PROPERTY.access, 'u16', REMOTE_ACCESS);
  if (!(await write(PROPERTY.mode, 'u16', style.mode))) return false;
  const version = await readVersion(ask, style.version);
  return version !== null && write(style.version, 'u32', version);
}

/** Resolves to the name of the style that the camera took. */
export async function enterRemoteMode(ask) {
  const knowsXApp = (await readVersion(ask, PROPERTY.xappVersion)) !== null;
  for (const style of knowsXApp ? [XAPP, OLDER] : [OLDER, XAPP]) if (await tryStyle(ask, style)) return style.name;
  throw new CameraError('wifiUnsupported');
}
