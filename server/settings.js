import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { SetupError } from './errors.js';

const PROJECT_DATA = fileURLToPath(new URL('../data', import.meta.url));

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
    dataDir: resolve(options.dataDir ?? (env.DATA_DIR || PROJECT_DATA)),
    databaseUrl: options.databaseUrl ?? env.DATABASE_URL,
    webRoot: options.webRoot && resolve(options.webRoot),
    rateLimits: options.rateLimits ?? env.RATE_LIMITS !== 'off',
    corsOrigins: options.corsOrigins ?? listOf(env.CORS_ORIGINS),
    trustedProxies: options.trustedProxies ?? listOf(env.TRUSTED_PROXIES),
  };
}
