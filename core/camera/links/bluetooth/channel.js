// One connection, spoken to by characteristic name: one operation at a time, each with a deadline.
import { createLock } from '../../../lock.js';
import { CameraError, asCameraError } from '../../errors.js';
import { CHARACTERISTICS } from './gatt.js';

export const ANSWER_LIMIT_MS = 11_000;
const CLOSE_LIMIT_MS = 2000;

export function openChannel({ clock, log }, connection, onClosed) {
  const withLock = createLock();
  const waiting = new Set();
  let closed = false;

  function end() {
    if (closed) return;
    closed = true;
    for (const reject of waiting) reject(new CameraError('linkLost'));
    onClosed();
  }

  async function close() {
    if (closed) return;
    log.note('closing the connection');
    end();
    // The connection is given up either way, so a failure to close it changes nothing.
    await clock.within(CLOSE_LIMIT_MS, (async () => connection.close())()).catch(() => {});
  }

  connection.onDisconnect(() => {
    if (!closed) log.note('the camera disconnected');
    end();
  });

  /** Settles as `promise` does, unless the link drops first. */
  const whileOpen = (promise) =>
    new Promise((resolve, reject) => {
      if (closed) reject(new CameraError('linkLost'));
      waiting.add(reject);
      promise.then(resolve, reject).finally(() => waiting.delete(reject));
    });

  const serviceOf = (name) => {
    const { services, uuid } = CHARACTERISTICS[name];
    return services.find((service) => connection.has(service, uuid));
  };

  const operate = (verb, name, operation, limit = ANSWER_LIMIT_MS) =>
    withLock(async () => {
      if (closed) throw new CameraError('linkLost');
      const service = serviceOf(name);
      if (!service) throw new CameraError('unsupported', { reason: 'This camera’s firmware does not offer that.' });
      try {
        const result = await clock.within(limit, whileOpen(operation(service, CHARACTERISTICS[name].uuid)));
        log.note(`${verb} ${name}`);
        return result;
      } catch (cause) {
        // A link can die with no event to say so. A failed write is then the only sign.
        const isWrite = verb.startsWith('write');
        const error = asCameraError(cause, closed || isWrite ? 'linkLost' : 'refused');
        log.note(`${verb} ${name} failed`, error);
        // An operation that never returns blocks every later one, so the connection is of no more use.
        if (error.kind === 'silent' || isWrite) await close();
        throw error;
      }
    });

  const read = (name, limit) => operate('read', name, async (service, uuid) => connection.read(service, uuid), limit);

  function write(name, bytes) {
    if (!CHARACTERISTICS[name].writable) throw new TypeError(`${name} is not on the list of allowed writes`);
    return operate(`write ${bytes.length} bytes to`, name, async (service, uuid) =>
      connection.write(service, uuid, bytes),
    );
  }

  async function subscribe(name, onValue) {
    const stop = await operate('subscribe to', name, async (service, uuid) =>
      connection.subscribe(service, uuid, onValue),
    );
    return () => operate('unsubscribe from', name, async () => stop());
  }

  /** For what a body may lack or refuse: resolves to null then, and rejects only when the link is gone. */
  const optional = (promise) =>
    promise.catch((error) => {
      if (closed) throw error;
      return null;
    });

  /** Keeps notifications from the moment of subscribing, since one can arrive before the write that caused it resolves. */
  function createInbox() {
    const values = [];
    let wake = () => {};
    return {
      put(value) {
        values.push(Uint8Array.from(value));
        wake();
      },
      clear: () => values.splice(0),
      /** The oldest value, or null when none comes within `ms`. */
      async take(ms, signal) {
        if (values.length === 0) {
          const arrived = new Promise((resolve) => (wake = resolve));
          const cancelTimer = clock.after(ms, wake);
          await clock.within(Infinity, whileOpen(arrived), { signal }).finally(cancelTimer);
        }
        return values.shift() ?? null;
      },
    };
  }

  return {
    mtu: () => connection.mtu,
    isOpen: () => !closed,
    has: (name) => Boolean(serviceOf(name)),
    read,
    readIfPresent: async (name) => (serviceOf(name) ? optional(read(name)) : null),
    write,
    subscribe,
    subscribeIfPresent: async (name, onValue) => (serviceOf(name) ? optional(subscribe(name, onValue)) : null),
    optional,
    createInbox,
    close,
  };
}
