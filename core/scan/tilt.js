import { middleX } from './geometry.js';

const DEGREE = Math.PI / 180;
const STEEPEST = 15;
const STEP = 0.1;

// Letters stand on common baselines, so at the right angle their feet pile up on a few rows.
function pileUp(letters, angle) {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const rows = new Map();
  for (const letter of letters) {
    const y = (letter.bottom * cos - middleX(letter) * sin) / 2;
    const row = Math.floor(y);
    rows.set(row, (rows.get(row) ?? 0) + letter.peak * (row + 1 - y));
    rows.set(row + 1, (rows.get(row + 1) ?? 0) + letter.peak * (y - row));
  }
  let score = 0;
  for (const weight of rows.values()) score += weight * weight;
  return score;
}

/** The clockwise angle of the lines of text, in radians. */
export function findTilt(letters) {
  const strongest = [...letters].sort((a, b) => b.peak - a.peak).slice(0, 600);
  // Screenshots are level, so another angle must win clearly.
  let best = { angle: 0, score: 1.05 * pileUp(strongest, 0) };
  for (let degrees = -STEEPEST; degrees <= STEEPEST; degrees += STEP) {
    const score = pileUp(strongest, degrees * DEGREE);
    if (score > best.score) best = { angle: degrees * DEGREE, score };
  }
  return best.angle;
}
