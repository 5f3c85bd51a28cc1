// The virtual camera's USB socket.
import { joinBytes, u16, u32 } from '../../bytes.js';
import { realClock } from '../../clock.js';
import { CameraError } from '../../errors.js';
import { createBulkConnection } from '../../ptp/bulk.js';
import { encode } from '../../ptp/wire.js';
import { ALREADY_OPEN, BUSY, GENERAL_ERROR, NO_PROPERTY, ok } from './answers.js';
import { createCardMode } from './card-mode.js';
import { createConversionMode } from './conversion-mode.js';
import { createVirtualPipe } from './pipe.js';
import { createTetherMode } from './tether-mode.js';

const MODES = { conversion: createConversionMode, card: createCardMode, tether: createTetherMode };
const DEMO_TIMING = { readMs: 0, writeMs: 12, renderMs: 350, uploadMsPerMb: 150 };
const never = () => new Promise(() => {});

// It lists nothing, as an X-T30 II does.
function deviceInfo({ model, firmware, serial }) {
  const lists = Array.from({ length: 5 }, () => u32(0));
  const names = ['FUJIFILM', model, firmware, serial].map((text) => encode('string', text));
  return ok(joinBytes([u16(100), u32(6), u16(100), encode('string', ''), u16(0), ...lists, ...names]));
}

/** The mode that the cable reaches, or null. Power 'off' means out of Bluetooth's reach, where a cable still works. */
const modeOf = ({ cable, power, usbMode = 'conversion' }) => (cable && power !== 'standby' ? usbMode : null);

/**
 * A USB port with `body` on it while its `cable` switch is on; docs/usb.md lists the switches.
 * `openPipe()` lends the bare endpoints, and `state` is what the camera forgets when it is unplugged.
 */
export function createVirtualUsb(body, { clock = realClock, timing = DEMO_TIMING, rawSize } = {}) {
  const listeners = new Set();
  let mode = null;
  let side = null;
  let session = null;
  let pipe = null;

  const drop = () => pipe.close().then(never);

  function plug(next) {
    pipe?.close();
    [mode, session, port.state] = [next, null, {}];
    side = next && MODES[next]({ body, state: port.state, drop, clock, timing, rawSize });
    listeners.forEach((listener) => listener());
  }

  function openSession({ id }) {
    if (session) return ALREADY_OPEN;
    session = id === 0 ? {} : null;
    return session ? ok() : GENERAL_ERROR;
  }

  const common = {
    0x1001: () => deviceInfo(body),
    0x1003: () => ((session = null), ok()),
    0x1015: ({ params: [code] }) => side.properties[code]?.get?.() ?? NO_PROPERTY,
    0x1016: ({ params: [code], data }) => side.properties[code]?.set?.(data) ?? NO_PROPERTY,
  };

  async function answer(request) {
    const asked = side;
    await clock.sleep(request.code === 0x1016 ? timing.writeMs : timing.readMs);
    if (body.switches.silent || side !== asked) return never();
    if (body.switches.busy) return BUSY;
    if (request.code === 0x1002) return openSession(request);
    const operation = session && (common[request.code] ?? side.operations[request.code]);
    return operation ? operation(request, session) : GENERAL_ERROR;
  }

  const port = {
    demo: true,
    state: {},
    isAttached: async () => mode !== null,
    requestAccess: async () => {},
    watch(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openPipe() {
      if (!mode) throw new CameraError('noCable');
      pipe?.close();
      pipe = createVirtualPipe(answer);
      return pipe;
    },
    open: async () => createBulkConnection(port.openPipe()),
  };

  function followBody() {
    port.state.selected = null;
    const next = modeOf(body.switches);
    if (next === mode) return;
    // Changing the mode means unplugging first.
    if (mode) plug(null);
    if (next) plug(next);
  }
  body.subscribe(followBody);
  followBody();
  return port;
}
