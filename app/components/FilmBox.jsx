import { useState } from 'react';
import { formatValue } from '../../core/recipe/model';
import { FILM_BOXES, fitFontSize } from '../theme';
import { Band, Bands, Box, Tint } from './FilmBox.styles';
import { Strong } from './Type.styles';

const MARGIN = 0.08;
const LARGEST_TYPE = 30;

/**
 * Stands in for a photo: a muted box in the simulation's colours, with a `label` that is by default the simulation's name.
 * Give `width` where it is known, to save measuring it.
 */
export default function FilmBox({ baseSim, label = formatValue('baseSim', baseSim), width, children }) {
  const { box, band, stripe } = FILM_BOXES[baseSim] ?? FILM_BOXES.monochrome;
  const [measured, setMeasured] = useState(0);
  const size = width ?? measured;
  const margin = Math.min(16, size * MARGIN);
  const fontSize = fitFontSize(label, size - 2 * margin, Math.min(LARGEST_TYPE, 8 + size / 13));
  return (
    <Box padding={margin} onLayout={width ? undefined : ({ nativeEvent }) => setMeasured(nativeEvent.layout.width)}>
      <Tint backgroundColor={box} />
      <Bands>
        <Band flex={3} backgroundColor={band} />
        <Band flex={1} backgroundColor={stripe} />
      </Bands>
      {size > 0 && (
        <Strong
          testID={children ? 'recipe-name' : undefined}
          position="relative"
          aria-hidden={!children}
          fontSize={fontSize}
          lineHeight={1.15}
          letterSpacing={-0.02 * fontSize}
          maxFontSizeMultiplier={1}
          numberOfLines={3}
        >
          {label}
        </Strong>
      )}
      {children}
    </Box>
  );
}
