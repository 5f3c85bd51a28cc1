// The parts of a scanned picture that a review shows. All are `{ left, top, width, height }` in its pixels.
import { frameAround } from '../recipe/text/layout/frames.js';

// Widths over heights.
const LIST_SHAPE = { tallest: 1.25, flattest: 2.2 };
const LINE_SHAPE = { tallest: 3, flattest: 6 };

/** A frame with some room around it, in which a sign that recognition dropped would show. */
export function padded({ left, top, width, height }, margin = Math.min(height, width) / 4) {
  return { left: left - margin, top: top - margin, width: width + 2 * margin, height: height + 2 * margin };
}

/** Centres a stretch on `middle`, then moves it onto the picture where it fits. */
const startOf = (middle, length, limit) =>
  length >= limit ? (limit - length) / 2 : Math.min(limit - length, Math.max(0, middle - length / 2));

function grownToShape(frame, picture, { tallest, flattest }) {
  const width = Math.max(Math.min(frame.width, picture.width), Math.min(frame.height, picture.height) * tallest);
  const height = Math.max(Math.min(frame.height, picture.height), width / flattest);
  return {
    left: startOf(frame.left + frame.width / 2, width, picture.width),
    top: startOf(frame.top + frame.height / 2, height, picture.height),
    width,
    height,
  };
}

/** All of the `frames`; the whole picture when there are none. */
export function regionOfList(picture, frames) {
  const whole = { left: 0, top: 0, width: picture.width, height: picture.height };
  return grownToShape(frames.length > 0 ? padded(frameAround(frames), picture.width / 25) : whole, picture, LIST_SHAPE);
}

/** One line, with what stands beside it. */
export function regionOfLine(picture, frame) {
  const margin = Math.min(frame.height, picture.width / 20);
  const wide = { ...frame, left: frame.left - 2 * margin, width: frame.width + 4 * margin };
  const region = padded(wide, margin / 2);
  return grownToShape({ ...region, width: Math.max(region.width, picture.width / 2) }, picture, LINE_SHAPE);
}
