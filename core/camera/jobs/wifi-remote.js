// The Wi-Fi remote as the camera manager runs it: a job does the handover, and its link then stays attached to the camera.
import { CameraError } from '../errors.js';
import { handOverToWifi } from '../links/wifi/handover.js';
import { activeJobsOf } from './board.js';

/**
 * @typedef {object} WifiState
 * @property {string | null} cameraId
 * @property {'off' | 'starting' | 'on' | 'ending'} phase
 * @property {{ description: string, progress: number } | null} step While starting
 * @property {boolean} awaitsOk
 * @property {{ ssid: string, password: string, reason: string } | null} network Only while it is to be joined by hand
 * @property {string | null} error Why it is off, unless that was asked for
 */

/** @type {WifiState} */
const OFF = { cameraId: null, phase: 'off', step: null, awaitsOk: false, network: null, error: null };
const REQUEST = { kind: 'wifi', title: 'Wi-Fi remote', page: 'Remote' };

const STEPS = {
  connecting: { description: 'Connecting over Bluetooth…', progress: 0.1 },
  starting: { description: 'Starting the camera’s Wi-Fi…', progress: 0.3 },
  joining: { description: 'Joining the camera’s Wi-Fi…', progress: 0.6 },
  opening: { description: 'Opening remote mode…', progress: 0.85 },
  confirming: { description: 'Press OK on the camera', progress: 0.9 },
};

export function createWifiRemote(manager) {
  const listeners = new Set();
  let state = OFF;
  let jobId = null;
  let confirmJoined = () => {};
  let stopWaitingForJobs = () => {};

  function setState(changes) {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener(state));
  }

  function joinByHand(network) {
    setState({ network });
    return new Promise((resolve) => (confirmJoined = resolve));
  }

  /** The link as the manager sees it. Whoever closes it, the phone and the camera get their networks back. */
  function attachable({ link, close }) {
    let error = null;
    link.onDisconnect(() => (error = new CameraError('wifiLost').message));
    async function closeAll() {
      setState({ phase: 'ending' });
      await close();
      setState({ phase: 'off', error });
    }
    // Not spread, which would freeze the link's getters.
    return Object.assign(Object.create(link), { close: closeAll });
  }

  async function run({ link: bluetooth, camera, job, signal, update, clock, log }) {
    function onProgress({ step }) {
      if (state.step === STEPS[step] && !state.network) return;
      update(STEPS[step]);
      setState({ step: STEPS[step], awaitsOk: step === 'confirming', network: null });
    }
    const port = manager.portsOf(camera).wifi;
    const remote = await handOverToWifi({ bluetooth, port, clock, log }, { signal, onProgress, joinByHand });
    setState({ phase: 'on', step: null, awaitsOk: false });
    await manager.attachLink(job.cameraId, attachable(remote));
    if (signal.aborted) await manager.detachLink(job.cameraId);
  }

  /** Resolves once it is on, or has failed. The camera needs a pairing, and a `wifi` port. */
  async function start(cameraId) {
    if (state.phase !== 'off') return;
    setState({ ...OFF, cameraId, phase: 'starting', step: STEPS.connecting });
    const { id, finished } = manager.startJob(REQUEST, { cameraId, via: 'bluetooth', run });
    jobId = id;
    const job = await finished;
    manager.dismissJob(id);
    if (job.state !== 'done') setState({ ...OFF, cameraId, error: job.state === 'failed' ? job.error : null });
  }

  async function end() {
    stopWaitingForJobs();
    manager.cancelJob(jobId);
    if (state.phase === 'starting') setState({ phase: 'ending', network: null });
    else if (state.phase === 'on') await manager.detachLink(state.cameraId);
  }

  /** Ends it, though not under a self timer or intervalometer. Returns a function that calls that off. */
  function endWhenIdle() {
    function endIfIdle() {
      const isShooting = activeJobsOf(manager.getState().jobs, state.cameraId).some(({ kind }) => kind === 'shutter');
      if (!isShooting || state.phase !== 'on') end();
    }
    stopWaitingForJobs();
    stopWaitingForJobs = manager.subscribe(endIfIdle);
    endIfIdle();
    return stopWaitingForJobs;
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    start,
    confirmJoined: () => confirmJoined(),
    end,
    endWhenIdle,
  };
}
