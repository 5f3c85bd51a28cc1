// Stand-ins for the native halves of react-native-tcp-socket and react-native-wifi-reborn, written from their Android and iOS
// sources. Each library's own JavaScript runs on top. Sockets lead to the virtual camera, and never to a real network.
import { base64 } from '@scure/base';
import { DeviceEventEmitter, Platform } from 'react-native';
import { createVirtualWifi } from '../../../core/camera/index.js';

const isAndroid = Platform.OS === 'android';
const emit = (event, payload) => setTimeout(() => DeviceEventEmitter.emit(event, payload));
const failure = (code) => Promise.reject(Object.assign(new Error(code), { code }));

function createTcpSockets(phone) {
  const sockets = new Map();

  function reportFailure(id) {
    emit('error', { id, error: 'Connection refused' });
    if (!isAndroid) emit('close', { id, hadError: true });
  }

  function destroy(id) {
    if (!sockets.has(id)) {
      if (isAndroid) phone.crashes.push(`No socket with id ${id}`);
      return;
    }
    const socket = sockets.get(id);
    sockets.set(id, null);
    socket?.close();
    emit('close', { id });
  }

  return {
    addListener() {},
    removeListeners() {},
    setNoDelay() {},
    async connect(id, host, port, options) {
      if (isAndroid && options.interface && !phone.ssid) return reportFailure(id);
      sockets.set(id, null);
      if (isAndroid && options.interface) phone.isBound = true;
      const hasRoute = phone.ssid === phone.body.accessPoint.ssid && (phone.isBound || !isAndroid);
      const socket = hasRoute && (await phone.camera.openSocket(port).catch(() => null));
      if (!socket) return reportFailure(id);
      sockets.set(id, socket);
      emit('connect', { id, connection: { remoteAddress: host, remotePort: port } });
      socket.onData((bytes) => emit('data', { id, data: base64.encode(bytes) }));
      socket.onClose(() => sockets.get(id) && emit(isAndroid ? 'end' : 'close', { id }));
    },
    // Writing happens on another thread, so a socket that is destroyed at once loses it.
    write(id, text, msgId) {
      setTimeout(async () => {
        const socket = sockets.get(id);
        if (!socket) return emit('error', { id, error: 'Attempted to write to closed socket' });
        emit('written', { id, msgId });
        await socket.write(base64.decode(text)).catch(() => {});
      });
    },
    end: destroy,
    destroy,
  };
}

function createWifiManager(phone) {
  async function join(ssid, password) {
    if (phone.joinError) return failure(phone.joinError);
    await phone.camera
      .join({ ssid, password })
      .catch(() => failure(isAndroid ? 'didNotFindNetwork' : 'unableToConnect'));
    phone.ssid = ssid;
  }
  async function forget() {
    phone.ssid = null;
    phone.keepsPassword = false;
  }

  const android = {
    isEnabled: async () => phone.isWifiOn,
    async connectToProtectedWifiSSID({ ssid, password, isHidden }) {
      if (password && !isHidden) return failure('didNotFindNetwork');
      await join(ssid, password);
      phone.isBound = true;
    },
    async forceWifiUsageWithOptions(useWifi) {
      if (useWifi && !phone.ssid) await new Promise((resolve) => (phone.onAnyWifi = resolve));
      phone.isBound = useWifi;
    },
    isRemoveWifiNetwork: forget,
  };
  const ios = {
    async connectToProtectedSSIDOnce(ssid, password, isWep, joinOnce) {
      await join(ssid, password);
      phone.keepsPassword = !joinOnce;
    },
    disconnectFromSSID: forget,
  };
  return isAndroid ? android : ios;
}

/** `modules` go in as NativeModules, and `phone` sets the scene. */
export function createNativeWifi() {
  const phone = {
    reset(body, intercept) {
      const camera = createVirtualWifi(body, { timing: { joinMs: 0, shotMs: 0 }, intercept });
      const idle = { ssid: null, isBound: false, keepsPassword: false, joinError: null, isWifiOn: true, crashes: [] };
      Object.assign(phone, { body, camera, ...idle });
    },
  };
  return { phone, modules: { TcpSockets: createTcpSockets(phone), WifiManager: createWifiManager(phone) } };
}
