import useOnCamera from './useOnCamera';

/** A function from a recipe to its card's chip, `{ text, isCurrent }`, or to undefined when it is on no camera. */
export default function usePlaceOf() {
  const findSlots = useOnCamera();
  return (recipe) => {
    const found = findSlots(recipe);
    const current = found.filter(({ isCurrent }) => isCurrent);
    const [first, ...others] = current.length > 0 ? current : found;
    if (!first) return undefined;
    const { camera, slot, isCurrent } = first;
    const where = isCurrent ? `${camera.demo ? 'Demo' : camera.model} · C${slot}` : `Update C${slot}`;
    return { text: others.length > 0 ? `${where} +${others.length}` : where, isCurrent };
  };
}
