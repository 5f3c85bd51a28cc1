import { realClock } from '../../clock.js';
import { CameraError } from '../../errors.js';
import { createTransferLog } from '../../log.js';
import { createLinkShell } from '../shell.js';
import { createAttachment } from './attachment.js';
import { readControls, setControl, takePicture } from './controls.js';
import { createLookChange, readLook } from '../../routes/properties/look.js';
import { modeSteps } from './modes.js';
import { download, listRaws, readThumbnail } from './objects.js';
import { createRenderer, fitLook } from './renderer.js';
import { createSettingsRoute } from './settings.js';
import { createPropertyRoute, absentFields } from '../../routes/properties/route.js';

/** Why, by its profile, a camera's exposure and shutter can never be reached over USB, or null. */
export const tetherProblem = ({ model, body }) =>
  body?.tether === 'unavailable'
    ? `The ${model} has no tether mode, so USB cannot reach its exposure or shutter.`
    : null;

/** A CameraLink over a USB port; see docs/usb.md. */
export function createUsbLink({ port, layouts, clock = realClock, log = createTransferLog(clock) }) {
  const shell = createLinkShell({ layouts });
  const attachment = createAttachment({ port, clock, log, onDisconnect: shell.notifyDisconnect });
  const profile = () => shell.profileOf(attachment.camera());
  const propertyRoute = createPropertyRoute({ attachment, profile, clock });
  const fileRoute = createSettingsRoute(attachment, profile);
  const renderRaw = createRenderer({ attachment, profile, clock });

  /** Connects in its turn, checks that the camera is in `mode`, and runs `work(session, turn)`. */
  const run = (mode, options, work) =>
    shell.run(options, async (turn) => {
      const session = await attachment.connect(turn.signal);
      const reason = mode === 'tether' && tetherProblem(profile());
      if (reason) throw new CameraError('unsupported', { reason });
      if (attachment.camera().mode !== mode) throw new CameraError('wrongUsbMode', { steps: modeSteps(mode) });
      return work(session, turn);
    });

  const withSlots = (options, work) =>
    run('conversion', options, (session, turn) => {
      const { route, message } = profile().support.usb;
      if (!route) throw new CameraError('unsupported', { reason: message });
      return work(route === 'file' ? fileRoute : propertyRoute, turn);
    });

  const replacingFile = (options, work) =>
    run('conversion', options, (session, turn) => {
      propertyRoute.forgetReadings();
      return work(turn);
    });

  async function setLook(session, recipe) {
    const camera = attachment.camera();
    const { absent } = await readLook(session, 'live');
    if (absent.includes('baseSim')) {
      throw new CameraError('unsupported', {
        reason: `This ${camera.model} does not offer its live settings over USB. Send the recipe to a slot.`,
      });
    }
    const fit = fitLook(profile(), recipe, absentFields(camera.model, absent));
    const change = createLookChange('live', fit.recipe);
    const { refusals } = await change.apply(session);
    if (refusals.length === 0) return fit;
    await change.takeBack(session);
    throw new CameraError('fieldRefused', { reasons: refusals });
  }

  const methods = {
    async scan(options) {
      if (!(await port.isAttached())) return [];
      const { id, model } = await link.connect(options);
      return [{ id, model, rssi: null }];
    },
    pair: (id, options) => link.connect(options),
    readSlots: (options) => withSlots(options, (route, turn) => route.readSlots(turn)),
    writeSlots: (recipes, options) => withSlots(options, (route, turn) => route.writeSlots(recipes, turn)),
    backup: (options) => run('conversion', options, (session, turn) => fileRoute.backup(turn)),
    restoreSlots: (saved, options) => withSlots(options, (route, turn) => route.restoreSlots(saved, turn)),
    restoreFile: (file, options) => replacingFile(options, (turn) => fileRoute.restoreFile(file, turn)),
    uploadFile: (file, options) => replacingFile(options, (turn) => fileRoute.uploadFile(file, turn)),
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
  };
  const capabilities = { shutter: true, controls: true, raw: true };
  const link = shell.createLink({ transport: 'usb', capabilities, session: attachment, methods });
  return link;
}
