import { PAIRING_PATH } from '../../../core/camera';
import { Body, Caption, Column, Grow, Row, Strong } from '../../components';
import { Display, MenuLine, StepNumber } from './Camera.styles';

const MENUS = PAIRING_PATH.split(' > ');

function Step({ number, text, children }) {
  return (
    <Row role="listitem" alignItems="flex-start" gap={12}>
      <StepNumber>
        <Strong figures fontSize={13}>
          {number}
        </Strong>
      </StepNumber>
      <Grow gap={8} paddingTop={3}>
        <Body>{text}</Body>
        {children}
      </Grow>
    </Row>
  );
}

export default function PairingSteps() {
  return (
    <Column role="list">
      <Step number={1} text="Switch the camera on and open this menu">
        <Display>
          {MENUS.map((menu, depth) => (
            <MenuLine key={menu} chosen={depth === MENUS.length - 1} paddingLeft={12 + depth * 8}>
              <Caption fontSize={12} tone={depth === MENUS.length - 1 ? 'accent' : undefined}>
                {depth > 0 ? `› ${menu}` : menu}
              </Caption>
            </MenuLine>
          ))}
        </Display>
      </Step>
      <Step number={2} text="Search, allow Bluetooth and tap your camera" />
      <Step number={3} text="If six digits appear, confirm them on both" />
    </Column>
  );
}
