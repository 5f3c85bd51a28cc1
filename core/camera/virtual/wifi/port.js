// A Wi-Fi port on which the virtual camera's network is the only one.
import { realClock } from '../../clock.js';
import { CameraError } from '../../errors.js';
import { eventPacket, serveCommands } from './commands.js';
import { createExposure } from './controls.js';
import { createRemoteSession } from './session.js';

const DEMO_TIMING = { joinMs: 300, shotMs: 150 };
const GET_PROPERTY = 0x1015;
const TCP_PORTS = { 55740: 'commands', 55741: 'events', 55742: 'liveView' };

/** The client's `socket`, and the camera's means to send on it and end it. Data that comes before a listener waits. */
function createSocketPair({ onBytes, onEnd }) {
  const listeners = { data: [], close: [] };
  const waiting = [];
  let isOpen = true;
  const deliver = () =>
    listeners.data.length > 0 && waiting.splice(0).forEach((bytes) => listeners.data.forEach((take) => take(bytes)));
  function end() {
    if (!isOpen) return;
    isOpen = false;
    listeners.close.forEach((listener) => listener());
    onEnd?.();
  }
  const socket = {
    async write(bytes) {
      if (!isOpen) throw new Error('The socket is closed.');
      onBytes?.(bytes);
    },
    onData(listener) {
      listeners.data.push(listener);
      deliver();
    },
    onClose: (listener) => listeners.close.push(listener),
    close: end,
  };
  return { socket, end, send: (bytes) => isOpen && waiting.push(bytes) && deliver() };
}

/**
 * Its switches are `awaitsOk`, `busy`, `silent`, `dialsSet`, `noFocus`, `refusesJoin` and `dropsWifi`.
 * `intercept(request, answer)` sees each request, and may answer in the camera's place.
 */
export function createVirtualWifi(body, { clock = realClock, timing = DEMO_TIMING, intercept } = {}) {
  const { accessPoint } = body;
  const exposure = createExposure(body);
  const pairs = new Map();
  let session = null;
  let hasClient = false;

  function endSession() {
    const hadClient = hasClient;
    hasClient = false;
    session = null;
    for (const pair of pairs.values()) pair.end();
    if (hadClient && accessPoint.state !== 'down') accessPoint.stop();
  }
  accessPoint.subscribe(() => accessPoint.state === 'down' && endSession());
  body.subscribe(() => body.switches.power !== 'on' && accessPoint.state !== 'down' && accessPoint.stop());

  function openCommands() {
    const sendEvent = (code) => pairs.get('events')?.send(eventPacket(code));
    const opened = (session = createRemoteSession({ body, exposure, clock, timing, sendEvent }));
    function answer(request) {
      hasClient = true;
      accessPoint.noteClient();
      if (body.switches.dropsWifi && opened.stage() === 'remote' && request.code !== GET_PROPERTY) {
        body.setSwitches({ dropsWifi: false });
        return accessPoint.stop();
      }
      return intercept ? intercept(request, opened.answer) : opened.answer(request);
    }
    const send = (bytes) => pairs.get('commands')?.send(bytes);
    const onBytes = serveCommands({ body, answer, send, onGoodbye: endSession });
    return { onBytes, onEnd: endSession };
  }

  return {
    demo: true,
    exposure: exposure.held,
    openSockets: () => pairs.size,
    prepare: async () => {},
    async join({ ssid, password }) {
      await clock.sleep(timing.joinMs);
      const isRight = accessPoint.state === 'up' && ssid === accessPoint.ssid && password === accessPoint.password;
      if (!isRight || body.switches.refusesJoin) throw new CameraError('wifiNotJoined');
    },
    adoptNetwork: async () => {},
    leave: async () => {},
    async openSocket(tcpPort) {
      const name = TCP_PORTS[tcpPort];
      const isListening = name === 'commands' || (name && session?.stage() === 'remote');
      if (accessPoint.state !== 'up' || !accessPoint.admitsClients || !isListening || pairs.has(name))
        throw new Error('Connection refused');
      const { onBytes, onEnd } = name === 'commands' ? openCommands() : {};
      function forget() {
        pairs.delete(name);
        onEnd?.();
      }
      return pairs.set(name, createSocketPair({ onBytes, onEnd: forget })).get(name).socket;
    },
  };
}
