import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

// With two copies of its portal, the first toast on a phone throws. `npm dedupe` mends it.
test('the lock file holds each Tamagui package once', () => {
  const { packages } = JSON.parse(readFileSync(new URL('../package-lock.json', import.meta.url)));
  const names = Object.keys(packages).flatMap((path) => path.match(/@tamagui\/[^/]+$/) ?? []);
  assert.ok(names.includes('@tamagui/portal'));
  assert.deepEqual(names, [...new Set(names)]);
});
