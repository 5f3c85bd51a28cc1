import useAnnouncement from '../hooks/useAnnouncement';
import Icon from './Icon';
import { Grow, Wrap } from './Layout.styles';
import { Panel, TONES } from './Notice.styles';
import { Body, Strong } from './Type.styles';

/** A banner. `tone` is info, warning, danger or success; children are its buttons. */
export default function Notice({ tone = 'info', title, text, children }) {
  const { icon, color, wash } = TONES[tone];
  useAnnouncement(tone === 'danger' && [title, text].filter(Boolean).join('. '));
  return (
    <Panel role={tone === 'danger' ? 'alert' : 'status'} backgroundColor={wash}>
      <Icon name={icon} size={20} color={color} />
      <Grow gap={2}>
        {title ? <Strong>{title}</Strong> : null}
        {text ? <Body fontSize={14}>{text}</Body> : null}
        {children ? <Wrap marginTop={6}>{children}</Wrap> : null}
      </Grow>
    </Panel>
  );
}
