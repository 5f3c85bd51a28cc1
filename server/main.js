import { runCommandLine } from './commands.js';

await runCommandLine('npm run server --');
