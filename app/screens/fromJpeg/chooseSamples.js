import { MAX_PHOTOS } from '../../../core/recipe';

const SAMPLES_AT_ONCE = 3;
// ".RAF" of "DSCF0001.RAF"
const EXTENSION = /\.\w+$/;

/** One file for each frame: a camera that saves RAF and JPEG writes two, and the JPEG has the larger picture. */
function framesOf(photos) {
  const frames = new Map();
  for (const photo of photos) {
    const name = photo.file.name.replace(EXTENSION, '');
    if (!frames.has(name) || frames.get(name).preview) frames.set(name, photo);
  }
  return [...frames.values()];
}

/** Whether a recipe, whose stored photos are `held`, has a sample from this group already. */
export const hasSampleFrom = ({ photos }, held) =>
  held.some(({ fingerprint }) => fingerprint && photos.some((photo) => photo.fingerprint === fingerprint));

/** The photos of a group to add to its recipe. They are spread over it, since neighbours are often one burst. */
export function chooseSamples(group, held) {
  if (group.kind !== 'same' || hasSampleFrom(group, held)) return [];
  const frames = framesOf(group.photos);
  const length = Math.min(SAMPLES_AT_ONCE, frames.length, MAX_PHOTOS - group.recipe.photoIds.length);
  return Array.from({ length }, (_, at) => frames[Math.floor((at * frames.length) / length)]);
}
