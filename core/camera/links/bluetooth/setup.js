// What every connection needs before the camera will transfer, and what it says about itself.
import { findBody } from '../../profiles/bodies.js';
import { readText } from '../../bytes.js';
import { CameraError } from '../../errors.js';
import { modelFromName } from './adverts.js';

// In the order that the camera expects. It ignores transfers until LOCATION_REQUEST has a subscriber.
const WATCHED = ['WIFI_STATE', 'PHOTO_QUEUE_STATE', 'TIME_REQUEST', 'LOCATION_REQUEST', 'CAMERA_NAME', 'LOG_SETTING'];
const TRANSFER_NOTICES = ['FILE_PROGRESS', 'BACKUP_STATE', 'RESTORE_STATE'];
const READY_LIMIT_MS = 15_000;
const READY_POLL_MS = 250;
const MODEL_CODES = { FF230003: 'X100VI', FF240001: 'X-T50', FF220001: 'X-T5' };

export const OPTIONS = { connectWhileOff: 'CONNECT_WHILE_OFF', locationSync: 'LOCATION_SYNC' };
export const isYes = (bytes) => bytes?.[0] === 1 && bytes[1] === 0;
// Older firmware asks for the time with 02 00.
const asksForTime = (bytes) => isYes(bytes) || (bytes?.[0] === 2 && bytes[1] === 0);

/** 'on', 'standby' (switched off or asleep), or null when the body does not say or has not finished setting up. */
export async function readPower(channel) {
  const [switchedOn, awake] = (await channel.readIfPresent('POWER_STATE')) ?? [];
  if (!switchedOn && !awake) return null;
  return switchedOn === 1 && awake === 2 ? 'on' : 'standby';
}

// No one sign comes on every connection, so any of the three will do.
async function awaitReady({ clock }, channel, signs, signal) {
  const deadline = clock.now() + READY_LIMIT_MS;
  let sign = await signs.take(0, signal);
  while (!sign && clock.now() < deadline) {
    if ((await readPower(channel)) || asksForTime(await channel.readIfPresent('TIME_REQUEST'))) return;
    sign = await signs.take(READY_POLL_MS, signal);
  }
  // A body with no POWER_STATE may have no sign left to give, and asking it for a download does no harm.
  if (!sign && channel.has('POWER_STATE')) throw new CameraError('silent');
}

export async function setUp(context, channel, { bonded, signal, onLocationRequest }) {
  const signs = channel.createInbox();
  const listeners = {
    TIME_REQUEST: (value) => asksForTime(value) && signs.put(value),
    LOCATION_REQUEST(value) {
      if (!isYes(value)) return;
      signs.clear();
      signs.put(value);
      onLocationRequest();
    },
  };
  for (const name of WATCHED) await channel.subscribeIfPresent(name, listeners[name] ?? (() => {}));
  if (!channel.has('FILE_DATA')) return;

  // On a bonded link these can outlive a failed connection, and then every request is answered with busy.
  for (const name of bonded ? TRANSFER_NOTICES : []) {
    const stop = await channel.subscribeIfPresent(name, () => {});
    if (stop) await channel.optional(stop());
  }
  await awaitReady(context, channel, signs, signal);
}

/** `{ model, firmware, serial, power, connectWhileOff, locationSync }`, with null for whatever the body keeps back. */
export async function identify(channel, earlierModel) {
  async function text(name) {
    const bytes = await channel.readIfPresent(name);
    return (bytes && readText(bytes).trim()) || null;
  }
  async function flag(name) {
    const bytes = await channel.readIfPresent(name);
    return bytes && isYes(bytes);
  }

  // iOS hides the plain name, only three model codes are known, and the owner can change CAMERA_NAME.
  const names = [modelFromName(await text('DEVICE_NAME'))];
  if (!findBody(names[0])) names.push(MODEL_CODES[await text('MODEL_CODE')], earlierModel);
  if (!names.some((name) => findBody(name))) names.push(modelFromName(await text('CAMERA_NAME')));

  return {
    model: names.find((name) => findBody(name)) ?? names.find(Boolean) ?? null,
    firmware: (await text('FIRMWARE'))?.replace(/^0+(?=\d)/, '') ?? null,
    serial: await text('BODY_SERIAL'),
    power: await readPower(channel),
    connectWhileOff: await flag(OPTIONS.connectWhileOff),
    locationSync: await flag(OPTIONS.locationSync),
  };
}
