// USB RAW CONV./BACKUP RESTORE: the processor, joined with the slots and settings that the same mode offers.
import { readText, readU16, readU32, u16, u32 } from '../../bytes.js';
import { encodeObjectInfo } from '../../ptp/datasets.js';
import { decode, encode } from '../../ptp/wire.js';
import { BUSY, GENERAL_ERROR, MALFORMED, REFUSED, handleList, ok } from './answers.js';
import { LOOK_TABLE } from './looks.js';
import { drawDemoPicture } from './picture.js';
import { createSlotsMode } from './slots-mode.js';

const cellAt = (cell) => 509 + 4 * cell;
// A JPEG of Classic Chrome at DR200 with strong grain, so that a cell left unset would show.
const AS_SHOT = { 2: 7, 6: 200, 8: 11, 9: 3, 10: 1, 11: 1, 12: 2, 15: 5500, 18: 20, 20: 0x2000, 25: 1 };

function asShotProfile(model) {
  const profile = new Uint8Array(model === 'X-T3' ? 605 : 625);
  profile.set(u16(29));
  profile.set(encode('string', 'DEMO'), 2);
  for (const [cell, value] of Object.entries(AS_SHOT))
    if (cellAt(cell) < profile.length) profile.set(u32(value), cellAt(cell));
  return profile;
}

function lookOf(profile) {
  const entries = LOOK_TABLE.filter(({ cell }) => cellAt(cell) < profile.length);
  return Object.assign({}, ...entries.map(({ cell, toFields }) => toFields(decode('i32', profile, cellAt(cell)))));
}

export function createConversionMode({ body, state, drop, clock, timing }) {
  const slots = createSlotsMode(body, state, drop);
  const renders = new Map();
  let lastHandle = 0;
  let announced = null;
  let profile = null;
  let isRendering = false;

  function announce({ data, size }) {
    announced = size === 82 && readU16(data, 4) === 0xf802 ? readU32(data, 8) : null;
    return announced === null ? MALFORMED : ok();
  }

  async function upload({ data, size }) {
    if (size !== announced) return MALFORMED;
    await clock.sleep((size / 1e6) * timing.uploadMsPerMb);
    profile = readText(data.subarray(0, 16)).startsWith('FUJIFILMCCD-RAW') ? asShotProfile(body.model) : null;
    return ok();
  }

  function trigger(data) {
    if (!profile) return GENERAL_ERROR;
    if (isRendering) return BUSY;
    isRendering = true;
    const look = lookOf(profile);
    state.lastRender = look;
    function finish() {
      renders.set((lastHandle += 1), drawDemoPicture(look, readU16(data) === 1 ? 1920 : 960));
      isRendering = false;
    }
    if (!body.switches.renderHangs) clock.after(timing.renderMs, finish);
    return ok();
  }

  function setProfile(data) {
    if (data.length !== profile?.length) return REFUSED;
    profile = data;
    return ok();
  }

  const rendered = (handle, answer) => (renders.has(handle) ? answer(renders.get(handle)) : GENERAL_ERROR);
  const infoOf = (jpeg) => ok(encodeObjectInfo({ format: 0x3801, size: jpeg.length, name: 'DEMO.JPG' }));
  return {
    properties: {
      ...slots.properties,
      0xd16e: { get: () => ok(u16(6)) },
      0xd183: { set: trigger },
      0xd185: { get: () => (profile ? ok(profile) : GENERAL_ERROR), set: setProfile },
    },
    operations: {
      ...slots.operations,
      0x1007: () => handleList([...renders.keys()]),
      0x1008: ({ params: [handle] }) => (handle === 0 ? slots.settingsInfo() : rendered(handle, infoOf)),
      0x1009: ({ params: [handle] }, session) => (handle === 0 ? slots.settingsFile(session) : rendered(handle, ok)),
      0x100b: ({ params: [handle] }) => (renders.delete(handle) ? ok() : GENERAL_ERROR),
      0x900c: announce,
      0x900d: upload,
    },
  };
}
