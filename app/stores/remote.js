// A run of the shutter belongs to the app, so that it goes on while the user looks at another screen.
import { create } from 'zustand';
import { runShutter } from '../../core/camera/jobs/shutter-run';
import { whileAwake } from '../device/keepAwake';
import { currentCamera } from './cameras';
import { inTurn } from './jobs';
import { bluetoothLinkOf } from './links';
import { usbLink } from './usb';

/** The run in progress or the last one: `{ frames, taken, nextAt, active, error }`. */
export const useShutterRun = create(() => ({ run: null }));

let controller = null;

/** `plan` is `{ delaySeconds, intervalSeconds, frames }`; with none, one picture now. */
export async function startRun(plan = {}) {
  if (useShutterRun.getState().run?.active) return;
  controller = new AbortController();
  const { signal } = controller;
  const show = (changes) => useShutterRun.setState(({ run }) => ({ run: { ...run, ...changes } }));
  show({ frames: plan.frames ?? 1, taken: 0, nextAt: null, active: true, error: null });

  const link = usbLink() ?? bluetoothLinkOf(currentCamera());
  const { taken, error } = await whileAwake(() => inTurn(() => runShutter(link, plan, { signal, onProgress: show })));
  show({ taken, active: false, error: error?.message ?? null });
}

export const stopRun = () => controller.abort();
