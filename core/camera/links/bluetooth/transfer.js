// One download or upload of the settings file.
import { readU16, u16, u32 } from '../../bytes.js';
import { throwIfCancelled } from '../../clock.js';
import { CameraError } from '../../errors.js';
import { compress, expand } from '../../routes/settings-file/compression.js';
import { ANSWER_LIMIT_MS } from './channel.js';
import { CHUNK_SIZE, fileInfo, framesOf, readChunk, sizeInInfo, streamOf } from './frames.js';
import { isYes } from './setup.js';

const STATE = { error: 0, started: 1, next: 2, complete: 3, closed: 5 };
const RESULT = { cancel: 2, finish: 3 };
const BUSY_GRACE_MS = 1500;
const STATE_POLL_MS = 1000;
// Only the X-T50 is known to announce that the session has closed, so that is awaited but not required.
const CLOSING_LIMIT_MS = { [RESULT.finish]: 4000, [RESULT.cancel]: 2000 };
const USUAL_CHUNKS = 18;
const MOST_CHUNKS = 1000;

// prettier-ignore
export const BUSY_REASONS = {
  2: 'busy', 3: 'busy', 4: 'busy', 5: 'busySetup', 6: 'busyCable', 7: 'busyCable', 8: 'busyCable', 9: 'busyCable',
  10: 'busyCable', 11: 'busyRemote', 12: 'busyPhotos',
};
export const isBusy = (error) => Object.values(BUSY_REASONS).includes(error.kind);

// A read of "not ready" may only be early. An indication of it is a refusal, unless "ready" follows soon.
async function awaitPermission({ clock }, channel, name, states, signal) {
  let deadline = clock.now() + ANSWER_LIMIT_MS;
  let refused = false;
  for (let wait = 0; clock.now() < deadline; wait = STATE_POLL_MS) {
    const indicated = await states.take(Math.min(wait, deadline - clock.now()), signal);
    if (isYes(indicated ?? (refused ? null : await channel.readIfPresent(name)))) return;
    if (indicated) deadline = Math.min(deadline, clock.now() + BUSY_GRACE_MS);
    refused ||= Boolean(indicated);
  }
  const reason = await channel.readIfPresent('BUSY_REASON');
  throw new CameraError(BUSY_REASONS[reason?.[0]] ?? (refused ? 'busy' : 'silent'));
}

/** Asks for a BACKUP or RESTORE, runs `exchange(awaitState)`, and leaves the camera ready for the next whatever happens. */
async function inSession(context, channel, { direction, signal }, exchange) {
  const { clock, log } = context;
  const progress = channel.createInbox();
  const states = channel.createInbox();
  const stops = [];

  async function awaitState(wanted, { ms = ANSWER_LIMIT_MS, cancellable = true } = {}) {
    const deadline = clock.now() + ms;
    if (cancellable) throwIfCancelled(signal);
    while (clock.now() < deadline) {
      const notice = await progress.take(deadline - clock.now(), cancellable ? signal : undefined);
      if (!notice) break;
      const state = notice.length >= 2 ? readU16(notice) : null;
      log.note(`FILE_PROGRESS state ${state}`);
      if (wanted.includes(state)) return;
      if (state === STATE.error || state === STATE.closed) throw new CameraError('refused');
    }
    throw new CameraError('silent');
  }

  async function end(result) {
    await channel.write('FILE_RESULT', u16(result));
    await awaitState([STATE.closed], { ms: CLOSING_LIMIT_MS[result], cancellable: false }).catch((error) => {
      if (error.kind !== 'silent') throw error;
    });
  }

  // A connection that died while idle shows it here, and counts as silence so that it is opened afresh.
  const watch = (name, inbox) =>
    channel.subscribe(name, inbox.put).catch(async (cause) => {
      await channel.close();
      throw new CameraError('silent', { cause });
    });

  let asked = false;
  try {
    stops.push(await watch('FILE_PROGRESS', progress));
    stops.push(await watch(`${direction}_STATE`, states));
    throwIfCancelled(signal);
    states.clear();
    asked = true;
    await channel.write(`${direction}_REQUEST`, u16(1));
    await awaitPermission(context, channel, `${direction}_STATE`, states, signal);
    progress.clear();
    await channel.write('CHUNK_SIZE', u32(CHUNK_SIZE));
    await channel.write('FILE_INDEX', u32(0));
    const result = await exchange(awaitState);
    asked = false;
    // The whole file has crossed. If the link drops now, a download is still good and an upload is judged by its read-back.
    await end(RESULT.finish).catch((error) => (error.kind === 'linkLost' ? null : Promise.reject(error)));
    return result;
  } catch (error) {
    // The first failure is the one to report, and the channel has logged any that follows.
    if (asked) await end(RESULT.cancel).catch(() => {});
    throw error;
  } finally {
    // A subscription left on holds the session open. Where one cannot be ended, a new connection is the only cure.
    for (const stop of stops) await stop().catch(channel.close);
  }
}

export const downloadFile = (context, channel, { signal, onFraction }) =>
  inSession(context, channel, { direction: 'BACKUP', signal }, async (awaitState) => {
    const chunks = [];
    for (let last = false; !last;) {
      if (chunks.length === MOST_CHUNKS) throw new CameraError('garbled');
      await awaitState([STATE.started, STATE.next]);
      const chunk = readChunk(await channel.read('FILE_DATA'), chunks.length);
      chunks.push(chunk.data);
      last = chunk.last;
      // The camera does not say how many chunks will come.
      onFraction?.(Math.min(0.95, chunks.length / USUAL_CHUNKS));
    }
    await awaitState([STATE.complete]);
    const stream = streamOf(chunks);
    const file = expand(stream, sizeInInfo(await channel.read('FILE_INFO')));
    if (!file) throw new CameraError('garbled');
    return file;
  });

/** `onStart` is called before the first byte of the file leaves. From then on, the upload must never be repeated. */
export const uploadFile = (context, channel, file, { signal, onFraction, onStart }) =>
  inSession(context, channel, { direction: 'RESTORE', signal }, async (awaitState) => {
    const stream = compress(file);
    const frames = framesOf(stream);
    onStart();
    await channel.write('FILE_INFO', fileInfo(stream));
    await awaitState([STATE.started]);
    for (const [index, frame] of frames.entries()) {
      const last = index === frames.length - 1;
      await channel.write('FILE_DATA', frame);
      // Once the camera has the whole file, finishing is safer than cancelling.
      await awaitState([last ? STATE.complete : STATE.next], { cancellable: !last });
      onFraction?.((index + 1) / frames.length);
    }
  });
