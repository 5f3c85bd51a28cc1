// Node 20's test runner takes no globs, and on a folder it would also run helpers whose names start with "test".
import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

const FOLDERS = ['core', 'server', 'modules', 'plugins', 'samples', 'scripts', 'bench', 'bin'];
const files = FOLDERS.filter(existsSync).flatMap((folder) =>
  readdirSync(folder, { recursive: true }).flatMap((name) => (name.endsWith('.test.js') ? join(folder, name) : [])),
);

process.exitCode =
  spawnSync(process.execPath, ['--test', '--test-reporter=spec', ...files], { stdio: 'inherit' }).status ?? 1;
