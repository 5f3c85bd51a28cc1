// Registering with a body, and introducing the phone again on each later connection.
import { hex } from '@scure/base';
import { paddedText } from '../../bytes.js';
import { CameraError } from '../../errors.js';

// The camera knows a phone by the name that it registered under, so a saved pairing keeps its own.
export const CLIENT_NAME = 'Film Recipe';
const CONFIRM_LIMIT_MS = 60_000;
const READ_PAUSE_MS = 2000;
const BONDED_READS = 3;
const BONDED_READ_LIMIT_MS = 10_000;

// This read starts the bond, and fails until the user has confirmed the six digits.
async function awaitConfirmation({ clock }, channel, signal) {
  const deadline = clock.now() + CONFIRM_LIMIT_MS;
  while (channel.isOpen() && clock.now() < deadline) {
    const offered = await channel.read('CLIENT_ID', deadline - clock.now()).catch(() => null);
    if (offered?.length === 4) return offered;
    if (channel.isOpen()) await clock.sleep(READ_PAUSE_MS, signal);
  }
  throw new CameraError('pairingUnconfirmed');
}

// On a bonded link the same read starts encryption, which only fails or times out if the camera has lost the bond.
async function awaitEncryption({ clock }, channel, signal) {
  for (let tries = 1; ; tries += 1) {
    try {
      return await channel.read('CLIENT_ID', BONDED_READ_LIMIT_MS);
    } catch (error) {
      if (error.kind === 'linkLost') throw error;
      if (error.kind === 'silent' || tries === BONDED_READS) throw new CameraError('bondLost');
      await clock.sleep(READ_PAUSE_MS, signal);
    }
  }
}

async function secureKey(context, channel, { saved, signal, onProgress }) {
  if (saved) {
    await awaitEncryption(context, channel, signal);
    // The camera may offer another number. Echoing that one drops the link.
    return saved.key;
  }
  onProgress?.({ step: 'confirming', fraction: 0 });
  const offered = await awaitConfirmation(context, channel, signal);
  return hex.encode(Uint8Array.of(...offered.subarray(0, 3), 0x20));
}

function legacyKey({ port }, { saved, advert }) {
  // Some bodies advertise only the other token, and sources disagree on which of the two is for the older app.
  const key = saved?.key ?? advert?.token ?? advert?.otherToken;
  if (!key) throw new CameraError(port.chooser ? 'tokenHidden' : 'notInPairingMode');
  return key;
}

/** The pairing to introduce the phone with: the `saved` one, or a new one from the body and its `advert`. */
export async function settlePairing(context, channel, options) {
  const { saved, advert } = options;
  // Secure firmware still has TOKEN, so only CLIENT_ID tells the two apart.
  const secure = channel.has('CLIENT_ID');
  if (!secure && !channel.has('TOKEN')) throw new CameraError('notACamera');
  if (saved && saved.secure !== secure) throw new CameraError('pairAgain');
  const key = secure ? await secureKey(context, channel, options) : legacyKey(context, options);
  return saved ?? { format: 1, secure, key, mark: secure ? (advert?.mark ?? null) : key, name: CLIENT_NAME };
}

export async function introduce(channel, { secure, key, name }) {
  await channel.write(secure ? 'CLIENT_ID' : 'TOKEN', hex.decode(key));
  await channel.write('CLIENT_NAME', paddedText(name, name.length + 1));
}
