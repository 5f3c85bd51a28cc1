import { framesOn, hasWords, padded, regionOfLine } from '../../../../core/import';
import { Body } from '../../../components';
import PicturePart from './PicturePart';
import { Quote } from './Review.styles';

/** Where something was read: its strip of the picture, or else its words. */
export default function Excerpt({ found: { text, frame } = {}, pages, review, label }) {
  const picture = frame && pages[frame.page]?.picture;
  if (picture)
    return (
      <PicturePart
        picture={picture}
        region={regionOfLine(picture, frame, framesOn(frame.page, review))}
        marked={[padded(frame)]}
        label={label}
      />
    );
  if (!text || !hasWords({ text })) return null;
  return (
    <Quote>
      <Body numberOfLines={4}>{`“${text}”`}</Body>
    </Quote>
  );
}
