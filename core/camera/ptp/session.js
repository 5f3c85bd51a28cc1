// One PTP session over a connection of USB or Wi-Fi: numbering, deadlines, and properties.
import { CameraError } from '../errors.js';
import { OPERATION, RESPONSE } from './codes.js';
import { decode, encode } from './wire.js';

/** What differs between links: the log's word, the first transaction id, the deadline and the kinds of failure. */
const USB_DIALECT = {
  label: 'usb',
  firstId: 0,
  answerMs: 20_000,
  kinds: { lost: 'cableLost', silent: 'usbSilent', busy: 'usbBusy', refused: 'usbRefused' },
  refusals: { [RESPONSE.accessDenied]: 'refused', [RESPONSE.malformedUpload]: 'rawRefused' },
};

const BYTES_PER_MS = 1000;
const CLOSE_MS = 2000;
const BUSY_PAUSES_MS = [200, 500, 1000];

const hex = (code) => code.toString(16).toUpperCase();

/** `onLost` is called when a transaction breaks off. Nobody knows what is left in the pipe then, so the session ends. */
export async function openSession(connection, { clock, log, onLost, dialect = USB_DIALECT }) {
  const { label, firstId, answerMs, kinds, refusals = {} } = dialect;
  let nextId = firstId;
  let isOpen = true;

  async function hangUp() {
    isOpen = false;
    await clock.within(CLOSE_MS, connection.close()).catch((error) => log.note(`${label} not closed`, error));
  }

  async function exchange(code, { size = 0, limitMs = answerMs + size / BYTES_PER_MS, ...request } = {}) {
    if (!isOpen) throw new CameraError(kinds.lost);
    if (code === OPERATION.openSession) nextId = firstId;
    const id = nextId++;
    try {
      const answer = await clock.within(limitMs, connection.exchange({ ...request, code, id }), { kind: kinds.silent });
      return { ...answer, id };
    } catch (error) {
      log.note(`${label} ${hex(code)} broke off`, error);
      if (isOpen) await hangUp().then(() => onLost(error));
      throw error;
    }
  }

  /** Resolves to the answer, `{ id, code, data, size }`, whatever it is but busy. A busy camera did nothing, so it is asked again. */
  async function ask(code, request) {
    for (const pause of [0, ...BUSY_PAUSES_MS]) {
      await clock.sleep(pause);
      const answer = await exchange(code, request);
      if (answer.code !== RESPONSE.ok)
        log.note(`${label} ${hex(code)} (${request?.params?.map(hex) ?? ''}) answered ${hex(answer.code)}`);
      if (answer.code !== RESPONSE.busy) return answer;
    }
    throw new CameraError(kinds.busy);
  }

  function accepted(answer) {
    if (answer.code === RESPONSE.ok) return answer;
    throw new CameraError(refusals[answer.code] ?? kinds.refused, { code: hex(answer.code) });
  }

  const read = (property) => ask(OPERATION.getProperty, { params: [property] });
  const offer = (property, type, value) =>
    ask(OPERATION.setProperty, { params: [property], send: encode(type, value) });

  async function begin() {
    const open = () => ask(OPERATION.openSession, { params: [1] });
    const answer = await open();
    if (answer.code !== RESPONSE.sessionAlreadyOpen) return accepted(answer);
    await ask(OPERATION.closeSession);
    return accepted(await open());
  }

  if (!connection.ownsSession) await begin().catch((error) => hangUp().then(() => Promise.reject(error)));

  return {
    isOpen: () => isOpen,
    ask,
    run: (code, request) => ask(code, request).then(accepted),
    get: async (property, type) => decode(type, accepted(await read(property)).data),
    /** Undefined when the camera has no such property in this mode. */
    async find(property, type) {
      const { code, data } = await read(property);
      return code === RESPONSE.ok ? decode(type, data) : undefined;
    },
    /** Resolves to the answer, which may be a refusal. */
    offer,
    set: (property, type, value) => offer(property, type, value).then(accepted),
    hangUp,
    async close() {
      if (!isOpen) return;
      // A camera that misses this closes the old session when the next one opens.
      const farewell = { code: OPERATION.closeSession, id: nextId };
      if (!connection.ownsSession) await clock.within(CLOSE_MS, connection.exchange(farewell)).catch(() => {});
      await hangUp();
    },
  };
}
