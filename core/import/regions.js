// The parts of a scanned picture that a review shows. All are `{ left, top, width, height }` in its pixels.
import { frameAround } from '../recipe/text/layout/frames.js';

// Widths over heights.
const LIST_SHAPE = { tallest: 1.25, flattest: 2.2 };
const LINE_SHAPE = { tallest: 2, flattest: 6 };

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

/** One line, as wide as the `frames` of its list: a value that went unread may stand far from its label. */
export function regionOfLine(picture, frame, frames) {
  const { left, width } = frameAround([frame, ...frames]);
  const margin = Math.min(frame.height, picture.width / 20);
  return grownToShape(padded({ ...frame, left, width }, margin), picture, LINE_SHAPE);
}
