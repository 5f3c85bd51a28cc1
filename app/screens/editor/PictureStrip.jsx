import { Image } from 'expo-image';
import { Strip } from './Editor.styles';

const FLATTEST = 5;
const percent = (part, whole) => `${(100 * part) / whole}%`;

/** The part of a scanned picture around `frame`, with margin enough to show a sign that recognition dropped. */
export default function PictureStrip({ picture, frame, label }) {
  const margin = Math.min(frame.height, picture.width / 20);
  const height = frame.height + margin;
  const width = Math.max(frame.width + 4 * margin, height * FLATTEST);
  const left = frame.left + frame.width / 2 - width / 2;
  const top = frame.top - margin / 2;
  const placement = {
    position: 'absolute',
    left: percent(-left, width),
    top: percent(-top, height),
    width: percent(picture.width, width),
    height: percent(picture.height, height),
  };
  return (
    <Strip aspectRatio={width / height}>
      <Image source={{ uri: picture.uri }} accessibilityLabel={label} contentFit="fill" style={placement} />
    </Strip>
  );
}
