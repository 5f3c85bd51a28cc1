// npm runs this after installing a clone, and before packing one. `npm ci --omit=dev` installs the server alone.
import { existsSync } from 'node:fs';

if (existsSync('node_modules/expo') || process.env.npm_command === 'pack') await import('./build-web.js');
