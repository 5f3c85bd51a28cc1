import Svg, { Rect, Text } from 'react-native-svg';
import { formatValue } from '../../core/recipe';
import { FILM_BOXES, colors, fontFamilies } from '../theme';

const PERFORATIONS = Array.from({ length: 15 }, (_, index) => 5 + index * 20);

/** Stands in for a photo: a film-box label in the simulation's colours. */
export default function FilmBox({ baseSim }) {
  const { box, band, stripe } = FILM_BOXES[baseSim] ?? FILM_BOXES.monochrome;
  const name = formatValue('baseSim', baseSim).toUpperCase();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 300 300" preserveAspectRatio="xMidYMid slice" aria-hidden>
      <Rect width={300} height={300} fill={box} />
      {PERFORATIONS.map((x) => (
        <Rect key={x} x={x} y={66} width={10} height={14} rx={2} fill={colors.scrim} />
      ))}
      <Rect y={96} width={300} height={66} fill={band} />
      <Rect y={168} width={300} height={12} fill={stripe} />
      <Text
        x={150}
        y={138}
        textAnchor="middle"
        fontSize={Math.min(28, 340 / name.length)}
        fontFamily={fontFamilies.strong}
        fill={colors.ground}
      >
        {name}
      </Text>
    </Svg>
  );
}
