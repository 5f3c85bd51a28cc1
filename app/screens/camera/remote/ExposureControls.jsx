import { useState } from 'react';
import { CONTROLS } from '../../../../core/camera/links/usb';
import { Caption, ChoicePills, Notice, Section, Sheet } from '../../../components';
import useTask from '../../../hooks/useTask';
import UsbPrompt from '../UsbPrompt';
import ControlRow from './ControlRow';
import useLiveControls from './useLiveControls';
import WifiPanel from './WifiPanel';

export default function ExposureControls({ link, isShooting }) {
  const { camera, can, isConnected, isOnCable } = link;
  const { controls, error, set, step } = useLiveControls(camera?.id, can.controls.isReady);
  const [open, setOpen] = useState(null);
  const change = useTask();
  // A failure belongs to the connection on which it happened, and a lost link has its own message.
  const [lastTry, setLastTry] = useState(null);
  const failure = (lastTry === can && change.error?.message) || error;

  function attemptChange(work) {
    setOpen(null);
    setLastTry(can);
    change.run(work);
  }

  return (
    <Section title="Exposure" gap={4}>
      {camera?.pairing && !isOnCable && <WifiPanel link={link} isShooting={isShooting} />}
      {CONTROLS.map((control) => (
        <ControlRow
          key={control.name}
          control={control}
          reading={controls?.[control.name]}
          isBusy={change.busy}
          onOpen={() => setOpen(control)}
          onStep={(sign) => attemptChange(() => step(control.name, sign))}
        />
      ))}
      {failure && <Notice tone="danger" text={failure} />}
      {isConnected && can.controls.reason && !can.controls.usbMode && <Caption>{can.controls.reason}</Caption>}
      {isConnected && !isOnCable && <UsbPrompt capability={can.controls} reason={can.controls.reason} />}
      {open && controls && (
        <Sheet title={open.label} onClose={() => setOpen(null)}>
          <ChoicePills
            label={open.label}
            options={controls[open.name].values.map((value) => ({ value, label: open.format(value) }))}
            value={controls[open.name].value}
            onChange={(value) => attemptChange(() => set(open.name, value))}
          />
        </Sheet>
      )}
    </Section>
  );
}
