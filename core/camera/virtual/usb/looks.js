// The virtual camera's look properties. Its tables are its own, so that a slip in the link's cannot hide in both.
import { isColour, isMono } from '../../../recipe/model.js';
import { simulationsOf } from '../../profiles/bodies.js';

const listed = (field, codes) => ({
  field,
  toCode: (look) => [...codes].find(([, value]) => value === look[field])?.[0],
  toFields: (code) => codes.has(code) && { [field]: codes.get(code) },
});
const counted = (field, first, values, step = 1) =>
  listed(field, new Map(values.map((value, index) => [first + index * step, value])));
const ranged = (field, scale, min, max, step = 1) => ({
  field,
  signed: min < 0,
  toCode: (look) => look[field] * scale,
  toFields(code) {
    const value = code / scale;
    return value >= min && value <= max && value % step === 0 && { [field]: value };
  },
});

const SIMULATIONS = `provia velvia astia proNegHi proNegStd monochrome monochromeYe monochromeR monochromeG sepia
  classicChrome acros acrosYe acrosR acrosG eterna classicNeg eternaBleachBypass nostalgicNeg realaAce`.split(/\s+/);
// prettier-ignore
const BALANCES = new Map([
  [2, 'auto'], [4, 'daylight'], [6, 'incandescent'], [8, 'underwater'], [0x8001, 'fluorescent1'], [0x8002, 'fluorescent2'],
  [0x8003, 'fluorescent3'], [0x8006, 'shade'], [0x8007, 'kelvin'], [0x8008, 'custom1'], [0x8009, 'custom2'],
  [0x800a, 'custom3'], [0x8020, 'autoWhite'], [0x8021, 'autoAmbience'],
]);
const STRENGTHS = ['off', 'weak', 'strong'];

const grain = {
  field: 'grainStrength',
  toCode: ({ grainStrength, grainSize }) =>
    grainStrength === 'off'
      ? 6 + (grainSize === 'large')
      : 2 + (grainStrength === 'strong') + 2 * (grainSize === 'large'),
  toFields(code) {
    if (code === 1) return { grainStrength: 'off' };
    return (
      code >= 2 && code <= 5 && { grainStrength: code % 2 ? 'strong' : 'weak', grainSize: code > 3 ? 'large' : 'small' }
    );
  },
};

// Slot property, live property, profile cell, and meaning.
// prettier-ignore
export const LOOK_TABLE = [
  [0xd190, 0xd007, 6, listed('dynamicRange', new Map([[100, 'DR100'], [200, 'DR200'], [400, 'DR400'], [0xffff, 'auto']]))],
  [0xd191, 0xd02e, 7, listed('dRangePriority', new Map([[0, 'off'], [1, 'weak'], [2, 'strong'], [0x8000, 'auto']]))],
  [0xd192, 0xd001, 8, counted('baseSim', 1, SIMULATIONS)],
  [0xd193, 0xd104, 23, ranged('monoWC', 10, -18, 18)],
  [0xd194, 0xd031, 26, ranged('monoMG', 10, -18, 18)],
  [0xd195, 0xd023, 9, grain],
  [0xd196, 0xd029, 10, counted('colorChromeEffect', 1, STRENGTHS)],
  [0xd197, 0xd030, 25, counted('colorChromeBlue', 1, STRENGTHS)],
  [0xd199, 0x5005, 12, listed('wbMode', BALANCES)],
  [0xd19a, 0xd00b, 13, ranged('wbShiftR', 1, -9, 9)],
  [0xd19b, 0xd00c, 14, ranged('wbShiftB', 1, -9, 9)],
  [0xd19c, 0xd017, 15, ranged('wbKelvin', 1, 2500, 10000, 10)],
  [0xd19d, 0xd320, 16, ranged('highlight', 10, -2, 4, 0.5)],
  [0xd19e, 0xd321, 17, ranged('shadow', 10, -2, 4, 0.5)],
  [0xd19f, 0xd008, 18, ranged('color', 10, -4, 4)],
  [0xd1a0, 0x5015, 19, ranged('sharpness', 10, -4, 4)],
  [0xd1a1, 0xd01c, 20, counted('highIsoNR', 0, [2, 1, 0, -1, -2, 4, 3, -3, -4], 0x1000)],
  [0xd1a2, 0xd032, 27, ranged('clarity', 10, -5, 5)],
].map(([slot, live, cell, meaning]) => ({ slot, live, cell, ...meaning }));

/** The fields that writing `code` changes in `look`, or false where a real camera refuses the write. */
export function changesOf(entry, code, { look, profile, switches: { baseIso, heif } }) {
  const changes = entry.toFields(code);
  const prioritised = look.dRangePriority !== 'off';
  const locked = {
    baseSim: !simulationsOf(profile).includes(changes.baseSim),
    dRangePriority: baseIso,
    dynamicRange: prioritised || (baseIso && (code === 200 || code === 400)),
    highlight: prioritised,
    shadow: prioritised,
    monoWC: !isMono(look.baseSim),
    monoMG: !isMono(look.baseSim),
    color: !isColour(look.baseSim),
    wbKelvin: look.wbMode !== 'kelvin',
    clarity: heif,
  };
  if (!changes || locked[entry.field]) return false;
  return entry.field === 'wbKelvin' ? { ...changes, wbShiftR: 0, wbShiftB: 0 } : changes;
}
