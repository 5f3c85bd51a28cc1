// What can be done with a camera as it is connected now. Screens read this, and never ask which link is in use.
import { tetherProblem } from './links/usb/link.js';
import { LINK_NAMES } from './profiles/profile.js';

/**
 * @typedef {object} Capability
 * @property {boolean} isReady
 * @property {'conversion' | 'card' | 'tether' | null} usbMode When not ready, the mode in which the cable would give it
 * @property {string | null} reason Why the link in use cannot, where there is more to say than "connect"
 *
 * @typedef {object} Connection
 * @property {'bluetooth' | 'usb'} transport What the next transfer takes, for `planWrite`
 * @property {string} linkName
 * @property {string} remoteLinkName What the shutter and controls take: the attached link, if there is one
 * @property {boolean} isConnected
 * @property {boolean} isOnCable
 * @property {import('./profiles/profile.js').Profile | null} profile
 * @property {import('./profiles/profile.js').Support | null} support For slots over that link
 * @property {Record<string, Capability>} can slots, backup, oneAtATime, shutter, controls, liveLook, raw and card
 */

const READY = { isReady: true, usbMode: null, reason: null };
const notReady = (details) => ({ ...READY, isReady: false, ...details });

const CABLE_CONTROLS = 'The cable also reaches these, and drive mode.';

function slotsCapability({ profile, transport }, byCable) {
  const { route, message } = profile.support[transport];
  if (route) return transport === 'usb' ? byCable('conversion') : READY;
  const cableHelps = transport !== 'usb' && profile.support.usb.route;
  return notReady({ reason: message, usbMode: cableHelps ? 'conversion' : null });
}

function shutterCapability({ profile, transport, isConnected, attached }, byCable) {
  if (attached?.capabilities.shutter) return READY;
  if (transport === 'bluetooth') return isConnected ? READY : notReady();
  if (!tetherProblem(profile)) return byCable('tether');
  return notReady({ reason: 'Unplug the cable to release the shutter over Bluetooth.' });
}

function controlsCapability({ profile, transport, attached }, byCable) {
  if (attached?.capabilities.controls) return READY;
  const noTether = tetherProblem(profile);
  if (noTether) return notReady({ reason: transport === 'usb' ? `${noTether} Unplug it to use Wi-Fi.` : noTether });
  return transport === 'usb' ? byCable('tether') : notReady({ usbMode: 'tether', reason: CABLE_CONTROLS });
}

/**
 * The Connection of a camera. `usbMode` is null unless it is on the cable, and `attached` is the
 * `{ transport, capabilities }` of a temporary link, or null.
 */
export function describeConnection(facts) {
  const { profile, transport, isConnected, usbMode, attached } = facts;
  const byCable = (mode) => (usbMode === mode ? READY : notReady({ usbMode: mode }));
  return {
    transport,
    linkName: LINK_NAMES[transport],
    remoteLinkName: LINK_NAMES[attached?.transport ?? transport],
    isConnected: isConnected || Boolean(attached),
    isOnCable: usbMode !== null,
    profile,
    support: profile.support[transport],
    can: {
      slots: slotsCapability(facts, byCable),
      backup: transport === 'usb' ? byCable('conversion') : READY,
      oneAtATime: transport === 'bluetooth' && profile.support.bluetooth.route ? READY : notReady(),
      shutter: shutterCapability(facts, byCable),
      controls: controlsCapability(facts, byCable),
      liveLook: byCable('conversion'),
      raw: byCable('conversion'),
      card: byCable('card'),
    },
  };
}

/** @type {Connection} With no camera yet. The cable needs no pairing, so it is the way to what it offers. */
export const NO_CONNECTION = {
  transport: 'usb',
  linkName: LINK_NAMES.usb,
  remoteLinkName: LINK_NAMES.usb,
  isConnected: false,
  isOnCable: false,
  profile: null,
  support: null,
  can: {
    ...Object.fromEntries(['slots', 'backup', 'oneAtATime', 'shutter', 'controls'].map((name) => [name, notReady()])),
    liveLook: notReady({ usbMode: 'conversion' }),
    raw: notReady({ usbMode: 'conversion' }),
    card: notReady({ usbMode: 'card' }),
  },
};
