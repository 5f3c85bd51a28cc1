// Exports the web app to dist/, unless dist/ was built from these same sources.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { buildServiceWorker } from './build-service-worker.js';
import { copyRecogniser } from './copy-recogniser.js';
import { runExpo } from './expo.js';
import { filesIn } from './files.js';

const SOURCES = [
  'app',
  'assets',
  'core',
  'modules',
  'public',
  'scripts',
  'app.json',
  'index.js',
  'package.json',
  'package-lock.json',
];
const STAMP = 'dist/build-stamp.txt';

copyRecogniser('public/ocr');

const hash = createHash('sha256').update(process.env.EXPO_PUBLIC_API_URL ?? '');
for (const file of SOURCES.filter(existsSync).flatMap(filesIn)) {
  if (!/\.test\.jsx?$/.test(file)) hash.update(file).update(readFileSync(file));
}
const stamp = hash.digest('hex');

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== stamp) {
  // Standard output stays clear for `npm pack`, which prints the file's name there.
  runExpo(['export', '--platform', 'web'], { stdio: ['ignore', process.stderr, process.stderr] });
  buildServiceWorker('dist');
  for (const file of filesIn('dist').filter((name) => /\.(js|ttf)$/.test(name))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  }
  writeFileSync(STAMP, stamp);
}
