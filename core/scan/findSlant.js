import { middleX } from './geometry.js';
import { levelling, noSlant } from './slant.js';

const DEGREE = Math.PI / 180;
const MOST_LETTERS = 500;

// Letters stand on common baselines, so at the right slant their feet pile up on a few rows.
function pileUp(letters, slant, rowHeight, rows) {
  const level = levelling(slant);
  rows.fill(0);
  for (const letter of letters) {
    const y = level(middleX(letter), letter.bottom).y / rowHeight + rows.length / 4;
    const row = Math.floor(y);
    rows[row] += letter.peak ** 2 * (row + 1 - y);
    rows[row + 1] += letter.peak ** 2 * (y - row);
  }
  let score = 0;
  for (const weight of rows) score += weight * weight;
  return score;
}

/** The slant of the rows that these letters stand in: up to 15 degrees, and a page turned some 20 degrees from the lens. */
export function findSlant(allLetters, picture) {
  const letters = [...allLetters].sort((a, b) => b.peak - a.peak).slice(0, MOST_LETTERS);
  const span = picture.width + picture.height;
  const rowsOf = (rowHeight) => new Float64Array(Math.ceil((2 * span) / rowHeight));

  function search(start, { rowHeight, angles, angleStep, fans, fanStep }) {
    const rows = rowsOf(rowHeight);
    let best = { slant: start, score: 0 };
    for (let turns = -angles; turns <= angles; turns++) {
      for (let spreads = -fans; spreads <= fans; spreads++) {
        const slant = {
          ...start,
          angle: start.angle + turns * angleStep * DEGREE,
          fan: start.fan + (spreads * fanStep) / span,
        };
        const score = pileUp(letters, slant, rowHeight, rows);
        if (score > best.score) best = { slant, score };
      }
    }
    return best.slant;
  }

  const flat = noSlant(picture);
  const turned = search(flat, { rowHeight: 2, angles: 150, angleStep: 0.1, fans: 0, fanStep: 0 });
  const rough = search(flat, { rowHeight: 5, angles: 30, angleStep: 0.5, fans: 12, fanStep: 0.06 });
  const fanned = search(rough, { rowHeight: 2, angles: 6, angleStep: 0.1, fans: 6, fanStep: 0.012 });
  // Screenshots are level, so each further freedom must win clearly.
  const scoreOf = (slant) => pileUp(letters, slant, 2, rowsOf(2));
  return [turned, fanned].reduce(
    (simpler, freer) => (scoreOf(freer) > 1.05 * scoreOf(simpler) ? freer : simpler),
    flat,
  );
}
