// Exposure and the shutter in remote mode. Values are the numbers of USB: ISO 800, aperture 280, compensation -667.
import { CameraError } from '../../errors.js';
import { encode } from '../../ptp/wire.js';
import { CONTROLS } from '../usb/controls.js';
import { EVENT, OPERATION, PROPERTY } from './codes.js';

const NO_DRIVE_REASON = 'Drive mode cannot be set over Wi-Fi. It needs the USB tether.';

const ISO_UNKNOWN = 0xffffffff;
const ISO_AUTO_BIT = 0x80000000;
// Bit 30 marks an extended value.
const ISO_NUMBER_BITS = 0x3fffffff;
const APERTURE_UNKNOWN = [0, 0xffff];
const STEP = { down: 0, up: 1 };
// More than a lens or the compensation scale has third stops.
const MAX_STEPS = 40;
const SETTLE_MS = 1500;
const SETTLE_POLL_MS = 60;
// A 30 s exposure, and as long again for its noise reduction.
const SHOT_MS = 65_000;
const SHOT_POLL_MS = 100;
// After a stop, the frame in hand still gets this long to be counted.
const STOPPED_SHOT_MS = 3000;

/** Auto ISO is negative, as on USB. Here its number is the ceiling. */
function decodeIso(code) {
  if (code >>> 0 === ISO_UNKNOWN) return null;
  return (code & ISO_NUMBER_BITS) * (code & ISO_AUTO_BIT ? -1 : 1) || null;
}

// The status widens 16-bit properties to 32 bits, and compensation loses its sign there.
const decodeAperture = (code) => (APERTURE_UNKNOWN.includes(code & 0xffff) ? null : code & 0xffff);
const decodeCompensation = (code) => (code << 16) >> 16;

const WIFI_CONTROLS = {
  iso: { property: PROPERTY.iso, decode: decodeIso },
  aperture: { property: PROPERTY.aperture, decode: decodeAperture, stepOperation: OPERATION.stepAperture },
  compensation: {
    property: PROPERTY.compensation,
    decode: decodeCompensation,
    stepOperation: OPERATION.stepCompensation,
  },
};

/** A control's value in the camera's `status`, or null. */
export function readingOf(status, name) {
  const { property, decode } = WIFI_CONTROLS[name];
  return status.has(property) ? decode(status.get(property)) : null;
}

function listedValues(remote, name) {
  const { property, decode, stepOperation } = WIFI_CONTROLS[name];
  const descriptor = remote.descriptorOf(property);
  if (!descriptor || !(descriptor.writable || stepOperation)) return [];
  return [...new Set(descriptor.values.map(decode))].filter((value) => value !== null);
}

/**
 * `{ [name]: { value, values } }`. A control that the camera does not report has a null value and offers nothing. One that
 * it reports but does not list has `canStep`, for `stepControl`.
 */
export async function readControls(remote) {
  const status = await remote.poll();
  function describe(name) {
    const value = readingOf(status, name);
    if (value === null) return { value, values: [] };
    const values = listedValues(remote, name);
    return values.length === 0 && WIFI_CONTROLS[name].stepOperation
      ? { value, values, canStep: true }
      : { value, values };
  }
  const controls = Object.fromEntries(Object.keys(WIFI_CONTROLS).map((name) => [name, describe(name)]));
  return { ...controls, drive: { value: null, values: [], reason: NO_DRIVE_REASON } };
}

/** The reading once `isSettled(reading)`, or as it stands when the camera has had time enough. */
async function awaitReading({ remote, clock, signal }, name, isSettled) {
  const deadline = clock.now() + SETTLE_MS;
  for (;;) {
    const reading = readingOf(await remote.poll(), name);
    if (isSettled(reading) || clock.now() >= deadline) return reading;
    await clock.sleep(SETTLE_POLL_MS, signal);
  }
}

async function stepOnce(turn, name, from, direction) {
  await turn.clock.sleep(0, turn.signal);
  if (!(await turn.remote.request(WIFI_CONTROLS[name].stepOperation, { params: [direction] }))) return from;
  return awaitReading(turn, name, (reading) => reading !== from);
}

