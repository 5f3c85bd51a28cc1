// The camera's settings file: every menu setting, with the slot records last. It holds the serial number and the Wi-Fi
// password, so no message or log may quote it.
import { FIELD } from '../../../recipe/model.js';
import { findBody } from '../../profiles/bodies.js';
import { HEADER_SIZE } from '../../profiles/layout.js';
import { readText, readU32, sumOf, u32 } from '../../bytes.js';
import { CameraError } from '../../errors.js';
import { nameCopies, readRecord, undecodable, writeRecord } from './record.js';

const SIGNATURE = 'FUJIFILMX-BACKUP0100';

/** `{ model, demo }`, or null unless the signature, version and both lengths are right. */
export function readHeader(file) {
  const isValid =
    file.length > HEADER_SIZE &&
    readText(file.subarray(0, 0x14)) === SIGNATURE &&
    readU32(file, 0x98) === HEADER_SIZE &&
    readU32(file, 0xa0) === file.length - HEADER_SIZE;
  if (!isValid) return null;
  const model = readText(file.subarray(0x14, 0x34));
  // Real bodies put digits in the identity field; the demo camera signs it, so that the mark travels with the file.
  return { model: findBody(model)?.model ?? model, demo: readText(file.subarray(0x34, 0x54)).startsWith('DEMO') };
}

function requireShape(file, { model, size }) {
  const header = readHeader(file);
  if (!header) throw new CameraError('layoutChanged', { model, found: 'an unknown header' });
  if (header.model !== model) throw new CameraError('layoutChanged', { model, found: 'it names another model' });
  if (file.length !== size)
    throw new CameraError('layoutChanged', { model, found: `${file.length} bytes in place of ${size}` });
}

/**
 * Reads every slot of a file through its `layout`, and throws unless the header, the size and every measured byte are as expected:
 * the only guard against a firmware that moved the fields. An inferred field that does not decode becomes `unwritable`.
 */
export function openSettingsFile(file, layout) {
  requireShape(file, layout);
  const { model, slotCount } = layout;
  const startOf = (slot) => file.length - (slotCount - slot + 1) * layout.stride;
  const records = Array.from({ length: slotCount }, (_, index) => file.slice(startOf(index + 1), startOf(index + 2)));

  const isMeasured = (id) => !layout.inferred?.includes(id);

  function faultsOf(record, slot) {
    const faults = undecodable(layout, record);
    const measured = faults.find(isMeasured);
    if (!measured) return faults;
    const found = `an unknown value for ${(FIELD[measured] ?? FIELD.baseSim).label} in C${slot}`;
    throw new CameraError('layoutChanged', { model, found });
  }

  const skipped = [...new Set(records.flatMap((record, index) => faultsOf(record, index + 1)))];
  const names = nameCopies(layout, records);
  const reason = `This setting is not where the app expects it on this ${model}. Set it by hand.`;

  /** A new file with `{ [slot]: { record } or { recipe } }` put in. */
  function patch(targets) {
    const patched = new Uint8Array(file);
    // The stored sum is adjusted and never recomputed, since nobody knows every byte that it skips.
    let checksum = readU32(file, layout.checksum);
    for (const [slot, { recipe, record }] of Object.entries(targets)) {
      if (record && (record.length !== layout.stride || undecodable(layout, record).some(isMeasured)))
        throw new CameraError('backupDamaged');
      const next = record ?? writeRecord(layout, records[slot - 1], recipe, { skipped, names });
      checksum += sumOf(next) - sumOf(records[slot - 1]);
      patched.set(next, startOf(Number(slot)));
    }
    patched.set(u32(checksum), layout.checksum);
    return patched;
  }

  return {
    file,
    records,
    slots: records.map((record) => readRecord(layout, record, skipped)),
    unwritable: Object.fromEntries(skipped.filter((id) => FIELD[id]).map((id) => [id, reason])),
    patch,
  };
}
