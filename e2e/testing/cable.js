import { createVirtualBody } from '../../core/camera/index.js';
import { createVirtualUsb } from '../../core/camera/virtual/usb/index.js';
import { seedRecords } from './records.js';

/** Starts the app with a demo camera that is known only by cable, and with its `switches` set. */
export function seedCabledDemo(page, switches = {}, model = 'X-T50') {
  const body = createVirtualBody({ model });
  body.setSwitches(switches);
  const { firmware, serial } = body;
  return seedRecords(page, {
    camera: [{ id: 'demo', model, firmware, serial, demo: true, supported: true, pairing: null, slots: null }],
    demo: [{ id: model, saved: body.save() }],
  });
}

/** Stands in for the browser's WebUSB, with a virtual `body` behind it that the app takes for a real camera. */
export async function attachOverWebUsb(page, body) {
  body.setSwitches({ cable: true });
  const socket = createVirtualUsb(body);
  let pipe;
  const calls = {
    claim: () => void (pipe = socket.openPipe()),
    write: (bytes) => pipe.write(Uint8Array.from(bytes)),
    read: async (length) => [...(await pipe.read(length))],
    close: () => pipe.close(),
  };
  await page.exposeFunction('callCamera', (name, value) => calls[name](value));
  await page.addInitScript(() => {
    const endpoints = ['in', 'out'].map((direction) => ({
      type: 'bulk',
      direction,
      endpointNumber: 1,
      packetSize: 512,
    }));
    const ok = (bytes) => ({ status: 'ok', data: new DataView(Uint8Array.from(bytes ?? []).buffer) });
    const device = {
      vendorId: 0x04cb,
      configuration: { interfaces: [{ interfaceNumber: 0, alternate: { interfaceClass: 6, endpoints } }] },
      open: async () => {},
      claimInterface: () => window.callCamera('claim'),
      transferOut: (endpoint, bytes) => window.callCamera('write', [...bytes]).then(ok),
      transferIn: (endpoint, length) => window.callCamera('read', length).then(ok),
      close: () => window.callCamera('close'),
    };
    const granted = [];
    const usb = { getDevices: async () => granted, requestDevice: async () => granted.push(device) };
    Object.defineProperty(navigator, 'usb', { value: Object.assign(new EventTarget(), usb) });
  });
}
