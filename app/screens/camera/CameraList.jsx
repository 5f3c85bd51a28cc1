import { useNavigation } from '@react-navigation/native';
import { activeJobsOf, cameraName } from '../../../core/camera';
import { Button, Column, Grow, Icon, IconButton, ListRow, Row, Sheet, attempt, confirm } from '../../components';
import { cameraManager } from '../../stores/cameraManager';
import { useCameras } from '../../stores/cameras';
import { colors } from '../../theme';
import { formatMoment } from './wording';

export default function CameraList({ current, onClose }) {
  const navigation = useNavigation();
  const cameras = useCameras((state) => state.list);
  const closeThen = (work) => () => {
    onClose();
    attempt(work);
  };
  async function forget(camera) {
    const bond =
      camera.pairing && !camera.demo
        ? ' Before pairing it again, forget it in the phone’s Bluetooth settings too.'
        : '';
    const isBusy = activeJobsOf(cameraManager.getState().jobs, camera.id).length > 0;
    const running = isBusy ? ' What it is running stops.' : '';
    const message = `Its slots stay as they are, and so do its backups.${running}${bond}`;
    if (await confirm({ title: `Forget ${cameraName(camera)}?`, message, action: 'Forget', destructive: true }))
      await cameraManager.forget(camera.id);
  }
  return (
    <Sheet title="Your cameras" onClose={onClose}>
      <Column gap={0}>
        {cameras.map((camera) => {
          const isCurrent = camera.id === current.id;
          return (
            <Row key={camera.id}>
              <Grow>
                <ListRow
                  role="radio"
                  aria-checked={isCurrent}
                  leading={
                    <Icon
                      name={isCurrent ? 'radio-button-on' : 'radio-button-off'}
                      color={isCurrent ? colors.accent : colors.caption}
                    />
                  }
                  label={cameraName(camera)}
                  detail={`Last seen ${formatMoment(camera.lastSeen)}`}
                  trailing={false}
                  onPress={closeThen(() => cameraManager.choose(camera.id))}
                />
              </Grow>
              <IconButton
                label={`Forget ${cameraName(camera)}`}
                icon="trash-outline"
                onPress={closeThen(() => forget(camera))}
              />
            </Row>
          );
        })}
      </Column>
      <Button icon="add-outline" label="Pair another camera" onPress={closeThen(() => navigation.navigate('Pair'))} />
    </Sheet>
  );
}
