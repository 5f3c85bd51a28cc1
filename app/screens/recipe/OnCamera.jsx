import { format } from 'date-fns/format';
import { Body, Caption, Icon, Row } from '../../components';
import { colors } from '../../theme';

/** The slots that `useOnCamera` found for a recipe. */
export default function OnCamera({ slots }) {
  return slots.map(({ camera, slot, label, isCurrent }) => {
    const read = camera.readAt && `read ${format(new Date(camera.readAt), 'd MMM')}`;
    return (
      <Row key={`${camera.id} ${slot}`} testID="on-camera" flexWrap="wrap" rowGap={0}>
        <Icon name="camera-outline" size={16} color={isCurrent ? colors.accent : colors.caption} />
        <Body fontSize={14} tone={isCurrent ? 'accent' : 'quiet'}>
          {label}
        </Body>
        <Caption>{[!isCurrent && 'other settings', read].filter(Boolean).join(', ')}</Caption>
      </Row>
    );
  });
}
