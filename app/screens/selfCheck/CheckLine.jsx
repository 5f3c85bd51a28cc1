import { ActivityIndicator } from 'react-native';
import { Body, Caption, Grow, Icon, Row } from '../../components';
import { colors, space } from '../../theme';

const STATUSES = {
  waiting: { word: 'Not run', icon: 'ellipse-outline', color: colors.caption },
  running: { word: 'Checking…' },
  passed: { word: 'Passed', icon: 'checkmark-circle-outline', color: colors.success },
  failed: { word: 'Failed', icon: 'alert-circle-outline', color: colors.danger },
  skipped: { word: 'Skipped', icon: 'remove-circle-outline', color: colors.caption },
};

/** One check and its result. Children stand at its end. */
export default function CheckLine({ check, result, children }) {
  const { word, icon, color } = STATUSES[result?.status ?? 'waiting'];
  return (
    <Row testID={`check-${check.id}`} paddingVertical={space.xs}>
      {icon ? <Icon name={icon} color={color} /> : <ActivityIndicator color={colors.accent} aria-hidden />}
      <Grow>
        <Body>{check.label}</Body>
        <Caption>{result?.note ? `${word}. ${result.note}` : word}</Caption>
      </Grow>
      {children}
    </Row>
  );
}
