import { useState } from 'react';
import { ListRow, Sheet } from '../../../components';
import { useConnection } from '../../../stores/cameraManager';
import UsbPrompt from '../UsbPrompt';

/** Offers the cable, until a camera is on it and ready for slots. */
export default function CableRow({ camera, onOpen }) {
  const [isOpen, setIsOpen] = useState(false);
  // The mode in which the cable reaches slots is the one that develops RAW files.
  const capability = useConnection(camera).can.raw;
  if (capability.isReady) return null;
  function open() {
    setIsOpen(true);
    onOpen?.();
  }
  return (
    <>
      <ListRow icon="flash-outline" label="Use a USB-C cable" onPress={open} />
      {isOpen && (
        <Sheet title="Use a USB-C cable" onClose={() => setIsOpen(false)}>
          <UsbPrompt capability={capability} reason="A cable needs no pairing." />
        </Sheet>
      )}
    </>
  );
}
