// A record's clock says, for each device, when it last changed the record. Revisions start again after a server is restored,
// so only clocks can then tell which of two versions grew out of the other.

/** @typedef {Object<string, number>} Clock */

export const MAX_CLOCK_ENTRIES = 32;

/** The clock of a version that was stored with none. */
export const clockOfRevision = (revision) => ({ server: revision });

/** Whether the version with clock `a` has every change of the one with `b`. */
export const includes = (a, b) => Object.entries(b).every(([device, count]) => a[device] >= count);

/** The clock with one more change. The devices that have been quiet longest make room. */
export function advance(clock, device, count) {
  const others = Object.entries(clock).filter(([other]) => other !== device);
  const recent = others.sort(([, a], [, b]) => b - a).slice(0, MAX_CLOCK_ENTRIES - 1);
  return { ...Object.fromEntries(recent), [device]: count };
}

/** The clock with every change of both. */
export const join = (a, b) =>
  Object.fromEntries(Object.keys({ ...a, ...b }).map((device) => [device, Math.max(a[device] ?? 0, b[device] ?? 0)]));
