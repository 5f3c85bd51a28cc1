import { slotSupport } from '../../../core/camera';
import { Column, Evidence } from '../../components';

export default function LinkSupport({ camera }) {
  return (
    <Column>
      {['bluetooth', 'usb'].map((transport) => (
        <Evidence key={transport} transport={transport} {...slotSupport(camera, transport)} />
      ))}
    </Column>
  );
}
