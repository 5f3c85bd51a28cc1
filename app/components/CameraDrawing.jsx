import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../theme';

const knurling = (left, count, top) =>
  Array.from({ length: count }, (_, index) => `M${left + index * 5} ${top}v6`).join('');

/** A camera body in thin lines. Its lens ring and lamp are amber while it is `lit`. */
export default function CameraDrawing({ width = 200, lit = false }) {
  const light = lit ? colors.accent : colors.outline;
  return (
    <Svg width={width} height={(width * 160) / 240} viewBox="0 0 240 160" aria-hidden>
      <G stroke={colors.caption} strokeWidth={1.6} strokeLinejoin="round" strokeLinecap="round" fill={colors.surface}>
        <Rect x={18} y={27} width={26} height={13} rx={2} />
        <Rect x={52} y={24} width={36} height={16} rx={2} />
        <Rect x={186} y={24} width={36} height={16} rx={2} />
        <Path d={knurling(23.5, 4, 30) + knurling(57.5, 6, 28) + knurling(191.5, 6, 28)} strokeWidth={1} />
        <Rect x={125} y={4} width={26} height={6} rx={1} />
        <Path d="M20 40h78l16-30h48l16 30h42a12 12 0 0 1 12 12v88a12 12 0 0 1-12 12H20a12 12 0 0 1-12-12V52a12 12 0 0 1 12-12z" />
        <Path d="M8 62h224M8 142h224" strokeWidth={1} />
        <Rect x={20} y={70} width={30} height={64} rx={12} fill={colors.raised} strokeWidth={1} />
        <Circle cx={138} cy={98} r={52} fill={colors.raised} />
        <Circle cx={138} cy={98} r={45} strokeWidth={4} strokeDasharray="1 3.04" strokeLinecap="butt" opacity={0.5} />
        <Circle cx={138} cy={98} r={36} stroke={light} strokeWidth={2} fill={colors.ground} />
        <Circle cx={138} cy={98} r={22} stroke={colors.outline} strokeWidth={1} />
        <Path d="M125 93a14 14 0 0 1 9-8" stroke={colors.text} />
        <Circle cx={74} cy={51} r={3.5} stroke={light} fill={light} />
      </G>
    </Svg>
  );
}
