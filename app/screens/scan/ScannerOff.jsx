import { Linking, Platform, useWindowDimensions } from 'react-native';
import { Body, Button, Caption, Heading, Row, Strong, attempt } from '../../components';
import { colors } from '../../theme';
import { Overlay, Print } from './Scan.styles';

const WORDING = {
  unasked: {
    title: 'Point it at any recipe',
    text: 'A page, a card or another screen. It is read on this device, and no picture leaves it.',
  },
  denied: {
    title: 'Camera access is off',
    text: `Allow it in ${Platform.OS === 'web' ? 'the browser’s site settings' : 'Settings'}, or read a screenshot or pasted text below.`,
  },
  failed: {
    title: 'The camera did not start',
    text: 'Another app may be using it. Screenshots and pasted text still work.',
  },
};

const EXAMPLE = Object.entries({ Highlight: '−1', Shadow: '+2', Color: '+3', Grain: 'Weak' });
const ROOM_FOR_EXAMPLE = 740;

function Example() {
  return (
    <Print aria-hidden>
      <Strong color={colors.ink}>Classic Chrome</Strong>
      {EXAMPLE.map(([label, value]) => (
        <Row key={label} justifyContent="space-between">
          <Caption color={colors.inkSoft}>{label}</Caption>
          <Caption color={colors.ink} figures>
            {value}
          </Caption>
        </Row>
      ))}
    </Print>
  );
}

/** What the viewfinder shows before permission is asked, after it is denied, or when the camera fails. */
export default function ScannerOff({ scanner: { state, canAsk, start } }) {
  const { height, fontScale } = useWindowDimensions();
  const { title, text } = WORDING[state];
  return (
    <Overlay>
      {height / fontScale >= ROOM_FOR_EXAMPLE && <Example />}
      <Heading textAlign="center">{title}</Heading>
      <Body tone="quiet" textAlign="center">
        {text}
      </Body>
      {state === 'unasked' && <Button kind="primary" icon="camera-outline" label="Use the camera" onPress={start} />}
      {state !== 'unasked' && canAsk && <Button label="Try again" onPress={start} />}
      {!canAsk && <Button label="Open Settings" onPress={() => attempt(() => Linking.openSettings())} />}
    </Overlay>
  );
}
