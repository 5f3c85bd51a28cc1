#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { runCommandLine } from '../server/commands.js';

await runCommandLine('camera-film-recipe', { webRoot: fileURLToPath(new URL('../dist', import.meta.url)) });
