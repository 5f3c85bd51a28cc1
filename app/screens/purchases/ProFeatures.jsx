import { Body, Caption, Card, Grow, Icon, Row } from '../../components';
import { space } from '../../theme';

const FEATURES = [
  { icon: 'sunny-outline', name: 'Shoot planning', text: 'The light at any place, your lists, and when to leave' },
  { icon: 'aperture-outline', name: 'RAW preview', text: 'A recipe on your own RAW, made by the camera over USB-C' },
  { icon: 'grid-outline', name: 'Virtual bracketing', text: 'One frame through every recipe, over USB-C' },
];

export default function ProFeatures() {
  return (
    <Card gap={space.lg}>
      {FEATURES.map(({ icon, name, text }) => (
        <Row key={name} gap={space.lg}>
          <Icon name={icon} size={26} />
          <Grow>
            <Body>{name}</Body>
            <Caption>{text}</Caption>
          </Grow>
        </Row>
      ))}
    </Card>
  );
}
