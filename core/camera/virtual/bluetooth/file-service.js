// The camera's half of a settings file transfer, with its own framing.
import { joinBytes, paddedText, readU16, readU32, sumOf, u16, u32 } from '../../bytes.js';
import { compress, expand } from '../../routes/settings-file/compression.js';

const ERROR = [0, 0, 0, 0];
const STARTED = [1, 0, 0, 0];
const COMPLETE = [3, 0, 0xff, 0xff];
const CLOSED = [5, 0, 0xff, 0xff];
const goOn = (sequence) => [2, 0, sequence % 256, sequence >> 8];
const sumBytes = (bytes) => u16(sumOf(bytes) % 65536);

// An X-T50 sends the sum as a chunk of its own; an X100VI sends it after the last data.
function chunksOf(stream, size, sumAlone) {
  const pieces = [];
  for (let at = 0; at < stream.length; at += size) pieces.push(stream.subarray(at, at + size));
  pieces.push(joinBytes([sumAlone ? [] : pieces.pop(), sumBytes(stream)]));
  return pieces.map((data, index) => {
    const chunk = new Uint8Array(248);
    chunk.set(joinBytes([u16(index === pieces.length - 1 ? 0xffff : index), u32(data.length), data]));
    return chunk;
  });
}

/** The `reads` and `writes` of one connection. `pacing.readyAt` outlives it, as the camera's need to rest does. */
export function createFileService({ body, clock, timing, pacing, notify, drop, isReady, isSubscribed }) {
  let session = null;
  let held = false;
  const progress = (value) => notify('FILE_PROGRESS', value);
  const isInRemote = () => body.accessPoint.state !== 'down';
  const isBusy = () => isInRemote() || body.switches.busy || held || clock.now() < pacing.readyAt;

  function fail() {
    if (session) session.failed = true;
    progress(ERROR);
  }

  const request = (direction) => (value) => {
    if (!isReady() || body.switches.silent || readU16(value) !== 1) return;
    const busy = isBusy();
    session = busy ? null : { direction, received: [], sent: 0 };
    notify(`${direction}_STATE`, [busy ? 0 : 1, 0]);
  };

  function startDownload() {
    const file = body.getFile();
    session.size = file.length;
    session.chunks = chunksOf(compress(file), session.chunkSize, body.model !== 'X100VI');
    progress(STARTED);
  }

  async function sendChunk() {
    const { chunks, sent } = session;
    session.sent += 1;
    await clock.sleep(timing.transferMs / chunks.length);
    progress(sent + 1 === chunks.length ? COMPLETE : goOn(sent + 1));
    return chunks[sent];
  }

  function shouldDrop() {
    const { dropNextUpload, dropAfterSlots } = body.switches;
    if (!dropNextUpload && dropAfterSlots !== 0) return false;
    body.setSwitches(dropNextUpload ? { dropNextUpload: false } : { dropAfterSlots: null });
    return true;
  }

  function takeLastFrame(upload, frame) {
    const stream = joinBytes([...upload.received, frame.subarray(6, -4)]);
    const sum = sumBytes(stream);
    const whole =
      readU32(frame, 2) === frame.length - 8 &&
      stream.length === upload.size &&
      String(frame.subarray(-4)) === `${sum},${sum}` &&
      readU16(stream) === 0x9c78;
    upload.file = whole && expand(stream, body.getFile().length);
    return upload.file ? progress(COMPLETE) : fail();
  }

  async function takeFrame(frame) {
    const upload = session;
    if (upload?.direction !== 'RESTORE' || !upload.size || upload.failed) return fail();
    await clock.sleep(timing.transferMs / Math.ceil(upload.size / upload.chunkSize));
    if (upload.received.length === 2 && shouldDrop()) return drop();
    if (readU16(frame) === 0xffff) return takeLastFrame(upload, frame);
    const wellFormed =
      readU16(frame) === upload.received.length &&
      readU32(frame, 2) === upload.chunkSize &&
      frame.length === upload.chunkSize + 8 &&
      readU16(frame, frame.length - 2) === 0;
    if (!wellFormed) return fail();
    upload.received.push(frame.slice(6, -2));
    return progress(goOn(upload.received.length));
  }

  // What a real body does with a cut-off upload or a wrong checksum is not known. This one keeps its old settings.
  function finish(value) {
    if (body.switches.silent) return;
    if (readU16(value) === 3 && session?.file && body.setFile(session.file) && body.switches.dropAfterSlots > 0)
      body.setSwitches({ dropAfterSlots: body.switches.dropAfterSlots - 1 });
    if (session) pacing.readyAt = clock.now() + timing.gapMs;
    held = Boolean(session);
    session = null;
    progress(CLOSED);
  }

  return {
    /** Subscriptions left on hold the last session open. */
    onUnsubscribe() {
      held &&= ['FILE_PROGRESS', 'BACKUP_STATE', 'RESTORE_STATE'].some(isSubscribed);
    },
    reads: {
      BACKUP_STATE: () => [session?.direction === 'BACKUP' ? 1 : 0, 0],
      RESTORE_STATE: () => [session?.direction === 'RESTORE' ? 1 : 0, 0],
      BUSY_REASON: () => [isInRemote() ? 11 : isBusy() ? 2 : 14, 0],
      FILE_INFO: () => joinBytes([paddedText('backup.dat', 40), u32(session.size)]),
      FILE_DATA: sendChunk,
    },
    writes: {
      BACKUP_REQUEST: request('BACKUP'),
      RESTORE_REQUEST: request('RESTORE'),
      CHUNK_SIZE(value) {
        if (readU32(value) === 120) session.chunkSize = 120;
      },
      FILE_INDEX(value) {
        if (readU32(value) !== 0 || !session.chunkSize) fail();
        else if (session.direction === 'BACKUP') startDownload();
      },
      FILE_INFO(value) {
        session.size = readU32(value, 40);
        progress(STARTED);
      },
      FILE_DATA: takeFrame,
      FILE_RESULT: finish,
    },
  };
}
