// The shutter, self timer and intervalometer are one thing: presses on a schedule. No camera command times them.
import { createChildController, realClock } from '../clock.js';
import { CameraError, asCameraError } from '../errors.js';

const DAY_SECONDS = 24 * 60 * 60;
const LOST_KINDS = { bluetooth: 'linkLost', usb: 'cableLost', wifi: 'wifiLost' };

export const RUN_LIMITS = {
  timerSeconds: { label: 'Delay', min: 1, max: 60, range: '1 to 60 seconds' },
  delaySeconds: { label: 'Start delay', min: 0, max: DAY_SECONDS, range: '0 seconds to 24 hours' },
  intervalSeconds: { label: 'Interval', min: 1, max: DAY_SECONDS, range: '1 second to 24 hours' },
  frames: { label: 'Frames', min: 1, max: 9999, range: '1 to 9,999' },
};

/** `{ [name]: message }` for each of `values` that is outside `RUN_LIMITS`. */
export function validateRun(values) {
  const messages = Object.entries(values).map(([name, value]) => {
    const { label, min, max, range } = RUN_LIMITS[name];
    if (!(value >= min && value <= max)) return [name, `${label} must be from ${range}.`];
    return [
      name,
      !Number.isInteger(value) && `${label} must be a whole number${name === 'frames' ? '' : ' of seconds'}.`,
    ];
  });
  return Object.fromEntries(messages.filter(([, message]) => message));
}

/**
 * Resolves to `{ taken, error }`, where `error` is null after the last frame or a stop. `taken` counts presses sent,
 * since Bluetooth confirms no frame. `onProgress({ taken, nextAt })` is called before each wait.
 */
export async function runShutter(link, plan, { clock = realClock, signal, onProgress } = {}) {
  const { delaySeconds = 0, intervalSeconds = 1, frames = 1 } = plan;
  const [reason] = Object.values(validateRun({ delaySeconds, intervalSeconds, frames }));
  if (reason) return { taken: 0, error: new CameraError('blocked', { reason }) };

  const controller = createChildController(signal);
  let taken = 0;
  let error = null;
  let stopListening;

  // No timer stands between press and release: a phone stops timers in the background, and a held press is a burst.
  async function shoot() {
    try {
      await link.pressShutter({ signal: controller.signal });
      taken += 1;
    } catch (failure) {
      // The press may have landed although its answer did not.
      await link.releaseShutter().catch(() => {});
      throw failure;
    }
    await link.releaseShutter();
  }

  try {
    await link.connect({ signal: controller.signal });
    stopListening = link.onDisconnect(() => {
      error ??= new CameraError(LOST_KINDS[link.transport]);
      controller.abort();
    });
    const start = clock.now() + delaySeconds * 1000;
    const interval = intervalSeconds * 1000;
    // Every frame is due a whole number of intervals after the start, so that lateness never adds up.
    for (let tick = 0; taken < frames; tick = Math.max(tick + 1, Math.ceil((clock.now() - start) / interval))) {
      const nextAt = start + tick * interval;
      onProgress?.({ taken, nextAt });
      await clock.sleep(nextAt - clock.now(), controller.signal);
      await shoot();
    }
  } catch (failure) {
    if (failure.kind !== 'cancelled') error ??= asCameraError(failure);
  } finally {
    stopListening?.();
    controller.abort();
  }
  return { taken, error };
}
