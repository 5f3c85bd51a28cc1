import { useEffect, useRef, useState } from 'react';
import { MAX_MATCHED_PHOTOS } from '../../../core/recipe';
import { attempt } from '../../components';
import { pickCameraPhotos } from '../../device/cameraPhotos';
import useTask from '../../hooks/useTask';
import { useRecipes } from '../../stores/recipes';
import { loadEarlierVersions } from '../../stores/versions';
import { readPhotos } from './photoFiles';

const discardAll = (files) => files.forEach((file) => file.discard());

/**
 * The photos that the user chose. `batch` is what `readPhotos` gave, with the earlier `versions` of Mine to match them against.
 * `choose(onRead)` lets `onRead(batch)` take a batch in place of this screen, by resolving to true.
 */
export default function useCameraPhotos() {
  const { busy, error, run } = useTask();
  const [batch, setBatch] = useState(null);
  const [progress, setProgress] = useState(null);
  const recipes = useRecipes((state) => state.list);
  const held = useRef([]);
  useEffect(() => () => discardAll(held.current), []);

  // An edit that was made from here turns the settings of some photos into an earlier version.
  useEffect(() => {
    const update = (versions) => setBatch((current) => current && { ...current, versions });
    if (held.current.length > 0) attempt(() => loadEarlierVersions().then(update));
  }, [recipes]);

  async function read(onRead) {
    // Read while the user is choosing. A failure shows when they are asked for again, below.
    loadEarlierVersions().catch(() => {});
    const files = await pickCameraPhotos(MAX_MATCHED_PHOTOS);
    if (files.length === 0) return;
    if (files.length > MAX_MATCHED_PHOTOS) {
      discardAll(files);
      throw new Error(`That is ${files.length} photos. Choose up to ${MAX_MATCHED_PHOTOS} at a time.`);
    }
    setBatch(null);
    discardAll(held.current);
    held.current = files;
    const [found, versions] = await Promise.all([readPhotos(files, setProgress), loadEarlierVersions()]);
    if (!(await onRead({ ...found, versions }))) setBatch({ ...found, versions });
  }

  const choose = (onRead) => run(() => read(onRead)).then(() => setProgress(null));
  return { batch, progress, busy, error, choose };
}
