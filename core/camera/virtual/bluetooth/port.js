import { realClock } from '../../clock.js';
import { connectTo } from './connection.js';
import { advertsOf, isReachable } from './profile.js';

// Quicker than a real body, yet slow enough to watch.
const DEMO_TIMING = { scanMs: 600, setupMs: 200, transferMs: 350, gapMs: 100 };
const ADVERT_INTERVAL_MS = 250;

/** A Bluetooth port on which the virtual `body` is the only device. */
export function createVirtualBluetooth(body, { clock = realClock, timing = DEMO_TIMING } = {}) {
  const id = `demo-${body.model.replace(/\s/g, '')}`;
  const pacing = { readyAt: -Infinity };
  let connection = null;

  return {
    demo: true,
    scanMs: timing.scanMs,
    transferGapMs: timing.gapMs + 20,

    async scan({ onAdvert, signal }) {
      while (!signal.aborted) {
        if (isReachable(body) && !connection) for (const advert of advertsOf(body)) onAdvert({ id, ...advert });
        await clock.sleep(ADVERT_INTERVAL_MS, signal).catch(() => {});
      }
    },

    async connect(address, { signal }) {
      while (address !== id || !isReachable(body)) await clock.sleep(ADVERT_INTERVAL_MS, signal);
      await connection?.close();
      connection = connectTo({ body, clock, timing, pacing });
      connection.onDisconnect(() => (connection = null));
      return connection;
    },
  };
}
