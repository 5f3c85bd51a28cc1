// Every way that work with a camera can fail. Each message names the cause and the next step.
const PAIRING_MENU = 'NETWORK/USB SETTING > Bluetooth/SMARTPHONE SETTING';
export const PAIRING_PATH = `${PAIRING_MENU} > PAIRING REGISTRATION`;

const MESSAGES = {
  // The phone
  bluetoothOff: 'Bluetooth is off on this device. Turn it on and try again.',
  bluetoothDenied: 'This app may not use Bluetooth. Allow it in the system settings and try again.',
  bluetoothUnavailable: 'Bluetooth is not available here. Use the phone app, or Chrome on a device with Bluetooth.',
  locationDenied:
    'This version of Android finds Bluetooth devices only for apps with the Location permission. Allow it and try again.',
  locationOff: 'This version of Android finds Bluetooth devices only while Location is on. Turn it on and try again.',
  scanFailed: 'The search for cameras could not start. Wait half a minute, then try again.',
  chooseAgain: 'The browser needs you to pick the camera again. Try again and choose it from the list.',
  mtuTooSmall:
    'This Bluetooth connection carries packets too small for a transfer. Turn Bluetooth off and on, or use USB.',

  // Pairing and connecting
  notPaired: 'No camera is paired. Pair one first.',
  notReachable: 'Camera not reachable — wake it or use USB.',
  notInPairingMode: `The camera is not waiting to pair. On the camera, open ${PAIRING_PATH}, then try again.`,
  tokenHidden:
    'This camera’s firmware pairs with a code that browsers cannot see. Pair from the phone app, or update the camera’s firmware if a 2025 or later version exists.',
  pairingUnconfirmed:
    'Pairing was not confirmed. Try again, then accept the six digits on the phone and press MENU/OK on the camera within 30 seconds.',
  pairingRefused:
    'The camera refused this phone. Registering XApp or another app replaces this pairing. Close that app and pair again; the camera may need five minutes first.',
  bondLost:
    'The camera seems to have forgotten this phone. Forget the camera in the phone’s Bluetooth settings, then pair again.',
  pairAgain: 'A firmware update changed how this camera pairs. Pair it again.',
  notACamera: 'That device does not offer Fujifilm’s pairing service. Choose another.',
  otherCamera: 'A different camera answered. Switch to that camera in the app, or pair it.',

  // Transfers
  linkLost: 'The connection to the camera dropped. Keep the camera close and awake, then try again.',
  locationDrop:
    'The connection dropped while the camera was asking for a location. Turn location sync off on the camera, then try again.',
  silent: `The camera stopped answering. Close XApp, check that this phone is chosen in ${PAIRING_MENU} > SELECT PAIRING DESTINATION, then switch the camera off and on.`,
  busy: 'The camera is busy. Close its menu, unplug any USB cable and try again.',
  busySetup: 'The camera is waiting for its first-time set-up. Finish that on the camera, then try again.',
  busyCable: 'The camera is in a USB or tether mode. Unplug its cable, then try again.',
  busyRemote: 'The camera is in live remote mode. End that in the other app, then try again.',
  busyPhotos: 'The camera has photos waiting to transfer. Send them or cancel the transfer order, then try again.',
  switchOn: 'The camera answered from standby but would not transfer. Switch it on, then try again.',
  garbled: 'Data from the camera arrived damaged. Try again.',
  refused: 'The camera refused the transfer. Switch it off and on, then try again.',
  namesTooLong:
    'The camera did not take the change. It may limit the slot names to about 95 characters in all, so try shorter names.',
  mismatch: 'The camera does not hold what was sent. Close its menu and try again.',
  noTransfer: 'This firmware cannot transfer settings over Bluetooth. Update the camera’s firmware, or use USB.',
  cancelled: 'Cancelled.',
  interrupted: 'This transfer was cut short. The camera has now been read to see what it holds.',

  // USB
  noCable: 'No camera was found on USB. Connect USB-C with a cable that carries data, and switch the camera on.',
  usbDenied: 'This app may not use the camera on USB. Allow it when asked, or in the system settings, and try again.',
  usbTaken: 'The camera is plugged in but would not open. Close photo importers, then unplug it and plug it in again.',
  cableLost: 'The USB connection dropped. Check the cable, wake the camera and try again.',
  usbSilent: 'The camera stopped answering on USB. Switch it off and on, then try again.',
  usbBusy: 'The camera is busy. Wait a moment and try again; if it stays busy, switch it off and on.',
  usbRefused: ({ code }) => `The camera refused a request (PTP ${code}). Switch it off and on, then try again.`,
  wrongUsbMode: ({ steps }) => `The camera is in another USB mode. ${steps}`,
  restartFirst:
    'This body can hang when it is backed up after its slots were read. Switch it off and on, then back up.',
  unknownValue: ({ slot, label }) =>
    `C${slot} holds a ${label} that the app does not know and could not put back, so nothing was sent. Change it on the camera.`,
  fieldRefused: ({ reasons }) => reasons.join(' '),
  controlRefused: ({ setting }) =>
    `The camera did not take ${setting}. Its dials and aperture ring win: set them to A or C, then try again.`,
  noFocus: 'The camera found no focus, so it took no picture. Focus by hand, or aim at something with more contrast.',

  // Wi-Fi
  wifiOff: 'Wi-Fi is off on this phone. Turn it on and try again.',
  wifiLocationDenied: 'Android joins a network only for apps with the precise Location permission.',
  wifiLocationOff: 'Android joins a network only while Location is on.',
  wifiDeclined: 'The phone was not allowed to join the camera’s Wi-Fi.',
  wifiNotJoined: 'The phone could not join the camera’s Wi-Fi.',
  wifiNotStarted:
    'The camera is busy, and did not start its Wi-Fi. Switch it on, close its menu and try again. If it stays busy, press its playback button first.',
  wifiNotReachable:
    'The camera did not answer on Wi-Fi. Turn off any VPN, allow this app Local Network on an iPhone, and try again.',
  wifiUnconfirmed: 'The camera did not let the phone in. Try again, and press OK on the camera when it asks.',
  wifiBusy: 'The camera is busy. Close its menu and any other camera app, then try again.',
  wifiLost: 'The camera’s Wi-Fi dropped. Keep the camera close and awake, then connect again.',
  wifiSilent: 'The camera stopped answering on Wi-Fi. Switch it off and on, then connect again.',
  wifiRefused: ({ code }) =>
    `The camera refused a request on Wi-Fi (PTP ${code}). Switch it off and on, then try again.`,
  wifiUnsupported: 'This camera’s firmware does not offer the Wi-Fi remote mode that the app knows.',
  wifiNoEvents: 'The camera cannot confirm pictures on this connection. End Wi-Fi and connect again.',
  wifiNoShot: 'The camera did not confirm the picture. It may have found no focus; check its card.',
  controlStopped: ({ setting, reached }) =>
    `The camera stopped at ${reached}, and did not reach ${setting}. Check its dials and aperture ring.`,
  controlAtEnd: ({ label }) =>
    `${label} did not move. It is at its end, or a dial or ring holds it: set that to A or C.`,

  // RAW conversion
  notRaw: 'That is not a Fujifilm RAW file. Choose one whose name ends in .RAF.',
  rawTooLarge: 'That file is over 256 MB, more than any RAF. Choose another.',
  rawUnreadable: 'The RAW file could not be read to its end. Choose it again.',
  rawRefused: 'The camera would not open this RAW file. Choose one that was shot with this camera.',
  rawProfileUnknown: 'This camera’s conversion settings are not laid out as the app expects, so nothing was rendered.',
  renderHung:
    'A render did not finish, and asking again could lock the camera up. Switch it off and on, then try again.',

  // What may be written
  unsupported: ({ reason }) => reason,
  blocked: ({ reason }) => reason,
  layoutChanged: ({ model, found }) =>
    `This ${model}’s settings file is not laid out as the app expects (${found}), so nothing was sent. Its firmware may differ from the one measured. Export the transfer log and report it.`,

  scrambled:
    'After the upload, the camera’s settings read back in a form that the app does not know. Put every setting back from the copy made just before.',
  otherSlots:
    'After the upload, a slot that was not being written has changed. Unless you changed it on the camera just now, put every setting back from the copy made just before.',

  // Learning a layout
  unknownChecksum:
    'The app cannot work out the checksum of this camera’s settings file, so the set-up cannot go on. Nothing was uploaded. Use USB.',
  unknownRecord: ({ found }) =>
    `The app cannot work out this camera’s settings file (${found}), so the set-up cannot go on. Nothing was uploaded. Use USB.`,
  slotUnchanged: ({ slot }) =>
    `C${slot} still has not changed. Save the slot on the camera, or turn on AUTO UPDATE CUSTOM SETTING, then try again.`,
  valuesDiffer: ({ slot, labels }) => `C${slot} still does not hold what was asked for: ${labels}. Try again.`,
  restartToGoOn:
    'This camera takes no settings file until it has restarted. Leave the cable in, switch it off and on, then go on.',
  trialDiffers: ({ labels }) =>
    `The camera did not show what the app sent for: ${labels}. The slot was put back, and nothing was learned. Try again, or use USB.`,

  // Backups
  changedOnCamera: ({ contents }) =>
    `The camera now holds ${contents}, changed since it was last read. If you go on, that is replaced and kept in Backups.`,
  noEffect:
    'The camera’s settings read back as they were before, so the restore may not have taken effect. Check a setting on the camera, and restore again if it is wrong.',
  otherModel: ({ from, to }) => `This backup is from a different model (${from}) and cannot go on the ${to}.`,
  demoBackup: 'This backup is from the demo camera and cannot go on a real one.',
  backupLayout: 'This backup does not fit the camera’s present firmware. Restore its slots one at a time instead.',
  backupUnreadable:
    'This backup holds a setting that the app could not read. It can go back only over Bluetooth, on the firmware that it came from.',
  backupDamaged: 'This backup is missing or damaged, so nothing was sent. Choose another.',
  notSaved: ({ reason }) => `The backup could not be stored, so the camera was left as it is. ${reason}`,
  unexpected: ({ reason }) => `The transfer stopped unexpectedly (${reason}). Try again, or export the transfer log.`,
};

export class CameraError extends Error {
  constructor(kind, details = {}) {
    const message = MESSAGES[kind];
    if (!message) throw new TypeError(`No such kind of camera error: ${kind}`);
    super(typeof message === 'function' ? message(details) : message, { cause: details.cause });
    this.name = 'CameraError';
    this.kind = kind;
  }
}

/** `cause` itself when it is already worded for the user, else an error of `kind`. */
export const asCameraError = (cause, kind = 'unexpected') =>
  cause instanceof CameraError ? cause : new CameraError(kind, { cause, reason: cause?.message ?? String(cause) });
