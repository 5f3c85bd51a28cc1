// Every open link, and the one rule for which of them reaches a camera.
import { isSameCamera } from '../cameras.js';
import { CameraError } from '../errors.js';
import { createBluetoothLink } from './bluetooth/link.js';
import { createCables } from './cables.js';
import { createUsbLink } from './usb/link.js';

/** `portsOf(camera)` gives its `{ bluetooth, usb }`. `onChange()` follows any link that comes or goes. */
export function createLinkPool({ portsOf, clock, log, onChange, onPlugged }) {
  const wireless = new Map();
  const attached = new Map();
  const detaching = new Map();
  const cables = createCables({ createLink: (port) => createUsbLink({ port, clock, log }), onChange, onPlugged });

  const newBluetoothLink = (camera) =>
    createBluetoothLink({ port: portsOf(camera).bluetooth, pairing: camera.pairing, clock, log });

  function storeWirelessLink(cameraId, link) {
    wireless.set(cameraId, link);
    link.onDisconnect(onChange);
    return link;
  }

  function cableOf(camera) {
    const cable = cables.get(portsOf(camera).usb);
    return isSameCamera(camera, cable?.camera) ? cable : null;
  }

  /** The cable whenever this camera is on it, since it then stops serving Bluetooth. */
  const transportOf = (camera) => (cableOf(camera) || !camera.pairing ? 'usb' : 'bluetooth');

  function linkOver(camera, transport) {
    if (transport === 'usb') {
      if (!cableOf(camera)) throw new CameraError('noCable');
      return cableOf(camera).link;
    }
    if (!camera.pairing) throw new CameraError('notPaired');
    return wireless.get(camera.id) ?? storeWirelessLink(camera.id, newBluetoothLink(camera));
  }

  /** Resolves once any attached link is closed, which can take seconds, so that the next one finds the camera free. */
  function detach(cameraId) {
    const link = attached.get(cameraId);
    if (link) {
      attached.delete(cameraId);
      detaching.set(
        cameraId,
        link.close().catch((error) => log.note('link not closed', error)),
      );
      onChange();
    }
    return detaching.get(cameraId);
  }

  async function close(cameraId) {
    await detach(cameraId);
    const link = wireless.get(cameraId);
    wireless.delete(cameraId);
    await link?.close();
  }

  return {
    cables,
    newBluetoothLink,
    detach: async (cameraId) => detach(cameraId),
    close,

    /** `via` is `bluetooth` or `usb` to insist on one, or `remote` for the attached link if there is one. */
    async linkFor(camera, via) {
      if (!camera) throw new CameraError('notPaired');
      if (via === 'remote' && attached.has(camera.id)) return attached.get(camera.id);
      await detach(camera.id);
      const link = linkOver(camera, via && via !== 'remote' ? via : transportOf(camera));
      link.setLayouts(camera.layouts);
      return link;
    },

    /** What `describeConnection` needs, as plain data. */
    statusOf(camera) {
      const cable = cableOf(camera);
      const temporary = attached.get(camera.id);
      return {
        transport: transportOf(camera),
        isConnected: Boolean(cable ?? wireless.get(camera.id)?.camera),
        usbMode: cable?.camera.mode ?? null,
        attached: temporary ? { transport: temporary.transport, capabilities: temporary.capabilities } : null,
      };
    },

    /** The link that has just paired takes the place of any earlier one. */
    async adopt(cameraId, link) {
      await close(cameraId);
      storeWirelessLink(cameraId, link);
    },

    async attach(cameraId, link) {
      await detach(cameraId);
      attached.set(cameraId, link);
      link.onDisconnect(() => attached.get(cameraId) === link && detach(cameraId));
      onChange();
    },

    /** Disconnects, leaving the link to connect again when it is next needed. */
    release(cameraId) {
      detach(cameraId);
      const link = wireless.get(cameraId);
      if (link?.camera) link.close().catch((error) => log.note('link not closed', error));
    },

    closeAll: () => Promise.all([cables.close(), ...[...wireless.keys(), ...attached.keys()].map(close)]),
  };
}
