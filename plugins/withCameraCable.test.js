import assert from 'node:assert/strict';
import { test } from 'node:test';
import { generatedProjects } from './testing/projects.js';

test('the generated projects ask for a camera on the cable', () => {
  const { android, ios } = generatedProjects();

  assert.match(ios.infoPlist.NSCameraUsageDescription, /over a USB-C cable/);
  const [activity] = android.manifest.manifest.application[0].activity;
  assert.match(JSON.stringify(activity['intent-filter']), /USB_DEVICE_ATTACHED/);
  assert.match(JSON.stringify(activity['meta-data']), /@xml\/camera_cable_filter/);
});
