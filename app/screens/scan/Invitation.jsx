import { useWindowDimensions } from 'react-native';
import { Body, Caption, Heading, Row, Strong } from '../../components';
import { colors } from '../../theme';
import { Overlay, Print } from './Scan.styles';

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

/** What the stage shows while it has no picture. Children are the next steps. */
export default function Invitation({ title, text, children }) {
  const { height, fontScale } = useWindowDimensions();
  return (
    <Overlay>
      {height / fontScale >= ROOM_FOR_EXAMPLE && <Example />}
      <Heading textAlign="center">{title}</Heading>
      <Body tone="quiet" textAlign="center">
        {text}
      </Body>
      {children}
    </Overlay>
  );
}
