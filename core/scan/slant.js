// A slant is `{ centre, angle, fan }`. The rows of a photographed page turn clockwise by `angle` about the picture's
// centre, and spread apart by `fan` for each pixel to the right, since one side of the page is nearer the lens.

export const noSlant = ({ width, height }) => ({ centre: { x: width / 2, y: height / 2 }, angle: 0, fan: 0 });

/** A function from a point of the picture to where it would be if the rows ran level. */
export function levelling({ centre, angle, fan }) {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return (x, y) => {
    const along = (x - centre.x) * cos + (y - centre.y) * sin;
    const down = (y - centre.y) * cos - (x - centre.x) * sin;
    return { x: centre.x + along, y: centre.y + down / (1 + fan * along) };
  };
}

/** The inverse of `levelling`. */
export function slanting({ centre, angle, fan }) {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return (x, y) => {
    const along = x - centre.x;
    const down = (y - centre.y) * (1 + fan * along);
    return { x: centre.x + along * cos - down * sin, y: centre.y + along * sin + down * cos };
  };
}
