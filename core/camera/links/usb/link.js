import { findBody, slotSupport } from '../../profiles/profile.js';
import { createLock } from '../../../lock.js';
import { follow, realClock } from '../../clock.js';
import { CameraError, asCameraError } from '../../errors.js';
import { createTransferLog } from '../../log.js';
import { slotProblem } from '../../plan.js';
import { createAttachment } from './attachment.js';
import { readControls, setControl, takePicture } from './controls.js';
import { createLookChange, readLook } from '../../routes/properties/look.js';
import { modeSteps } from './modes.js';
import { download, listRaws, readThumbnail } from './objects.js';
import { createRenderer, fitLook } from './renderer.js';
import { createSettingsRoute } from './settings.js';
import { createPropertyRoute, lackedFields } from '../../routes/properties/route.js';

const transport = 'usb';

/** Why this camera's exposure and shutter can never be reached over USB, or null. */
export const tetherProblem = ({ model }) =>
  findBody(model)?.tether === 'unavailable'
    ? `The ${model} has no tether mode, so USB cannot reach its exposure or shutter.`
    : null;

/** A CameraLink over a USB port; see docs/usb.md. */
export function createUsbLink({ port, clock = realClock, log = createTransferLog(clock) }) {
  const listeners = new Set();
  const attachment = createAttachment({
    port,
    clock,
    log,
    onDisconnect: () => listeners.forEach((listener) => listener()),
  });
  const routes = { properties: createPropertyRoute({ attachment, clock }), file: createSettingsRoute(attachment) };
  const renderRaw = createRenderer({ attachment, clock });
  const inTurn = createLock();
  let closing = new AbortController();

  /** Connects in its turn, checks that the camera is in `mode` unless that is null, and runs `work(session, options)`. */
  function run(mode, options, work) {
    const controller = follow(options?.signal);
    const { signal: closed } = closing;
    const abort = () => controller.abort();
    closed.addEventListener('abort', abort);
    return inTurn(async () => {
      try {
        const session = await attachment.connect(controller.signal);
        const reason = mode === 'tether' && tetherProblem(attachment.camera());
        if (reason) throw new CameraError('unsupported', { reason });
        if (mode && attachment.camera().mode !== mode)
          throw new CameraError('wrongUsbMode', { steps: modeSteps(mode) });
        return await work(session, { ...options, signal: controller.signal });
      } catch (error) {
        throw asCameraError(error);
      } finally {
        closed.removeEventListener('abort', abort);
        abort();
      }
    });
  }

  const withSlots = (options, work) =>
    run('conversion', options, (session, turn) => {
      const { status, message } = slotSupport(attachment.camera(), transport);
      if (status === 'unavailable') throw new CameraError('unsupported', { reason: message });
      return work(routes[findBody(attachment.camera().model)?.usb.route ?? 'properties'], turn);
    });

  const connect = (options) => run(null, options, attachment.camera);
  const readSlots = (options) => withSlots(options, (route, turn) => route.readSlots(turn));
  const writeSlots = (recipes, options) => withSlots(options, (route, turn) => route.writeSlots(recipes, turn));

  async function readSlot(slot, options) {
    const { slots } = await readSlots(options);
    const reason = slotProblem(slot, slots.length);
    if (reason) throw new CameraError('blocked', { reason });
    return slots[slot - 1];
  }

  async function setLook(session, recipe) {
    const camera = attachment.camera();
    const { absent } = await readLook(session, 'live');
    if (absent.includes('baseSim')) {
      throw new CameraError('unsupported', {
        reason: `This ${camera.model} does not offer its live look over USB. Send the recipe to a slot.`,
      });
    }
    const fit = fitLook(camera, recipe, lackedFields(camera.model, absent));
    const change = createLookChange('live', fit.recipe);
    const { refusals } = await change.apply(session);
    if (refusals.length === 0) return fit;
    await change.takeBack(session);
    throw new CameraError('fieldRefused', { reasons: refusals });
  }

  return {
    transport,
    capabilities: { shutter: true, controls: true, raw: true },
    get camera() {
      return attachment.isConnected() ? attachment.camera() : null;
    },
    async scan(options) {
      if (!(await port.isAttached())) return [];
      const { id, model } = await connect(options);
      return [{ id, model, rssi: null }];
    },
    pair: (id, options) => connect(options),
    connect,
    readSlot,
    readSlots,
    writeSlot: (slot, recipe, options) => writeSlots({ [slot]: recipe }, options),
    writeSlots,
    backup: (options) => run('conversion', options, (session, turn) => routes.file.backup(turn)),
    restoreSlots: (saved, options) => withSlots(options, (route, turn) => route.restoreSlots(saved, turn)),
    restoreFile: (file, options) => run('conversion', options, (session, turn) => routes.file.restoreFile(file, turn)),
    setLook: (recipe) => run('conversion', {}, (session) => setLook(session, recipe)),
    // One whole exposure: over USB nothing stays pressed.
    pressShutter: () => run('tether', {}, (session) => takePicture(session, clock)),
    releaseShutter: async () => {},
    readControls: () => run('tether', {}, readControls),
    setControl: (name, value) => run('tether', {}, (session) => setControl(session, name, value)),
    listRaws: (options) => run('card', options, listRaws),
    readThumbnail: (raw, options) => run('card', options, (session) => readThumbnail(session, raw.handle)),
    copyRaw: (raw, options) => run('card', options, (session, turn) => download(session, raw, turn)),
    renderRaw: (file, recipe, options) =>
      run('conversion', options, (session, turn) => renderRaw(session, file, recipe, turn)),
    onDisconnect(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async close() {
      closing.abort();
      closing = new AbortController();
      await inTurn(attachment.close);
    },
  };
}
