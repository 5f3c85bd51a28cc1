import { DOUBT } from '../doubts.js';
import { AXES } from '../labels.js';
import { doubtOfPicture } from './pictures.js';
import { RANK, rankOfValue } from './ranks.js';

// "cc", "ebb": unlike "soft" or "vivid", they are no everyday words
const SIMULATION_INITIALS = /^(?:cc|cn|nc|nn|ebb)$/;

/** The field that a value names with no label: "Classic Chrome", "DR400", "5300K", "Weak, Small". */
function readAlone(token) {
  const { means, before, after } = token;
  const leadsShift = AXES[(after.pair?.label ?? after).label] === 'wbShift' && after.cell.row === token.cell.row;
  if (means.sim) return ['baseSim', means.sim];
  if (means.range) return ['dynamicRange', means.range];
  if (means.kelvin) return ['wbKelvin', means.kelvin];
  if (means.number >= 2500 && leadsShift) return ['wbKelvin', means.number];
  if (means.simHint && SIMULATION_INITIALS.test(token.text)) return ['baseSim', means.simHint];
  if (token.clause.unknown > 0 || token.aside) return leadsShift && means.wb ? ['wbMode', means.wb] : [];
  if (means.auto && leadsShift) return ['wbMode', 'auto'];
  if (means.wb && (leadsShift || !(means.wb === 'kelvin' || means.wb.startsWith('custom'))) && !means.size)
    return ['wbMode', means.wb];
  if (means.strength && after.means.size && !after.pair && !after.label) return ['grainStrength', means.strength];
  if (means.size && before?.means.strength && !before.pair && !before.label) return ['grainSize', means.size];
  return means.simHint && token.text === 'across' ? ['baseSim', means.simHint] : [];
}

export function statementsOfValue(token) {
  const [field, value] = readAlone(token);
  if (!field) return [];
  const rank = rankOfValue(token, field);
  if (rank === RANK.mention && token.doubt) return [];
  const guessed = token.means.simHint && token.text !== 'across' ? DOUBT.incomplete : undefined;
  const doubt =
    token.doubt ?? doubtOfPicture({ field, value, token }) ?? (rank === RANK.mention ? DOUBT.prose : guessed);
  return [{ field, value, rank, doubt, tokens: [token], source: token }];
}
