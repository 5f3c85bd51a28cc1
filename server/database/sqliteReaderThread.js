// One thread of sqliteReaders.js.
import { parentPort, workerData } from 'node:worker_threads';
import { DatabaseSync } from '@photostructure/sqlite';

const { path, timeout } = workerData;
const database = new DatabaseSync(path, { readOnly: true, timeout });
database.exec('pragma temp_store = memory; pragma cache_size = -32768');

parentPort.on('message', (query) => {
  if (!query) {
    database.close();
    return parentPort.close();
  }
  try {
    const statement = database.prepare(query.sql);
    const columns = statement.columns().map(({ name, type }) => ({ name, type }));
    parentPort.postMessage({ rows: statement.all(...query.values), columns });
  } catch ({ message, sqliteExtendedCode }) {
    parentPort.postMessage({ failure: { message, sqliteExtendedCode } });
  }
});
