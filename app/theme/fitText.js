// Advance widths of Inter SemiBold as shares of the type size, each the widest of its group. Regular is a little narrower.
const LETTER_WIDTHS = [
  [/[ijlI]/, 0.28],
  [/[ ftr.,:;'!|()/]/, 0.38],
  [/[acekszxyv1J-]/, 0.58],
  [/[mwMW%@]/, 0.93],
  [/[a-zß]/, 0.62],
  [/[A-Z]/, 0.73],
  [/[\u0000-\u03ff\u2000-\u22ff]/, 0.67],
  [/[\u0400-\u052f]/, 0.72],
];
// Chinese, Japanese, Korean and emoji
const WIDE_LETTER = 1.05;
const SPACE = 0.28;
// Where a line may end: "Push-", "Process ", and each character of Chinese or Japanese.
const WORD = /[\u3040-\u30ff\u3400-\u9fff]|[^\s\u3040-\u30ff\u3400-\u9fff-]+-?|-/g;

const widths = new Map();

function widthOfLetter(letter) {
  if (!widths.has(letter))
    widths.set(letter, LETTER_WIDTHS.find(([pattern]) => pattern.test(letter))?.[1] ?? WIDE_LETTER);
  return widths.get(letter);
}

function measureWords(text) {
  return [...text.matchAll(WORD)].map(({ 0: word, index }) => ({
    width: [...word].reduce((sum, letter) => sum + widthOfLetter(letter), 0),
    gap: text[index - 1] === ' ' ? SPACE : 0,
  }));
}

function countLines(words, room) {
  let lines = 0;
  let used = Infinity;
  for (const { width, gap } of words) {
    const fits = used + gap + width <= room;
    used = fits ? used + gap + width : width;
    if (!fits) lines++;
  }
  return lines;
}

/**
 * The `{ fontSize, numberOfLines }` at which `text` shows whole in `lines` of `width`, as far as the `smallest` type allows.
 * No word ever breaks: where one is too long even then, the text gets one line, which ends in an ellipsis.
 */
export function fitText(text, { width, largest, smallest, lines }) {
  const words = measureWords(text);
  const longest = Math.max(0, ...words.map((word) => word.width));
  let fontSize = Math.floor(Math.min(largest, width / longest));
  if (fontSize < smallest) return { fontSize: Math.min(largest, smallest + 1), numberOfLines: 1 };
  while (fontSize > smallest && countLines(words, width / fontSize) > lines) fontSize--;
  return { fontSize, numberOfLines: lines };
}
