// What the engine's confidence in its words, from 0 to 100, says of a phrase and of a page.
import { isWord } from './lettering.js';

const SURE_OF_WORD = 55;
const SURE_OF_PHRASE = 65;
const FEWEST_FOREIGN_PHRASES = 4;
const FOREIGN_SHARE = 0.4;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const widthOf = ({ left, right }) => right - left;

/** Whether the engine only guessed at some word of a phrase. */
export const isGarbled = (words) => words.some(({ text, confidence }) => text.length >= 3 && confidence < SURE_OF_WORD);

function isIllegible({ phrase, words }) {
  return (
    sum(words.map((word) => word.confidence * widthOf(word))) <= SURE_OF_PHRASE * sum(words.map(widthOf)) &&
    isWord(phrase)
  );
}

/** Whether much of a page's lettering defeats the engine, which knows only Latin letters. */
export function isForeignScript(readings) {
  const illegible = readings.filter(isIllegible);
  const [lost, all] = [illegible, readings].map((each) => sum(each.map(({ phrase }) => widthOf(phrase))));
  return illegible.length >= FEWEST_FOREIGN_PHRASES && lost > FOREIGN_SHARE * all;
}
