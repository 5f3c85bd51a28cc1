import { Platform } from 'react-native';
import { FUJIFILM_VENDOR_ID } from '../../core/camera/links/usb';
import cable from '../../modules/camera-cable';
import { androidCable } from './cableAndroid';
import { failingAs } from './cableErrors';
import { iosCable } from './cableIos';

const { openMs, requestAccess, connect } = Platform.OS === 'ios' ? iosCable : androidCable;

/** The phone's USB port, or null in a build without the native module. */
export const usbPort = cable && {
  openMs,
  requestAccess,
  isAttached: () => cable.isAttached(FUJIFILM_VENDOR_ID),
  watch(listener) {
    const subscription = cable.addListener('onChange', listener);
    return () => subscription.remove();
  },
  open: () => cable.open(FUJIFILM_VENDOR_ID).then(connect, failingAs('usbTaken')),
};

export const NO_USB_REASON = 'This build of the app has no USB support. Install the development build.';
