// A camera in memory. Its Bluetooth and USB sides both work on this one body.
import { base64 } from '@scure/base';
import { findBody } from '../profiles/bodies.js';
import { compress, expand } from '../routes/settings-file/compression.js';
import { createMemory } from './memory.js';
import { createAccessPoint } from './wifi/access-point.js';
import { borrowedShape, hasInventedShape, shapeOf } from './tables.js';

const SAVE_FORMAT = 1;

/** The bodies that the demo offers: one for each layout, and two whose files are invented and unknown to the app. */
export const DEMO_BODIES = [
  { model: 'X-T50', firmware: '1.32', pairing: 'secure' },
  { model: 'X100VI', firmware: '1.10', pairing: 'legacy' },
  { model: 'X-T5', firmware: '4.31', pairing: 'secure' },
  { model: 'X-T3', firmware: '5.11', pairing: 'legacy' },
  { model: 'X-S20', firmware: '3.30', pairing: 'secure', isInvented: true },
  { model: 'X-H2', firmware: '5.30', pairing: 'secure', isInvented: true },
];

const SWITCHES = {
  power: 'on',
  connectWhileOff: false,
  locationSync: false,
  busy: false,
  silent: false,
  dropNextUpload: false,
  dropAfterSlots: null,
};

const FIRST_SLOTS = [
  { name: 'Everyday', baseSim: 'provia', dynamicRange: 'DR200' },
  { name: 'Landscape', baseSim: 'velvia', wbMode: 'daylight', color: 1 },
  { name: 'Portrait', baseSim: 'proNegStd', highlight: -1, sharpness: -1 },
  { name: 'Street Mono', baseSim: 'acrosR', grainStrength: 'weak', shadow: 2 },
];

/** A demo body saved with the borrowed records keeps them, so that its slots and backups still fit it. */
function shapeFor(model, saved) {
  const slotCount = findBody(model)?.slotCount ?? 7;
  const borrowed = borrowedShape(slotCount);
  return hasInventedShape(model) && saved?.model === model && saved.size === borrowed.size
    ? borrowed
    : shapeOf(model, slotCount);
}

/** `saved` is what `save()` returned. One that is damaged, or of another model, gives a new camera. */
export function createVirtualBody({ saved, model = saved?.model ?? 'X-T50', shape, ...overrides } = {}) {
  const { firmware = '1.00', pairing = 'secure' } = {
    ...DEMO_BODIES.find((body) => body.model === model),
    ...overrides,
  };
  const serial = `DEMO-${model}`;
  const memory = createMemory({ model, shape: shape ?? shapeFor(model, saved), identity: serial });
  const { slotCount } = memory;
  const listeners = new Set();

  function fileOf(save) {
    try {
      const file = save.format === SAVE_FORMAT && expand(base64.decode(save.file), save.size);
      return memory.accepts(file) ? file : null;
    } catch {
      return null;
    }
  }

  function firstFile() {
    const file = memory.blankFile();
    FIRST_SLOTS.forEach((recipe, index) => memory.writeSlot(file, index + 1, recipe));
    return file;
  }

  const kept = fileOf(saved);
  let file = kept ?? firstFile();
  const changed = () => listeners.forEach((listener) => listener());

  const body = {
    model,
    firmware,
    pairing,
    serial,
    slotCount,
    switches: { ...SWITCHES, ...(kept && saved.switches) },
    shotCount: 0,
    setSwitches(changes) {
      body.switches = { ...body.switches, ...changes };
      changed();
    },
    shoot() {
      body.shotCount += 1;
      changed();
    },
    getFile() {
      memory.drift(file);
      return file.slice();
    },
    /** Returns false, and changes nothing, unless the model, size and checksum are right. */
    setFile(next) {
      if (!memory.accepts(next)) return false;
      file = Uint8Array.from(next);
      changed();
      return true;
    },
    /** Changes bytes as the camera's own menus would, keeping the checksum right. */
    editFile(edit) {
      edit(file);
      memory.seal(file);
      changed();
    },
    getSlot: (slot) => memory.readSlot(file, slot),
    getSlots: () => Array.from({ length: slotCount }, (_, index) => body.getSlot(index + 1)),
    setSlot: (slot, changes) => body.editFile((bytes) => memory.writeSlot(bytes, slot, changes)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Becomes the body that gave this `save()`. */
    load(save) {
      file = fileOf(save) ?? file;
      body.setSwitches(save.switches);
    },
    save: () => ({
      format: SAVE_FORMAT,
      model,
      size: file.length,
      file: base64.encode(compress(file)),
      switches: body.switches,
    }),
  };
  body.accessPoint = createAccessPoint(body);
  return body;
}
