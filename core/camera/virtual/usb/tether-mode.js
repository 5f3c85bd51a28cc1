// USB TETHER SHOOTING: exposure and the shutter.
import { joinBytes, readU16, u16 } from '../../bytes.js';
import { DATA_TYPES } from '../../ptp/datasets.js';
import { decode, encode } from '../../ptp/wire.js';
import { DENIED, NO_PROPERTY, REFUSED, ok } from './answers.js';

const THIRDS = Array.from({ length: 19 }, (_, index) => Math.round(((index - 9) * 1000) / 3));
const CONTROLS = {
  0x500f: {
    type: 'i32',
    first: 400,
    values: [-1, -2, -3, 125, 160, 200, 250, 320, 400, 500, 640, 800, 1600, 3200, 6400, 12800],
  },
  0x5007: { type: 'u16', first: 560, values: [200, 280, 400, 560, 800, 1100, 1600] },
  0x5010: { type: 'i16', first: 0, values: THIRDS },
  0xd201: { type: 'u16', first: 4, values: Array.from({ length: 16 }, (_, index) => index + 2) },
};

export function createTetherMode({ body, state }) {
  const held = Object.fromEntries(Object.entries(CONTROLS).map(([code, { first }]) => [code, first]));
  let action = null;
  let focusReads = 0;

  const control = (code, { type, values }) => ({
    get: () => ok(encode(type, held[code])),
    set(data) {
      if (!values.includes(decode(type, data))) return REFUSED;
      // A dial that is not at A wins, and the camera does not say so.
      if (!body.switches.dialsSet) held[code] = decode(type, data);
      return ok();
    },
  });

  function describe({ params: [code] }) {
    if (!CONTROLS[code]) return NO_PROPERTY;
    const { type, first, values } = CONTROLS[code];
    const typed = (list) => list.map((value) => encode(type, value));
    const head = [u16(code), u16(DATA_TYPES.indexOf(type) + 1), Uint8Array.of(1), ...typed([first, held[code]])];
    return ok(joinBytes([...head, Uint8Array.of(2), u16(values.length), ...typed(values)]));
  }

  function capture() {
    if (!state.hostHasPriority) return DENIED;
    if (action === 0x0304 && focusReads > 1) body.shoot();
    focusReads = 0;
    return ok();
  }

  const focusState = () => ((focusReads += 1) === 1 ? 1 : body.switches.noFocus ? 3 : 2);
  const setter = (store) => ({ set: (data) => (store(readU16(data)), ok()) });
  return {
    properties: {
      ...Object.fromEntries(Object.entries(CONTROLS).map(([code, meaning]) => [code, control(code, meaning)])),
      0xd16e: { get: () => ok(u16(5)) },
      0xd207: setter((value) => (state.hostHasPriority = value === 2)),
      0xd208: setter((value) => (action = value)),
      0xd209: { get: () => ok(u16(focusState())) },
    },
    operations: { 0x1014: describe, 0x100e: capture },
  };
}
