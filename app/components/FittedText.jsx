import { useState } from 'react';
import { PixelRatio } from 'react-native';
import { fitText } from '../theme';
import { Strong } from './Type.styles';

const LARGEST_FONT_SCALE = 1.3;

/**
 * A name in a tight place, in the largest type that breaks no word. `type` is a part of Type.styles, which gets the other
 * props. Give `width` where it is known, to save measuring it.
 */
export default function FittedText({ type: Type = Strong, text, width, largest, smallest, lines, ...rest }) {
  const [measured, setMeasured] = useState(Infinity);
  // A screen that is behind another measures as zero.
  const measure = ({ nativeEvent }) => nativeEvent.layout.width > 0 && setMeasured(nativeEvent.layout.width);
  // The system's text size is applied here, where the fit can allow for it.
  const scale = Math.max(1, Math.min(LARGEST_FONT_SCALE, PixelRatio.getFontScale()));
  return (
    <Type
      {...fitText(text, { width: width ?? measured, largest: largest * scale, smallest, lines })}
      maxFontSizeMultiplier={1}
      onLayout={width === undefined ? measure : undefined}
      {...rest}
    >
      {text}
    </Type>
  );
}
