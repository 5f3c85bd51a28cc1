import { colors } from '../theme';
import Icon from './Icon';
import ListRow from './ListRow';

/** A labelled checkbox, for anything that is on or off. */
export default function CheckRow({ checked, onChange, ...rest }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={checked}
      leading={
        <Icon
          name={checked ? 'checkbox' : 'square-outline'}
          size={24}
          color={checked ? colors.accent : colors.caption}
        />
      }
      trailing={false}
      onPress={() => onChange(!checked)}
      {...rest}
    />
  );
}
