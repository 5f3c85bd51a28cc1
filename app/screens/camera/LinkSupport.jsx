import { profileOf } from '../../../core/camera';
import { Column, Evidence } from '../../components';

export default function LinkSupport({ camera }) {
  return (
    <Column>
      {['bluetooth', 'usb'].map((transport) => (
        <Evidence key={transport} transport={transport} {...profileOf(camera).support[transport]} />
      ))}
    </Column>
  );
}
