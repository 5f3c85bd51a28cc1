import { hex } from '@scure/base';
import { findBody } from '../../profiles/bodies.js';
import { readU16 } from '../../bytes.js';
import { createChildController } from '../../clock.js';
import { asCameraError } from '../../errors.js';
import { COMPANY_ID, SERVICES } from './gatt.js';

const SECURE = 1;
const LEGACY = 2;
const [SECURE_INFO] = SERVICES.info;
const [FILE] = SERVICES.file;
const ADVERTISED = [...SERVICES.pairing, ...SERVICES.info, ...SERVICES.startup, FILE];

/** The model inside any of the names that a body goes by: X100VI, X100VI-1A2B, 1A2BX100VI-1A2B, FUJIFILM-X100VI-1A2B. */
export function modelFromName(name) {
  const text = (name ?? '')
    .replace(/\0/g, '')
    .trim()
    .replace(/^FUJIFILM[- ]/, '');
  const untagged = text.match(/^(.{4})(.+)-\1$/)?.[2] ?? text.match(/^(.{3,})-[0-9A-Z]{4}$/i)?.[1] ?? text;
  return (findBody(text) ?? findBody(untagged))?.model ?? (untagged || null);
}

/**
 * What an advert says of a Fujifilm body, or null for any other device. `mark` identifies the body across changes of
 * address: its serial on secure firmware, its token on legacy.
 */
export function readAdvert({ id, name, rssi, serviceUuids, manufacturerData: data }) {
  const services = serviceUuids ?? [];
  const isFujifilm = data?.length >= 2 && readU16(data) === COMPANY_ID;
  if (!isFujifilm && !services.some((uuid) => ADVERTISED.includes(uuid))) return null;
  const markLength = isFujifilm && { [SECURE]: 5, [LEGACY]: 4 }[data[2]];
  const mark = markLength && data.length >= 3 + markLength ? hex.encode(data.slice(3, 3 + markLength)) : null;
  // A legacy body alternates two tokens. The one beside the file service is taken to be for settings transfers.
  const token = mark && data[2] === LEGACY && services.includes(FILE) ? mark : null;
  const otherToken = mark && data[2] === LEGACY && services.includes(SERVICES.info[1]) ? mark : null;
  const registering = Boolean(token ?? otherToken) || services.includes(SECURE_INFO);
  return { id, model: modelFromName(name), rssi: rssi ?? null, mark, token, otherToken, registering };
}

/** Adds a later advert of the same body to what is known of it. */
export const mergeAdverts = (known, advert) => ({
  ...advert,
  model: advert.model ?? known?.model ?? null,
  mark: advert.mark ?? known?.mark ?? null,
  token: advert.token ?? known?.token ?? null,
  otherToken: advert.otherToken ?? known?.otherToken ?? null,
  registering: advert.mark ? advert.registering : (known?.registering ?? advert.registering),
});

/** Hands each Fujifilm advert to `onCamera` until that returns true, `ms` pass or `signal` aborts. */
export async function listen({ port, clock }, { ms, signal, onCamera }) {
  if (signal?.aborted) return;
  const controller = createChildController(signal);
  // A browser's chooser stays open for as long as the user needs.
  const cancelTimer = port.chooser ? () => {} : clock.after(ms, () => controller.abort());
  function onAdvert(raw) {
    const advert = controller.signal.aborted ? null : readAdvert(raw);
    // Deferred, since a port may call back before it has started to listen for the abort.
    if (advert && onCamera(advert)) Promise.resolve().then(() => controller.abort());
  }
  try {
    await port.scan({ onAdvert, signal: controller.signal });
  } catch (cause) {
    if (!controller.signal.aborted) throw asCameraError(cause, 'scanFailed');
  } finally {
    cancelTimer();
    controller.abort();
  }
}
