// The camera's USB modes. No command changes the mode, and its menus are locked while it is plugged in.
import { CONVERSION } from './conversion.js';
import { CAPTURE } from './controls.js';
import { PROPERTY } from '../../routes/properties/properties.js';
import { offersSettingsFile } from './settings.js';

const USB_MODES = {
  conversion: 'USB RAW CONV./BACKUP RESTORE',
  card: 'USB CARD READER',
  tether: 'USB TETHER SHOOTING',
};

export function modeSteps(mode, { pluggedIn = true } = {}) {
  const path = `NETWORK/USB SETTING > CONNECTION MODE > ${USB_MODES[mode]} on the camera`;
  return pluggedIn
    ? `Unplug the cable, choose ${path}, then plug it in again.`
    : `Choose ${path}, then plug the cable in.`;
}

export async function readMode(session, { properties }) {
  const mode = { 5: 'tether', 6: 'conversion' }[await session.find(PROPERTY.usbMode, 'u16')];
  if (mode) return mode;
  // A card reader refuses the question, and so may an older body in any mode. Some also list no properties.
  const offers = async (code) => properties.includes(code) || (await session.find(code, 'u16')) !== undefined;
  if (properties.includes(CONVERSION.profile) || (await offers(PROPERTY.slotCursor))) return 'conversion';
  if (properties.includes(CAPTURE.action) || (await offers(CAPTURE.focus))) return 'tether';
  return (await offersSettingsFile(session)) ? 'conversion' : 'card';
}
