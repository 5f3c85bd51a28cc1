import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

/** Runs Expo's command line, which then asks no server of its own. */
export function runExpo(args, { env, ...options } = {}) {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  return execFileSync(process.execPath, [cli, ...args], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });
}
