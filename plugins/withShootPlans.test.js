import assert from 'node:assert/strict';
import { test } from 'node:test';
import { generatedProjects } from './testing/projects.js';

test('plans ask for location in use and exact alarms, take a maps key, and have no push', () => {
  const { android, ios } = generatedProjects({ EXPO_PUBLIC_ANDROID_MAPS_KEY: 'example-key' });
  const asked = Object.keys(ios.infoPlist).filter((key) => /^NS(Location|Motion)/.test(key));
  assert.deepEqual(asked, ['NSLocationWhenInUseUsageDescription']);
  assert.equal(ios.entitlements['aps-environment'], undefined);

  const manifest = JSON.stringify(android.manifest);
  assert.match(manifest, /SCHEDULE_EXACT_ALARM/);
  assert.match(manifest, /geo\.API_KEY","android:value":"example-key"/);
  assert.doesNotMatch(manifest, /BACKGROUND_LOCATION/);
});
