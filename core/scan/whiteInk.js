// White text over a photograph. Its colour is known, which tells it from a ground as busy or nearly as light as itself.
import { groundOf, strongestAround } from './ink.js';

const WHITE = 255;
// A ground counts as no darker and no lighter than these, which keeps strokes of one weight and noise out.
const DARKEST_GROUND = 60;
const LIGHTEST_GROUND = 215;
// The middle of a stroke is covered by at least this much, and is within some slack of white: less, the lighter the ground.
const CORE_COVER = 170;
const LEAST_SLACK = 6;
const MOST_SLACK = 38;
const SLACK_SHARE = 0.3;
const GROUND_STEPS = [1, 2, 4, 8];
const SOFT_EDGE_STEPS = [1];

/** Lightness, less for colour: a sunlit yellow is almost as light as white. */
export function toWhiteness({ data, width, height }, grey) {
  const whiteness = new Uint8Array(width * height);
  for (let at = 0; at < whiteness.length; at++) {
    whiteness[at] = (grey.data[at] + Math.min(data[4 * at], data[4 * at + 1], data[4 * at + 2])) >> 1;
  }
  return { data: whiteness, width, height };
}

/** Ink as `liftInk` gives it: how much of each pixel is covered by thin white strokes, from 0 to 255. */
export function liftWhiteInk(whiteness) {
  const { data: shades, width, height } = whiteness;
  const ground = groundOf(whiteness);
  const lightestGround = strongestAround({ data: ground, width }, GROUND_STEPS);
  const cover = new Uint8ClampedArray(shades.length);
  const core = new Uint8Array(shades.length);
  for (let at = 0; at < shades.length; at++) {
    const under = Math.max(ground[at], DARKEST_GROUND);
    if (shades[at] <= under) continue;
    cover[at] = (255 * (shades[at] - under)) / (WHITE - Math.min(under, LIGHTEST_GROUND));
    if (cover[at] < CORE_COVER) continue;
    const slack = Math.max(LEAST_SLACK, Math.min(MOST_SLACK, SLACK_SHARE * (WHITE - lightestGround[at])));
    if (shades[at] >= WHITE - slack) core[at] = 255;
  }
  const data = strongestAround({ data: core, width }, SOFT_EDGE_STEPS);
  for (let at = 0; at < data.length; at++) data[at] &= cover[at];
  return { data, strongest: new Uint8Array(data.length).fill(255), width, height };
}
