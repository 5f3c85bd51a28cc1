// The virtual camera's answers in one Wi-Fi session. It is strict about the order in which a client must ask.
import { joinBytes, readU16, readU32, u16, u32 } from '../../bytes.js';
import { BUSY, GENERAL_ERROR, NO_PROPERTY, REFUSED, ok } from '../usb/answers.js';

const STYLES = {
  xapp: { mode: 0x16, versionCode: 0xdf2a, version: 2 },
  older: { mode: 5, versionCode: 0xdf24, version: 0x0002000a },
};
const EMPTY_TEXT_MEMBER = Uint8Array.of(0x2f, 0xd2, 1, 0, 0);
const PREVIEW = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

export function createRemoteSession({ body, exposure, clock, timing, sendEvent }) {
  const styleName = body.pairing === 'secure' ? 'xapp' : 'older';
  const style = STYLES[styleName];
  // Each stage opens the next: closed, open, mode, agreed, remote.
  let stage = 'closed';
  let remoteId = null;
  let hasPreview = false;

  function status() {
    const pairs = stage === 'remote' ? exposure.readings() : [[0xdf00, body.switches.awaitsOk ? 0 : 6]];
    const members = pairs.map(([code, value]) => joinBytes([u16(code), u32(value)]));
    if (styleName === 'xapp') members.splice(1, 0, EMPTY_TEXT_MEMBER);
    return ok(joinBytes([u16(members.length), ...members]));
  }

  function advance(from, to, isRight = true) {
    if (stage !== from || !isRight) return REFUSED;
    stage = to;
    return ok();
  }

  const reads = { 0xd212: status, [style.versionCode]: () => ok(u32(style.version)) };
  const writes = {
    0xdf00: () => REFUSED,
    0xdf01: (data) => advance('open', 'mode', readU16(data) === style.mode && !body.switches.awaitsOk),
    [style.versionCode]: (data) => advance('mode', 'agreed', readU32(data) === style.version),
    0xd02a(data) {
      if (!exposure.offersIso(readU32(data))) return REFUSED;
      if (stage === 'remote') exposure.setIso(readU32(data));
      return ok();
    },
  };

  const inRemote = (act) => (request) => (stage === 'remote' ? (act(request) ?? ok()) : GENERAL_ERROR);

  // As on a real body, a press is accepted and ignored until the last preview has been fetched.
  function capture() {
    if (hasPreview || body.switches.noFocus) return;
    hasPreview = true;
    body.shoot();
    clock.after(timing.shotMs, () => [0xc004, 0xc001].forEach(sendEvent));
  }

  function fetchPreview() {
    if (!hasPreview) return GENERAL_ERROR;
    hasPreview = false;
    return ok(PREVIEW);
  }

  function startRemote({ id }) {
    remoteId = id;
    return advance('agreed', 'remote');
  }

  const operations = {
    0x1003: () => advance(stage, 'closed'),
    0x100e: inRemote(capture),
    0x1015: ({ params }) => reads[params[0]]?.() ?? NO_PROPERTY,
    0x1016: ({ params, data }) => writes[params[0]]?.(data) ?? NO_PROPERTY,
    0x1018: ({ params }) => advance('remote', 'agreed', params[0] === remoteId),
    0x101c: startRemote,
    0x9022: inRemote(fetchPreview),
    0x902b: () => ok(exposure.propertyList(styleName)),
    0x902d: inRemote(({ params }) => exposure.stepAperture(params[0] === 1)),
    0x902e: inRemote(({ params }) => exposure.stepCompensation(params[0] === 1)),
  };

  return {
    stage: () => stage,
    /** `{ code, data? }` for a request `{ code, id, params, data }`. */
    answer(request) {
      if (body.switches.busy) return BUSY;
      if (request.code === 0x1002) return advance('closed', 'open', request.id === 1);
      return (stage !== 'closed' && operations[request.code]?.(request)) || GENERAL_ERROR;
    },
  };
}
