import { useEffect, useRef, useState } from 'react';
import { addCamera, addDemoCamera } from '../../stores/cameraChoice';
import { createLink } from '../../stores/links';

const READY = { stage: 'ready', found: [], chosen: null, step: null, error: null, cameraId: null };

/** Finding and pairing a camera. `stage` is ready, searching, searched, pairing or paired. Leaving the screen cancels. */
export default function usePairing() {
  const [state, setState] = useState(READY);
  const searchLink = useRef(null);
  const attempt = useRef(null);
  useEffect(() => () => attempt.current?.abort(), []);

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
    const link = createLink();
    searchLink.current = link;
    run({ stage: 'searching', found: [] }, 'ready', async (options) => ({
      stage: 'searched',
      found: await link.scan(options),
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
      run({ stage: 'pairing', chosen }, 'searched', (options) =>
        addCamera(searchLink.current, chosen.id, options).then(paired),
      ),
    pairDemo: (model) =>
      run({ stage: 'pairing', chosen: { model, demo: true } }, 'ready', (options) =>
        addDemoCamera(model, options).then(paired),
      ),
  };
}
