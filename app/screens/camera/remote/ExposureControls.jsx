import { useState } from 'react';
import { CONTROLS } from '../../../../core/camera/links/usb';
import { Caption, ChoicePills, ListRow, Notice, Section, Sheet, Strong } from '../../../components';
import useTask from '../../../hooks/useTask';
import UsbPrompt from '../UsbPrompt';
import useLiveControls from './useLiveControls';

export default function ExposureControls({ link: { camera, can, isConnected, isOnCable } }) {
  const { controls, error, set } = useLiveControls(camera?.id, can.controls.isReady);
  const [open, setOpen] = useState(null);
  const change = useTask();
  const failure = change.error?.message ?? error;

  function choose(value) {
    setOpen(null);
    change.run(() => set(open.name, value));
  }

  return (
    <Section title="Exposure" gap={4}>
      {CONTROLS.map((control) => {
        const { value = null, values = [] } = controls?.[control.name] ?? {};
        return (
          <ListRow
            key={control.name}
            label={control.label}
            detail={controls && values.length === 0 ? 'The camera offers no choice now. Check its dials.' : undefined}
            trailing={
              <Strong figures tone={values.length > 0 ? 'accent' : undefined}>
                {value === null ? '–' : control.format(value)}
              </Strong>
            }
            disabled={values.length === 0 || change.busy}
            onPress={() => setOpen(control)}
          />
        );
      })}
      {failure && <Notice tone="danger" text={failure} />}
      {isConnected && can.controls.reason && !can.controls.usbMode && <Caption>{can.controls.reason}</Caption>}
      {isConnected && !isOnCable && <UsbPrompt capability={can.controls} reason={can.controls.reason} />}
      {open && controls && (
        <Sheet title={open.label} onClose={() => setOpen(null)}>
          <ChoicePills
            label={open.label}
            options={controls[open.name].values.map((value) => ({ value, label: open.format(value) }))}
            value={controls[open.name].value}
            onChange={choose}
          />
        </Sheet>
      )}
    </Section>
  );
}
