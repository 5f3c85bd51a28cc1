import { KINDS } from '../../core/records/kinds.js';
import { Refusal } from '../errors.js';
import { digestOf, sizeOf } from './merge.js';

// Room for the largest plan, notes or history that the app allows, in any script.
const MAX_RECORD_KB = 256;
const MAX_DEPTH = 16;
// "0b9c6f1e-52aa", "X-T5:1.03"
const RECORD_ID = /^[\w.:-]{1,100}$/;

const nestsBeyond = (value, depth) =>
  value instanceof Object && (depth === 0 || Object.values(value).some((inner) => nestsBeyond(inner, depth - 1)));

/** A change as it is stored, with its `digest`; or with the `refusal` that says why it cannot be. */
export function prepareChange({ kind, id, baseRevision, data: record, clock }, index, all) {
  const refuse = (status, message, field) => ({
    kind,
    id,
    refusal: new Refusal(status, message, `changes.${index}.${field}`),
  });
  if (!KINDS[kind]?.synced) return refuse(400, 'This server does not sync that kind of record.', 'kind');
  if (!RECORD_ID.test(id)) return refuse(400, `This ${kind} has an id that cannot be synced.`, 'id');
  if (all.findIndex((other) => other.id === id && other.kind === kind) < index)
    return refuse(400, `This ${kind} is sent twice.`, 'id');
  if (nestsBeyond(record, MAX_DEPTH)) return refuse(400, `This ${kind} nests deeper than ${MAX_DEPTH} levels.`, 'data');

  const change = { kind, id, baseRevision, data: record && JSON.stringify(record), clock };
  if (sizeOf(change) - sizeOf({}) > MAX_RECORD_KB * 1024)
    return refuse(413, `This ${kind} is too large to sync (over ${MAX_RECORD_KB} KB).`, 'data');
  return { ...change, digest: digestOf(change) };
}
