// What every CameraLink has, whatever carries its bytes: turns, cancelling, its profile and its listeners.
import { createLock } from '../../lock.js';
import { createChildController, throwIfCancelled } from '../clock.js';
import { CameraError, asCameraError } from '../errors.js';
import { slotProblem } from '../plan.js';
import { LINK_NAMES, resolveProfile } from '../profiles/profile.js';

const SLOT_METHODS = ['readSlots', 'writeSlots', 'restoreSlots', 'backup', 'restoreFile', 'uploadFile'];

/** A method that a link does not have. */
export const unsupported = (reason) => async () => {
  throw new CameraError('unsupported', { reason });
};

export function createLinkShell({ layouts: firstLayouts } = {}) {
  const withLock = createLock();
  const listeners = new Set();
  const unfinished = new Set();
  let layouts = firstLayouts;
  let profiles = new WeakMap();

  /** Runs `work(signal)` at once. `close()` cancels it, so that it cannot scan on or connect again unasked. */
  async function untilClosed(signal, work) {
    const controller = createChildController(signal);
    unfinished.add(controller);
    try {
      return await work(controller.signal);
    } catch (error) {
      throw asCameraError(error);
    } finally {
      unfinished.delete(controller);
      controller.abort();
    }
  }

  /** Runs `work(turn)` once the link is free. `turn` is `options`, with a signal that `close()` also aborts. */
  const run = (options, work) =>
    untilClosed(options?.signal, (signal) =>
      withLock(() => {
        throwIfCancelled(signal);
        return work({ ...options, signal });
      }),
    );

  function profileOf(camera) {
    if (!profiles.has(camera)) profiles.set(camera, resolveProfile(camera, layouts));
    return profiles.get(camera);
  }

  /** `session` is `{ camera(), isConnected(), connect(signal), close() }`, and `methods` are the link's own. */
  function createLink({ transport, capabilities, session, methods }) {
    const noSlots = unsupported(`Slots and backups cannot be reached over ${LINK_NAMES[transport]}.`);
    const link = {
      transport,
      capabilities,
      get camera() {
        return session.isConnected() ? session.camera() : null;
      },
      get profile() {
        return session.camera() && profileOf(session.camera());
      },
      setLayouts(next) {
        if (next === layouts) return;
        layouts = next;
        profiles = new WeakMap();
      },
      connect: (options) => run(options, ({ signal }) => session.connect(signal).then(session.camera)),
      async readSlot(slot, options) {
        await link.connect(options);
        const reason = slotProblem(slot, link.profile.slotCount ?? undefined);
        if (reason) throw new CameraError('blocked', { reason });
        const { slots } = await link.readSlots(options);
        if (slot > slots.length) throw new CameraError('blocked', { reason: slotProblem(slot, slots.length) });
        return slots[slot - 1];
      },
      writeSlot: (slot, recipe, options) => link.writeSlots({ [slot]: recipe }, options),
      ...Object.fromEntries(SLOT_METHODS.map((name) => [name, noSlots])),
      ...methods,
      onDisconnect(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      async close() {
        for (const controller of unfinished) controller.abort();
        await withLock(session.close);
      },
    };
    return link;
  }

  return {
    run,
    untilClosed,
    profileOf,
    createLink,
    notifyDisconnect: () => listeners.forEach((listener) => listener()),
  };
}
