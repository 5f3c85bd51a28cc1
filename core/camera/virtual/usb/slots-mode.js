// USB RAW CONV./BACKUP RESTORE, less the conversion: slots, the live look and the settings file.
import { findBody } from '../../profiles/bodies.js';
import { readU16, readU32, u16 } from '../../bytes.js';
import { encodeObjectInfo } from '../../ptp/datasets.js';
import { decode, encode } from '../../ptp/wire.js';
import { DENIED, NO_PROPERTY, REFUSED, ok } from './answers.js';
import { LOOK_TABLE, changesOf } from './looks.js';

function lookProperties(body, place, { read, write }) {
  const profile = findBody(body.model, body.firmware);
  const property = (entry) => ({
    get: () => ok(u16(entry.toCode(read()))),
    set(data) {
      const code = decode(entry.signed ? 'i16' : 'u16', data);
      const changes = changesOf(entry, code, { look: read(), profile, switches: body.switches });
      return changes ? write(changes) : REFUSED;
    },
  });
  return Object.fromEntries(LOOK_TABLE.map((entry) => [entry[place], property(entry)]));
}

/** `state` lasts until the camera is unplugged. `drop()` cuts the link, and its result is the answer to give. */
export function createSlotsMode(body, state, drop) {
  let cursor = 1;
  let counted = false;
  state.live = body.getSlot(1);
  // A slot is read a property at a time, and decoding it for each is slow.
  const selected = () => (state.selected ??= body.getSlot(cursor));

  /** Counts one slot or upload towards the demo's planned drop. */
  function isTimeToDrop() {
    const { dropAfterSlots, dropNextUpload } = body.switches;
    const dropping = dropNextUpload || dropAfterSlots === 0;
    if (dropping) body.setSwitches({ dropAfterSlots: null, dropNextUpload: false });
    else if (dropAfterSlots !== null) body.setSwitches({ dropAfterSlots: dropAfterSlots - 1 });
    return dropping;
  }

  function writeSlot(changes) {
    if (!counted && isTimeToDrop()) return drop();
    counted = true;
    state.slotWritten = true;
    body.setSlot(cursor, changes);
    return ok();
  }

  function writeLive(changes) {
    state.live = { ...state.live, ...changes };
    return ok();
  }

  const slotProperties = {
    0xd18c: {
      get: () => ok(u16(cursor)),
      set(data) {
        if (readU16(data) < 1 || readU16(data) > body.slotCount) return NO_PROPERTY;
        [cursor, counted, state.selected] = [readU16(data), false, null];
        return ok();
      },
    },
    0xd18d: {
      get: () => ok(encode('string', selected().name)),
      set(data) {
        const name = decode('string', data);
        return /^[ -~]{0,25}$/.test(name) ? writeSlot({ name }) : REFUSED;
      },
    },
    ...lookProperties(body, 'slot', { read: selected, write: writeSlot }),
    ...lookProperties(body, 'live', { read: () => state.live, write: writeLive }),
  };

  function announceRestore({ data, size }, session) {
    const unclean = session.downloaded || (body.model === 'X-T5' && state.slotWritten);
    if (size !== 1076 || readU16(data, 4) !== 0x5000 || unclean) return DENIED;
    session.restoreSize = readU32(data, 8);
    return ok();
  }

  function restore({ data }, session) {
    if (isTimeToDrop()) return drop();
    return data.length === session.restoreSize && body.setFile(data) ? ok() : DENIED;
  }

  return {
    properties: findBody(body.model)?.firstGeneration ? {} : slotProperties,
    settingsInfo: () => ok(encodeObjectInfo({ format: 0x5000, size: body.getFile().length })),
    settingsFile(session) {
      session.downloaded = true;
      return ok(body.getFile());
    },
    operations: { 0x100c: announceRestore, 0x100d: restore },
  };
}
