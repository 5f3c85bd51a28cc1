export const middleX = ({ left, right }) => (left + right) / 2;
export const middleY = ({ top, bottom }) => (top + bottom) / 2;

/** The value that `share` of the numbers lie below. */
export const quantile = (numbers, share) => [...numbers].sort((a, b) => a - b)[Math.floor(share * numbers.length)];
export const median = (numbers) => quantile(numbers, 0.5);

export function frameAround(points) {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [left, top] = [Math.round(Math.min(...xs)), Math.round(Math.min(...ys))];
  return { left, top, width: Math.round(Math.max(...xs)) - left, height: Math.round(Math.max(...ys)) - top };
}

export const cornersOf = ({ left, top, width, height }) => [
  { x: left, y: top },
  { x: left + width, y: top },
  { x: left + width, y: top + height },
  { x: left, y: top + height },
];

export function boxAround(boxes) {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { left, top, right, bottom } of boxes) {
    box.left = Math.min(box.left, left);
    box.top = Math.min(box.top, top);
    box.right = Math.max(box.right, right);
    box.bottom = Math.max(box.bottom, bottom);
  }
  return box;
}

const BAND = 32;

/** Files boxes by height on the page. The function returned lists those whose middle lies between two heights. */
export function indexByRow(boxes) {
  const bands = new Map();
  for (const box of boxes) {
    const band = Math.floor(middleY(box) / BAND);
    if (bands.has(band)) bands.get(band).push(box);
    else bands.set(band, [box]);
  }
  return (top, bottom) => {
    const found = [];
    for (let band = Math.floor(top / BAND); band <= bottom / BAND; band++) {
      for (const box of bands.get(band) ?? []) if (middleY(box) >= top && middleY(box) <= bottom) found.push(box);
    }
    return found;
  };
}
