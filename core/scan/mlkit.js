import { cornersOf, frameAround, median, turn } from './geometry.js';

const angleOf = ([start, end]) => Math.atan2(end.y - start.y, end.x - start.x);

/** ML Kit's result as `{ lines, tilt }`, with frames as if the picture were turned level, so that a row's ends meet. */
export function linesFromMlKit({ blocks }) {
  const found = blocks.flatMap(({ lines }) => lines).filter(({ cornerPoints, frame }) => cornerPoints ?? frame);
  const angles = found.filter(({ text, cornerPoints }) => cornerPoints && text.length > 3).map((line) => angleOf(line.cornerPoints));
  const tilt = median(angles) ?? 0;
  const lines = found.map(({ text, cornerPoints, frame }) => ({
    text,
    frame: frameAround((cornerPoints ?? cornersOf(frame)).map((point) => turn(point, -tilt))),
  }));
  return { lines, tilt };
}
