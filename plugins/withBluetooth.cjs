// In place of ble-plx's own plugin, which caps the location permissions at Android 11 while shoot plans need them uncapped.
const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const REASON = 'Bluetooth sends recipes to your Fujifilm camera and reads its slots.';
const BEFORE_ANDROID_12 = { 'android:maxSdkVersion': '30' };

const PERMISSIONS = {
  'android.permission.BLUETOOTH': BEFORE_ANDROID_12,
  'android.permission.BLUETOOTH_ADMIN': BEFORE_ANDROID_12,
  'android.permission.ACCESS_FINE_LOCATION': {},
  'android.permission.BLUETOOTH_SCAN': { 'android:usesPermissionFlags': 'neverForLocation' },
  'android.permission.BLUETOOTH_CONNECT': {},
};

function addPermissions(config) {
  const { manifest } = config.modResults;
  const others = (manifest['uses-permission'] ?? []).filter(({ $ }) => !PERMISSIONS[$['android:name']]);
  const own = Object.entries(PERMISSIONS).map(([name, limits]) => ({ $: { 'android:name': name, ...limits } }));
  manifest['uses-permission'] = [...others, ...own];
  return config;
}

function addReason(config) {
  config.modResults.NSBluetoothAlwaysUsageDescription = REASON;
  return config;
}

module.exports = (config) => withInfoPlist(withAndroidManifest(config, addPermissions), addReason);
