import { createLock } from '../../core/lock';
import { request } from '../data/api';
import { newId } from '../data/ids';
import { storing } from '../data/records';
import { deleteFile, readUri, writeFile } from '../device/files';
import { createCollection } from './collection';

export const photoPath = (id) => `photos/${id}.jpg`;

// Records also arrive by import and sync, and must not point at any other file or host.
const isWhole = ({ id, localUri, remoteUrl }) =>
  /^[\w-]+$/.test(id) && (!localUri || localUri === photoPath(id)) && (!remoteUrl || /^\/\w/.test(remoteUrl));

/** `{ id, recipeId, localUri, remoteUrl, width, height, illustration?, credit? }`; both addresses are relative. */
export const usePhotos = createCollection('photo', { personal: true, isWhole });

/** Stores a temporary picture (`{ uri }`), or notes a library photo (`{ remoteUrl }`) for `downloadPhotos`. */
export async function addPhoto(recipeId, { uri, remoteUrl = null, thumbUrl, ...details }) {
  const id = newId();
  const localUri = uri ? photoPath(id) : null;
  if (uri) await storing(async () => writeFile(localUri, await readUri(uri)));
  return usePhotos.save({ ...details, id, recipeId, localUri, remoteUrl });
}

/** Deletes the file of a photo whose record is gone. */
export async function deletePhotoFile({ id, localUri }) {
  if (localUri && !usePhotos.get(id)) await deleteFile(localUri);
}

export async function removePhoto(photo) {
  await usePhotos.remove(photo.id);
  await deletePhotoFile(photo);
}

async function downloadPhoto({ id, remoteUrl }) {
  await writeFile(photoPath(id), await request(remoteUrl, { bytes: true }));
  await usePhotos.update(id, (photo) => photo && { ...photo, localUri: photoPath(id) });
}

const inTurn = createLock();

/** Copies each photo that is only on the server into the app's storage. One that fails waits for the next call. */
export function downloadPhotos() {
  return inTurn(async () => {
    for (const photo of usePhotos.all().filter(({ localUri, remoteUrl }) => !localUri && remoteUrl)) {
      const failure = await downloadPhoto(photo).catch((error) => error);
      if (['unreachable', 'timeout'].includes(failure?.kind)) return;
    }
  });
}
