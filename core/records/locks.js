import { createLock } from '../lock.js';

/**
 * @typedef {object} Locks Named locks over one storage. A browser's tabs share theirs.
 * @property {(name: string, work: Function) => Promise} withLock Runs work alone.
 * @property {(name: string) => Promise<Function>} hold Shares the lock with other holders, until the result is called.
 * @property {(name: string, work: Function) => Promise} ifFree Runs work alone, or not at all while the lock is held.
 */

/** @returns {Locks} for one JavaScript process. */
export function createLocks() {
  const locks = new Map();
  function lockOf(name) {
    if (!locks.has(name)) locks.set(name, { withLock: createLock(), holders: new Set() });
    return locks.get(name);
  }
  return {
    withLock: (name, work) => lockOf(name).withLock(work),
    hold(name) {
      const { withLock, holders } = lockOf(name);
      const release = () => void holders.delete(release);
      return withLock(() => holders.add(release) && release);
    },
    ifFree(name, work) {
      const { withLock, holders } = lockOf(name);
      return withLock(() => (holders.size === 0 ? work() : undefined));
    },
  };
}
