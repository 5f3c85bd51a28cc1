// Reads and changes one look, the selected slot's or the live one, a property at a time.
import { FIELD, SETTINGS, applies, completeRecipe, formatValue } from '../../../recipe/model.js';
import { slotDifferences } from '../../plan.js';
import { LOOK_PROPERTIES, PROPERTY, decodeLook } from './properties.js';

const NAME = { field: 'name', slot: PROPERTY.slotName, type: 'string', encode: ({ name }) => name };
const SHIFTS = LOOK_PROPERTIES.filter(({ field }) => field.startsWith('wbShift'));
const holdsCode = (property, held, code) => property.holds?.(held, code) ?? held === code;

/**
 * `place` is 'slot' or 'live'. Resolves to `{ recipe, absent, unknown }`: the fields that the camera has no property for
 * are `absent`, and those in use whose code means nothing to us are `unknown`.
 */
export async function readLook(session, place) {
  const codes = new Map();
  for (const property of LOOK_PROPERTIES) codes.set(property, await session.find(property[place], property.type));
  const values = decodeLook((property) => codes.get(property));
  const whole = completeRecipe(values);
  const ids = SETTINGS.map(({ id }) => id);
  const present = ids.filter((id) => id in values);
  const name = place === 'slot' ? await session.get(NAME.slot, NAME.type) : '';
  return {
    recipe: { name, ...Object.fromEntries(present.map((id) => [id, whole[id]])) },
    absent: ids.filter((id) => !(id in values)),
    unknown: present.filter((id) => values[id] === undefined && applies(id, whole)),
  };
}

function explain({ field, to }) {
  const setting = field === 'name' ? 'the name' : `${FIELD[field].label} ${formatValue(field, to)}`;
  const cures = {
    dynamicRange: `That needs an ISO of at least ${to === 'DR400' ? 'four times' : 'twice'} the base. Raise the ISO or set it to Auto`,
    dRangePriority: 'It cannot change at base ISO. Raise the ISO or set it to Auto',
    clarity: 'Clarity is locked while the camera records HEIF. Set SELECT JPEG/HEIF to JPEG',
  };
  return `The camera did not take ${setting}. ${cures[field] ?? 'Another setting may lock it. Set it by hand'}, then send again.`;
}

/** A change of look that can be taken back, even in a later session, since each write is noted before it is made. */
export function createLookChange(place, wanted) {
  const properties = [...(place === 'slot' ? [NAME] : []), ...LOOK_PROPERTIES].filter(
    ({ field }) => wanted[field] !== undefined && applies(field, wanted),
  );
  const journal = [];
  const read = (session, property) => session.get(property[place], property.type);
  const write = (session, property, code) => session.offer(property[place], property.type, code);

  /** Resolves to the look as read back, and a sentence for each field that is not as wanted. */
  async function apply(session, onFraction) {
    for (const [index, property] of properties.entries()) {
      onFraction?.(index / properties.length);
      // Read now, not earlier: a write can change what later properties hold. A read costs a fortieth of a write.
      const was = await read(session, property);
      const code = property.encode(wanted);
      if (holdsCode(property, was, code)) continue;
      for (const shift of property.field === 'wbKelvin' ? SHIFTS : []) {
        journal.push({ property: shift, was: await read(session, shift) });
      }
      journal.push({ property, was, code });
      // Carrying on after a refusal finds every locked field in one go.
      await write(session, property, code);
    }
    return check(session);
  }

  async function check(session) {
    const { recipe } = await readLook(session, place);
    const differences = slotDifferences(recipe, place === 'slot' ? wanted : { ...wanted, name: '' });
    // A field that a refused one switched on or off is not itself at fault.
    const faults = differences.filter(({ from, to }) => from !== null && to !== null);
    return { recipe, refusals: faults.map(explain) };
  }

  /** Undoes the writes last first, which passes back through the states that allowed each. */
  async function takeBack(session) {
    while (journal.length > 0) {
      const { property, was } = journal.at(-1);
      if ((await read(session, property)) !== was) {
        for (const code of property.writesFor?.(was) ?? [was]) await write(session, property, code);
      }
      journal.pop();
    }
  }

  /** After a lost link: takes back a half-made change, unless someone has edited the look on the camera since. */
  async function settle(session) {
    if ((await check(session)).refusals.length === 0) return;
    for (const { property, was, code } of journal.filter((entry) => !SHIFTS.includes(entry.property))) {
      const held = await read(session, property);
      if (held !== was && !holdsCode(property, held, code)) return;
    }
    await takeBack(session);
  }

  return { apply, takeBack, settle };
}
