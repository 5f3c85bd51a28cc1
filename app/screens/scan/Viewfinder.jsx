import { Caption } from '../../components';
import { ScannerView } from '../../device/scanner';
import { colors } from '../../theme';
import { Bracket, FILL, Hint, Overlay, Stage } from './Scan.styles';
import ScannerOff from './ScannerOff';

const CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'];

export default function Viewfinder({ scanner, hint }) {
  const { state, live, view } = scanner;
  if (state !== 'on')
    return (
      <Stage>
        <ScannerOff scanner={scanner} />
      </Stage>
    );
  return (
    <Stage>
      {live && <ScannerView style={FILL} facing="back" {...view} />}
      <Overlay pointerEvents="none">
        {CORNERS.map((corner) => (
          <Bracket key={corner} corner={corner} />
        ))}
        <Hint>
          <Caption color={colors.text} textAlign="center">
            {hint}
          </Caption>
        </Hint>
      </Overlay>
    </Stage>
  );
}
