export const bottomOf = ({ top, height }) => top + height;
export const rightOf = ({ left, width }) => left + width;
export const middleOf = ({ top, height }) => top + height / 2;

/** How much of the smaller frame's height, or width, the two share: 1 for all of it, 0 or less for none. */
export const sharedHeight = (a, b) =>
  (Math.min(bottomOf(a), bottomOf(b)) - Math.max(a.top, b.top)) / Math.max(1, Math.min(a.height, b.height));
export const sharedWidth = (a, b) =>
  (Math.min(rightOf(a), rightOf(b)) - Math.max(a.left, b.left)) / Math.max(1, Math.min(a.width, b.width));

/** The empty space between two frames, one above the other, in lines of text. */
export const linesBetween = (a, b) =>
  (Math.max(a.top, b.top) - Math.min(bottomOf(a), bottomOf(b))) / Math.max(1, a.height, b.height);

export function frameAround(frames) {
  const left = Math.min(...frames.map((frame) => frame.left));
  const top = Math.min(...frames.map((frame) => frame.top));
  return { left, top, width: Math.max(...frames.map(rightOf)) - left, height: Math.max(...frames.map(bottomOf)) - top };
}

/** The empty space between two frames that stand side by side. */
export const spaceBetween = (a, b) => Math.max(a.left, b.left) - Math.min(rightOf(a), rightOf(b));

/** Whether two frames hold some of the same words. */
export const overlaps = (a, b) => sharedHeight(a, b) > 0.4 && sharedWidth(a, b) > 0;
