// PTP transactions through a system that runs each one whole, as ImageCaptureCore does on iOS.
import { CameraError } from '../errors.js';
import { CONTAINER, decodeHeader, encodeMessage } from './containers.js';

/** Files pass by address, so their bytes never enter JavaScript. The result is a connection of the USB port. */
export function createCommandConnection(system) {
  async function exchange({ code, id, params, send, sink }) {
    const command = encodeMessage({ type: CONTAINER.command, code, id, params });
    const bytes = send instanceof Uint8Array ? send : null;
    const answer = await system.exchange(command, bytes, send?.uri ?? null, sink?.uri ?? null);
    // The system numbers transactions itself, so the response's id says nothing.
    const header = decodeHeader(answer.response);
    if (header.type !== CONTAINER.response) throw new CameraError('garbled');
    return { code: header.code, data: answer.data, size: answer.size ?? answer.data.length };
  }
  return { ownsSession: true, exchange, close: system.close };
}
