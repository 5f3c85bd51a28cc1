import { findBody } from '../../../core/camera';
import { Card, EmptyState, ListRow, Section } from '../../components';

function describeSignal(rssi) {
  if (rssi === null) return null;
  if (rssi > -60) return 'Strong signal';
  return rssi > -80 ? 'Fair signal' : 'Weak signal: move closer';
}

const detailOf = ({ model, rssi }) =>
  [describeSignal(rssi), !findBody(model) && 'Not recognised as a supported model'].filter(Boolean).join(' · ');

export default function NearbyCameras({ found, isSearching, onPair }) {
  if (found.length === 0) {
    return isSearching ? (
      <EmptyState busy title="Looking for cameras" />
    ) : (
      <EmptyState
        icon="search-outline"
        title="No camera found"
        text="Leave the camera on its pairing screen, close XApp, and search again."
      />
    );
  }
  return (
    <Section title="Nearby cameras">
      <Card gap={0} paddingVertical={4}>
        {found.map((camera) => (
          <ListRow
            key={camera.id}
            icon="camera-outline"
            label={camera.model}
            detail={detailOf(camera)}
            onPress={() => onPair(camera)}
          />
        ))}
      </Card>
    </Section>
  );
}
