// What each body has, and how its slots can be written. docs/cameras.md names the sources.
// Evidence is confirmed (another project did it on that body), inferred (it should work; nobody reports it) or unavailable.

const confirmed = (note, rest) => ({ status: 'confirmed', note, ...rest });
const inferred = (note, rest) => ({ status: 'inferred', note, ...rest });
const unavailable = (note) => ({ status: 'unavailable', note });

const NO_LAYOUT = unavailable('Its settings file has not been mapped');
const properties = { route: 'properties' };
const usbConfirmed = (firmware) => confirmed(firmware ? `Firmware ${firmware}` : 'Firmware not stated', properties);
const USB_UNTESTED = inferred('Nobody reports a test', properties);

// `lastSimulation` counts along SIMULATION_ORDER. `realaFrom` is the firmware that added the twentieth.
const RECENT = {
  slotCount: 7,
  nameLength: 25,
  lastSimulation: 20,
  halfSteps: true,
  autoPriorities: true,
  firstGeneration: false,
  filmDial: false,
  bluetooth: NO_LAYOUT,
  usb: USB_UNTESTED,
  tether: 'inferred',
};
const WHOLE_STEPS = { halfSteps: false, autoPriorities: false };
const FIRST = { ...WHOLE_STEPS, firstGeneration: true, lastSimulation: 16, nameLength: 15 };

export const BODIES = [
  {
    model: 'X-T3',
    ...FIRST,
    bluetooth: inferred('Its file is mapped, but was tried over USB only'),
    usb: confirmed('Through the settings file', { route: 'file' }),
    tether: 'confirmed',
  },
  {
    model: 'X-T30',
    ...FIRST,
    bluetooth: inferred('Its file is assumed to match the X-T3’s'),
    usb: inferred('Through the settings file, assumed to match the X-T3’s', { route: 'file' }),
  },
  {
    model: 'X-Pro3',
    ...WHOLE_STEPS,
    lastSimulation: 17,
    usb: unavailable('Slot properties fail on firmware 2.00'),
    tether: 'confirmed',
  },
  { model: 'X100V', ...WHOLE_STEPS, lastSimulation: 17, usb: confirmed('Reads, and one write', properties) },
  { model: 'X-T4', lastSimulation: 18, tether: 'confirmed' },
  { model: 'X-S10', slotCount: 4, lastSimulation: 18, usb: usbConfirmed() },
  { model: 'X-E4', lastSimulation: 18 },
  { model: 'X-T30 II', lastSimulation: 18, usb: confirmed('Firmware 2.04, one report', properties) },
  // The firmware that gave the X-H2S Reala Ace is not known, so it is offered and the read-back decides.
  { model: 'X-H2S' },
  { model: 'X-H2', realaFrom: 5, usb: usbConfirmed('5.20') },
  {
    model: 'X-T5',
    realaFrom: 4,
    bluetooth: confirmed('Firmware 4.31', { firmware: '4.31' }),
    usb: usbConfirmed('4.20'),
  },
  { model: 'X-S20', slotCount: 4, realaFrom: 3, usb: usbConfirmed() },
  {
    model: 'X100VI',
    bluetooth: confirmed('Firmware 1.10, one trial', { firmware: '1.10' }),
    usb: usbConfirmed('1.10'),
    tether: 'unavailable',
  },
  {
    model: 'X-T50',
    filmDial: true,
    bluetooth: confirmed('Firmware 1.32', { firmware: '1.32' }),
    usb: usbConfirmed('1.32'),
  },
  {
    model: 'X-M5',
    slotCount: 4,
    filmDial: true,
    bluetooth: unavailable('Its settings file is only partly mapped'),
    usb: usbConfirmed('1.30'),
  },
  {
    model: 'X-E5',
    filmDial: true,
    bluetooth: unavailable('Only its dial recipes are mapped'),
    usb: usbConfirmed(),
  },
  { model: 'X-T30 III', filmDial: true },
].map((body) => ({ ...RECENT, ...body }));

/** The order in which Fujifilm's bodies gained them: each body has every simulation up to its last. */
export const SIMULATION_ORDER = [
  ...['provia', 'velvia', 'astia', 'proNegHi', 'proNegStd'],
  ...['monochrome', 'monochromeYe', 'monochromeR', 'monochromeG', 'sepia', 'classicChrome'],
  ...['acros', 'acrosYe', 'acrosR', 'acrosG', 'eterna'],
  ...['classicNeg', 'eternaBleachBypass', 'nostalgicNeg', 'realaAce'],
];

/** The only temperatures of the X-T3 and X-T30, in the order of their settings file. */
export const KELVIN_PRESETS = [
  10000, 9100, 8300, 7700, 7100, 6700, 6300, 5900, 5600, 5300, 5000, 4800, 4500, 4300, 4200, 4000, 3800, 3700, 3600,
  3400, 3300, 3200, 3100, 3000, 2950, 2850, 2800, 2700, 2650, 2550, 2500,
];
