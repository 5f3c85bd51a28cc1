import { Platform } from 'react-native';
import { Caption, Icon, Row } from '../../components';
import { colors } from '../../theme';
import { Way } from './Scan.styles';

export const WAYS = [
  { id: 'camera', label: 'Camera', icon: 'camera-outline' },
  { id: 'screenshots', label: 'Screenshots', icon: 'images-outline' },
  { id: 'text', label: 'Paste text', icon: 'clipboard-outline' },
];

// Phones know no pressed state, and browsers no selected button.
const CHOSEN = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

export default function WayBar({ ways, way, disabled, onChoose }) {
  return (
    <Row role="group" aria-label="Read from">
      {ways.map(({ id, label, icon }) => (
        <Way key={id} {...{ [CHOSEN]: id === way }} disabled={disabled} onPress={() => onChoose(id)}>
          <Icon name={icon} size={24} color={id === way ? colors.accent : colors.text} />
          <Caption tone={id === way ? 'accent' : undefined}>{label}</Caption>
        </Way>
      ))}
    </Row>
  );
}
