import { Column, Evidence } from '../../components';
import { profileOf } from '../../stores/cameras';

export default function LinkSupport({ camera }) {
  return (
    <Column>
      {['bluetooth', 'usb'].map((transport) => (
        <Evidence key={transport} transport={transport} {...profileOf(camera).support[transport]} />
      ))}
    </Column>
  );
}
