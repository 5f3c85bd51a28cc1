import { useNavigation } from '@react-navigation/native';
import { Linking, Platform } from 'react-native';
import { Column, ListRow, attempt, notify } from '../../../components';
import { cameraManager } from '../../../stores/cameraManager';
import CableRow from './CableRow';
import LogRow from './LogRow';

const NEEDS_PAIRING = ['notPaired', 'pairAgain', 'pairingRefused', 'bondLost', 'otherCamera'];
const NEEDS_PERMISSION = ['bluetoothDenied', 'locationDenied'];

/** The shortcuts that help with one kind of failure. Without a `camera`, those that apply to pairing. */
export default function Remedies({ errorKind, camera }) {
  const navigation = useNavigation();
  async function stopLocationSync() {
    await cameraManager.setOption(camera.id, 'locationSync', false);
    notify('Location sync is off. Try again.');
  }
  return (
    <Column gap={0}>
      {camera && NEEDS_PAIRING.includes(errorKind) && (
        <ListRow icon="bluetooth-outline" label="Pair again" onPress={() => navigation.navigate('Pair')} />
      )}
      {Platform.OS !== 'web' && NEEDS_PERMISSION.includes(errorKind) && (
        <ListRow icon="settings-outline" label="Open settings" onPress={() => attempt(() => Linking.openSettings())} />
      )}
      {camera && errorKind === 'locationDrop' && (
        <ListRow
          icon="location-outline"
          label="Turn location sync off"
          trailing={false}
          onPress={() => attempt(stopLocationSync)}
        />
      )}
      {camera && <CableRow camera={camera} />}
      {camera?.demo && (
        <ListRow icon="options-outline" label="Demo camera panel" onPress={() => navigation.navigate('Demo')} />
      )}
      <LogRow />
    </Column>
  );
}
