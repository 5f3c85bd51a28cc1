import { Fragment, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line, Text } from 'react-native-svg';
import { clampToField, formatSigned } from '../../../core/recipe';
import { tick } from '../../device/haptics';
import { colors, fontFamilies } from '../../theme';
import { dial } from './Editor.styles';

const HALF_WIDTH = 360;
const NUMBER = { y: 25, fontSize: 11, fontFamily: fontFamilies.body, textAnchor: 'middle' };

// Kelvin has 750 steps, so its ruler moves in hundreds; the steppers reach the tens.
const scaleOf = ({ unit, step }) => (unit ? { notch: 100, major: 500, gap: 12 } : { notch: step, major: 1, gap: 26 });

/** A ruler that slides under a needle. The steppers beside it are the way for keyboards and screen readers. */
export default function RulerDial({ field, value, onChange }) {
  const { notch, major, gap } = scaleOf(field);
  const current = clampToField(field.id, Number.isFinite(value) ? value : field.default);
  const [grabbed, setGrabbed] = useState(current);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-6, 6])
    .failOffsetY([-12, 12])
    .onBegin(() => setGrabbed(current))
    .onUpdate(({ translationX }) => {
      const next = clampToField(field.id, Math.round(grabbed / notch - translationX / gap) * notch);
      if (next === current) return;
      tick();
      onChange(next);
    });

  const marks = Array.from({ length: (field.max - field.min) / notch + 1 }, (_, index) => field.min + index * notch);
  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View testID={`dial-${field.id}`} style={dial} aria-hidden collapsable={false}>
        <Svg
          width="100%"
          height={dial.height}
          viewBox={`${-HALF_WIDTH} -20 ${2 * HALF_WIDTH} ${dial.height}`}
          preserveAspectRatio="xMidYMid slice"
        >
          {marks.map((mark) => {
            const x = ((mark - current) / notch) * gap;
            const isMajor = mark % major === 0;
            const reach = isMajor ? 10 : 6;
            return (
              <Fragment key={mark}>
                <Line
                  x1={x}
                  x2={x}
                  y1={-reach}
                  y2={reach}
                  strokeWidth={1.5}
                  stroke={isMajor ? colors.caption : colors.outline}
                />
                {isMajor && (
                  <Text {...NUMBER} x={x} fill={mark === current ? colors.accent : colors.caption}>
                    {field.unit ? mark : formatSigned(mark)}
                  </Text>
                )}
              </Fragment>
            );
          })}
          <Line x1={0} x2={0} y1={-14} y2={12} strokeWidth={2.5} strokeLinecap="round" stroke={colors.accent} />
        </Svg>
      </View>
    </GestureDetector>
  );
}
