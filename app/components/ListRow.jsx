import { colors } from '../theme';
import Icon from './Icon';
import { Grow } from './Layout.styles';
import { Line } from './ListRow.styles';
import { Body, Caption } from './Type.styles';

/** A row that leads somewhere. `leading` and `trailing` replace the icon and the chevron. */
export default function ListRow({ label, detail, icon, leading, trailing, ...rest }) {
  return (
    <Line {...rest}>
      {leading ?? (icon && <Icon name={icon} />)}
      <Grow>
        <Body>{label}</Body>
        {detail ? <Caption>{detail}</Caption> : null}
      </Grow>
      {trailing ?? <Icon name="chevron-forward" size={18} color={colors.caption} />}
    </Line>
  );
}
