import { colors } from '../theme';
import Icon from './Icon';
import { Grow, Row } from './Layout.styles';
import { Body, Caption } from './Type.styles';

const LINKS = { bluetooth: 'Bluetooth', usb: 'USB' };

const GRADES = {
  confirmed: { label: 'confirmed by others', icon: 'checkmark-circle-outline', color: colors.success },
  learned: { label: 'set up on this camera', icon: 'checkmark-circle-outline', color: colors.success },
  inferred: { label: 'inferred', icon: 'help-circle-outline', color: colors.accent },
  learnable: { label: 'needs a set-up', icon: 'construct-outline', color: colors.accent },
  unavailable: { label: 'unavailable', icon: 'remove-circle-outline', color: colors.caption },
};

export function describeEvidence(transport, status) {
  const { label, icon, color } = GRADES[status];
  return { text: `${LINKS[transport]}: ${label}`, icon, color };
}

/** How well it is known that slots can be written over one link. */
export default function Evidence({ transport, status, message }) {
  const { text, icon, color } = describeEvidence(transport, status);
  return (
    <Row alignItems="flex-start" gap={10}>
      <Icon name={icon} size={20} color={color} />
      <Grow>
        <Body fontSize={14}>{text}</Body>
        <Caption>{message}</Caption>
      </Grow>
    </Row>
  );
}
