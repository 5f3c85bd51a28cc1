import { hasWords, padded, regionOfLine } from '../../../../core/import';
import { Body } from '../../../components';
import PicturePart from './PicturePart';
import { Quote } from './Review.styles';

/** Where something was read: its strip of the picture, or else its words. */
export default function Excerpt({ found: { text, frame } = {}, pages, label }) {
  const picture = frame && pages[frame.page ?? 0]?.picture;
  if (picture)
    return (
      <PicturePart picture={picture} region={regionOfLine(picture, frame)} marked={[padded(frame)]} label={label} />
    );
  if (!text || !hasWords({ text })) return null;
  return (
    <Quote>
      <Body numberOfLines={4}>{`“${text}”`}</Body>
    </Quote>
  );
}
