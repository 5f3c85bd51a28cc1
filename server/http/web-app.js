import { existsSync } from 'node:fs';
import { join, sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import { Refusal, SetupError } from '../errors.js';

// Expo puts a hash of the content in the name of every file under these folders.
const HASHED_FOLDERS = ['_expo', 'assets'];

/** Serves the exported web app, if there is one, and answers whatever matches no route. */
export async function webApp(app, { webRoot }) {
  if (webRoot) {
    if (!existsSync(join(webRoot, 'index.html'))) {
      throw new SetupError(`There is no web app in ${webRoot}. In a clone of the project, "npm start" builds it.`);
    }
    const isHashed = (path) => HASHED_FOLDERS.some((folder) => path.startsWith(join(webRoot, folder) + sep));
    await app.register(fastifyStatic, {
      root: webRoot,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, path) =>
        reply.header('cache-control', isHashed(path) ? 'public, max-age=31536000, immutable' : 'no-cache'),
    });
  }

  app.setNotFoundHandler((request, reply) => {
    const wantsPage = ['GET', 'HEAD'].includes(request.method) && request.headers.accept?.includes('text/html');
    if (webRoot && wantsPage) return reply.sendFile('index.html');
    throw new Refusal(404, 'There is nothing at this address. /openapi.json lists the routes.');
  });
}
