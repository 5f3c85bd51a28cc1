// Photo files, in both directions. A shared photo whose `remoteUrl` is null is one whose file the server lacks, so a device
// that cannot download a photo can ask the others for it.
import { markId, photoPath, storing } from '../records/index.js';
import { send, transactAsOwner } from './exchange.js';
import { toShared } from './marks.js';
import { markOf } from './outgoing.js';
import { isLinkDown, uploadPicture } from './requests.js';

const MAX_CHECKED_PHOTOS = 500;
const UPLOADS_PER_BATCH = 20;
// Each may have taken the request's whole time.
const MAX_FAILURES_IN_A_ROW = 5;

/** Moves each photo's file. Resolves to the errors by id. Those that the link or the server gave no turn share the last. */
async function moveEach(photos, move) {
  const errors = new Map();
  let inARow = 0;
  let halt = null;
  for (const [index, photo] of photos.entries()) {
    const error = halt ?? (await move(photo, photos.length - index).catch((failure) => failure));
    if (error) errors.set(photo.id, error);
    inARow = error && error.kind !== 'missing' && error.status !== 400 ? inARow + 1 : 0;
    if (error && (isLinkDown(error) || inARow === MAX_FAILURES_IN_A_ROW)) halt = error;
  }
  return errors;
}

/** Copies each photo that is only on the server to this device, or those among `ids`. Resolves to the errors by id. */
export const downloadPhotos = (database, request, { ids, onProgress } = {}) =>
  database.locks.withLock('downloads', () => {
    const photos = database.collections.photo;
    const absent = photos
      .all()
      .filter(({ id, localUri, remoteUrl }) => !localUri && remoteUrl && (ids?.has(id) ?? true));
    return moveEach(absent, async ({ id, remoteUrl }, left) => {
      onProgress?.(left);
      const bytes = await request(remoteUrl, { bytes: true });
      await storing(() => database.files.writeFile(photoPath(id), bytes));
      await photos.update(id, (photo) => photo && { ...photo, localUri: photoPath(id) });
    });
  });

/** Makes each photo's `localUri` say whether its file is really here. */
const checkLocalFiles = (context) =>
  transactAsOwner(context, async (transaction) => {
    const { collections, files } = context.database;
    const paths = new Set(await files.listFiles('photos'));
    for (const photo of collections.photo.all()) {
      const localUri = paths.has(photoPath(photo.id)) ? photoPath(photo.id) : null;
      if (localUri !== photo.localUri) transaction.put('photo', { ...photo, localUri });
    }
  });

const serverAddressOf = (context, id) => markOf(context, 'photo', id).base?.remoteUrl;

/** Notes in `lostUrls` the addresses whose files the server no longer has. */
async function checkServerFiles(context, ids) {
  const all = [...new Set([...ids].flatMap((id) => serverAddressOf(context, id) ?? []))];
  for (let at = 0; at < all.length; at += MAX_CHECKED_PHOTOS) {
    const urls = all.slice(at, at + MAX_CHECKED_PHOTOS);
    const { missing } = await context.request('/sync/photos', { method: 'POST', body: { urls } });
    missing.forEach((url) => context.lostUrls.add(url));
  }
}

export function isOnServer(context, id) {
  const url = serverAddressOf(context, id);
  return Boolean(url) && !context.lostUrls.has(url);
}

/** Tells the server's records where these photos are, given as `[id, address or null]`. */
function sendAddresses(context, entries) {
  const urls = new Map(entries);
  const items = [...urls.keys()].map((id) => ({ kind: 'photo', id }));
  return send(context, items, (kind, id) => {
    const photo = context.database.collections.photo.get(id);
    const remoteUrl = urls.get(id);
    return photo && remoteUrl !== serverAddressOf(context, id) ? { ...toShared(photo), remoteUrl } : undefined;
  });
}

function noteFailures(context, errors) {
  for (const [id, error] of errors) {
    if (isLinkDown(error)) throw error;
    context.failures.set(markId('photo', id), error.message);
  }
}

async function uploadPhotos(context, ids) {
  const { collections, files } = context.database;
  const photos = collections.photo.all().filter(({ id, localUri }) => {
    const isOpen = !markOf(context, 'photo', id).held && !context.failures.has(markId('photo', id));
    return ids.has(id) && localUri && isOpen && !isOnServer(context, id);
  });
  for (let at = 0; at < photos.length; at += UPLOADS_PER_BATCH) {
    const uploaded = [];
    const batch = photos.slice(at, at + UPLOADS_PER_BATCH);
    const errors = await moveEach(batch, async ({ id, localUri }, left) => {
      context.onProgress?.(photos.length - at - batch.length + left);
      const url = await uploadPicture(context.request, await files.readFile(localUri));
      context.lostUrls.delete(url);
      uploaded.push([id, url]);
    });
    await sendAddresses(context, uploaded);
    noteFailures(context, errors);
    // A full quota or a failing server would turn the rest away too.
    const lastError = errors.get(batch.at(-1).id);
    if (uploaded.length === 0 && lastError.status !== 400)
      return noteFailures(
        context,
        photos.slice(at + batch.length).map(({ id }) => [id, lastError]),
      );
  }
}

/** Brings the files of the photos with `ids` to both sides, from whichever has them. */
export async function syncPhotoFiles(context, ids) {
  const { database, request, onProgress } = context;
  await checkLocalFiles(context);
  if (context.isThorough) await checkServerFiles(context, ids);
  await uploadPhotos(context, ids);

  const errors = await downloadPhotos(database, request, { ids, onProgress });
  const isLost = ([, error]) => error.kind === 'missing';
  for (const [id] of [...errors].filter(isLost)) context.lostUrls.add(database.collections.photo.get(id)?.remoteUrl);
  noteFailures(
    context,
    [...errors].filter((entry) => !isLost(entry)),
  );

  // A photo that was saved from Discover becomes the account's own once it is here.
  await uploadPhotos(context, ids);
  const lost = [...ids].filter((id) => serverAddressOf(context, id) && !isOnServer(context, id));
  await sendAddresses(
    context,
    lost.map((id) => [id, null]),
  );
}
