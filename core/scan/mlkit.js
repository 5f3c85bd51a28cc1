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

// In heights of the line. No space between words is this wide.
const GUTTER = 1.2;

const outlineOf = ({ cornerPoints, frame }) => cornerPoints ?? (frame && cornersOf(frame));

/** ML Kit runs a line across a narrow gutter, so it is cut again where its words stand far apart. */
function cutAtGutters(line, levelFrameOf) {
  const whole = { text: line.text, frame: levelFrameOf(line) };
  if (!line.elements?.length || !line.elements.every(outlineOf)) return whole;
  const runs = [];
  for (const word of line.elements) {
    const frame = levelFrameOf(word);
    const last = runs.at(-1)?.at(-1).frame;
    if (!last || frame.left - last.left - last.width > GUTTER * whole.frame.height) runs.push([]);
    runs.at(-1).push({ text: word.text, frame });
  }
  if (runs.length === 1) return whole;
  return runs.map((words) => {
    const { left, width } = frameAround(words.flatMap(({ frame }) => cornersOf(frame)));
    return { text: words.map(({ text }) => text).join(' '), frame: { ...whole.frame, left, width } };
  });
}

/** ML Kit's result as `{ lines, slant }`, with frames as if the rows ran level, so that a label meets its value. */
export function linesFromMlKit({ blocks }, picture) {
  const found = blocks.flatMap(({ lines }) => lines).filter(outlineOf);
  const slant = slantOf(
    found.filter(({ text, cornerPoints }) => cornerPoints && text.length > 3).map(({ cornerPoints }) => cornerPoints),
    picture,
  );
  const level = levelling(slant);
  const levelFrameOf = (piece) => frameAround(outlineOf(piece).map(({ x, y }) => level(x, y)));
  return { lines: found.flatMap((line) => cutAtGutters(line, levelFrameOf)), slant };
}
