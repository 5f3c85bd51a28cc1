import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line, Path, Text } from 'react-native-svg';
import { FIELD, clampToField } from '../../../core/recipe';
import { tick } from '../../device/haptics';
import { colors, fontFamilies } from '../../theme';
import { grid } from './Editor.styles';

const CELL = 11;
const REACH = FIELD.wbShiftR.max * CELL;
const HALF = REACH + 22;
const OFFSETS = Array.from({ length: 2 * FIELD.wbShiftR.max + 1 }, (_, index) => index * CELL - REACH);
const LINES = OFFSETS.map((at) => `M${at} ${-REACH}V${REACH}M${-REACH} ${at}H${REACH}`).join('');

/** The camera's white balance grid: red to the right, blue upward. The steppers are the way for keyboards and screen readers. */
export default function ShiftGrid({ red, blue, onChange }) {
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onStart(({ x, y }) => {
      tick();
      onChange('wbShiftR', clampToField('wbShiftR', (x - HALF) / CELL));
      onChange('wbShiftB', clampToField('wbShiftB', (HALF - y) / CELL));
    });
  const letter = { fontSize: 13, fontFamily: fontFamilies.strong, textAnchor: 'middle' };
  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View testID="shift-grid" style={grid} aria-hidden collapsable={false}>
        <Svg width={2 * HALF} height={2 * HALF} viewBox={`${-HALF} ${-HALF} ${2 * HALF} ${2 * HALF}`}>
          <Path d={LINES} stroke={colors.hairline} />
          <Line x1={-REACH} x2={REACH} y1={0} y2={0} stroke={colors.shiftRed} />
          <Line x1={0} x2={0} y1={-REACH} y2={REACH} stroke={colors.shiftBlue} />
          <Text {...letter} x={REACH + 13} y={5} fill={colors.shiftRed}>
            R
          </Text>
          <Text {...letter} x={0} y={-REACH - 8} fill={colors.shiftBlue}>
            B
          </Text>
          <Circle
            cx={clampToField('wbShiftR', red || 0) * CELL}
            cy={-clampToField('wbShiftB', blue || 0) * CELL}
            r={7}
            fill={colors.accent}
            stroke={colors.ground}
            strokeWidth={2}
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}
