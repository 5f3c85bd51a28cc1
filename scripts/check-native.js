// What can be checked of the phone apps with no Xcode and no Android SDK: their bytecode builds, and they ask for only
// the permissions that the app uses.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, readdirSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const ANDROID = {
  ACCESS_COARSE_LOCATION: 'the place of a shoot plan',
  ACCESS_FINE_LOCATION: 'the same, and Bluetooth scans before Android 12',
  ACCESS_NETWORK_STATE: 'loading photos',
  BLUETOOTH: 'the camera, before Android 12',
  BLUETOOTH_ADMIN: 'the same',
  BLUETOOTH_CONNECT: 'the camera',
  BLUETOOTH_SCAN: 'finding the camera',
  CAMERA: 'scanning',
  INTERNET: 'the backend',
  POST_NOTIFICATIONS: 'leave reminders',
  RECEIVE_BOOT_COMPLETED: 'reminders that outlive a restart',
  SCHEDULE_EXACT_ALARM: 'reminders on time',
  VIBRATE: 'haptics',
};

const IOS = {
  BluetoothAlways: 'the camera',
  Camera: 'scanning, and the camera on a cable',
  LocalNetwork: 'development builds; a release build strips it',
  LocationWhenInUse: 'the place of a shoot plan',
  PhotoLibrary: 'choosing photos',
};

function expo(args, cwd) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  return execFileSync(process.execPath, [resolve('node_modules/expo/bin/cli'), ...args], { cwd, env });
}

const filesIn = (folder, ending) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith(ending))
    .map((name) => join(folder, name));

/** Gradle merges each library's manifest into the app's, less what the app's removes. Those on Maven are out of sight. */
function androidPermissions(project) {
  const { dependencies } = JSON.parse(readFileSync('package.json'));
  const libraries = Object.keys(dependencies).filter((name) => readdirSync(`node_modules/${name}`).includes('android'));
  const manifests = [join(project, 'android/app'), ...libraries.map((name) => `node_modules/${name}/android`)].flatMap(
    (folder) => filesIn(folder, join('src', 'main', 'AndroidManifest.xml')),
  );
  const tags = manifests.flatMap((file) => readFileSync(file, 'utf8').match(/<uses-permission[^>]+>/g) ?? []);
  const nameOf = (tag) => tag.match(/android:name="(?:android\.permission\.)?([^"]+)"/)[1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  return [...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name)).sort();
}

const project = mkdtempSync(join(tmpdir(), 'camera-film-recipe-native-'));
try {
  for (const path of ['app.json', 'package.json', 'assets', 'modules', 'plugins'])
    cpSync(path, join(project, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  expo(['prebuild', '--no-install'], project);
  const readIos = (ending) => readFileSync(filesIn(join(project, 'ios'), ending)[0], 'utf8');

  assert.deepEqual(androidPermissions(project), Object.keys(ANDROID));
  assert.deepEqual(
    readIos('Info.plist')
      .match(/(?<=<key>NS)\w+(?=UsageDescription)/g)
      .sort(),
    Object.keys(IOS),
  );
  assert.doesNotMatch(readIos('Info.plist'), /Allow \$\(PRODUCT_NAME\)|UIBackgroundModes/);
  assert.doesNotMatch(readIos('.entitlements'), /<key>/);
  console.log('The native projects ask for only the permissions in use.');

  // The Hermes compiler is not built for Linux on Arm.
  const compiles = !(process.platform === 'linux' && process.arch === 'arm64');
  expo(['export', '-p', 'ios', '-p', 'android', '--output-dir', 'dist-native', ...(compiles ? [] : ['--no-bytecode'])]);
  assert.equal(filesIn('dist-native/_expo', compiles ? '.hbc' : '.js').length, 2);
  console.log(`The iOS and Android ${compiles ? 'bytecode builds' : 'bundles build, without bytecode'}.`);
} finally {
  rmSync(project, { recursive: true });
}
