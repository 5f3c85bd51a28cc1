import { CameraError } from './errors.js';

/** Builds a clock from `now()` and `after(ms, callback)`, which returns a function that cancels the callback. */
export function createClock({ now, after }) {
  /** Settles as `promise` does, unless `signal` aborts (cancelled) or `ms` pass (an error of `kind`) first. */
  const within = (ms, promise, { kind = 'silent', signal } = {}) =>
    new Promise((resolve, reject) => {
      const settle = (finish) => (value) => {
        cancelTimer();
        signal?.removeEventListener('abort', onAbort);
        finish(value);
      };
      const onAbort = () => settle(reject)(new CameraError('cancelled'));
      const cancelTimer = ms === Infinity ? () => {} : after(ms, () => settle(reject)(new CameraError(kind)));
      Promise.resolve(promise).then(settle(resolve), settle(reject));
      if (signal?.aborted) onAbort();
      else signal?.addEventListener('abort', onAbort);
    });

  function sleep(ms, signal) {
    let cancelTimer;
    const slept = new Promise((resolve) => {
      if (ms > 0) cancelTimer = after(ms, resolve);
      else resolve();
    });
    return within(Infinity, slept, { signal }).finally(() => cancelTimer?.());
  }

  return { now, after, sleep, within };
}

export const realClock = createClock({
  now: () => Date.now(),
  after(ms, callback) {
    const timer = setTimeout(callback, ms);
    return () => clearTimeout(timer);
  },
});

export function throwIfCancelled(signal) {
  if (signal?.aborted) throw new CameraError('cancelled');
}

/** An abort controller that also aborts when `signal` does. Abort it when done, to let go of `signal`. */
export function createChildController(signal) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);
  controller.signal.addEventListener('abort', () => signal?.removeEventListener('abort', abort));
  return controller;
}
