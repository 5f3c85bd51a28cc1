import { Column } from './Layout.styles';
import { Heading } from './Type.styles';

export default function Section({ title, children, ...rest }) {
  return (
    <Column {...rest}>
      <Heading tone="quiet" fontSize={16}>
        {title}
      </Heading>
      {children}
    </Column>
  );
}
