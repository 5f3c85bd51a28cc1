import { useState } from 'react';
import { CONTROLS } from '../../../../core/camera/links/usb';
import { Caption, ChoicePills, ListRow, Notice, Section, Sheet, Strong } from '../../../components';
import useTask from '../../../hooks/useTask';
import UsbPrompt from './UsbPrompt';
import useLiveControls from './useLiveControls';

const NOT_WIRELESS = 'No way to set these over Bluetooth is public, so they need the cable.';

export default function ExposureControls({ link: { transport, tethered, noTether } }) {
  const { controls, error, set } = useLiveControls(tethered);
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
      {transport && noTether && <Caption>{`${noTether} No way over Bluetooth is public.`}</Caption>}
      {transport === 'bluetooth' && !noTether && <UsbPrompt mode="tether" reason={NOT_WIRELESS} />}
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
