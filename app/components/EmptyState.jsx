import { ActivityIndicator } from 'react-native';
import { colors, space } from '../theme';
import Icon from './Icon';
import { Column } from './Layout.styles';
import { Body, Heading } from './Type.styles';

/** What a screen shows when it is empty, failed or (with `busy`) loading. Children are the next steps. */
export default function EmptyState({ icon, title, text, busy = false, children }) {
  return (
    <Column flexGrow={1} justifyContent="center" alignItems="center" padding={space.xl}>
      {busy && <ActivityIndicator color={colors.accent} aria-label={title} />}
      {icon && <Icon name={icon} size={40} color={colors.caption} />}
      <Heading textAlign="center">{title}</Heading>
      {text ? (
        <Body tone="quiet" textAlign="center">
          {text}
        </Body>
      ) : null}
      {children}
    </Column>
  );
}
