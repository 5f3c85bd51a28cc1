import { createLock } from '../../core/lock';
import { photoPath } from '../../core/records';
import { request } from '../data/api';
import { writeFile } from '../device/files';
import { createCollection } from './collection';

export { photoPath };

/** `{ id, recipeId, localUri, remoteUrl, width, height, illustration?, credit? }`; both addresses are relative. */
export const usePhotos = createCollection('photo');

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
