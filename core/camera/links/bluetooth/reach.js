import { createChildController, throwIfCancelled } from '../../clock.js';
import { CameraError } from '../../errors.js';
import { listen } from './adverts.js';

const REACH_LIMIT_MS = 20_000;
const RETRY_PAUSE_MS = 500;
const SEARCH_AFTER_MS = 3000;

/**
 * Opens a connection within 20 s, and resolves to `{ id, connection }`. A camera that is waking fails the first tries.
 * A secure body changes address, so when it is slow to answer, its `mark` is also looked for in adverts.
 */
export async function reach({ port, clock, log }, { id, mark }, signal) {
  const whole = createChildController(signal);
  let address = id;
  let attempt;

  async function search() {
    await clock.sleep(SEARCH_AFTER_MS, whole.signal);
    function onCamera(advert) {
      if (advert.mark !== mark || advert.id === address) return false;
      log.note('found at a new address');
      address = advert.id;
      attempt.abort();
      return true;
    }
    await listen({ port, clock }, { ms: REACH_LIMIT_MS, signal: whole.signal, onCamera });
  }

  async function tryOnce() {
    const tried = address;
    // Never aborted after it has succeeded, as a port may take that as a wish to disconnect.
    const mine = (attempt = new AbortController());
    const giveUp = () => mine.abort();
    whole.signal.addEventListener('abort', giveUp);
    try {
      const connecting = port.connect(tried, { signal: mine.signal });
      connecting.then((late) => mine.signal.aborted && late.close()).catch(() => {});
      return { id: tried, connection: await clock.within(Infinity, connecting, { signal: mine.signal }) };
    } finally {
      whole.signal.removeEventListener('abort', giveUp);
    }
  }

  async function keepTrying() {
    for (;;) {
      throwIfCancelled(whole.signal);
      try {
        return await tryOnce();
      } catch (error) {
        // The port words what no retry can mend, such as an adapter that is off.
        if (error instanceof CameraError && error.kind !== 'cancelled') throw error;
        log.note('no connection', error);
        await clock.sleep(RETRY_PAUSE_MS, whole.signal);
      }
    }
  }

  // The search is only a help: whatever stops it will stop the connection too, and be reported there.
  if (mark && !port.chooser) search().catch(() => {});
  try {
    return await clock.within(REACH_LIMIT_MS, keepTrying(), { kind: 'notReachable', signal });
  } finally {
    whole.abort();
  }
}
