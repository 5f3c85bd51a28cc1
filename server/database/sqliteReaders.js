// SQLite works on its caller's thread. Searches run on threads of their own, so that the server goes on meanwhile.
import { Worker } from 'node:worker_threads';
import { decodeRows, encodeValue } from './sqliteValues.js';

const THREAD = new URL('sqliteReaderThread.js', import.meta.url);
const MAX_THREADS = 2;

/** A thread answers its queries in the order in which they were sent. */
function startThread(workerData, onEnd) {
  // A thread would inherit Node's flags, and refuses some, such as --input-type.
  const worker = new Worker(THREAD, { workerData, execArgv: [] });
  const waiting = [];
  let fault = new Error('The database was closed.');
  worker.on('message', ({ rows, columns, failure }) => {
    const { resolve, reject } = waiting.shift();
    if (failure) reject(Object.assign(new Error(), failure));
    else resolve({ rows, columns });
  });
  worker.on('error', (error) => (fault = error));
  const ended = new Promise((resolve) => worker.on('exit', resolve)).then(() => {
    onEnd();
    for (const { reject } of waiting) reject(fault);
  });
  return {
    waiting,
    run: (query) =>
      new Promise((resolve, reject) => {
        worker.postMessage(query);
        waiting.push({ resolve, reject });
      }),
    stop() {
      worker.postMessage(null);
      return ended;
    },
  };
}

/** A Kysely driver for single reads, which see all that has been committed. `file` is `{ path, timeout }`. */
export function createReadDriver(file) {
  const threads = new Set();

  function leastBusyThread() {
    const [idlest] = [...threads].sort((a, b) => a.waiting.length - b.waiting.length);
    if (idlest?.waiting.length === 0 || threads.size === MAX_THREADS) return idlest;
    const thread = startThread(file, () => threads.delete(thread));
    threads.add(thread);
    return thread;
  }

  const connection = {
    async executeQuery({ sql, parameters }) {
      const { rows, columns } = await leastBusyThread().run({ sql, values: parameters.map(encodeValue) });
      return { rows: decodeRows(rows, columns) };
    },
  };
  return {
    async init() {},
    acquireConnection: async () => connection,
    async releaseConnection() {},
    destroy: () => Promise.all([...threads].map((thread) => thread.stop())),
  };
}
