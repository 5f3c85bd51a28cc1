// What can be checked of the phone apps with no Xcode and no Android SDK: their packages suit the Expo SDK, their generated
// projects ask for only what the app uses, and their bytecode builds. `--projects-only` leaves out that slow last part.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import semver from 'semver';
import { runExpo } from './expo.js';
import { filesIn } from './files.js';

const ANDROID = {
  ACCESS_COARSE_LOCATION: 'the place of a shoot plan',
  ACCESS_FINE_LOCATION: 'the same, joining the camera’s Wi-Fi, and Bluetooth scans before Android 12',
  ACCESS_NETWORK_STATE: 'loading photos',
  ACCESS_WIFI_STATE: 'the camera’s Wi-Fi',
  BLUETOOTH: 'the camera, before Android 12',
  BLUETOOTH_ADMIN: 'the same',
  BLUETOOTH_CONNECT: 'the camera',
  BLUETOOTH_SCAN: 'finding the camera',
  CAMERA: 'scanning',
  CHANGE_NETWORK_STATE: 'sending sockets over the camera’s Wi-Fi',
  CHANGE_WIFI_STATE: 'joining it',
  INTERNET: 'the backend',
  POST_NOTIFICATIONS: 'leave reminders',
  RECEIVE_BOOT_COMPLETED: 'reminders that outlive a restart',
  SCHEDULE_EXACT_ALARM: 'reminders on time',
  VIBRATE: 'haptics',
};

const IOS = {
  BluetoothAlways: 'the camera',
  Camera: 'scanning, and the camera on a cable',
  LocalNetwork: 'the camera’s Wi-Fi',
  LocationWhenInUse: 'the place of a shoot plan',
  PhotoLibrary: 'choosing photos',
};

const IOS_ENTITLEMENTS = {
  'com.apple.developer.networking.HotspotConfiguration': 'joining the camera’s Wi-Fi',
  'com.apple.developer.networking.wifi-info': 'confirming that it was joined',
  'com.apple.security.application-groups': 'what the share extension receives',
};

// <key>NSCameraUsageDescription</key>
const USAGE_KEY = /(?<=<key>NS)\w+(?=UsageDescription)/g;
// <key>aps-environment</key>
const PLIST_KEY = /(?<=<key>)[^<]+/g;

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));
const { dependencies, devDependencies } = readJson('package.json');
const PACKAGES = Object.keys({ ...dependencies, ...devDependencies });
const NATIVE_PACKAGES = PACKAGES.filter((name) => existsSync(`node_modules/${name}/android/src`));

const expo = (args, cwd) => runExpo(args, { cwd, env: { CI: '1' } });

const filesEndingIn = (folder, ending) => filesIn(folder).filter((file) => file.endsWith(ending));

function checkVersions() {
  const wanted = readJson('node_modules/expo/bundledNativeModules.json');
  const strays = PACKAGES.filter((name) => wanted[name]).flatMap((name) => {
    const { version } = readJson(`node_modules/${name}/package.json`);
    return semver.satisfies(version, wanted[name]) ? [] : `${name} is ${version}; Expo asks for ${wanted[name]}`;
  });
  assert.deepEqual(strays, []);
  console.log('Every package has the version that the Expo SDK asks for.');
}

/** The phone's libraries are development dependencies, so that installing the server leaves them out. */
function checkAutolinking() {
  const autolink = (...args) =>
    JSON.parse(execFileSync(process.execPath, ['node_modules/expo/bin/autolinking', ...args, '--json']));
  for (const platform of ['android', 'ios']) {
    const linked = [
      ...autolink('resolve', '-p', platform).modules.map(({ packageName }) => packageName),
      ...Object.keys(autolink('react-native-config', '-p', platform).dependencies),
    ];
    const native = NATIVE_PACKAGES.filter((name) => existsSync(`node_modules/${name}/${platform}`));
    const unlinked = [...native, 'camera-cable'].filter((name) => !linked.includes(name));
    assert.deepEqual(unlinked, [], platform);
  }
  console.log('Every package with a native half is linked.');
}

/** Gradle merges each library's manifest into the app's, less what the app's removes. Those on Maven are out of sight. */
function androidPermissions(project) {
  const manifests = [
    join(project, 'android/app'),
    ...NATIVE_PACKAGES.map((name) => `node_modules/${name}/android`),
  ].flatMap((folder) => filesEndingIn(folder, join('src', 'main', 'AndroidManifest.xml')));
  const tags = manifests.flatMap((file) => readFileSync(file, 'utf8').match(/<uses-permission[^>]+>/g) ?? []);
  const nameOf = (tag) => tag.match(/android:name="(?:android\.permission\.)?([^"]+)"/)[1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  return [...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name)).sort();
}

