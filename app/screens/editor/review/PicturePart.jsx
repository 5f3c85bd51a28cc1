import { Image } from 'expo-image';
import { Mark, Window } from './Review.styles';

const percent = (part, whole) => `${(100 * part) / whole}%`;

/** Where a `frame` lies in a `region` of the same picture, as a style. */
export const placeIn = (region, frame) => ({
  position: 'absolute',
  left: percent(frame.left - region.left, region.width),
  top: percent(frame.top - region.top, region.height),
  width: percent(frame.width, region.width),
  height: percent(frame.height, region.height),
});

/** A `region` of a picture, in its pixels, with each of the `marked` frames outlined. */
export default function PicturePart({ picture, region, marked = [], label, children, ...rest }) {
  const whole = { left: 0, top: 0, width: picture.width, height: picture.height };
  return (
    <Window aspectRatio={region.width / region.height} {...rest}>
      <Image
        source={{ uri: picture.uri }}
        accessibilityLabel={label}
        contentFit="fill"
        style={placeIn(region, whole)}
      />
      {marked.map((frame, index) => (
        <Mark key={index} {...placeIn(region, frame)} />
      ))}
      {children}
    </Window>
  );
}
