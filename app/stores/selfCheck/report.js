/** A check's own verdicts, whose messages hold nothing private. */
export class CheckFailed extends Error {}
export class CheckSkipped extends Error {}

/**
 * @typedef {object} CheckResult
 * @property {'running' | 'passed' | 'failed' | 'skipped'} status
 * @property {string} [note] For the screen
 * @property {string} [reportNote] For the report
 * @property {number} [ms]
 */

// ERR_FILE_NOT_FOUND, notReachable, QuotaExceededError
const IDENTIFIER = /^[A-Za-z_]{1,60}$/;

// Another library's message can quote a path, an address or a name, so the report gets only the kinds of error.
function kindsOf(error) {
  if (!error) return [];
  const kind = [error.kind, error.code, error.name].find((text) => typeof text === 'string' && IDENTIFIER.test(text));
  return [kind ?? 'unknown', ...kindsOf(error.cause)];
}

/** @returns {CheckResult} */
export function resultOfError(error) {
  const isOwn = error instanceof CheckFailed || error instanceof CheckSkipped;
  return {
    status: error instanceof CheckSkipped ? 'skipped' : 'failed',
    note: error.message,
    reportNote: isOwn ? error.message : kindsOf(error).join(', caused by '),
  };
}

export function writeReport({ version, system, checks, results }) {
  function line({ id, label }) {
    const { status = 'not run', ms, reportNote } = results[id] ?? {};
    return `${label}: ${status}${ms === undefined ? '' : ` (${ms} ms)`}${reportNote ? `. ${reportNote}` : ''}`;
  }
  return ['Camera Film Recipe self-check, format 1', `App ${version}`, system, '', ...checks.map(line), ''].join('\n');
}
