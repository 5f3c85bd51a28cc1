import { createRequire } from 'node:module';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { SetupError } from './errors.js';

export const VERSION = createRequire(import.meta.url)('../package.json').version;

// Outside the package, so that an update or a reinstall keeps the data.
function userDataDir({ LOCALAPPDATA, XDG_DATA_HOME }) {
  const byPlatform = { darwin: join(homedir(), 'Library', 'Application Support'), win32: LOCALAPPDATA };
  return join(
    byPlatform[process.platform] ?? (XDG_DATA_HOME || join(homedir(), '.local', 'share')),
    'camera-film-recipe',
  );
}

const listOf = (text = '') => text.split(/[\s,]+/).filter(Boolean);

function portOf(value) {
  if (/^\d{1,5}$/.test(value) && Number(value) < 65_536) return Number(value);
  throw new SetupError(`The port must be a number from 0 to 65535, not "${value}".`);
}

/** Options given in code come first, then the environment, then the defaults. */
export function resolveSettings(options, env = process.env) {
  return {
    port: portOf(options.port ?? (env.PORT || 3000)),
    host: options.host ?? (env.HOST || '127.0.0.1'),
    dataDir: resolve(options.dataDir ?? (env.DATA_DIR || userDataDir(env))),
    databaseUrl: options.databaseUrl ?? env.DATABASE_URL,
    webRoot: options.webRoot && resolve(options.webRoot),
    rateLimits: options.rateLimits ?? env.RATE_LIMITS !== 'off',
    corsOrigins: options.corsOrigins ?? listOf(env.CORS_ORIGINS),
    trustedProxies: options.trustedProxies ?? listOf(env.TRUSTED_PROXIES),
  };
}
