import { useState } from 'react';
import { attempt, notify } from '../../components';
import useTask from '../../hooks/useTask';
import { dropPhoto, usePhotos } from '../../stores/photos';
import { addSamples } from '../../stores/samples';
import { chooseSamples, hasSampleFrom } from './chooseSamples';
import { sampleOf } from './photoFiles';
import { countOf } from './wording';

async function addEach(plans, onProgress, added) {
  let undrawn = 0;
  for (const [index, { recipe, photos }] of plans.entries()) {
    onProgress(index / plans.length);
    const pictures = (await Promise.all(photos.map(sampleOf))).filter(Boolean);
    undrawn += photos.length - pictures.length;
    added.push(...(await addSamples(recipe.id, pictures)));
  }
  if (undrawn > 0)
    throw new Error(`${countOf(undrawn, 'photo')} could not be opened on this device. Use JPEGs for samples.`);
}

/** Adding the photos of groups to their recipes. */
export default function useSamples() {
  const stored = usePhotos((state) => state.byId);
  const { busy, error, run } = useTask();
  const [progress, setProgress] = useState(0);
  const heldBy = ({ recipe }) => recipe.photoIds.flatMap((id) => stored.get(id) ?? []);
  const samplesOf = (group) => (group.recipe ? chooseSamples(group, heldBy(group)) : []);

  async function add(groups) {
    const added = [];
    const plans = groups.map((group) => ({ recipe: group.recipe, photos: samplesOf(group) }));
    await run(() => addEach(plans, setProgress, added));
    const undo = () => attempt(() => Promise.all(added.map(dropPhoto)));
    if (added.length > 0) notify(`${countOf(added.length, 'sample')} added`, { label: 'Undo', onPress: undo });
  }

  return {
    busy,
    error,
    progress,
    add,
    canAdd: (group) => samplesOf(group).length > 0,
    isAdded: (group) => hasSampleFrom(group, heldBy(group)),
  };
}
