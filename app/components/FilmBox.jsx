import { useState } from 'react';
import { formatValue } from '../../core/recipe/model';
import { FILM_BOXES } from '../theme';
import { Band, Bands, Box, Tint } from './FilmBox.styles';
import FittedText from './FittedText';

const MARGIN = 0.07;
const LARGEST_TYPE = 26;

/**
 * Stands in for a photo: a muted box in the simulation's colours, with a `label` that is by default the simulation's name.
 * Give `width` where it is known, to save measuring it. `labelProps` go to its FittedText, and others to the box.
 */
export default function FilmBox({
  baseSim,
  label = formatValue('baseSim', baseSim),
  width,
  labelProps,
  children,
  ...rest
}) {
  const { box, band, stripe } = FILM_BOXES[baseSim] ?? FILM_BOXES.monochrome;
  const [measured, setMeasured] = useState(0);
  const size = width ?? measured;
  const margin = Math.min(16, size * MARGIN);
  return (
    <Box
      padding={margin}
      {...rest}
      onLayout={width ? undefined : ({ nativeEvent }) => setMeasured(nativeEvent.layout.width)}
    >
      <Tint backgroundColor={box} />
      <Bands>
        <Band flex={3} backgroundColor={band} />
        <Band flex={1} backgroundColor={stripe} />
      </Bands>
      {size > 0 && (
        <FittedText
          text={label}
          width={size - 2 * margin}
          largest={Math.min(LARGEST_TYPE, 8 + size / 15)}
          smallest={7}
          lines={3}
          position="relative"
          lineHeight={1.15}
          aria-hidden
          {...labelProps}
        />
      )}
      {children}
    </Box>
  );
}
