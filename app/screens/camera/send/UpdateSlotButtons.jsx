import { useNavigation } from '@react-navigation/native';
import { originOf, sendRequest } from '../../../../core/camera';
import { Button, attempt } from '../../../components';
import useOnCamera from '../../../hooks/useOnCamera';
import { cameraManager, useIsBusy } from '../../../stores/cameraManager';
import { useCameras } from '../../../stores/cameras';
import { hasAdjustments } from './PlanNotes';
import useWritePlan from './useWritePlan';

function UpdateButton({ recipe, edit, camera, slot, ...rest }) {
  const navigation = useNavigation();
  const plan = useWritePlan(camera, { [slot]: edit?.recipe ?? recipe });
  const isBusy = useIsBusy(camera);
  const hasOthers = useCameras((state) => state.list.length > 1);

  async function update() {
    const saved = edit ? await edit.save() : recipe;
    if (!saved) return;
    await cameraManager.choose(camera.id);
    const hasMoreToSay = !plan.can.slots.isReady || plan.blocked || hasAdjustments(plan) || plan.overlaps.length > 0;
    if (hasMoreToSay) return navigation.navigate('Send', { id: recipe.id, slot });
    const { id } = cameraManager.startJob(sendRequest(saved, slot), { cameraId: camera.id });
    navigation.navigate('Transfer', { id });
  }
  const label = `${edit ? 'Save and update' : 'Update'} C${slot}${hasOthers ? ` on the ${camera.model}` : ''}`;
  return (
    <Button
      kind="primary"
      icon={edit ? undefined : 'sync-outline'}
      label={label}
      disabled={isBusy || edit?.canSave === false}
      onPress={() => attempt(update)}
      {...rest}
    />
  );
}

/**
 * "Update C3" for each slot that holds this recipe as it was before an edit. One tap sends, unless there is more to say.
 * With an unsaved `edit`, `{ recipe, canSave, save() }`, each slot that the recipe was sent to has one, which saves first.
 */
export default function UpdateSlotButtons({ recipe, ...rest }) {
  const isSentFrom = ({ camera, slot }) =>
    [recipe.id, recipe.libraryId].includes(originOf(camera, slot)?.recipeId ?? '');
  const due = useOnCamera()(recipe).filter((found) => (rest.edit ? isSentFrom(found) : found.needsUpdate));
  return due.map(({ camera, slot }) => (
    <UpdateButton key={`${camera.id} ${slot}`} {...{ recipe, camera, slot }} {...rest} />
  ));
}
