// Each platform's port, over a stand-in for its system that leads to the virtual camera. None has met a real device.
import { Platform } from 'react-native';
import { createVirtualBody } from '../../core/camera';
import { createBulkConnection, createUsbLink } from '../../core/camera/links/usb';
import { decodeHeader, encodeMessage } from '../../core/camera/ptp/containers';
import { createReader } from '../../core/camera/ptp/wire';
import { completeRecipe } from '../../core/recipe';
import { createDemoRaw, createVirtualUsb } from '../../core/camera/virtual/usb';
import cable from '../../modules/camera-cable';
import { usbPort } from './usbPort';

jest.mock('../../modules/camera-cable', () => ({ __esModule: true, default: {} }));

const RECIPE = completeRecipe({ name: 'Harbour', baseSim: 'classicChrome', shadow: 2 });
const RAW = { ...createDemoRaw(1_500_000), uri: 'file:///frame.raf' };
const failure = (code) => Promise.reject(Object.assign(new Error(code), { code }));

function androidSystem(socket) {
  let pipe;
  return {
    open: async () => (pipe = socket.openPipe()).packetSize,
    write: (bytes) => pipe.write(bytes).catch(() => failure('ERR_CABLE')),
    read: (length) => pipe.read(length).catch(() => failure('ERR_CABLE')),
    close: () => pipe.close(),
  };
}

function iosSystem(socket) {
  let connection;
  let id;
  return {
    async open() {
      connection = createBulkConnection(socket.openPipe());
      await connection.exchange({ code: 0x1002, id: (id = 0), params: [1] });
    },
    getListing: async () => ({ isComplete: true, itemCount: 0 }),
    async exchange(command, bytes, fromUri, toUri) {
      const { code, size } = decodeHeader(command);
      const params = createReader(command, 12).repeat('u32', size / 4);
      const send = fromUri === RAW.uri ? RAW : bytes;
      const answer = await connection.exchange({ code, params, send, id: (id += 6) }).catch(() => failure('ERR_CABLE'));
      const response = encodeMessage({ type: 3, code: answer.code, id });
      return toUri ? { response, size: answer.size } : { response, data: answer.data };
    },
    close: async () => void (await connection.exchange({ code: 0x1003, id }).catch(() => {})),
  };
}

function nativePort(socket) {
  const addListener = (event, listener) => ({ remove: socket.watch(listener) });
  const isAttached = async (vendorId) => vendorId === 1227 && socket.isAttached();
  Object.assign(cable, { addListener, isAttached }, (Platform.OS === 'ios' ? iosSystem : androidSystem)(socket));
  return usbPort;
}

function webPort(socket) {
  let pipe;
  const endpoint = (type, direction, endpointNumber) => ({ type, direction, endpointNumber, packetSize: 512 });
  const endpoints = [endpoint('interrupt', 'in', 2), endpoint('bulk', 'out', 1), endpoint('bulk', 'in', 1)];
  const transferred = (number, data) => ({ status: number === 1 ? 'ok' : 'stall', data });
  const device = {
    vendorId: 1227,
    configuration: { interfaces: [{ interfaceNumber: 0, alternate: { interfaceClass: 6, endpoints } }] },
    open: async () => {},
    claimInterface: async () => (pipe = socket.openPipe()),
    transferOut: (number, bytes) => pipe.write(bytes).then(() => transferred(number)),
    transferIn: (number, length) =>
      pipe.read(length).then((bytes) => transferred(number, new DataView(bytes.slice().buffer))),
    close: () => pipe.close(),
  };
  const usb = {
    getDevices: async () => ((await socket.isAttached()) ? [device] : []),
    addEventListener: (event, listener) => socket.watch(listener),
  };
  Object.defineProperty(global, 'navigator', { value: { usb }, configurable: true });
  let port;
  jest.isolateModules(() => ({ usbPort: port } = require('./usbPort.web')));
  return port;
}

function plugIn(portOver) {
  const body = createVirtualBody();
  body.setSwitches({ cable: true });
  const socket = createVirtualUsb(body, { timing: { readMs: 0, writeMs: 0, renderMs: 0, uploadMsPerMb: 0 } });
  return { body, link: createUsbLink({ port: portOver(socket) }) };
}

describe.each([
  ['the native module', nativePort],
  ['WebUSB', webPort],
])('%s', (name, portOver) => {
  test('writes a slot, backs up and renders a RAW file', async () => {
    const { body, link } = plugIn(portOver);
    await link.writeSlot(3, RECIPE);
    expect(body.getSlot(3)).toMatchObject({ name: 'Harbour', baseSim: 'classicChrome', shadow: 2 });
    expect((await link.backup()).slots[2].name).toBe('Harbour');
    const { size } = await link.renderRaw(RAW, RECIPE, { sink: { uri: 'file:///render.jpg', write() {} } });
    expect(size).toBeGreaterThan(10_000);
  });

  test('notices an unplugged cable', async () => {
    const { body, link } = plugIn(portOver);
    await link.connect();
    const disconnected = new Promise(link.onDisconnect);
    body.setSwitches({ cable: false });
    await disconnected;
    await expect(link.readSlots()).rejects.toMatchObject({ kind: 'noCable' });
  });
});

(Platform.OS === 'ios' ? describe : describe.skip)('while iOS lists the card', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  // Commands queue until the listing has ended.
  async function connectDuring(listingMs, getListing) {
    const { link } = plugIn(nativePort);
    const { exchange } = cable;
    const startedAt = Date.now();
    const listed = new Promise((resolve) => setTimeout(resolve, listingMs));
    cable.getListing = async () => getListing(Date.now() - startedAt);
    cable.exchange = (...request) => listed.then(() => exchange(...request));
    const connecting = link.connect().catch((error) => error);
    await jest.advanceTimersByTimeAsync(listingMs + 5000);
    return connecting;
  }

  test.each([
    ['a card that takes 90 s', 90_000, (ms) => ({ isComplete: ms >= 90_000, itemCount: Math.floor(ms / 18) })],
    ['a listing that reports no progress', 32_000, (ms) => ({ isComplete: ms >= 32_000, itemCount: 0 })],
    ['a mode that never reports one', 0, () => ({ isComplete: false, itemCount: 0 })],
  ])('%s still connects', async (name, listingMs, getListing) => {
    expect(await connectDuring(listingMs, getListing)).toMatchObject({ model: 'X-T50' });
  });
});

test('a denied permission is named', async () => {
  const { link } = plugIn(nativePort);
  cable.open = () => failure('ERR_DENIED');
  await expect(link.connect()).rejects.toMatchObject({ kind: 'usbDenied' });
});
