// SQLite's result codes: https://sqlite.org/rescode.html
const SQLITE = { busy: 5, full: 13, cannotGrowIndex: 4874 };
const POSTGRES_DISK_FULL = '53100';

export const isDiskFull = ({ code, sqliteExtendedCode }) =>
  ['ENOSPC', 'EDQUOT', POSTGRES_DISK_FULL].includes(code) ||
  [SQLITE.full, SQLITE.cannotGrowIndex].includes(sqliteExtendedCode);

/** Another process has kept the SQLite file locked for too long. */
export const isBusy = ({ sqliteExtendedCode }) => (sqliteExtendedCode & 0xff) === SQLITE.busy;
