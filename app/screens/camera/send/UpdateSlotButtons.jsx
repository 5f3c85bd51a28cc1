import { useNavigation } from '@react-navigation/native';
import { sendRequest } from '../../../../core/camera';
import { Button, attempt } from '../../../components';
import useOnCamera from '../../../hooks/useOnCamera';
import { cameraManager, useIsBusy } from '../../../stores/cameraManager';
import { useCameras } from '../../../stores/cameras';
import { hasAdjustments } from './PlanNotes';
import useWritePlan from './useWritePlan';

function UpdateButton({ recipe, camera, slot, ...rest }) {
  const navigation = useNavigation();
  const plan = useWritePlan(camera, { [slot]: recipe });
  const isBusy = useIsBusy(camera);
  const hasOthers = useCameras((state) => state.list.length > 1);

  async function update() {
    await cameraManager.choose(camera.id);
    const hasMoreToSay = !plan.can.slots.isReady || plan.blocked || hasAdjustments(plan) || plan.overlaps.length > 0;
    if (hasMoreToSay) return navigation.navigate('Send', { id: recipe.id, slot });
    const { id } = cameraManager.startJob(sendRequest(recipe, slot), { cameraId: camera.id });
    navigation.navigate('Transfer', { id });
  }
  const label = hasOthers ? `Update C${slot} on the ${camera.model}` : `Update C${slot}`;
  return (
    <Button
      kind="primary"
      icon="sync-outline"
      label={label}
      disabled={isBusy}
      onPress={() => attempt(update)}
      {...rest}
    />
  );
}

/** "Update C3" for each slot that holds this recipe as it was before an edit. One tap sends, unless there is more to say. */
export default function UpdateSlotButtons({ recipe, ...rest }) {
  const due = useOnCamera()(recipe).filter(({ needsUpdate }) => needsUpdate);
  return due.map(({ camera, slot }) => (
    <UpdateButton key={`${camera.id} ${slot}`} {...{ recipe, camera, slot }} {...rest} />
  ));
}
