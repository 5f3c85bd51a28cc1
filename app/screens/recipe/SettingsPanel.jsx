import { useRef, useState } from 'react';
import { View } from 'react-native';
import { lackedFields, missingFields } from '../../../core/camera';
import { FIELD } from '../../../core/recipe';
import { Icon, ListRow, SettingsGrid } from '../../components';
import usePairedBody from '../../hooks/usePairedBody';
import { colors } from '../../theme';
import { settingsFrame } from './Recipe.styles';
import TuneSheet from './TuneSheet';

/**
 * Closed until asked for; `onReveal(top)` then brings it into view. With `onEdit(fieldId)`, which opens the editor, a press on
 * a setting changes it.
 */
export default function SettingsPanel({ recipe, onReveal, onEdit }) {
  const [isOpen, setIsOpen] = useState(false);
  const [tunedId, setTunedId] = useState(null);
  const isOpening = useRef(false);
  const body = usePairedBody();

  function toggle() {
    isOpening.current = !isOpen;
    setIsOpen(!isOpen);
  }
  function revealOnce({ nativeEvent }) {
    if (isOpening.current) onReveal(nativeEvent.layout.y);
    isOpening.current = false;
  }
  const change = (id) => (FIELD[id].kind === 'text' || id in lackedFields(body) ? onEdit(id) : setTunedId(id));
  return (
    <View style={settingsFrame} onLayout={revealOnce}>
      <ListRow
        label="Settings"
        icon="options-outline"
        aria-expanded={isOpen}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color={colors.caption} />}
        onPress={toggle}
      />
      {isOpen && (
        <SettingsGrid
          recipe={recipe}
          missing={body ? missingFields(body) : undefined}
          paddingBottom={12}
          onPressSetting={onEdit && change}
        />
      )}
      {tunedId && <TuneSheet recipe={recipe} fieldId={tunedId} onClose={() => setTunedId(null)} />}
    </View>
  );
}
