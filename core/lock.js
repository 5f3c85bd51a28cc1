/** Returns `inTurn(work)`, which runs each piece of work only after the one before it has settled. */
export function createLock() {
  let last = Promise.resolve();
  return function inTurn(work) {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
}
