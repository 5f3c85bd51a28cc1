import { FREE_LABELS } from '../labels.js';
import { INITIALS } from '../patterns.js';
import { isUnknown } from '../tokens/index.js';

/** How plainly the text states something. Where two statements disagree, the higher rank wins. */
export const RANK = { mention: 1, sentence: 2, bare: 3, labelled: 4 };
// The " (" of "Daylight (5500K)"
const OPENS_REMARK = /[(/~]/;

/** Stated in a list of settings, not in a sentence or a title. */
export const isFirm = ({ rank }) => rank >= RANK.bare;

// The " is soft" of "Reala Ace is soft"
const VERB_AFTER = /^ (?:is|are) /i;

const followsWord = (token) => isUnknown(token.before) && token.before.clause === token.clause;
const leadsWord = (token) => isUnknown(token.after) && token.after.clause === token.clause;

/** A pair inside a sentence may be chance: "the color of 3 cars". A sign or a colon shows that it was meant. */
export function rankOfPair({ label, values, words }) {
  const [first, last] = label.start < values[0].start ? [label, values.at(-1)] : [values[0], label];
  const { signed, means } = values[0];
  const hasColon = label.after.gap.includes(':');
  const isNumeric = means.number < 100 || (means.level && !means.strength);
  const isWordy = followsWord(first) || (leadsWord(last) && (isNumeric || !first.gap.includes('\n')));
  const isInitial = INITIALS.test(label.text);
  if (!signed && !hasColon) {
    const isVague = means.spelt || label.doubt || values[0].doubt || (isNumeric && (isInitial || means.level));
    // C1 to C7 are slots, not a colour.
    if ((isWordy && (isVague || words > 0)) || (words > 0 && isInitial) || label.text === 'c') return 0;
    if (isWordy) return RANK.mention;
  }
  if (label.aside || (words > 0 && !hasColon)) return RANK.mention;
  const isInSentence = first.clause.unknown > 0 && first.before?.clause === first.clause && !hasColon;
  return isInSentence ? RANK.sentence : RANK.labelled;
}

/** Whether a value is only a remark on the pair before it in its row, as the 5500K in "WB: Daylight (5500K)". */
function isRemark({ before, cell, gap }) {
  return (
    before?.pair &&
    before.cell === cell &&
    OPENS_REMARK.test(gap) &&
    !gap.includes(' / ') &&
    !FREE_LABELS.has(before.pair.label.label)
  );
}

export function rankOfValue(token, field) {
  const { before, after, clause, aside } = token;
  const isWordy = followsWord(token) || leadsWord(token) || aside || isRemark(token);
  if (field === 'dynamicRange') return isWordy ? RANK.sentence : RANK.bare;
  // "Velvia 50" is the name of a film, and a "Daylight" that follows no setting is a tag or a title.
  const namesFilm = field === 'baseSim' && after.clause === clause && after.means.number >= 25 && !after.pair;
  const isTag =
    field === 'wbMode' && !before?.pair && before?.kind !== 'value' && !(after.pair && after.cell === token.cell);
  const isSubject = field === 'baseSim' && VERB_AFTER.test(token.cell.text.slice(token.end - token.cell.start));
  if (isWordy || namesFilm || isTag || isSubject) return RANK.mention;
  return field === 'baseSim' && (clause.row.unknown > 0 || before?.label === 'name') ? RANK.sentence : RANK.bare;
}
