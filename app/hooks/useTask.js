import { useState } from 'react';

/** Tracks one action of a screen. `run(work)` resolves to the work's result, or to undefined with `error` set. */
export default function useTask() {
  const [state, setState] = useState({ busy: false, error: null });
  async function run(work) {
    setState({ busy: true, error: null });
    try {
      const result = await work();
      setState({ busy: false, error: null });
      return result;
    } catch (error) {
      setState({ busy: false, error });
    }
  }
  return { ...state, run };
}
