// A virtual camera on a cable, with its link and queue, on a simulated clock.
import { createTransferLog, createVirtualBody } from '../../../index.js';
import { queueOver } from '../../../testing/rig.js';
import { createSimulatedClock } from '../../../testing/simulated-clock.js';
import { createVirtualUsb } from '../../../virtual/usb/index.js';
import { createBulkConnection, createUsbLink } from '../index.js';
import { OPERATION } from '../../../ptp/codes.js';
import { PROPERTY } from '../../../routes/properties/properties.js';

/** As published: an X-T50's reads and writes, and an X-T5's conversions. */
const PUBLISHED_USB_TIMING = { readMs: 3, writeMs: 118, renderMs: 1200, uploadMsPerMb: 23 };

/** Every transaction is listed in `port.operations` and passes through `port.intercept(request, proceed)`. */
function tap(inner) {
  const port = { ...inner, operations: [], intercept: (request, proceed) => proceed() };
  port.open = async () => {
    const pipe = inner.openPipe();
    const connection = createBulkConnection(pipe);
    function exchange(request) {
      port.operations.push({ code: request.code, params: request.params, send: request.send });
      return port.intercept({ ...request, pipe }, (changed = request) => connection.exchange(changed));
    }
    return { ...connection, exchange };
  };
  return port;
}

export function createUsbRig({ switches, rawSize, timing = PUBLISHED_USB_TIMING, ...bodyOptions } = {}) {
  const clock = createSimulatedClock();
  const log = createTransferLog(clock);
  const body = createVirtualBody(bodyOptions);
  body.setSwitches({ cable: true, ...switches });
  const socket = createVirtualUsb(body, { clock, timing, rawSize });
  const port = tap(socket);
  const link = createUsbLink({ port, clock, log });
  return { clock, log, body, socket, port, link, ...queueOver(link, { clock, log }) };
}

export const countOf = (port, code) => port.operations.filter((operation) => operation.code === code).length;

const writes = (port) =>
  port.operations.filter(({ code }) => code === OPERATION.setProperty).map(({ params }) => params[0]);
export const settingWrites = (port) => writes(port).filter((code) => code !== PROPERTY.slotCursor);
export const cursorWrites = (port) => writes(port).filter((code) => code === PROPERTY.slotCursor);

/** A sink that keeps its bytes, for `runBracket` and `renderRaw`. */
export function memorySink() {
  const pieces = [];
  return { write: (bytes) => pieces.push(bytes), finish: () => ({ bytes: Buffer.concat(pieces), discard() {} }) };
}
