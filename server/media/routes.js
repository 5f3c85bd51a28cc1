import { readFile } from 'node:fs/promises';
import { Refusal } from '../errors.js';
import { idParams } from '../http/schemas.js';

export async function mediaRoutes(app, { db, files }) {
  for (const [path, size] of [
    ['/media/:id', 'full'],
    ['/media/:id/thumb', 'thumb'],
  ]) {
    app.get(path, { schema: { params: idParams } }, async (request, reply) => {
      const media = await db.selectFrom('media').selectAll().where('id', '=', request.params.id).executeTakeFirst();
      if (!media) throw new Refusal(404, 'There is no such photo.', 'id');
      return reply
        .type('image/jpeg')
        .header('cache-control', 'public, max-age=3600')
        .send(await readFile(files.pathOf(media, size)));
    });
  }
}
