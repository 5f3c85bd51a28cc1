import { useNavigation } from '@react-navigation/native';
import { missingFields } from '../../../core/camera';
import { Body, Button, SettingsGrid, Sheet, attempt, notify } from '../../components';
import { bodyOf } from '../../stores/cameras';
import { saveSlot } from './saveSlots';

function describeMatch(match) {
  if (!match) return 'No recipe in your library has these settings.';
  return `These are the settings of “${match.name}”${match.maker ? ` by ${match.maker}` : ''}, in ${match.listing ? 'Discover' : 'Mine'}.`;
}

export default function SlotSheet({ tile, camera, onClose }) {
  const navigation = useNavigation();
  const { label, name, held, match } = tile;
  const open = ({ id }) => navigation.navigate('Recipe', { id });
  const closeThen = (work) => () => {
    onClose();
    attempt(work);
  };
  async function save() {
    const saved = await saveSlot(tile);
    if (saved) notify(`Saved “${saved.name}” to Mine`, { label: 'Open', onPress: () => open(saved) });
  }
  return (
    <Sheet title={`${label} · ${name}`} onClose={onClose}>
      <Body tone="quiet">{describeMatch(match)}</Body>
      <SettingsGrid recipe={held} missing={missingFields(bodyOf(camera))} />
      {(!match || match.listing) && <Button kind="primary" label="Save to Mine" onPress={closeThen(save)} />}
      {match && <Button label="Open the recipe" onPress={closeThen(() => open(match))} />}
    </Sheet>
  );
}
