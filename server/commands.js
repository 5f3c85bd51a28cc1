import { resetPassword, setCurator } from './accounts/admin.js';
import { hasEmbeddedDatabase } from './database/embedded.js';
import { isBusy, isDiskFull } from './database/faults.js';
import { openDatabase } from './database/index.js';
import { SetupError } from './errors.js';
import { VERSION, resolveSettings } from './settings.js';
import { startServer } from './start.js';

const usage = (program, { dataDir }) => `Usage: ${program} [command]

  (no command)            Start the server
  make-curator <e-mail>   Let that account review recipes
  drop-curator <e-mail>   Take the role away
  reset-password <e-mail> Print a new password, and sign that account out everywhere
  --help, --version

Environment: PORT (3000), HOST (127.0.0.1), DATA_DIR (${dataDir}), DATABASE_URL.`;

const ACCOUNT_COMMANDS = {
  async 'make-curator'(db, email) {
    await setCurator(db, email, true);
    return `${email} is now a curator, from their next sign-in.`;
  },
  async 'drop-curator'(db, email) {
    await setCurator(db, email, false);
    return `${email} is no longer a curator.`;
  },
  'reset-password': async (db, email) => `The new password for ${email} is: ${await resetPassword(db, email)}`,
};

async function serve(settings) {
  // The log may be on the disk that is full. Unheard, a line that cannot be written would end the process.
  process.stderr.on('error', () => {});
  const { url, close } = await startServer(settings);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, close);
  return `Camera Film Recipe is at ${url}\nIts ${settings.databaseUrl ? 'photos are' : 'data is'} in ${settings.dataDir}`;
}

async function changeAccount(command, email, settings) {
  if (!settings.databaseUrl && !hasEmbeddedDatabase(settings.dataDir)) {
    throw new SetupError(
      `There is no database in ${settings.dataDir}. Set DATA_DIR or DATABASE_URL as for the server.`,
    );
  }
  const db = await openDatabase(settings);
  try {
    return await command(db, email);
  } finally {
    await db.destroy();
  }
}

function dispatch([name, ...rest], program, settings) {
  if (name === undefined) return serve(settings);
  if (['--help', '-h', 'help'].includes(name)) return usage(program, settings);
  if (name === '--version') return VERSION;
  const known = Object.hasOwn(ACCOUNT_COMMANDS, name);
  if (known && rest.length === 1) return changeAccount(ACCOUNT_COMMANDS[name], rest[0], settings);
  const problem = known ? `${name} takes one e-mail address.` : `There is no command "${name}".`;
  throw new SetupError(`${problem}\n\n${usage(program, settings)}`);
}

/** What to tell whoever ran the command, or null for a fault of the program's own. */
function explain(error) {
  if (error instanceof SetupError) return error.message;
  if (isDiskFull(error)) return 'The disk that holds DATA_DIR is full. Free some space and try again.';
  if (isBusy(error)) return 'Another process is keeping the database locked. If it is suspended, resume it first.';
  if (error.path || error.sqliteExtendedCode)
    return `The data folder cannot be used (${error.message}). Check DATA_DIR.`;
  return error.syscall ? error.message : null;
}

/** Runs the process's command line. `program` is what the user typed to get here; `options` are `startServer`'s. */
export async function runCommandLine(program, options = {}) {
  try {
    console.log(await dispatch(process.argv.slice(2), program, resolveSettings(options)));
  } catch (error) {
    const explanation = explain(error);
    if (!explanation) throw error;
    console.error(explanation);
    process.exitCode = 1;
  }
}