/** Steps until the reading matches, passes the target or stops moving, and resolves to that reading. */
async function stepTo(turn, name, from, target) {
  let direction = target > from ? STEP.up : STEP.down;
  let reading = from;
  for (let steps = 0; steps < MAX_STEPS; steps += 1) {
    const next = await stepOnce(turn, name, reading, direction);
    if (next === null || next === reading || Math.sign(target - next) !== Math.sign(target - from)) return next;
    if (Math.abs(target - next) > Math.abs(target - reading)) {
      // Which way is up rests on one source, so a first step that goes wrong turns the rest round.
      if (steps > 0) return next;
      direction = direction === STEP.up ? STEP.down : STEP.up;
    }
    reading = next;
  }
  return reading;
}

async function writeIso(turn, from, target) {
  const { type, values } = turn.remote.descriptorOf(PROPERTY.iso);
  const code = values.find((listed) => decodeIso(listed) === target);
  const request = { params: [PROPERTY.iso], send: encode(type, code) };
  if (!(await turn.remote.request(OPERATION.setProperty, request))) return from;
  return awaitReading(turn, 'iso', (reading) => reading === target);
}

/** The control's wording and present state. Rejects for one that cannot be changed now. */
async function findControl(remote, name) {
  const control = CONTROLS.find((candidate) => candidate.name === name);
  if (!control) throw new RangeError(`There is no control called ${name}.`);
  if (!WIFI_CONTROLS[name]) throw new CameraError('unsupported', { reason: NO_DRIVE_REASON });
  const state = (await readControls(remote))[name];
  if (state.value !== null) return { ...control, ...state };
  const reason = `${control.label} is not offered over Wi-Fi now. Check the camera’s dials and exposure mode.`;
  throw new CameraError('unsupported', { reason });
}

/** `turn` is `{ remote, clock, signal }`. Resolves only once the camera reports `target`. */
export async function setControl(turn, name, target) {
  const { label, format, value, values, canStep } = await findControl(turn.remote, name);
  if (value === target) return;
  const setting = `${label} ${format(target)}`;
  if (canStep ? !Number.isInteger(target) : !values.includes(target))
    throw new CameraError('unsupported', { reason: `The camera does not offer ${setting}.` });

  const reading = await (name === 'iso' ? writeIso(turn, value, target) : stepTo(turn, name, value, target));
  if (reading === target) return;
  if (reading === value || reading === null) throw new CameraError('controlRefused', { setting });
  throw new CameraError('controlStopped', { setting, reached: format(reading) });
}

/** One step up (1) or down (-1), for a control whose values the camera does not list. */
export async function stepControl(turn, name, sign) {
  const { label, value, canStep } = await findControl(turn.remote, name);
  if (!canStep) throw new RangeError(`${label} is set by value.`);
  const reading = await stepOnce(turn, name, value, sign > 0 ? STEP.up : STEP.down);
  if (reading === value) throw new CameraError('controlAtEnd', { label });
}

async function awaitPreview({ remote, clock, signal }) {
  let deadline = clock.now() + SHOT_MS;
  while (!remote.takeEvent(EVENT.previewReady)) {
    if (!remote.isOpen()) throw new CameraError('wifiLost');
    if (signal.aborted) deadline = Math.min(deadline, clock.now() + STOPPED_SHOT_MS);
    if (!remote.hasEvents() || clock.now() > deadline)
      throw new CameraError(signal.aborted ? 'cancelled' : 'wifiNoShot');
    await clock.sleep(SHOT_POLL_MS);
  }
}

/** Resolves once the camera has confirmed the frame. It takes no further one until each preview has been fetched. */
export async function takePicture(turn) {
  const { remote } = turn;
  if (!remote.hasEvents()) throw new CameraError('wifiNoEvents');
  if (remote.takeEvent(EVENT.previewReady)) await remote.request(OPERATION.getPreview);
  try {
    await remote.run(OPERATION.initiateCapture, { params: [0, 0] });
    await awaitPreview(turn);
    await remote.request(OPERATION.getPreview);
  } finally {
    remote.noteShot();
  }
}
