import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const read = (path) => readFileSync(join(ROOT, path), 'utf8');

// from 'fastify', or await import('pg')
const IMPORT = /(?:^(?:import|export|\}) [^'\n]*?from |^import |await import\()'([^']+)'/gm;
// @scure/base of @scure/base/index.js
const PACKAGE_NAME = /^(@[^/]+\/)?[^/]+/;
const NOT_SHIPPED = /\.test\.js$|\btesting\b/;

const importsOf = (file) => (file.endsWith('.js') ? [...read(file).matchAll(IMPORT)].map(([, name]) => name) : []);
const isPackage = (name) => !name.startsWith('.') && !name.startsWith('node:');

function filesLoadedBy(entry) {
  const files = new Set([entry]);
  for (const file of files) {
    for (const name of importsOf(file).filter((other) => other.startsWith('.'))) files.add(join(dirname(file), name));
  }
  return [...files];
}

test('the dependencies are exactly what the shipped code imports', () => {
  const shipped = ['bin', 'core', 'server']
    .flatMap((folder) => readdirSync(join(ROOT, folder), { recursive: true }).map((name) => join(folder, name)))
    .filter((file) => !NOT_SHIPPED.test(file));
  const imported = shipped.flatMap(importsOf).filter(isPackage);
  assert.deepEqual(
    [...new Set(imported.map((name) => name.match(PACKAGE_NAME)[0]))].sort(),
    Object.keys(JSON.parse(read('package.json')).dependencies).sort(),
  );
});

test('the server loads no reader and no camera code', () => {
  const files = filesLoadedBy(join('bin', 'camera-film-recipe.js'));
  assert.ok(files.includes(join('core', 'recipe', 'validate.js')));
  const unwanted = ['recipe/text', 'recipe/tables', 'recipe/code/qr.js', 'scan', 'camera'];
  const isUnwanted = (file) => unwanted.some((path) => !relative(join('core', path), file).startsWith('..'));
  assert.deepEqual(files.filter(isUnwanted), []);
});

// With two copies of its portal, the first toast on a phone throws. `npm dedupe` mends it.
test('the lock file holds each Tamagui package once', () => {
  const { packages } = JSON.parse(read('package-lock.json'));
  const names = Object.keys(packages).flatMap((path) => path.match(/@tamagui\/[^/]+$/) ?? []);
  assert.ok(names.includes('@tamagui/portal'));
  assert.deepEqual(names, [...new Set(names)]);
});
