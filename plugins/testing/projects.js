import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

/** What the config plugins would write into the native projects, with `settings` in the environment. */
export function generatedProjects(settings) {
  const command = [createRequire(import.meta.url).resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  const output = execFileSync(process.execPath, command, { cwd: new URL('../..', import.meta.url), env });
  return JSON.parse(output)._internal.modResults;
}
