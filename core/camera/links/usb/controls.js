// Exposure and the shutter, which the camera offers only in its tether mode.
import { formatSigned } from '../../../recipe/model.js';
import { CameraError } from '../../errors.js';
import { OPERATION, RESPONSE } from '../../ptp/codes.js';
import { decodeDescriptor } from '../../ptp/datasets.js';

// The numbers of Fujifilm's published camera control API, which fit the values that real bodies list.
const DRIVE_MODES = {
  2: 'Continuous high',
  3: 'Continuous low',
  4: 'Single',
  5: 'Multiple exposure',
  6: 'Advanced filter',
  7: 'Panorama',
  8: 'Movie',
  9: 'HDR',
  10: 'Exposure bracket',
  11: 'ISO bracket',
  12: 'Film simulation bracket',
  13: 'White balance bracket',
  14: 'Dynamic range bracket',
  15: 'Focus bracket',
  16: 'Pixel shift',
  17: 'Continuous high, cropped',
  0xffff: 'None',
};

/** Values are the camera's own numbers; `format` words one. */
export const CONTROLS = [
  { name: 'iso', label: 'ISO', code: 0x500f, format: (iso) => (iso < 0 ? `Auto ${-iso}` : String(iso)) },
  {
    name: 'aperture',
    label: 'Aperture',
    code: 0x5007,
    format: (hundredths) => (hundredths ? `f/${hundredths / 100}` : '–'),
  },
  {
    name: 'compensation',
    label: 'Exposure compensation',
    code: 0x5010,
    format: (thousandths) => `${formatSigned(Math.round(thousandths / 100) / 10)} EV`,
  },
  { name: 'drive', label: 'Drive mode', code: 0xd201, format: (mode) => DRIVE_MODES[mode] ?? `Mode ${mode}` },
];

export const CAPTURE = { priority: 0xd207, action: 0xd208, focus: 0xd209 };
const PRIORITY = { camera: 1, host: 2 };
const ACTION = { focus: 0x0200, shoot: 0x0304 };
const FOCUS = { searching: 1, failed: 3 };
const FOCUS_POLL_MS = 50;
const FOCUS_LIMIT_MS = 5000;

async function describe(session, { code }) {
  const answer = await session.ask(OPERATION.describeProperty, { params: [code] });
  return answer.code === RESPONSE.ok ? decodeDescriptor(answer.data) : { value: null, values: [] };
}

/** `{ [name]: { value, values } }`, where `values` is what the camera offers now, and may be empty. */
export async function readControls(session) {
  const controls = {};
  for (const control of CONTROLS) {
    const { value, values, writable } = await describe(session, control);
    controls[control.name] = { value, values: writable ? values : [] };
  }
  return controls;
}

export async function setControl(session, name, value) {
  const control = CONTROLS.find((candidate) => candidate.name === name);
  if (!control) throw new RangeError(`There is no control called ${name}.`);
  const refusal = new CameraError('controlRefused', { setting: `${control.label} ${control.format(value)}` });
  const { type, values, value: held } = await describe(session, control);
  if (held === value) return;
  if (!values.includes(value)) throw refusal;
  await session.offer(control.code, type, value);
  if ((await session.get(control.code, type)) !== value) throw refusal;
}

export async function takePicture(session, clock) {
  async function act(action) {
    await session.set(CAPTURE.action, 'u16', action);
    await session.run(OPERATION.initiateCapture, { params: [0, 0] });
  }
  async function focusAndShoot() {
    await session.set(CAPTURE.priority, 'u16', PRIORITY.host);
    await act(ACTION.focus);
    const deadline = clock.now() + FOCUS_LIMIT_MS;
    for (;;) {
      const focus = await session.get(CAPTURE.focus, 'u16');
      if (focus === FOCUS.failed || clock.now() > deadline) throw new CameraError('noFocus');
      if (focus !== FOCUS.searching) return act(ACTION.shoot);
      await clock.sleep(FOCUS_POLL_MS);
    }
  }
  try {
    await focusAndShoot();
  } finally {
    // Hands the buttons back to the photographer. A link that is lost by now is reported by the next operation.
    await session.offer(CAPTURE.priority, 'u16', PRIORITY.camera).catch(() => {});
  }
}
