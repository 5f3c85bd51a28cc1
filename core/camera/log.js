import { realClock } from './clock.js';

const MOST_LINES = 2000;

// A platform's own error text can quote a device address, so only kinds and numeric codes are kept.
function describeFailure(error) {
  const codes = Object.entries(error.cause ?? error).filter(
    ([key, value]) => /code$/i.test(key) && Number.isInteger(value),
  );
  const what = error.kind === 'layoutChanged' ? error.message : (error.kind ?? error.name);
  return [what, ...codes.map(([key, value]) => `${key} ${value}`)].join(', ');
}

/** The newest steps of work with cameras, to export when something fails. Callers note names and sizes, never values. */
export function createTransferLog(clock = realClock) {
  const lines = [];
  return {
    note(step, error) {
      lines.push(`${new Date(clock.now()).toISOString()} ${step}${error ? ` (${describeFailure(error)})` : ''}`);
      if (lines.length === 2 * MOST_LINES) lines.splice(0, MOST_LINES);
    },
    text: () => ['Camera Film Recipe transfer log, format 1', ...lines.slice(-MOST_LINES), ''].join('\n'),
  };
}
