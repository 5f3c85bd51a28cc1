import { useEffect, useRef, useState } from 'react';
import { pickFile } from '../../device/scratchFiles';
import useTask from '../../hooks/useTask';
import { previewImport } from '../../stores/archive';

/** Choosing an export, previewing it and importing it. `progress` is null unless records are being added. */
export default function useImport() {
  const { busy, error, run } = useTask();
  const [preview, setPreview] = useState(null);
  const [progress, setProgress] = useState(null);
  const [outcome, setOutcome] = useState(null);

  // The picked copy is dropped with the screen, but not under an import that is still reading it.
  const held = useRef({});
  function release() {
    const { file, work } = held.current;
    held.current = {};
    Promise.resolve(work).then(() => file?.discard());
  }
  useEffect(() => release, []);

  async function choose() {
    const file = await pickFile();
    if (!file) return;
    release();
    held.current = { file };
    setPreview(null);
    setOutcome(null);
    setPreview({ name: file.name, ...(await previewImport(file)) });
  }

  async function confirm() {
    setProgress(0);
    held.current.work = run(() => preview.run(setProgress));
    const done = await held.current.work;
    setProgress(null);
    if (!done) return;
    setPreview(null);
    setOutcome(done);
  }

  return { busy, error, preview, progress, outcome, confirm, choose: () => run(choose) };
}
