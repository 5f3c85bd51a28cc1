import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { bodyOf, describeJob, fitRecipe, isActive, sendRequest, slotCountOf } from '../../../../core/camera';
import { FIELD, formatValue } from '../../../../core/recipe';
import { Button, Caption, ChoicePills, Notice, RecipePicker, Section, attempt, confirm } from '../../../components';
import useCoverOf from '../../../hooks/useCoverOf';
import useTask from '../../../hooks/useTask';
import { cameraManager, useJob } from '../../../stores/cameraManager';
import { setPreference, usePreference } from '../../../stores/preferences';
import { useRecipes } from '../../../stores/recipes';
import UsbPrompt from '../UsbPrompt';

const describeFit = ({ leftOut, rounded }) =>
  [
    ...leftOut.map(({ field }) => `${FIELD[field].label} is left out.`),
    ...rounded.map(({ field, to }) => `${FIELD[field].label} becomes ${formatValue(field, to)}.`),
  ].join(' ');

function SendOutcome({ job }) {
  const navigation = useNavigation();
  const tone = isActive(job) ? 'info' : job.state === 'done' ? 'success' : 'danger';
  return (
    <Notice tone={tone} title={describeJob(job)} text={job.report?.advice.join(' ')}>
      <Button label="Details" onPress={() => navigation.navigate('Transfer', { id: job.id })} />
    </Notice>
  );
}

/** Over USB it sets the live settings. Bluetooth cannot reach that, so there it sends to a slot set aside for it. */
export default function QuickSwitch({ link, disabled }) {
  const { camera, can, isConnected, isOnCable, linkName, remoteLinkName } = link;
  const recipes = useRecipes((state) => state.list);
  const coverOf = useCoverOf();
  const slotPreference = `quickSlot-${camera?.id}`;
  const slot = usePreference(slotPreference, null);
  const [picking, setPicking] = useState(false);
  const [last, setLast] = useState({});
  const job = useJob(last.jobId);
  const task = useTask();
  const usesSlot = isConnected && !isOnCable;
  const ready = can.liveLook.isReady || (usesSlot && can.slots.isReady && slot !== null);

  async function switchTo(recipe) {
    setLast({});
    const fit = fitRecipe(bodyOf(camera), recipe);
    if (fit.blocked) throw new Error(fit.blocked);
    const message = describeFit(fit);
    if (message && !(await confirm({ title: `On the ${camera.model}`, message, action: 'Switch' }))) return;
    const job = { cameraId: camera.id };
    if (usesSlot) return setLast({ jobId: cameraManager.startJob(sendRequest(recipe, slot), job).id });
    const applied = await cameraManager.perform({ kind: 'setLook', title: recipe.name, page: 'Remote', recipe }, job);
    setLast({ outcome: `The camera is set to ${recipe.name}. ${describeFit(applied)}`.trim() });
  }

  function pick(recipe) {
    setPicking(false);
    task.run(() => switchTo(recipe));
  }

  const slots = Array.from({ length: slotCountOf(camera) }, (_, index) => ({
    value: index + 1,
    label: `C${index + 1}`,
  }));
  return (
    <Section title="Recipe quick-switch">
      {isOnCable && (
        <UsbPrompt capability={can.liveLook} reason="Switching the recipe needs the RAW conversion mode." />
      )}
      {usesSlot && !can.slots.isReady && <Caption>{can.slots.reason}</Caption>}
      {usesSlot && can.slots.isReady && (
        <>
          <Caption>
            {slot === null
              ? 'Over Bluetooth the recipe goes to a slot. Choose the one to use for this.'
              : `Replaces ${camera.slots?.[slot - 1]?.name || 'what is'} in C${slot}, after backing it up.`}
          </Caption>
          {remoteLinkName !== linkName && <Caption>{`Switching ends ${remoteLinkName}.`}</Caption>}
          <ChoicePills
            label="Quick-switch slot"
            options={slots}
            value={slot}
            onChange={(next) => attempt(() => setPreference(slotPreference, next))}
          />
        </>
      )}
      <Button
        label="Switch recipe…"
        icon="swap-horizontal-outline"
        busy={task.busy || (job !== undefined && isActive(job))}
        disabled={!ready || disabled}
        onPress={() => setPicking(true)}
      />
      {task.error && <Notice tone="danger" text={task.error.message} />}
      {last.outcome && <Notice tone="success" text={last.outcome} />}
      {job && <SendOutcome job={job} />}
      {picking && (
        <RecipePicker
          title="Switch recipe"
          recipes={recipes}
          coverOf={coverOf}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </Section>
  );
}
