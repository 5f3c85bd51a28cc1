import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { usbLink } from '../../../stores/usb';

// The photographer may turn a dial at any time.
const REFRESH_MS = 1500;

/** The camera's exposure controls while it is `tethered`: `controls` is null until they are read. */
export default function useLiveControls(tethered) {
  const isFocused = useIsFocused();
  const [reading, setReading] = useState({ controls: null, error: null });

  useEffect(() => {
    if (!tethered || !isFocused) return;
    let timer;
    let wanted = true;
    async function refresh() {
      const next = await usbLink()
        ?.readControls()
        .then(
          (controls) => ({ controls, error: null }),
          (error) => ({ controls: null, error: error.message }),
        );
      if (!wanted) return;
      if (next) setReading(next);
      timer = setTimeout(refresh, REFRESH_MS);
    }
    refresh();
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [tethered, isFocused]);

  async function set(name, value) {
    const link = usbLink();
    if (!link) return;
    await link.setControl(name, value);
    setReading({ controls: await link.readControls(), error: null });
  }

  return { controls: tethered ? reading.controls : null, error: tethered ? reading.error : null, set };
}
