import { useCurrentCamera } from '../stores/cameras';
import useOnCamera from './useOnCamera';

/**
 * A function from a recipe to its card's chip, `{ text, shortText, isCurrent }`, or to undefined when it is on no camera.
 * The camera in use comes first, so a slot of it that needs an update is not hidden by another body.
 */
export default function usePlaceOf() {
  const findSlots = useOnCamera();
  const inUseId = useCurrentCamera()?.id;
  const rankOf = ({ camera, isCurrent }) => (camera.id === inUseId ? 0 : 2) + (isCurrent ? 0 : 1);
  return (recipe) => {
    const [first, ...others] = findSlots(recipe).sort((a, b) => rankOf(a) - rankOf(b));
    if (!first) return undefined;
    const { camera, slot, label, isCurrent } = first;
    const word = (place) => (isCurrent ? place : `Update C${slot}`) + (others.length > 0 ? ` +${others.length}` : '');
    return { text: word(label), shortText: word(camera.demo ? `Demo · C${slot}` : label), isCurrent };
  };
}
