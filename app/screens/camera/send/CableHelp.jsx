import useConnection from '../../../hooks/useConnection';
import { profileOf } from '../../../stores/cameras';
import UsbPrompt from '../remote/UsbPrompt';

/** Guides the user to the cable and its USB mode, where the slots depend on it. */
export default function CableHelp({ camera }) {
  const { transport, support } = useConnection(camera);
  const needsCable = transport === 'usb' || support.status === 'unavailable';
  if (!needsCable || profileOf(camera).support.usb.status === 'unavailable') return null;
  return <UsbPrompt mode="conversion" reason="Slots are read and written over the cable." />;
}
