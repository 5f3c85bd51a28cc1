import useAnnouncement from '../hooks/useAnnouncement';
import { Caption } from './Type.styles';

/** The line under a field: its error, or else its hint. */
export default function FieldNote({ error, hint }) {
  useAnnouncement(error);
  if (error) {
    return (
      <Caption role="alert" tone="danger">
        {error}
      </Caption>
    );
  }
  return hint ? <Caption>{hint}</Caption> : null;
}
