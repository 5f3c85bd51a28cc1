// The virtual camera's own network, which its Bluetooth side starts and its Wi-Fi side serves.
import { paddedText } from '../../bytes.js';

const STATE_BYTES = { down: [0, 0x80], up: [1, 0x80], starting: [2, 0x80] };
const REMOTE_LAUNCH = 4;
const IDLE_MS = 45_000;

export function createAccessPoint(body) {
  const listeners = new Set();
  let cancelTimer = () => {};

  function setState(state) {
    cancelTimer();
    point.state = state;
    if (state === 'down') point.admitsClients = false;
    listeners.forEach((listener) => listener());
  }

  const point = {
    ssid: `FUJIFILM-${body.model}-1A2B`,
    password: body.pairing === 'secure' ? 'demo-Wi-Fi-passw0rd' : '',
    state: 'down',
    admitsClients: false,
    /** The network then stays up until `stop`. */
    start() {
      point.admitsClients = true;
      setState('up');
    },
    stop: () => setState('down'),
    noteClient: () => cancelTimer(),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** The characteristics of the handover, for one Bluetooth connection. */
    serveBluetooth({ clock, timing }) {
      function comeUp() {
        // Legacy firmware asks for no access flag.
        point.admitsClients ||= body.pairing === 'legacy';
        setState('up');
        cancelTimer = clock.after(IDLE_MS, point.stop);
      }
      function launch([kind]) {
        if (point.state !== 'down') return point.stop();
        if (kind !== REMOTE_LAUNCH || body.switches.busy || body.switches.power !== 'on') return;
        setState('starting');
        cancelTimer = clock.after(timing.networkMs ?? timing.setupMs, comeUp);
      }
      return {
        reads: { WIFI_STATE: () => STATE_BYTES[point.state], WIFI_PASSWORD: () => paddedText(point.password, 20) },
        writes: { WIFI_ACCESS: ([flag]) => (point.admitsClients = flag === 1), WIFI_LAUNCH: launch },
      };
    },
  };
  return point;
}
