import { median, middleX } from './geometry.js';
import { levelling, noSlant } from './slant.js';

const DEGREE = Math.PI / 180;
const MOST_LETTERS = 500;
const WIDEST_FAN = 0.72;
const CLEARLY_LEVEL = 2;

function around(middle, reach, step) {
  const steps = Math.round(reach / step);
  return Array.from({ length: 2 * steps + 1 }, (_, at) => middle + (at - steps) * step);
}

// Letters stand on common baselines, so at the right slant their feet pile up on a few rows.
function pileUp(letters, slant, rowHeight, rows) {
  const level = levelling(slant);
  rows.fill(0);
  for (const letter of letters) {
    const y = level(middleX(letter), letter.bottom).y / rowHeight + rows.length / 4;
    const row = Math.floor(y);
    rows[row] += letter.peak * (row + 1 - y);
    rows[row + 1] += letter.peak * (y - row);
  }
  let score = 0;
  // Smoothed, or a baseline that falls between two rows would score half as much as one that falls on a row.
  for (let row = 2; row < rows.length; row++) score += (rows[row - 2] + 2 * rows[row - 1] + rows[row]) ** 2;
  return score;
}

/** The slant of the rows that these letters stand in: up to 15 degrees, and a page turned some 20 degrees from the lens. */
export function findSlant(allLetters, picture) {
  const letters = [...allLetters].sort((a, b) => b.peak - a.peak).slice(0, MOST_LETTERS);
  const span = picture.width + picture.height;
  const flat = noSlant(picture);
  // Angles are tried at the middle of the text, where the best one hardly depends on the fan.
  const drop = (median(letters.map(({ bottom }) => bottom)) ?? 0) - flat.centre.y;
  const offset = (median(letters.map(middleX)) ?? 0) - flat.centre.x;

  function search(angles, fans, rowHeight) {
    const rows = new Float64Array(Math.ceil((2 * span) / rowHeight));
    let best = { slant: flat, degrees: 0, score: 0 };
    for (const degrees of angles) {
      for (const spread of fans) {
        const slant = { ...flat, angle: degrees * DEGREE - Math.atan((drop * spread) / span), fan: spread / span };
        // A fan shrinks one side of the page, which must not pass for better alignment.
        const score = pileUp(letters, slant, rowHeight / (1 + slant.fan * offset), rows);
        if (score > best.score) best = { slant, degrees, score };
      }
    }
    return best;
  }

  const level = search([0], [0], 1);
  // Nearly every picture is a screenshot, and a slight turn either way shows that at little cost.
  const nearLevel = search(around(0, 0.6, 0.2), around(0, 0.04, 0.04), 1);
  if (nearLevel.score <= 1.01 * level.score && level.score > CLEARLY_LEVEL * search([-2, 2], [0], 1).score) return flat;
  const rough = search(around(0, 15, 0.5), around(0, WIDEST_FAN, 0.06), 3);
  const best = search(around(rough.degrees, 1, 0.1), around(0, WIDEST_FAN, 0.02), 1);
  // Screenshots are level, so a slant must win clearly.
  return best.score > 1.05 * level.score ? best.slant : flat;
}