function checkIosProject(project) {
  const read = (path) => readFileSync(join(project, 'ios', path), 'utf8');
  const infoPlist = read('CameraFilmRecipe/Info.plist');
  assert.deepEqual(infoPlist.match(USAGE_KEY).sort(), Object.keys(IOS));
  // A release build strips the development launcher's own local network text.
  assert.doesNotMatch(infoPlist, /Allow \$\(PRODUCT_NAME\)|UIBackgroundModes|Expo Dev Launcher/);
  const entitlements = read('CameraFilmRecipe/CameraFilmRecipe.entitlements');
  assert.deepEqual(entitlements.match(PLIST_KEY).sort(), Object.keys(IOS_ENTITLEMENTS));

  // Without scenes, an app built with Xcode 27 stops at launch on iOS 27.
  assert.match(infoPlist, /UIApplicationSceneManifest[^]+<string>EXExpoAppSceneDelegate</);
  assert.match(read('CameraFilmRecipe/AppDelegate.swift'), /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
  assert.match(read('Podfile'), /GoogleMLKit.*'9\.0\.0'/);
}

function checkSystemBackup(project) {
  const read = (path) => readFileSync(join(project, path), 'utf8');
  assert.match(read('ios/CameraFilmRecipe/Info.plist'), /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false/);
  for (const attribute of ['fullBackupContent', 'dataExtractionRules']) {
    const [, name] = read('android/app/src/main/AndroidManifest.xml').match(`${attribute}="@xml/(\\w+)"`);
    const rules = read(`android/app/src/main/res/xml/${name}.xml`);
    assert.match(rules, /include domain="database"/);
    assert.doesNotMatch(rules, /sharedpref|root/);
  }
}

function checkReceivingShares(project) {
  const read = (path) => readFileSync(join(project, path), 'utf8');
  const { scheme } = readJson('app.json').expo;
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const filterOf = (action) => manifest.match(`"android.intent.action.${action}"[^]+?</intent-filter>`)[0];
  for (const type of ['text/*', 'image/*', 'application/*']) assert.ok(filterOf('SEND').includes(`"${type}"`), type);
  assert.ok(filterOf('SEND_MULTIPLE').includes('"*/*"'));
  // A share must reach the running app, not start a second one.
  assert.match(manifest, /launchMode="singleTask"/);
  assert.match(read('android/app/src/main/res/values/strings.xml'), new RegExp(`"share_into_scheme"[^>]*>${scheme}<`));

  const valueOf = (path, key) => read(`ios/${path}`).match(`<key>${key}</key>\\s*(?:<array>\\s*)?<string>([^<]+)`)[1];
  const extension = 'expo-sharing-extension/Info.plist';
  const groups = [
    valueOf('CameraFilmRecipe/Info.plist', 'ExpoShareIntoAppGroupId'),
    valueOf('CameraFilmRecipe/CameraFilmRecipe.entitlements', 'com.apple.security.application-groups'),
    valueOf(extension, 'AppGroupId'),
  ];
  assert.equal(new Set(groups).size, 1);
  assert.equal(valueOf(extension, 'MainTargetUrlScheme'), scheme);
  for (const kind of ['Text', 'WebURL', 'Image', 'File'])
    assert.match(read(`ios/${extension}`), new RegExp(`NSExtensionActivationSupports${kind}`));
}

function checkProjects() {
  const project = mkdtempSync(join(tmpdir(), 'camera-film-recipe-native-'));
  try {
    for (const path of ['app.json', 'package.json', 'assets', 'modules', 'plugins'])
      cpSync(path, join(project, path), { recursive: true });
    symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
    expo(['prebuild', '--no-install'], project);
    assert.deepEqual(androidPermissions(project), Object.keys(ANDROID));
    checkIosProject(project);
    checkSystemBackup(project);
    checkReceivingShares(project);
    console.log('The native projects ask for only the permissions in use, and the iOS one adopts scenes.');
  } finally {
    rmSync(project, { recursive: true });
  }
}

function checkBundles() {
  // The Hermes compiler is not built for Linux on Arm.
  const compiles = !(process.platform === 'linux' && process.arch === 'arm64');
  expo(['export', '-p', 'ios', '-p', 'android', '--output-dir', 'dist-native', ...(compiles ? [] : ['--no-bytecode'])]);
  assert.equal(filesEndingIn('dist-native/_expo', compiles ? '.hbc' : '.js').length, 2);
  console.log(`The iOS and Android ${compiles ? 'bytecode builds' : 'bundles build, without bytecode'}.`);
}

checkVersions();
checkAutolinking();
checkProjects();
if (!process.argv.includes('--projects-only')) checkBundles();
