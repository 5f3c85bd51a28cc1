import { completeRecipe } from '../../recipe/index.js';
import { realClock } from '../clock.js';
import { CameraError } from '../errors.js';
import { createLinkShell, unsupported } from '../links/shell.js';
import { plannedRecipes, slotDifferences } from '../plan.js';
import { findBody } from '../profiles/bodies.js';
import { fitRecipe } from '../profiles/fit.js';

const REACH_LIMIT_MS = 20_000;

/**
 * A CameraLink with no bytes behind it, which answers after `delayMs`. As the real ones do, it writes every slot in one
 * upload over Bluetooth, unless asked for `oneAtATime`, and slot by slot over USB.
 * Set `link.faults.silent` to be unreachable, or `link.faults.dropAfterSlots` to drop once after that many uploads or slots.
 */
export function createFakeLink(options = {}) {
  const {
    transport = 'bluetooth',
    model = 'X-T50',
    firmware = '1.32',
    delayMs = 0,
    clock = realClock,
    ...faults
  } = options;
  const isWireless = transport === 'bluetooth';
  const body = findBody(model, firmware);
  const shell = createLinkShell();
  const identity = { id: 'fake', model, firmware, serial: 'FAKE', demo: false };
  const camera = { ...identity, ...(isWireless ? { pairing: { id: 'fake' } } : { mode: 'conversion' }) };
  let slots = Array.from({ length: body.slotCount }, () => fitRecipe(body, completeRecipe({})).recipe);
  let isConnected = false;

  function disconnect() {
    isConnected = false;
    shell.notifyDisconnect();
  }

  async function connect(signal) {
    await clock.sleep(faults.silent ? REACH_LIMIT_MS : delayMs, signal);
    if (faults.silent) throw new CameraError(isWireless ? 'notReachable' : 'usbSilent');
    isConnected = true;
  }

  async function read({ signal, onRead }) {
    await connect(signal);
    const snapshot = { slots, unwritable: {}, file: new TextEncoder().encode(JSON.stringify(slots)) };
    onRead?.(snapshot);
    return snapshot;
  }

  async function write(recipes, turn) {
    const before = await read(turn);
    const changes = Object.entries(recipes).filter(
      ([slot, recipe]) => slotDifferences(slots[slot - 1], recipe).length > 0,
    );
    if (changes.length === 0) return before;
    await turn.beforeWrite?.(before);
    const batches = isWireless && !turn.oneAtATime ? [changes] : changes.map((change) => [change]);
    for (const [index, batch] of batches.entries()) {
      const slot = batch.length === 1 ? Number(batch[0][0]) : undefined;
      turn.onProgress?.({ step: 'writing', slot, fraction: index / batches.length });
      await clock.sleep(delayMs, turn.signal);
      if (faults.dropAfterSlots === 0) {
        faults.dropAfterSlots = null;
        disconnect();
        throw new CameraError(isWireless ? 'linkLost' : 'cableLost');
      }
      if (faults.dropAfterSlots > 0) faults.dropAfterSlots -= 1;
      slots = slots.map((held, at) => Object.fromEntries(batch)[at + 1] ?? held);
    }
    return read(turn);
  }

  const writing = (toRecipes) => (given, callOptions) =>
    shell.run(callOptions, (turn) => write(toRecipes(given), turn));
  const readSlots = (callOptions) => shell.run(callOptions, read);
  const slotsIn = (file) => JSON.parse(new TextDecoder().decode(file)).map((recipe, index) => [index + 1, recipe]);

  const link = shell.createLink({
    transport,
    capabilities: { shutter: true, controls: false, raw: false },
    session: {
      camera: () => camera,
      isConnected: () => isConnected,
      connect,
      close: async () => isConnected && disconnect(),
    },
    methods: {
      faults,
      scan: async () => (faults.silent ? [] : [{ id: camera.id, model, rssi: -50 }]),
      pair: (id, callOptions) => link.connect(callOptions),
      readSlots,
      backup: readSlots,
      writeSlots: writing((recipes) => plannedRecipes({ profile: link.profile, transport, recipes })),
      restoreSlots: writing((saved) =>
        Object.fromEntries(Object.entries(saved).map(([slot, { recipe }]) => [slot, recipe])),
      ),
      restoreFile: writing((file) => Object.fromEntries(slotsIn(file))),
      pressShutter: () => link.connect(),
      releaseShutter: () => link.connect(),
      setOption: async (name, isOn) => Object.assign(camera, { [name]: isOn }),
      setControl: unsupported('This link has no controls.'),
      renderRaw: unsupported('This link develops no RAW files.'),
    },
  });
  return link;
}
