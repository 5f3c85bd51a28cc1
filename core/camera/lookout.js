// While a kept send or an unchecked write waits for a camera, looks out for it, and checks that write once it is back.
const PAUSE_MS = 2000;

// Any other failure, such as a refused permission, would only repeat, and may put a question on screen each time.
const WORTH_WAITING = ['notReachable', 'bluetoothOff', 'linkLost'];

/** `connect(cameraId, signal)` tries once, and `check(cameraId)` starts a reading. */
export function createLookout({ clock, connect, check }) {
  let search = null;
  let checkedJobId = null;

  async function waitFor(cameraId, signal) {
    for (;;) {
      try {
        await clock.sleep(PAUSE_MS, signal);
        return await connect(cameraId, signal);
      } catch (error) {
        if (!WORTH_WAITING.includes(error.kind)) return;
      }
    }
  }

  return {
    /** Looks out for the camera with this id, or with null for none. */
    seek(cameraId) {
      if ((search?.cameraId ?? null) === cameraId) return;
      search?.controller.abort();
      search = cameraId && { cameraId, controller: new AbortController() };
      if (search) waitFor(cameraId, search.controller.signal);
    },

    /** Once for each write: a camera that connects but will not be read must not be asked for ever. */
    checkOnce({ id: cameraId, jobId }) {
      if (checkedJobId === jobId) return;
      checkedJobId = jobId;
      check(cameraId);
    },
  };
}
