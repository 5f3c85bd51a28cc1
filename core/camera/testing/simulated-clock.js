import { createClock } from '../clock.js';

/** A clock that jumps to its next timer whenever nothing else is left to run, so that minutes pass in an instant. */
export function createSimulatedClock(start = Date.UTC(2027, 0, 1)) {
  let now = start;
  let timers = [];
  let ticking = false;

  function tick() {
    const next = timers.reduce((first, timer) => (timer.at < first.at ? timer : first), timers[0]);
    ticking = Boolean(next);
    if (!next) return;
    timers = timers.filter((timer) => timer !== next);
    now = next.at;
    setImmediate(tick);
    next.callback();
  }

  return createClock({
    now: () => now,
    after(ms, callback) {
      const timer = { at: now + Math.max(0, ms), callback };
      timers.push(timer);
      if (!ticking) setImmediate(tick);
      ticking = true;
      return () => {
        timers = timers.filter((other) => other !== timer);
      };
    },
  });
}
