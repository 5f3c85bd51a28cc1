import { Linking, Platform } from 'react-native';
import { Button, attempt } from '../../components';
import Invitation from './Invitation';

const WORDING = {
  unasked: {
    title: 'Point it at any recipe',
    text: 'A page, a card or another screen. It is read on this device, and no picture leaves it.',
  },
  denied: {
    title: 'Camera access is off',
    text: `Allow it in ${Platform.OS === 'web' ? 'the browser’s site settings' : 'Settings'}, or read a screenshot or pasted text.`,
  },
  failed: {
    title: 'The camera did not start',
    text: 'Another app may be using it. Screenshots and pasted text still work.',
  },
};

/** What the viewfinder shows before permission is asked, after it is denied, or when the camera fails. */
export default function ScannerOff({ scanner: { state, canAsk, start } }) {
  return (
    <Invitation {...WORDING[state]}>
      {state === 'unasked' && <Button kind="primary" icon="camera-outline" label="Use the camera" onPress={start} />}
      {state !== 'unasked' && canAsk && <Button label="Try again" onPress={start} />}
      {!canAsk && <Button label="Open Settings" onPress={() => attempt(() => Linking.openSettings())} />}
    </Invitation>
  );
}
