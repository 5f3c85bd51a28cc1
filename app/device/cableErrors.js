import { CameraError } from '../../core/camera/errors';

const KINDS = { ERR_DENIED: 'usbDenied', ERR_BUSY: 'usbBusy' };

/** A rejection handler that words the native module's failure, as `kind` unless its code says more. */
export const failingAs = (kind) => (cause) => {
  if (cause.code === 'ERR_STORAGE')
    throw new Error('The picture could not be saved. Free some space and try again.', { cause });
  throw new CameraError(KINDS[cause.code] ?? kind, { cause });
};
