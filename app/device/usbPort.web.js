import { CameraError } from '../../core/camera/errors';
import { FUJIFILM_VENDOR_ID, createBulkConnection } from '../../core/camera/links/usb';

const STILL_IMAGE_CLASS = 6;
const { usb } = navigator;

const findDevice = async () => (await usb.getDevices()).find(({ vendorId }) => vendorId === FUJIFILM_VENDOR_ID);

async function transfer(pending) {
  const result = await pending.catch((cause) => Promise.reject(new CameraError('cableLost', { cause })));
  if (result.status !== 'ok') throw new CameraError('garbled');
  return result;
}

async function claim(device) {
  await device.open();
  if (!device.configuration) await device.selectConfiguration(1);
  const { interfaceNumber, alternate } = device.configuration.interfaces.find(
    (candidate) => candidate.alternate.interfaceClass === STILL_IMAGE_CLASS,
  );
  await device.claimInterface(interfaceNumber);
  return ['in', 'out'].map((way) =>
    alternate.endpoints.find(({ type, direction }) => type === 'bulk' && direction === way),
  );
}

async function open() {
  const device = await findDevice();
  const [input, output] = await claim(device).catch((cause) => Promise.reject(new CameraError('usbTaken', { cause })));
  return createBulkConnection({
    packetSize: output.packetSize,
    write: (bytes) => transfer(device.transferOut(output.endpointNumber, bytes)),
    async read(length) {
      const { data } = await transfer(device.transferIn(input.endpointNumber, length));
      return new Uint8Array(data.buffer, data.byteOffset, data.byteLength);
    },
    // Closing is also the only way to take back a read that timed out.
    close: () => device.close(),
  });
}

/** WebUSB, or null in a browser without it. */
export const usbPort = usb
  ? {
      isAttached: async () => Boolean(await findDevice()),
      async requestAccess() {
        if (await findDevice()) return;
        await usb.requestDevice({ filters: [{ vendorId: FUJIFILM_VENDOR_ID }] }).catch((cause) => {
          throw new CameraError(cause.name === 'NotFoundError' ? 'noCable' : 'usbDenied', { cause });
        });
      },
      watch(listener) {
        const events = ['connect', 'disconnect'];
        events.forEach((event) => usb.addEventListener(event, listener));
        return () => events.forEach((event) => usb.removeEventListener(event, listener));
      },
      open,
    }
  : null;

export const NO_USB_REASON = 'This browser cannot reach USB devices. Use Chrome or Edge over HTTPS, or the phone app.';
