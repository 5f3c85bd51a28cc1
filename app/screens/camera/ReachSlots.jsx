import { useState } from 'react';
import { Body, Button, Sheet } from '../../components';
import { useConnection } from '../../stores/cameraManager';
import { SetupButton } from './setup/SetupEntry';
import useSetupOffer from './setup/useSetupOffer';
import UsbPrompt from './UsbPrompt';

/** While a camera's slots are out of reach: why, in a line, and the way to them. */
export default function ReachSlots({ camera, kind = 'primary' }) {
  const { can, isOnCable } = useConnection(camera);
  const [isOpen, setIsOpen] = useState(false);
  const canSetUp = Boolean(useSetupOffer(camera)?.isNeeded) && !isOnCable;
  const { isReady, usbMode, reason } = can.slots;
  if (isReady) return null;
  const action = isOnCable ? 'Change the USB mode' : 'Connect USB-C';
  const needs = [canSetUp && 'a one-time set-up', usbMode && (isOnCable ? 'another USB mode' : 'the cable')].filter(
    Boolean,
  );
  return (
    <>
      <Body role="status" fontSize={14} tone="quiet" textAlign="center">
        {needs.length > 0 ? `The ${camera.model}’s slots need ${needs.join(' or ')}.` : reason}
      </Body>
      {canSetUp && <SetupButton camera={camera} kind={kind} />}
      {usbMode && (
        <Button kind={canSetUp ? 'plain' : kind} icon="flash-outline" label={action} onPress={() => setIsOpen(true)} />
      )}
      {isOpen && (
        <Sheet title="Use a USB-C cable" onClose={() => setIsOpen(false)}>
          <UsbPrompt capability={can.slots} reason={reason ?? 'Slots are read and written over the cable.'} />
        </Sheet>
      )}
    </>
  );
}
