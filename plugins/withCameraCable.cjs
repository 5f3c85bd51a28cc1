// Android only. iOS asks for an attached camera in the same words as for the phone's own: see expo-camera in app.json.
const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const ATTACHED = 'android.hardware.usb.action.USB_DEVICE_ATTACHED';
const FILTER = 'camera_cable_filter';
// Fujifilm's vendor id, which Android wants in decimal.
const FILTER_XML = '<resources>\n  <usb-device vendor-id="1227" />\n</resources>\n';

// Android then offers the app when a camera is plugged in, and can remember the permission.
const withAttachIntent = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    if (activity['meta-data']?.some(({ $ }) => $['android:name'] === ATTACHED)) return mod;
    (activity['intent-filter'] ??= []).push({ action: [{ $: { 'android:name': ATTACHED } }] });
    (activity['meta-data'] ??= []).push({ $: { 'android:name': ATTACHED, 'android:resource': `@xml/${FILTER}` } });
    return mod;
  });

const withDeviceFilter = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, `${FILTER}.xml`), FILTER_XML);
      return mod;
    },
  ]);

module.exports = (config) => withDeviceFilter(withAttachIntent(config));
