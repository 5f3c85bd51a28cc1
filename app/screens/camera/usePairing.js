import { useEffect, useRef, useState } from 'react';
import { cameraManager, pairDemoCamera } from '../../stores/cameraManager';

const READY = { stage: 'ready', found: [], chosen: null, step: null, error: null, cameraId: null };

/** Finding and pairing a camera. `stage` is ready, searching, searched, pairing or paired. Leaving the screen cancels. */
export default function usePairing() {
  const [state, setState] = useState(READY);
  const attempt = useRef(null);
  useEffect(() => () => attempt.current?.abort(), []);
  // A camera that the lookout has connected to stops advertising.
  useEffect(() => cameraManager.pauseLookout(), []);

  /** Runs `work` in place of any earlier attempt. It resolves to the next state; a failure goes back to `onFailure`. */
  function run(start, onFailure, work) {
    attempt.current?.abort();
    const { signal } = (attempt.current = new AbortController());
    const update = (changes) => signal.aborted || setState((old) => ({ ...old, ...changes }));
    update({ error: null, step: null, ...start });
    const options = { signal, onFound: (found) => update({ found }), onProgress: ({ step }) => update({ step }) };
    work(options).then(update, (error) => update({ stage: onFailure, error }));
  }
  const paired = (camera) => ({ stage: 'paired', cameraId: camera.id });

  function search() {
    run({ stage: 'searching', found: [] }, 'ready', async (options) => ({
      stage: 'searched',
      found: await cameraManager.search(options),
    }));
  }
  function cancel() {
    attempt.current.abort();
    setState(READY);
  }
  return {
    ...state,
    search,
    cancel,
    pair: (chosen) =>
      run({ stage: 'pairing', chosen }, 'searched', (options) => cameraManager.pair(chosen.id, options).then(paired)),
    pairDemo: (model) =>
      run({ stage: 'pairing', chosen: { model, demo: true } }, 'ready', (options) =>
        pairDemoCamera(model, options).then(paired),
      ),
  };
}
