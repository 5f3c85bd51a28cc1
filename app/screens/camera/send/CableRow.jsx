import { useState } from 'react';
import { ListRow, Sheet } from '../../../components';
import { useUsb } from '../../../stores/usb';
import UsbPrompt from '../remote/UsbPrompt';

/** Offers the cable, until a camera is on it and ready for slots. */
export default function CableRow({ onOpen }) {
  const [isOpen, setIsOpen] = useState(false);
  if (useUsb((state) => state.camera?.mode === 'conversion')) return null;
  function open() {
    setIsOpen(true);
    onOpen?.();
  }
  return (
    <>
      <ListRow icon="flash-outline" label="Use a USB-C cable" onPress={open} />
      {isOpen && (
        <Sheet title="Use a USB-C cable" onClose={() => setIsOpen(false)}>
          <UsbPrompt mode="conversion" reason="A cable needs no pairing." />
        </Sheet>
      )}
    </>
  );
}
