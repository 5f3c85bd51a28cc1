import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { generatedProjects } from './testing/projects.js';

test('Android gives records more than its default 6 MB, under the name that AsyncStorage reads', () => {
  const { key, value } = generatedProjects().android.gradleProperties.find((line) => /^AsyncStorage/.test(line.key));
  const gradle = new URL(
    '../node_modules/@react-native-async-storage/async-storage/android/config.gradle',
    import.meta.url,
  );

  assert.ok(readFileSync(gradle, 'utf8').includes(`getPropertyOfDefault('${key}'`));
  assert.equal(value, '512');
});
