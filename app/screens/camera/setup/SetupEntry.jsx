// The ways in to the set-up, from other screens.
import { useNavigation } from '@react-navigation/native';
import { Button, ListRow, Notice } from '../../../components';
import useSetupOffer, { SETUP_LABELS } from './useSetupOffer';

function useOpenSetup() {
  const navigation = useNavigation();
  return () => navigation.navigate('WirelessSetup');
}

export function SetupButton({ camera, kind }) {
  const offer = useSetupOffer(camera);
  const open = useOpenSetup();
  const label = camera.setup ? 'Open the set-up' : SETUP_LABELS[offer.need];
  return <Button kind={kind} icon="bluetooth-outline" label={label} onPress={open} />;
}

const DETAILS = {
  learn: 'Not set up',
  reprove: 'The firmware has changed',
  confirm: 'Check the settings that nobody has confirmed',
};

export function SetupRow({ camera }) {
  const offer = useSetupOffer(camera);
  const open = useOpenSetup();
  if (!offer) return null;
  const detail = DETAILS[offer.need] ?? 'Set up on this camera';
  return <ListRow icon="bluetooth-outline" label="Wireless sending" detail={detail} onPress={open} />;
}

export function UnfinishedSetup({ camera }) {
  const open = useOpenSetup();
  if (!camera.setup) return null;
  return (
    <Notice tone="warning" title="Set-up not finished" text={`C${camera.setup.slot} may still hold test values.`}>
      <Button label="Finish or undo it" onPress={open} />
    </Notice>
  );
}
