import multipart from '@fastify/multipart';
import { Refusal } from '../errors.js';
import { route } from '../http/route.js';
import { idParams, object, photoProperties } from '../http/schemas.js';
import { isPublic, maySeeUnlisted } from '../library/entries.js';
import { presentPhoto } from './addresses.js';
import { MAX_UPLOAD_MB } from './encode.js';
import { storeUpload } from './uploads.js';

const MAX_BYTES = MAX_UPLOAD_MB * 1024 * 1024;
const RAW_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'application/octet-stream'];
const SIZES = { full: '/media/:id', thumb: '/media/:id/thumb' };
// A browser keeps what it has shown for 30 days, for use offline. A photo that is taken down leaves shared caches in an hour.
const PUBLIC_CACHE = 'public, max-age=2592000, s-maxage=3600';

const noFile = () => new Refusal(400, 'Send the photo as the body, or as the "file" part of a form.', 'file');
const noSuchPhoto = () => new Refusal(404, 'There is no such photo.', 'id');
const tooLarge = () => new Refusal(413, `A photo can be at most ${MAX_UPLOAD_MB} MB.`, 'file');

async function readUpload(request) {
  if (Buffer.isBuffer(request.body)) return request.body;
  try {
    return await (await request.file()).toBuffer();
  } catch (error) {
    throw error.code === 'FST_REQ_FILE_TOO_LARGE' ? tooLarge() : noFile();
  }
}

const isPublicPhoto = (photo) => photo.purpose === 'avatar' || (photo.purpose === 'entry' && isPublic(photo));

const maySeePrivate = (account, photo) =>
  photo.purpose === 'entry' ? maySeeUnlisted(account, photo) : account?.id === photo.ownerId;

export async function mediaRoutes(app, { db, sessions, media }) {
  await app.register(multipart, { limits: { fileSize: MAX_BYTES, files: 1, fields: 10, fieldSize: 1000 } });
  app.addContentTypeParser(RAW_TYPES, { parseAs: 'buffer', bodyLimit: MAX_BYTES }, async (_, bytes) => bytes);
  app.setErrorHandler((error) => {
    throw error.code === 'FST_ERR_CTP_BODY_TOO_LARGE' ? tooLarge() : error;
  });

  route(app, 'POST /media', {
    summary: 'Upload a private photo, as the body or as the "file" part of a form',
    access: 'account',
    limit: 'uploads',
    consumes: [...RAW_TYPES, 'multipart/form-data'],
    status: 201,
    response: object(photoProperties),
    handler: async (request) =>
      presentPhoto(await storeUpload({ db, media }, request.account.id, await readUpload(request))),
  });

  for (const [size, path] of Object.entries(SIZES)) {
    route(app, `GET ${path}`, {
      summary: `A photo at ${size === 'full' ? 'up to 2048 pixels' : 'card size'}; a private one needs its owner's token`,
      access: 'anyone',
      limit: 'photos',
      params: idParams,
      response: { content: { 'image/jpeg': { schema: { type: 'string', format: 'binary' } } } },
      async handler(request, reply) {
        const photo = await db
          .selectFrom('media')
          .leftJoin('entries', 'entries.id', 'entryId')
          .select(['media.id', 'purpose', 'ownerId', 'bundledName', 'status', 'creatorId'])
          .where('media.id', '=', request.params.id)
          .executeTakeFirst();
        if (!photo || !(isPublicPhoto(photo) || maySeePrivate(await sessions.identify(request), photo))) {
          throw noSuchPhoto();
        }
        const bytes = await media.read(photo, size);
        if (!bytes) throw noSuchPhoto();
        reply.type('image/jpeg').header('cache-control', isPublicPhoto(photo) ? PUBLIC_CACHE : 'no-store');
        return bytes;
      },
    });
  }
}
