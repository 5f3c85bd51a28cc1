import { useEffect, useRef, useState } from 'react';
import { readSources } from '../../core/import';
import { measurePicture } from '../device/pictures';
import { SCRIPTS, recognisePicture } from '../device/textRecognition';
import { useInbox } from '../stores/inbox';
import { getPreference } from '../stores/preferences';

const recognise = (picture, { onProgress }) =>
  recognisePicture(picture, { script: getPreference('scanScript') ?? SCRIPTS[0].value, onProgress });

/**
 * Reads text, files and pictures while the screen stays alive. `read(sources)` resolves to what `readSources` does, or
 * to undefined when it was cancelled, or overtaken by another reading.
 */
export default function useReading() {
  const [progress, setProgress] = useState(null);
  const current = useRef(null);
  useEffect(() => () => current.current?.abort(), []);

  function cancel() {
    current.current?.abort();
    setProgress(null);
  }

  async function read(sources) {
    cancel();
    current.current = new AbortController();
    const { signal } = current.current;
    const onProgress = (next) => signal.aborted || setProgress(next);
    const outcome = await readSources(
      { ...sources, link: sources.link || useInbox.getState().link },
      { signal, onProgress, measurePicture, recognisePicture: recognise },
    ).catch((error) => (signal.aborted ? undefined : Promise.reject(error)));
    onProgress(null);
    return outcome;
  }

  return { progress, read, cancel };
}
