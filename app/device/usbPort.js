import { Platform } from 'react-native';
import { CameraError } from '../../core/camera/errors';
import { FUJIFILM_VENDOR_ID, createBulkConnection, createCommandConnection } from '../../core/camera/links/usb';
import cable from '../../modules/camera-cable';

const KINDS = { ERR_DENIED: 'usbDenied', ERR_BUSY: 'usbBusy' };

const failingAs = (kind) => (cause) => {
  if (cause.code === 'ERR_STORAGE')
    throw new Error('The picture could not be saved. Free some space and try again.', { cause });
  throw new CameraError(KINDS[cause.code] ?? kind, { cause });
};
const lost = failingAs('cableLost');

async function open() {
  const packetSize = await cable.open(FUJIFILM_VENDOR_ID).catch(failingAs('usbTaken'));
  const close = () => cable.close();
  if (Platform.OS === 'ios') {
    return createCommandConnection({ exchange: (...request) => cable.exchange(...request).catch(lost), close });
  }
  const write = (bytes) => cable.write(bytes).catch(lost);
  return createBulkConnection({ packetSize, write, read: (length) => cable.read(length).catch(lost), close });
}

/** The phone's USB port, or null in a build without the native module. */
export const usbPort = cable && {
  isAttached: () => cable.isAttached(FUJIFILM_VENDOR_ID),
  // Android asks when the device is opened.
  async requestAccess() {
    if (Platform.OS === 'ios' && !(await cable.authorize())) throw new CameraError('usbDenied');
  },
  watch(listener) {
    const subscription = cable.addListener('onChange', listener);
    return () => subscription.remove();
  },
  open,
};

export const NO_USB_REASON = 'This build of the app has no USB support. Install the development build.';
