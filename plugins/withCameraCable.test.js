import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { test } from 'node:test';

test('the generated projects ask for a camera on the cable', () => {
  const command = [createRequire(import.meta.url).resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const output = execFileSync(process.execPath, command, { cwd: new URL('..', import.meta.url), env });
  const { android, ios } = JSON.parse(output)._internal.modResults;

  assert.match(ios.infoPlist.NSCameraUsageDescription, /over a USB-C cable/);
  const [activity] = android.manifest.manifest.application[0].activity;
  assert.match(JSON.stringify(activity['intent-filter']), /USB_DEVICE_ATTACHED/);
  assert.match(JSON.stringify(activity['meta-data']), /@xml\/camera_cable_filter/);
});
