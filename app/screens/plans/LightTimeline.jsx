import Svg, { Circle, G, Line, Polyline, Rect } from 'react-native-svg';
import { View } from '@tamagui/core';
import { instantAt, lightAcrossDay } from '../../../core/light';
import { Caption } from '../../components';
import { SKY, colors } from '../../theme';
import { Strip } from './Plans.styles';

const WIDTH = 320;
const SKY_HEIGHT = 96;
const MARGIN = 8;
// Bands that only touch show a seam.
const OVERLAP = 0.5;
const HOURS = ['06:00', '12:00', '18:00'];

function SunPath({ path, startX }) {
  const altitudes = path.map(({ altitude }) => altitude);
  const [top, bottom] = [Math.max(10, ...altitudes), Math.min(-10, ...altitudes)];
  const yOf = (altitude) => MARGIN + ((top - altitude) / (top - bottom)) * (SKY_HEIGHT - 2 * MARGIN);
  const points = path.map(({ x, altitude }) => `${x * WIDTH},${yOf(altitude)}`).join(' ');
  const sun = startX !== null && path.findLast(({ x }) => x <= startX);
  return (
    <View aspectRatio={WIDTH / SKY_HEIGHT}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${SKY_HEIGHT}`}>
        <Line x1={0} x2={WIDTH} y1={yOf(0)} y2={yOf(0)} stroke={colors.outline} strokeDasharray="2 4" />
        <Polyline points={points} fill="none" stroke={colors.caption} strokeWidth={1.25} />
        {sun && (
          <G>
            <Line x1={startX * WIDTH} x2={startX * WIDTH} y1={yOf(sun.altitude)} y2={SKY_HEIGHT} stroke={colors.text} />
            <Circle cx={startX * WIDTH} cy={yOf(sun.altitude)} r={6} fill={colors.accent} />
          </G>
        )}
      </Svg>
    </View>
  );
}

/** The day's phases as a strip, with a needle at `time`. Unless `compact`, the sun's path and the hours go with it. */
export default function LightTimeline({ day, time, compact = false }) {
  const { path, bands, xOf } = lightAcrossDay(day);
  const xAt = (clock) => xOf(instantAt({ date: day.date, time: clock }, day.timeZone));
  const startX = time ? xAt(time) : null;
  return (
    <View aria-hidden testID="light-timeline">
      {!compact && <SunPath path={path} startX={startX} />}
      <Strip height={compact ? 10 : 22}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} 1`} preserveAspectRatio="none">
          {bands.map(({ phase, from, to }) => (
            <Rect key={from} x={from * WIDTH} width={(to - from) * WIDTH + OVERLAP} height={1} fill={SKY[phase]} />
          ))}
          {startX !== null && (
            <G>
              <Rect x={startX * WIDTH - 2} width={4} height={1} fill={colors.ground} />
              <Rect x={startX * WIDTH - 0.75} width={1.5} height={1} fill={colors.text} />
            </G>
          )}
        </Svg>
      </Strip>
      {!compact && (
        <View position="relative" height={24}>
          {HOURS.map((hour) => (
            <View key={hour} position="absolute" top={4} left={`${xAt(hour) * 100 - 12}%`} width="24%">
              <Caption figures textAlign="center">
                {hour}
              </Caption>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
