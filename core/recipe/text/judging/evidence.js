import { frameAround } from '../layout/frames.js';
import { SPACES } from '../patterns.js';

const LONGEST_QUOTE = 120;
// The "- " before the 2 of "Shadow - 2"
const SIGN_AT_END = /[+±-] ?$/;

const startWithSign = ({ start, gap, signed }) =>
  start - ((signed && SIGN_AT_END.exec(gap.slice(-2))?.[0].length) || 0);

function quote(tokens, text) {
  const ordered = [...tokens].sort((a, b) => a.start - b.start);
  const [first, last] = [ordered[0], ordered.at(-1)];
  const stretches = first.cell.row === last.cell.row ? [[first, last]] : ordered.map((token) => [token, token]);
  const words = stretches.map(([from, to]) => text.slice(startWithSign(from), to.end)).join(' ');
  const closing = text[last.end] === ')' && words.includes('(') ? ')' : '';
  return words.replace(SPACES, ' ').slice(0, LONGEST_QUOTE) + closing;
}

/** The words behind some tokens and their place in the picture. The words of `rivals`, which disagree, follow. */
export function evidenceOf(tokens, text, rivals = []) {
  const { frame, page } = tokens.at(-1).cell;
  const words = [tokens, ...rivals.map((rival) => rival.tokens)].map((each) => quote(each, text)).join(' … ');
  if (!frame) return { text: words };
  const frames = tokens.filter(({ cell }) => cell.page === page).map(({ cell }) => cell.frame);
  return { text: words, frame: { ...frameAround(frames), page } };
}
