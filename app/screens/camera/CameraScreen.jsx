import { useState } from 'react';
import { Column, IconButton, ListRow, Screen, Section } from '../../components';
import { useCurrentCamera } from '../../stores/cameras';
import LogRow from './send/LogRow';
import NoCamera from './send/NoCamera';
import { SetupRow } from './setup/SetupEntry';
import CameraCard from './CameraCard';
import CameraList from './CameraList';
import CameraSlots from './CameraSlots';
import StandbyOption from './StandbyOption';
import SupportChip from './SupportChip';
import Waiting from './Waiting';

const TOOLS = [
  { page: 'Backups', icon: 'archive-outline', label: 'Backups', detail: 'The whole camera or one slot' },
  { page: 'Remote', icon: 'radio-button-on-outline', label: 'Remote', detail: 'Exposure, shutter and timers' },
  { page: 'RawPreview', icon: 'aperture-outline', label: 'RAW preview', detail: 'One RAW in one recipe, over USB' },
  { page: 'Bracket', icon: 'grid-outline', label: 'Virtual bracket', detail: 'One RAW in every recipe, over USB' },
];
const DEMO = {
  page: 'Demo',
  icon: 'options-outline',
  label: 'Demo camera panel',
  detail: 'Its slots, power switch and faults',
};
const BODIES = { page: 'Bodies', icon: 'list-outline', label: 'Supported cameras' };

export default function CameraScreen({ navigation }) {
  const camera = useCurrentCamera();
  const [isListing, setIsListing] = useState(false);
  const row = ({ page, ...rest }) => <ListRow key={page} {...rest} onPress={() => navigation.navigate(page)} />;

  if (!camera) {
    return (
      <Screen title="Camera">
        <NoCamera text="Pair your Fujifilm, or try the demo camera, to see and fill its slots." />
        <Column gap={0}>{[...TOOLS, BODIES].map(row)}</Column>
      </Screen>
    );
  }
  const actions = <IconButton label="Your cameras" icon="swap-horizontal-outline" onPress={() => setIsListing(true)} />;
  return (
    <Screen title="Camera" actions={actions}>
      <CameraCard camera={camera} />
      <Waiting camera={camera} />
      <CameraSlots key={camera.id} camera={camera} />
      <Section title="Tools" gap={0}>
        {[...(camera.demo ? [DEMO] : []), ...TOOLS].map(row)}
      </Section>
      <Section title="Connection" gap={0}>
        <SupportChip camera={camera} />
        <Column gap={0}>
          <SetupRow camera={camera} />
          <StandbyOption key={camera.id} camera={camera} />
          {row(BODIES)}
          <LogRow />
        </Column>
      </Section>
      {isListing && <CameraList current={camera} onClose={() => setIsListing(false)} />}
    </Screen>
  );
}
