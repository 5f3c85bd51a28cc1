import { create } from 'zustand';
import { newId } from '../../data/ids';
import { describeDevice } from '../../device/deviceInfo';
import { whileAwake } from '../../device/keepAwake';
import { createSink } from '../../device/scratchFiles';
import { shareFile } from '../../device/sharing';
import { AUTOMATIC_CHECKS, PICKER_CHECKS } from './checks';
import { resultOfError, writeReport } from './report';

export { AUTOMATIC_CHECKS, PICKER_CHECKS, SAMPLE_CODE, SAMPLE_RECIPE } from './checks';

/** `results` holds a `CheckResult` for each check that has run, by its id. */
export const useSelfCheck = create(() => ({ results: {}, isRunning: false }));

const setResult = (id, result) => useSelfCheck.setState(({ results }) => ({ results: { ...results, [id]: result } }));

async function runCheck({ id, run }, context) {
  setResult(id, { status: 'running' });
  const startedAt = Date.now();
  const result = await run(context).then((note) => ({ status: 'passed', note, reportNote: note }), resultOfError);
  setResult(id, { ...result, ms: Date.now() - startedAt });
}

/** Runs `checks` in order, until `context.signal` aborts. `context.card` is the view of the sample recipe's card. */
export async function runChecks(checks, context) {
  if (useSelfCheck.getState().isRunning) return;
  useSelfCheck.setState({ isRunning: true });
  for (const { id } of checks) setResult(id, undefined);
  await whileAwake(async () => {
    for (const check of checks) if (!context.signal.aborted) await runCheck(check, context);
  });
  useSelfCheck.setState({ isRunning: false });
}

export async function exportReport() {
  const { results } = useSelfCheck.getState();
  const report = writeReport({ ...describeDevice(), checks: [...AUTOMATIC_CHECKS, ...PICKER_CHECKS], results });
  const sink = createSink(newId(), 'self-check.txt');
  sink.write(new TextEncoder().encode(report));
  await shareFile(sink.finish());
}
