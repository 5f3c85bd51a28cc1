import { cornersOf, frameAround, median } from './geometry.js';
import { levelling, noSlant } from './slant.js';

const angleOf = ([start, end]) => Math.atan2(end.y - start.y, end.x - start.x);

// Medians, so that a stray line on a neighbouring page does not count.
function slantOf(outlines, picture) {
  const turned = { ...noSlant(picture), angle: median(outlines.map(angleOf)) ?? 0 };
  const level = levelling(turned);
  const rows = outlines.map((outline) => {
    const [start, end] = outline.map(({ x, y }) => level(x, y));
    const slope = (end.y - start.y) / (end.x - start.x);
    return { slope, y: start.y - slope * (start.x - turned.centre.x) - turned.centre.y };
  });
  rows.sort((a, b) => a.y - b.y);
  const fans = rows.slice(Math.ceil(rows.length / 2)).flatMap((lower, at) => {
    const drop = lower.y - rows[at].y;
    return drop > 0.05 * picture.height ? (lower.slope - rows[at].slope) / drop : [];
  });
  const fan = fans.length >= 2 ? median(fans) : 0;
  return { ...turned, angle: turned.angle + Math.atan(median(rows.map(({ slope, y }) => slope - fan * y)) ?? 0), fan };
}

/** ML Kit's result as `{ lines, slant }`, with frames as if the rows ran level, so that a label meets its value. */
export function linesFromMlKit({ blocks }, picture) {
  const found = blocks.flatMap(({ lines }) => lines).filter(({ cornerPoints, frame }) => cornerPoints ?? frame);
  const slant = slantOf(
    found.filter(({ text, cornerPoints }) => cornerPoints && text.length > 3).map(({ cornerPoints }) => cornerPoints),
    picture,
  );
  const level = levelling(slant);
  const lines = found.map(({ text, cornerPoints, frame }) => ({
    text,
    frame: frameAround((cornerPoints ?? cornersOf(frame)).map(({ x, y }) => level(x, y))),
  }));
  return { lines, slant };
}
