// Generates ios/ or android/ unless it is there. Left to itself, Expo would also copy React Native into the package's
// `dependencies`, which everyone who installs the server downloads.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { runExpo } from './expo.js';

const [platform] = process.argv.slice(2);

if (!existsSync(platform)) {
  const manifest = readFileSync('package.json');
  try {
    runExpo(['prebuild', '--platform', platform, '--no-install'], { stdio: 'inherit' });
  } finally {
    writeFileSync('package.json', manifest);
  }
}
