// The camera's end of the command socket: it cuts the stream into packets and frames its answers.
import { joinBytes, readU16, readU32, sameBytes, u16, u32 } from '../../bytes.js';

const HELLO_START = [82, 0, 0, 0, 1, 0, 0, 0, 0xf2, 0xe4, 0x53, 0x8f];
const GOODBYE = [8, 0, 0, 0, 0xff, 0xff, 0xff, 0xff];
const HEADER = 12;
const TYPE = { command: 1, data: 2, response: 3, event: 4 };
const SET_PROPERTY = 0x1016;

const container = (type, code, id, data = []) =>
  joinBytes([u32(HEADER + data.length), u16(type), u16(code), u32(id), data]);

export const eventPacket = (code) => container(TYPE.event, code, 1, new Uint8Array(16));
const refusal = (reason) => joinBytes([u32(12), u32(5), u32(reason)]);

function welcome(name) {
  const packet = new Uint8Array(68);
  packet.set(joinBytes([u32(68), u32(2)]));
  packet.set(joinBytes([...name].map((letter) => u16(letter.charCodeAt(0)))), 28);
  return packet;
}

/** Returns the function that takes the client's bytes. `answer(request)` gives `{ code, data? }`, or null for silence. */
export function serveCommands({ body, answer, send, onGoodbye }) {
  let unread = new Uint8Array(0);
  let isGreeted = false;
  let awaitingData = null;

  function greet(packet) {
    if (!sameBytes(packet.subarray(0, HELLO_START.length), HELLO_START)) return send(refusal(0x201d));
    if (body.switches.busy) return send(refusal(0x2019));
    isGreeted = true;
    send(welcome(body.model));
  }

  function respond(request) {
    const { code, data } = answer(request) ?? {};
    if (data) send(container(TYPE.data, request.code, request.id, data));
    if (code) send(container(TYPE.response, code, request.id));
  }

  function handle(packet) {
    if (sameBytes(packet, GOODBYE)) return onGoodbye();
    if (body.switches.silent) return;
    if (!isGreeted) return greet(packet);
    if (readU16(packet, 4) === TYPE.data) return respond({ ...awaitingData, data: packet.subarray(HEADER) });
    const params = Array.from({ length: (packet.length - HEADER) / 4 }, (_, at) => readU32(packet, HEADER + at * 4));
    const request = { code: readU16(packet, 6), id: readU32(packet, 8), params };
    if (request.code === SET_PROPERTY) awaitingData = request;
    else respond(request);
  }

  return function receive(bytes) {
    unread = joinBytes([unread, bytes]);
    while (unread.length >= 4 && unread.length >= readU32(unread)) {
      const packet = unread.slice(0, readU32(unread));
      unread = unread.subarray(packet.length);
      handle(packet);
    }
  };
}
