import { ActivityIndicator } from 'react-native';
import { CheckRow, Column, FieldNote } from '../../components';
import useTask from '../../hooks/useTask';
import { cameraManager } from '../../stores/cameraManager';
import { colors } from '../../theme';

/** The camera's own CONNECT WHILE POWER OFF, on bodies that have it. */
export default function StandbyOption({ camera }) {
  const { busy, error, run } = useTask();
  if (camera.connectWhileOff === null) return null;
  return (
    <Column gap={0}>
      <CheckRow
        label="Connect while power off"
        detail="Lets the app try to send while the camera is switched off. Not confirmed on a real camera."
        checked={camera.connectWhileOff}
        disabled={busy}
        trailing={busy && <ActivityIndicator color={colors.accent} aria-hidden />}
        onChange={(on) => run(() => cameraManager.setOption(camera.id, 'connectWhileOff', on))}
      />
      <FieldNote error={error?.message} />
    </Column>
  );
}
