// Bluetooth's part of the handover to Wi-Fi: it starts the camera's own network and says how to join it.
import { utf8 } from '@scure/base';
import { u16 } from '../../bytes.js';
import { CameraError } from '../../errors.js';
import { BUSY_REASONS } from './transfer.js';

const STATE = { down: 0, up: 1, starting: 2 };
const LAUNCH_REMOTE = u16(4);
const BRIEFLY_BUSY = 2;
const POLL_MS = 200;
// A real body takes 5 to 7 s.
const START_MS = 20_000;
// A camera that has not even begun by then has refused.
const BEGIN_MS = 8000;

const readState = async (channel) => (await channel.read('WIFI_STATE'))[0];
const readBusyReason = async (channel) => (await channel.readIfPresent('BUSY_REASON'))?.[0];

// The owner can rename the camera, and a network's name is UTF-8.
const textOf = (bytes) => utf8.encode(bytes.subarray(0, bytes.includes(0) ? bytes.indexOf(0) : bytes.length));

async function awaitNetwork({ clock }, channel, signal) {
  const startedAt = clock.now();
  let reason = await readBusyReason(channel);
  for (;;) {
    await clock.sleep(POLL_MS, signal);
    const wasBusy = reason === BRIEFLY_BUSY;
    reason = await readBusyReason(channel);
    // Read last, since a launch on top of one that has begun would stop it.
    const state = await readState(channel);
    if (state === STATE.up) return;
    const waitedMs = clock.now() - startedAt;
    if (waitedMs > START_MS || (state === STATE.down && waitedMs > BEGIN_MS)) {
      const kind = BUSY_REASONS[reason] ?? 'busy';
      throw new CameraError(kind === 'busy' ? 'wifiNotStarted' : kind);
    }
    if (state === STATE.down && wasBusy) await channel.write('WIFI_LAUNCH', LAUNCH_REMOTE);
  }
}

/** Resolves to `{ ssid, password }`, where the password is empty for an open network. Never store or log it. */
export async function startNetwork(context, channel, signal) {
  if (!['WIFI_STATE', 'WIFI_LAUNCH', 'CAMERA_NAME'].every(channel.has)) throw new CameraError('wifiUnsupported');
  const state = await readState(channel);
  // Without this the network starts, but ignores the phone.
  if (channel.has('WIFI_ACCESS')) await channel.write('WIFI_ACCESS', Uint8Array.of(1));
  // Launching a network that is up turns it off.
  if (state === STATE.down) await channel.write('WIFI_LAUNCH', LAUNCH_REMOTE);
  if (state !== STATE.up) await awaitNetwork(context, channel, signal);
  return {
    ssid: textOf(await channel.read('CAMERA_NAME')),
    password: channel.has('WIFI_PASSWORD') ? textOf(await channel.read('WIFI_PASSWORD')) : '',
  };
}

/** Turns off a network that nobody joined, which would keep the camera busy for some 45 s. */
export async function stopNetwork({ clock }, channel) {
  const deadline = clock.now() + BEGIN_MS;
  let state = await readState(channel);
  // Only one that is up is known to stop.
  while (state === STATE.starting && clock.now() < deadline) {
    await clock.sleep(POLL_MS);
    state = await readState(channel);
  }
  if (state === STATE.up) await channel.write('WIFI_LAUNCH', LAUNCH_REMOTE);
}
