import { completeRecipe } from '../../recipe/index.js';
import { fitRecipe } from '../profiles/fit.js';
import { resolveProfile } from '../profiles/profile.js';
import { realClock } from '../clock.js';
import { CameraError } from '../errors.js';
import { plannedRecipes, slotDifferences } from '../plan.js';

/**
 * A CameraLink with no bytes behind it, which writes slot by slot and answers after `delayMs`.
 * Set `link.faults.silent` to be unreachable, or `link.faults.dropAfterSlots` to drop once after that many writes.
 */
export function createFakeLink({ model = 'X-T50', firmware = '1.32', delayMs = 0, clock = realClock, ...faults } = {}) {
  const profile = resolveProfile({ model, firmware });
  const { body } = profile;
  const camera = { id: 'fake', model, firmware, serial: 'FAKE', demo: true, pairing: { id: 'fake' } };
  const listeners = new Set();
  let slots = Array.from({ length: body.slotCount }, () => fitRecipe(body, completeRecipe({})).recipe);

  function disconnect() {
    link.camera = null;
    listeners.forEach((listener) => listener());
  }

  async function connect({ signal } = {}) {
    await clock.sleep(faults.silent ? 20_000 : delayMs, signal);
    if (faults.silent) throw new CameraError('notReachable');
    return (link.camera = camera);
  }

  async function readSlots(options = {}) {
    await connect(options);
    const snapshot = { slots, unwritable: {}, file: new TextEncoder().encode(JSON.stringify(slots)) };
    options.onRead?.(snapshot);
    return snapshot;
  }

  async function put(recipes, options = {}) {
    const before = await readSlots(options);
    const changes = Object.entries(recipes).filter(
      ([slot, recipe]) => slotDifferences(slots[slot - 1], recipe).length > 0,
    );
    if (changes.length > 0) await options.beforeWrite?.(before);
    for (const [index, [slot, recipe]] of changes.entries()) {
      options.onProgress?.({ step: 'writing', slot: Number(slot), fraction: index / changes.length });
      await clock.sleep(delayMs, options.signal);
      if (faults.dropAfterSlots === index) {
        faults.dropAfterSlots = null;
        disconnect();
        throw new CameraError('linkLost');
      }
      slots = slots.map((held, at) => (at === slot - 1 ? recipe : held));
    }
    return readSlots(options);
  }

  const writeSlots = async (recipes, options) => put(plannedRecipes({ profile, transport: 'usb', recipes }), options);
  const bySlot = (entries) => Object.fromEntries(entries);
  const unsupported = async () => Promise.reject(new CameraError('unsupported', { reason: 'Connect USB-C.' }));

  const link = {
    faults,
    profile,
    transport: 'bluetooth',
    capabilities: { shutter: true, controls: false, raw: false },
    camera: null,
    scan: async () => (faults.silent ? [] : [{ id: camera.id, model, rssi: -50 }]),
    pair: (id, options) => connect(options),
    connect,
    readSlots,
    readSlot: async (slot) => (await readSlots()).slots[slot - 1],
    writeSlots,
    writeSlot: (slot, recipe, options) => writeSlots({ [slot]: recipe }, options),
    backup: readSlots,
    restoreSlots: (saved, options) =>
      put(bySlot(Object.entries(saved).map(([slot, { recipe }]) => [slot, recipe])), options),
    restoreFile: (file, options) =>
      put(bySlot(JSON.parse(new TextDecoder().decode(file)).map((recipe, index) => [index + 1, recipe])), options),
    pressShutter: connect,
    releaseShutter: connect,
    setOption: async (name, on) => Object.assign(camera, { [name]: on }),
    setControl: unsupported,
    renderRaw: unsupported,
    onDisconnect(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: async () => disconnect(),
  };
  return link;
}
