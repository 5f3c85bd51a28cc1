import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { buildSync } from 'esbuild';
import { filesIn } from './files.js';

/** Writes the service worker into an exported web app, with the list of every file that is there. */
export function buildServiceWorker(folder) {
  const manifest = filesIn(folder).map((file) => ({
    url: `/${relative(folder, file).replaceAll(sep, '/')}`,
    revision: createHash('sha256').update(readFileSync(file)).digest('hex').slice(0, 16),
  }));
  buildSync({
    entryPoints: ['app/serviceWorker.js'],
    outfile: join(folder, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: { 'self.__WB_MANIFEST': JSON.stringify(manifest), 'process.env.NODE_ENV': '"production"' },
  });
}
