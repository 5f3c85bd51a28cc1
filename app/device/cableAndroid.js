// Android lends the camera's bulk endpoints, and asks for permission when the device is opened.
import { createBulkConnection } from '../../core/camera/links/usb';
import cable from '../../modules/camera-cable';
import { failingAs } from './cableErrors';

export const androidCable = {
  requestAccess: async () => {},
  connect: async (packetSize) =>
    createBulkConnection({
      packetSize,
      write: (bytes) => cable.write(bytes).catch(failingAs('cableLost')),
      read: (length) => cable.read(length).catch(failingAs('cableLost')),
      close: () => cable.close(),
    }),
};
