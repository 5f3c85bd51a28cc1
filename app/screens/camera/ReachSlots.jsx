import { useState } from 'react';
import { Body, Button, Sheet } from '../../components';
import { useConnection } from '../../stores/cameraManager';
import CableRow from './send/CableRow';
import { SetupButton } from './setup/SetupEntry';
import useSetupOffer from './setup/useSetupOffer';
import UsbPrompt from './UsbPrompt';

function useNeedsSetup(camera) {
  const { isOnCable } = useConnection(camera);
  const offer = useSetupOffer(camera);
  return Boolean(offer?.isNeeded && camera.pairing) && !isOnCable;
}

/** While a camera's slots are out of reach: why, in a line, and one action. */
export default function ReachSlots({ camera, kind = 'primary' }) {
  const { can, isOnCable } = useConnection(camera);
  const [isOpen, setIsOpen] = useState(false);
  const needsSetup = useNeedsSetup(camera);
  const { isReady, usbMode, reason } = can.slots;
  if (isReady) return null;
  const need = needsSetup ? 'a one-time set-up' : usbMode && (isOnCable ? 'another USB mode' : 'the cable');
  const cableAction = isOnCable ? 'Change the USB mode' : 'Connect USB-C';
  return (
    <>
      <Body role="status" fontSize={14} tone="quiet" textAlign="center">
        {need ? `The ${camera.model}’s slots need ${need}.` : reason}
      </Body>
      {needsSetup && <SetupButton camera={camera} kind={kind} />}
      {!needsSetup && usbMode && (
        <Button kind={kind} icon="flash-outline" label={cableAction} onPress={() => setIsOpen(true)} />
      )}
      {isOpen && (
        <Sheet title="Use a USB-C cable" onClose={() => setIsOpen(false)}>
          <UsbPrompt capability={can.slots} reason={reason ?? 'Slots are read and written over the cable.'} />
        </Sheet>
      )}
    </>
  );
}

/** The other way to the slots, where `ReachSlots` offers the set-up. */
export function CableInstead({ camera }) {
  const { can } = useConnection(camera);
  return useNeedsSetup(camera) && can.slots.usbMode ? <CableRow camera={camera} /> : null;
}
